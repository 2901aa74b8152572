// Reads, checks and writes files off the page's thread. Only a worker may write
// a file directly, which takes a third of the time of a page's stream.
import {type DirectFile, openDirect, writeWhole} from './directFiles';
import type {FileJob} from './fileWorkers';
import {answerJobs} from './workerLink';

let open: DirectFile;

answerJobs(async (job: FileJob, bytes) => {
  switch (job.kind) {
    case 'read':
      return job.blob.arrayBuffer();
    case 'sha256':
      return crypto.subtle.digest('SHA-256', bytes);
    case 'write':
      return writeWhole(job.path, bytes);
    case 'open':
      return void (open = await openDirect(job.path));
    case 'put':
      return open.write(bytes, job.at);
    case 'close':
      return open.close();
  }
});
