import type {Size} from '@/types/geometry';
import {createQueue} from '@/utils/async';

export type CopyJob = {
  jpeg: Blob;
  copies: (Size & {path: string})[];
  quarterTurns?: number;
};
export type ConvertJob = {picture: Blob | ImageBitmap; orientation: number};
export type PictureReply = {jpeg?: Blob; error?: string};

export const WORKER_COUNT = Math.min(4, navigator.hardwareConcurrency || 2);
const IDLE_MS = 10_000;

const turns = createQueue(WORKER_COUNT);
const idle: Worker[] = [];
let retirement: ReturnType<typeof setTimeout> | undefined;

/** Runs a job off the browser's main thread. A conversion gives its JPEG. */
export function inPictureWorker(
  job: CopyJob | ConvertJob,
): Promise<Blob | undefined> {
  return turns(async () => {
    const worker =
      idle.pop() ??
      new Worker(new URL('./pictureWorker', window.location.href));
    const {jpeg, error} = await new Promise<PictureReply>((resolve, reject) => {
      worker.onmessage = event => resolve(event.data);
      worker.onerror = () => {
        worker.terminate();
        reject(new Error('The picture worker stopped'));
      };
      const moved = 'picture' in job && job.picture instanceof ImageBitmap;
      worker.postMessage(job, moved ? [job.picture] : []);
    });
    idle.push(worker);
    clearTimeout(retirement);
    retirement = setTimeout(
      () => idle.splice(0).forEach(each => each.terminate()),
      IDLE_MS,
    );
    if (error) throw new Error(error);
    return jpeg;
  });
}
