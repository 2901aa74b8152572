export type JpegSegment = {
  marker: number;
  /** From the marker to the segment's end; for a scan, to the end of its data. */
  bytes: Uint8Array;
};

export const START_OF_SCAN = 0xda;
export const END_OF_IMAGE = 0xd9;

function endOfScan(file: Uint8Array, start: number): number {
  let at = file.indexOf(0xff, start);
  while (at !== -1) {
    const next = file[at + 1] ?? 0;
    const insideScan = next === 0 || (next >= 0xd0 && next <= 0xd7);
    if (!insideScan) return at;
    at = file.indexOf(0xff, at + 2);
  }
  return file.length;
}

/**
 * The segments of a JPEG's main picture. The last is END_OF_IMAGE unless the
 * file is cut off. Whatever follows it, such as a motion photo's video, is
 * left out. Stopping at the frame header reads only the start of the file.
 */
export function* jpegSegments(file: Uint8Array): Generator<JpegSegment> {
  if (file[0] !== 0xff || file[1] !== 0xd8) return;
  let at = 2;
  // Decoders skip stray bytes between segments, and real files have them.
  while ((at = file.indexOf(0xff, at)) !== -1) {
    const marker = file[at + 1] ?? 0;
    if (marker === END_OF_IMAGE) {
      yield {marker, bytes: file.subarray(at, at + 2)};
      return;
    }
    if (
      marker < 0xc0 ||
      marker === 0xff ||
      (marker >= 0xd0 && marker <= 0xd8)
    ) {
      at++;
      continue;
    }
    let end = at + 2 + (((file[at + 2] ?? 0) << 8) | (file[at + 3] ?? 0));
    if (end > file.length) return;
    if (marker === START_OF_SCAN) end = endOfScan(file, end);
    yield {marker, bytes: file.subarray(at, end)};
    at = end;
  }
}
