import type {Size} from '@/types/geometry';

import {scansAreComplete} from './jpegScans';
import {END_OF_IMAGE, jpegSegments, START_OF_SCAN} from './jpegSegments';

/** The size is as shown upright; the orientation is EXIF's, 1 to 8. */
type JpegHeader = Size & {orientation: number};

export const EXIF_MARKER = 0xe1;
const ORIENTATION_TAG = 0x0112;
/** In the range of frame headers, but tables. */
const NOT_FRAMES = [0xc4, 0xc8, 0xcc];

export function viewOf(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
}

export function asciiAt(bytes: Uint8Array, at: number, length = 4): string {
  return String.fromCharCode(...bytes.subarray(at, at + length));
}

function orientationIn(tiff: Uint8Array): number {
  if (tiff.length < 8) return 1;
  const view = viewOf(tiff);
  const little = tiff[0] === 0x49;
  const start = view.getUint32(4, little) + 2;
  if (start > tiff.length) return 1;
  const end = start + view.getUint16(start - 2, little) * 12;
  for (let at = start; at + 12 <= Math.min(end, tiff.length); at += 12) {
    if (view.getUint16(at, little) !== ORIENTATION_TAG) continue;
    const value = view.getUint16(at + 8, little);
    return value >= 1 && value <= 8 ? value : 1;
  }
  return 1;
}

/** Turns a stored size upright, or an upright size back. */
export function orientedSize({width, height}: Size, orientation: number): Size {
  return orientation > 4 ? {width: height, height: width} : {width, height};
}

/** Null when the bytes do not start as a JPEG does. Reads no picture data. */
export function jpegHeader(file: Uint8Array): JpegHeader | null {
  let orientation: number | undefined;
  for (const {marker, bytes} of jpegSegments(file)) {
    if (marker === EXIF_MARKER && asciiAt(bytes, 4) === 'Exif') {
      orientation ??= orientationIn(bytes.subarray(10));
    } else if (marker <= 0xcf && !NOT_FRAMES.includes(marker)) {
      if (bytes.length < 9) return null;
      const view = viewOf(bytes);
      const stored = {width: view.getUint16(7), height: view.getUint16(5)};
      if (!stored.width || !stored.height) return null;
      orientation ??= 1;
      return {...orientedSize(stored, orientation), orientation};
    }
  }
  return null;
}

/** Whether the main picture is all there. Some phones leave out the end marker. */
export function isWholeJpeg(file: Uint8Array): boolean {
  let scanned = false;
  for (const {marker} of jpegSegments(file)) {
    if (marker === END_OF_IMAGE) return scanned;
    scanned ||= marker === START_OF_SCAN;
  }
  return scansAreComplete(jpegSegments(file));
}
