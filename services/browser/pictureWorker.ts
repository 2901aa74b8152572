import {COPY_QUALITY} from '@/constants/limits';
import {EXIF_MARKER, jpegHeader, orientedSize} from '@/rules/formats/jpegFacts';
import {replaceSegments} from '@/rules/formats/jpegRewrite';
import {END_OF_IMAGE} from '@/rules/formats/jpegSegments';
import {turnedOrientation, turnedSize} from '@/rules/formats/orientation';
import type {Size} from '@/types/geometry';
import type {Bytes} from '@/types/services';

import {type Canvas, canvasOf, drawUpright, jpegOnWhite} from './canvas';
import {writeWhole} from './directFiles';
import type {ConvertJob, CopyJob} from './pictureWorkers';
import {answerJobs} from './workerLink';

type Decoded = {image: ImageBitmap; orientation: number};

/** Decodes at a half, a quarter or an eighth where that still covers `wanted`. */
async function decodeFor(file: Bytes, wanted: Size): Promise<Decoded> {
  const header = jpegHeader(file);
  const ended = file.at(-2) === 0xff && file.at(-1) === END_OF_IMAGE;
  // Browsers differ on whether a frame obeys EXIF, so it is turned here.
  // They also refuse a JPEG without its end marker, which this adds.
  const data =
    !header || (ended && header.orientation === 1)
      ? file
      : replaceSegments(file, EXIF_MARKER);
  const orientation = header?.orientation ?? 1;
  // Safari has no ImageDecoder.
  if (!header || typeof ImageDecoder === 'undefined') {
    return {image: await createImageBitmap(new Blob([data])), orientation};
  }
  const divisor =
    [8, 4, 2].find(each => header.width / each >= wanted.width) ?? 1;
  const stored = orientedSize(header, orientation);
  const decoder = new ImageDecoder({
    type: 'image/jpeg',
    data,
    transfer: data === file ? [] : [data.buffer],
    desiredWidth: Math.ceil(stored.width / divisor),
    desiredHeight: Math.ceil(stored.height / divisor),
  });
  try {
    const {image: frame} = await decoder.decode();
    // A bitmap of it is drawn twice as fast as the frame itself.
    const image = await createImageBitmap(frame).finally(() => frame.close());
    return {image, orientation};
  } finally {
    decoder.close();
  }
}

/** A series has one size, and fresh pixels for each photo cost more than drawing it. */
const canvases: Canvas[] = [];

function canvasFor(index: number, size: Size): Canvas {
  const kept = canvases[index];
  const fits =
    kept?.canvas.width === size.width && kept.canvas.height === size.height;
  if (kept && !fits) kept.canvas.width = 0;
  return fits ? kept : (canvases[index] = canvasOf(size));
}

async function copy(
  {jpeg, copies, quarterTurns = 0}: CopyJob,
  bytes: Bytes,
): Promise<undefined> {
  const [largest, ...smaller] = copies;
  if (!largest) return;
  const {image, orientation} = await decodeFor(
    jpeg ? new Uint8Array(await jpeg.arrayBuffer()) : bytes,
    turnedSize(largest, quarterTurns),
  );
  const first = drawUpright(
    canvasFor(0, largest),
    image,
    turnedOrientation(orientation, quarterTurns),
  );
  const rest = smaller.map((size, index) =>
    drawUpright(canvasFor(index + 1, size), first.canvas),
  );
  await Promise.all(
    [first, ...rest].map(async ({canvas}, index) => {
      const made = await canvas.convertToBlob({
        type: 'image/jpeg',
        quality: COPY_QUALITY,
      });
      await writeWhole(
        copies[index]!.path,
        new Uint8Array(await made.arrayBuffer()),
      );
    }),
  );
}

answerJobs(async (job: CopyJob | ConvertJob, bytes) =>
  'copies' in job
    ? copy(job, bytes)
    : jpegOnWhite(await createImageBitmap(job.picture), job.orientation),
);
