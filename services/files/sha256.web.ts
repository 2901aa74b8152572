import {MB} from '@/constants/limits';
import {createWorkerPool} from '@/services/browser/workerPool';
import type {Bytes, Digests} from '@/types/services';
import {hexOf} from '@/utils/bytes';

const inHashWorker = createWorkerPool<Bytes, ArrayBuffer>(
  2,
  () => new Worker(new URL('./sha256Worker', window.location.href)),
);

/** Chromium hashes on the thread that asks, so a large file goes to a worker. */
export const sha256: Digests['sha256'] = async bytes => {
  if (bytes.length < MB)
    return hexOf(await crypto.subtle.digest('SHA-256', bytes));
  const copy = new Uint8Array(bytes);
  return hexOf(await inHashWorker(copy, [copy.buffer]));
};
