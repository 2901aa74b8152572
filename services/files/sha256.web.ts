import {inFileWorker, WORKER_BYTES} from '@/services/browser/fileWorkers';
import type {Digests} from '@/types/services';
import {hexOf} from '@/utils/bytes';

/** Chromium hashes on the thread that asks, so a large file goes to a worker. */
export const sha256: Digests['sha256'] = async bytes =>
  hexOf(
    await (bytes.length < WORKER_BYTES
      ? crypto.subtle.digest('SHA-256', bytes)
      : inFileWorker({kind: 'sha256'}, bytes)),
  );
