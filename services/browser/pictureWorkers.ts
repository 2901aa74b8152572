import type {Size} from '@/types/geometry';

import {createWorkerPool} from './workerPool';

export type CopyJob = {
  /** Absent where the job comes with its bytes. */
  jpeg?: Blob;
  copies: (Size & {path: string})[];
  quarterTurns?: number;
};
export type ConvertJob = {picture: Blob; orientation: number};

export const WORKER_COUNT = Math.min(4, navigator.hardwareConcurrency || 2);

/** A worker's small heap is seldom collected, so the pictures that it is done with pile up. */
const JOBS_EACH = 20;

/** A conversion gives its JPEG. */
export const inPictureWorker = createWorkerPool<
  CopyJob | ConvertJob,
  Blob | undefined
>(
  WORKER_COUNT,
  () => new Worker(new URL('./pictureWorker', window.location.href)),
  JOBS_EACH,
);

/** Apart from the others, since the decoder is megabytes of script. */
export const inHeicWorker = createWorkerPool<null, Blob>(
  WORKER_COUNT,
  () => new Worker(new URL('./heicWorker', window.location.href)),
  JOBS_EACH,
);
