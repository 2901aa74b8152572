import {heicTo} from 'heic-to/next';

import {jpegOnWhite} from './canvas';
import {answerJobs} from './workerLink';

answerJobs(async (blob: Blob) =>
  jpegOnWhite(await heicTo({blob, type: 'bitmap'}), 1),
);
