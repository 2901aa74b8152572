import {createQueue} from '@/utils/async';

import {type Ask, linkTo, type WorkerLink} from './workerLink';

const IDLE_MS = 10_000;

/**
 * Runs jobs on up to `count` workers, which are let go once there is no more to
 * do, or when they have done `jobsEach`.
 */
export function createWorkerPool<Job, Result>(
  count: number,
  start: () => Worker,
  jobsEach = Infinity,
): Ask<Job, Result> {
  const turns = createQueue(count);
  const idle: {link: WorkerLink<Job, Result>; served: number}[] = [];
  let retirement: ReturnType<typeof setTimeout> | undefined;
  return (job, bytes) =>
    turns(async () => {
      let worker = idle.pop();
      if (!worker || worker.link.stopped)
        worker = {link: linkTo(start()), served: 0};
      try {
        return await worker.link.ask(job, bytes);
      } finally {
        if (++worker.served < jobsEach) idle.push(worker);
        else worker.link.stop();
        clearTimeout(retirement);
        retirement = setTimeout(
          () => idle.splice(0).forEach(({link}) => link.stop()),
          IDLE_MS,
        );
      }
    });
}
