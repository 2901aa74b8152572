import {COPY_QUALITY, ORIGINAL_QUALITY} from '@/constants/limits';
import {EXIF_MARKER, jpegHeader, orientedSize} from '@/rules/formats/jpegFacts';
import {replaceSegments} from '@/rules/formats/jpegRewrite';
import {END_OF_IMAGE} from '@/rules/formats/jpegSegments';
import {
  turnedOrientation,
  turnedSize,
  uprightMatrix,
} from '@/rules/formats/orientation';
import type {Size} from '@/types/geometry';

import {type Canvas, canvasOf, jpegOf} from './canvas';
import type {ConvertJob, CopyJob, PictureReply} from './pictureWorkers';
import {writeFile} from './privateFiles';

type Decoded = {image: ImageBitmap | VideoFrame; orientation: number};

/** Decodes at a half, a quarter or an eighth where that still covers `wanted`. */
async function decodeFor(file: Blob, wanted: Size): Promise<Decoded> {
  // Browsers refuse a JPEG that lacks its end marker, and do not mind a second.
  const jpeg = new Blob([file, Uint8Array.of(0xff, END_OF_IMAGE)]);
  const bytes = new Uint8Array(await jpeg.arrayBuffer());
  const header = jpegHeader(bytes);
  const divisor =
    header && [8, 4, 2].find(each => header.width / each >= wanted.width);
  // Safari has no ImageDecoder.
  if (!divisor || typeof ImageDecoder === 'undefined') {
    return {image: await createImageBitmap(jpeg), orientation: 1};
  }
  const {orientation} = header;
  const stored = orientedSize(header, orientation);
  // Browsers differ on whether a frame obeys EXIF, so it is turned here.
  const data = orientation === 1 ? bytes : replaceSegments(bytes, EXIF_MARKER);
  const decoder = new ImageDecoder({
    type: 'image/jpeg',
    data,
    transfer: [data.buffer],
    desiredWidth: Math.ceil(stored.width / divisor),
    desiredHeight: Math.ceil(stored.height / divisor),
  });
  try {
    return {image: (await decoder.decode()).image, orientation};
  } finally {
    decoder.close();
  }
}

function draw(
  canvas: Canvas,
  image: ImageBitmap | VideoFrame | OffscreenCanvas,
  orientation = 1,
): Canvas {
  const {width, height} = orientedSize(canvas.canvas, orientation);
  const from = 'displayWidth' in image ? image.displayWidth : image.width;
  // Plain interpolation skips pixels, and so shimmers, beyond a halving.
  canvas.imageSmoothingQuality = from > width * 2 ? 'medium' : 'low';
  canvas.setTransform(...uprightMatrix(orientation, canvas.canvas));
  canvas.drawImage(image, 0, 0, width, height);
  if ('close' in image) image.close();
  return canvas;
}

async function copy({
  jpeg,
  copies,
  quarterTurns = 0,
}: CopyJob): Promise<undefined> {
  const [largest, ...smaller] = copies;
  if (!largest) return;
  const {image, orientation} = await decodeFor(
    jpeg,
    turnedSize(largest, quarterTurns),
  );
  const first = draw(
    canvasOf(largest),
    image,
    turnedOrientation(orientation, quarterTurns),
  );
  const rest = smaller.map(size => draw(canvasOf(size), first.canvas));
  await Promise.all(
    [first, ...rest].map(async (canvas, index) =>
      writeFile(copies[index]!.path, await jpegOf(canvas, COPY_QUALITY)),
    ),
  );
}

async function convert({picture, orientation}: ConvertJob): Promise<Blob> {
  const image =
    picture instanceof Blob ? await createImageBitmap(picture) : picture;
  const size = orientedSize(image, orientation);
  const canvas = canvasOf(size);
  canvas.fillStyle = 'white';
  canvas.fillRect(0, 0, size.width, size.height);
  return jpegOf(draw(canvas, image, orientation), ORIGINAL_QUALITY);
}

const reply = (message: PictureReply): void => self.postMessage(message);

self.onmessage = ({data}: MessageEvent<CopyJob | ConvertJob>) =>
  ('copies' in data ? copy(data) : convert(data)).then(
    jpeg => reply({jpeg}),
    error => reply({error: String(error)}),
  );
