import type {Bytes} from '@/types/services';
import {joinBytes} from '@/utils/bytes';

import {END_OF_IMAGE, jpegSegments} from './jpegSegments';

const PROFILE_MARKER = 0xe2;
const PROFILE_LABEL = Array.from('ICC_PROFILE\0', char => char.charCodeAt(0));
const PROFILE_PART_BYTES = 65_000;

/** A file of these segments. It gains the end marker that some phones leave out. */
export function joinJpeg(segments: Uint8Array[]): Bytes {
  return joinBytes([
    Uint8Array.of(0xff, 0xd8),
    ...segments.filter(bytes => bytes[1] !== END_OF_IMAGE),
    Uint8Array.of(0xff, END_OF_IMAGE),
  ]);
}

/** The main picture, with `added` in place of every segment of one kind. */
export function replaceSegments(
  jpeg: Uint8Array,
  marker: number,
  added: Uint8Array[] = [],
): Bytes {
  const kept = [...jpegSegments(jpeg)]
    .filter(segment => segment.marker !== marker)
    .map(segment => segment.bytes);
  return joinJpeg([...added, ...kept]);
}

/** Says which colours the pixels mean, without changing them. */
export function withProfile(jpeg: Uint8Array, profile: Uint8Array): Bytes {
  const count = Math.ceil(profile.length / PROFILE_PART_BYTES);
  const segments = Array.from({length: count}, (_, index) => {
    const start = index * PROFILE_PART_BYTES;
    const part = profile.subarray(start, start + PROFILE_PART_BYTES);
    const length = part.length + PROFILE_LABEL.length + 4;
    return joinBytes([
      Uint8Array.of(0xff, PROFILE_MARKER, length >> 8, length & 0xff),
      Uint8Array.of(...PROFILE_LABEL, index + 1, count),
      part,
    ]);
  });
  return replaceSegments(jpeg, PROFILE_MARKER, segments);
}
