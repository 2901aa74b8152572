import {MB} from '@/constants/limits';
import type {FileReader, FileWriter} from '@/types/files';
import type {Bytes} from '@/types/services';

import {linkTo} from './workerLink';
import {createWorkerPool} from './workerPool';

export type FileJob =
  | {kind: 'read'; blob: Blob}
  | {kind: 'write' | 'open'; path: string}
  | {kind: 'put'; at: number}
  | {kind: 'sha256' | 'close'};

/** Below this, the trip to a worker costs more than the work. */
export const WORKER_BYTES = MB;
/** About one photo of a ZIP. */
const WRITES_BEHIND = 6;

const start = (): Worker =>
  new Worker(new URL('./fileWorker', window.location.href));

export const inFileWorker = createWorkerPool<FileJob, ArrayBuffer>(4, start);

export async function bytesOf(blob: Blob): Promise<Bytes> {
  const buffer =
    blob.size < WORKER_BYTES
      ? blob.arrayBuffer()
      : inFileWorker({kind: 'read', blob});
  return new Uint8Array(await buffer);
}

export function readerOf(blob: Blob): FileReader {
  return {
    size: blob.size,
    read: (offset, length) => bytesOf(blob.slice(offset, offset + length)),
    close: async () => {},
  };
}

/** Writes in place and behind its caller, so a failure shows at a later write or at the close. */
export async function openDirectWriter(path: string): Promise<FileWriter> {
  const {ask, stop} = linkTo<FileJob, void>(start());
  await ask({kind: 'open', path}).catch(error => {
    stop();
    throw error;
  });
  let end = 0;
  const unwritten: Promise<unknown>[] = [];
  let failure: unknown;
  return {
    async write(bytes, at = end) {
      end = Math.max(end, at + bytes.length);
      unwritten.push(
        ask({kind: 'put', at}, bytes).catch(error => (failure ??= error)),
      );
      if (unwritten.length > WRITES_BEHIND) await unwritten.shift();
      if (failure) throw failure;
    },
    async close() {
      await ask({kind: 'close'}).finally(stop);
      if (failure) throw failure;
    },
  };
}
