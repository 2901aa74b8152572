import {withCaptureDate} from '@/rules/formats/captureDate';
import {withoutExif} from '@/rules/formats/pictureContainers';
import {
  checkByteSize,
  checkPicture,
  checkPixels,
  UnreadableFile,
} from '@/rules/import/importFiles';
import {mendPhoto, needsMending} from '@/tasks/photo/originals';
import type {
  OutsideJpeg,
  PickedFile,
  PictureFormat,
  PictureTags,
} from '@/types/import';
import type {Photo} from '@/types/records';
import type {Bytes, Services} from '@/types/services';
import {isDiskFull, type PlainCode} from '@/utils/errors';

import {readPictureTags} from './pictureTags';

export type Opened = {bytes: Bytes; format: PictureFormat; tags: PictureTags};

/** For `.catch`: the failure is this file's alone, unless the disk is full. */
export function blameFile(code: PlainCode): (error: unknown) => never {
  return error => {
    if (error instanceof UnreadableFile || isDiskFull(error)) throw error;
    throw new UnreadableFile(code, {cause: error});
  };
}

export async function openPicked(file: PickedFile): Promise<Opened> {
  checkByteSize(file.size);
  const bytes = await file.read().catch(blameFile('fileNotOpened'));
  const format = checkPicture(bytes);
  const tags = await readPictureTags(bytes);
  if (format === 'other') checkPixels(format, tags.pixels);
  return {bytes, format, tags};
}

/** The picked file itself if it is a JPEG, and else its conversion. */
export async function asJpeg(
  {picker}: Services,
  file: PickedFile,
  {bytes, format, tags}: Opened,
): Promise<OutsideJpeg> {
  if (format === 'jpeg') return file;
  return picker
    .toJpeg(
      format === 'png' || format === 'webp'
        ? {
            format,
            bytes: withoutExif(bytes, format),
            orientation: tags.orientation,
          }
        : // Their decoders turn these, and any EXIF only repeats the turn.
          {format, bytes, orientation: 1},
    )
    .catch(blameFile(format === 'other' ? 'fileNotPhoto' : 'fileNotDecoded'));
}

/** Makes good those of the file's stored photos that need it, and says how many. */
export async function mendFrom(
  services: Services,
  photos: Photo[],
  file: PickedFile,
  opened: Opened,
): Promise<number> {
  let mended = 0;
  for (const photo of photos) {
    if (!(await needsMending(services, photo))) continue;
    const jpeg = await asJpeg(services, file, opened);
    const bytes =
      jpeg === file
        ? opened.bytes
        : withCaptureDate(await jpeg.read().finally(jpeg.release), photo);
    await mendPhoto(services, photo, bytes);
    mended++;
  }
  return mended;
}
