import {heicTo} from 'heic-to/next';

import {jpegOnWhite} from './canvas';
import {answerJobs} from './workerPool';

answerJobs(async (blob: Blob) =>
  jpegOnWhite(await heicTo({blob, type: 'bitmap'}), 1),
);
