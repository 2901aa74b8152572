import {MB} from '@/constants/limits';
import type {FileReader, FileWriter} from '@/types/files';
import type {Bytes} from '@/types/services';

export type FileJob =
  | {read: Blob}
  | {path: string; step: 'open' | 'close' | {bytes: Uint8Array; at: number}};
export type FileReply = {id: number; buffer?: ArrayBuffer; error?: string};

type Ask = (
  job: FileJob,
  moved?: ArrayBuffer[],
) => Promise<ArrayBuffer | undefined>;

/** Below this, the trip to a worker costs more than the read. */
const WORKER_READ_BYTES = MB;

/** A worker that starts when it is first asked. */
function fileWorker(): Ask {
  const waiting = new Map<number, (reply: Omit<FileReply, 'id'>) => void>();
  let worker: Worker | undefined;
  let lastId = 0;

  const start = (): Worker => {
    const started = new Worker(new URL('./fileWorker', window.location.href));
    started.onmessage = ({data}: MessageEvent<FileReply>) =>
      waiting.get(data.id)?.(data);
    started.onerror = started.onmessageerror = () => {
      started.terminate();
      worker = undefined;
      waiting.forEach(settle => settle({error: 'The file worker stopped'}));
    };
    return started;
  };

  return (job, moved = []) =>
    new Promise((resolve, reject) => {
      const id = ++lastId;
      waiting.set(id, ({buffer, error}) => {
        waiting.delete(id);
        if (error) reject(new Error(error));
        else resolve(buffer);
      });
      (worker ??= start()).postMessage({...job, id}, moved);
    });
}

const [reading, writing] = [fileWorker(), fileWorker()];

export async function bytesOf(blob: Blob): Promise<Bytes> {
  const buffer =
    blob.size < WORKER_READ_BYTES ? blob.arrayBuffer() : reading({read: blob});
  return new Uint8Array((await buffer)!);
}

export function readerOf(blob: Blob): FileReader {
  return {
    size: blob.size,
    read: (offset, length) => bytesOf(blob.slice(offset, offset + length)),
    close: async () => {},
  };
}

/** Writes in place, so a kill leaves part of the file. */
export async function openDirectWriter(path: string): Promise<FileWriter> {
  await writing({path, step: 'open'});
  let end = 0;
  return {
    async write(source, at = end) {
      end = Math.max(end, at + source.length);
      // One copy to hand over, where posting the bytes themselves would make two.
      const bytes = new Uint8Array(source);
      await writing({path, step: {bytes, at}}, [bytes.buffer]);
    },
    close: async () => void (await writing({path, step: 'close'})),
  };
}
