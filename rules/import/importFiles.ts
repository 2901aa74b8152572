import {
  CONVERTED_MAX_MEGAPIXELS,
  FILE_MAX_BYTES,
  JPEG_MAX_MEGAPIXELS,
} from '@/constants/importLimits';
import {asciiAt, isWholeJpeg, jpegHeader} from '@/rules/formats/jpegFacts';
import {STORED_SIZE} from '@/rules/formats/pictureContainers';
import type {PictureFormat} from '@/types/import';
import {type ErrorCode, JournalError} from '@/utils/errors';

/** One file's fault, which never stops the rest. */
export class UnreadableFile<
  Code extends ErrorCode,
> extends JournalError<Code> {}

function formatOf(file: Uint8Array): PictureFormat {
  if (file[0] === 0xff && file[1] === 0xd8) return 'jpeg';
  if (asciiAt(file, 0) === '\x89PNG') return 'png';
  if (asciiAt(file, 0) === 'RIFF' && asciiAt(file, 8) === 'WEBP') return 'webp';
  const brands = asciiAt(file, 4) === 'ftyp' ? asciiAt(file, 8, 40) : '';
  if (/avi[fs]/.test(brands)) return 'avif';
  return /hei[cxms]|hev[cx]/.test(brands) ? 'heic' : 'other';
}

/** Asked before a file is read. */
export function checkByteSize(size: number): void {
  if (size > FILE_MAX_BYTES) {
    throw new UnreadableFile('fileTooLarge');
  }
}

export function checkPixels(format: PictureFormat, pixels: number): void {
  const megapixels =
    format === 'jpeg' ? JPEG_MAX_MEGAPIXELS : CONVERTED_MAX_MEGAPIXELS;
  if (pixels > megapixels * 1e6) {
    throw new UnreadableFile('fileTooManyPixels', {megapixels});
  }
}

/**
 * The format, by content, of a file that is whole and within the limits. One
 * that we do not know is left for the device's decoder to judge.
 */
export function checkPicture(file: Uint8Array): PictureFormat {
  if (file.length === 0) throw new UnreadableFile('fileEmpty');
  const format = formatOf(file);
  if (format === 'other') return format;
  const jpeg = format === 'jpeg';
  const size = jpeg ? jpegHeader(file) : STORED_SIZE[format](file);
  if (!size) throw new UnreadableFile('fileCutOff');
  checkPixels(format, size.width * size.height);
  if (jpeg && !isWholeJpeg(file)) throw new UnreadableFile('fileCutOff');
  return format;
}
