import {buf} from 'crc-32';

import {pause} from '@/utils/async';

const SLICE_BYTES = 256 * 1024;
const BREATHE_AFTER_MS = 12;

/** Hermes takes over 100 ms for a photo, so this lets the screen draw meanwhile. */
export async function crc32(bytes: Uint8Array): Promise<number> {
  let crc = 0;
  let since = Date.now();
  for (let at = 0; at < bytes.length; at += SLICE_BYTES) {
    crc = buf(bytes.subarray(at, at + SLICE_BYTES), crc);
    if (Date.now() - since > BREATHE_AFTER_MS) {
      await pause(0);
      since = Date.now();
    }
  }
  return crc >>> 0;
}
