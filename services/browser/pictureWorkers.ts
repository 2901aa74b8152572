import type {Size} from '@/types/geometry';
import type {Bytes} from '@/types/services';

import {createWorkerPool} from './workerPool';

export type CopyJob = {
  jpeg: Blob | Bytes;
  copies: (Size & {path: string})[];
  quarterTurns?: number;
};
export type ConvertJob = {picture: Blob; orientation: number};

export const WORKER_COUNT = Math.min(4, navigator.hardwareConcurrency || 2);

/** A conversion gives its JPEG. */
export const inPictureWorker = createWorkerPool<
  CopyJob | ConvertJob,
  Blob | undefined
>(
  WORKER_COUNT,
  () => new Worker(new URL('./pictureWorker', window.location.href)),
);

/** Apart from the others, since the decoder is megabytes of script. */
export const inHeicWorker = createWorkerPool<Blob, Blob>(
  WORKER_COUNT,
  () => new Worker(new URL('./heicWorker', window.location.href)),
);
