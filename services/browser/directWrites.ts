import type {FileWriter} from '@/types/files';

type Step = 'open' | 'close' | {bytes: Uint8Array; at: number};
export type FileRequest = {id: number; path: string; step: Step};
export type FileReply = {id: number; error?: string};

const waiting = new Map<number, (error?: string) => void>();
let worker: Worker | undefined;
let lastId = 0;

function startWorker(): Worker {
  const started = new Worker(new URL('./fileWorker', window.location.href));
  started.onmessage = ({data}: MessageEvent<FileReply>) =>
    waiting.get(data.id)?.(data.error);
  started.onerror = () => {
    started.terminate();
    worker = undefined;
    waiting.forEach(settle => settle('The file worker stopped'));
  };
  return started;
}

function ask(
  path: string,
  step: Step,
  moved: ArrayBuffer[] = [],
): Promise<void> {
  const id = ++lastId;
  return new Promise((resolve, reject) => {
    waiting.set(id, error => {
      waiting.delete(id);
      if (error) reject(new Error(error));
      else resolve();
    });
    (worker ??= startWorker()).postMessage(
      {id, path, step} satisfies FileRequest,
      moved,
    );
  });
}

/** Writes in place, so a kill leaves part of the file. */
export async function openDirectWriter(path: string): Promise<FileWriter> {
  await ask(path, 'open');
  let end = 0;
  return {
    write(source, at = end) {
      end = Math.max(end, at + source.length);
      // One copy to hand over, where posting the bytes themselves would make two.
      const bytes = new Uint8Array(source);
      return ask(path, {bytes, at}, [bytes.buffer]);
    },
    close: () => ask(path, 'close'),
  };
}
