import {createQueue} from '@/utils/async';

type Reply<Result> = {result?: Result; error?: string};

type Pool<Job, Result> = (job: Job, moved?: Transferable[]) => Promise<Result>;

const IDLE_MS = 10_000;
/** A worker's small heap is seldom collected, so the pictures that it is done with pile up. */
const JOBS_PER_WORKER = 20;

/** Runs jobs on up to `count` workers, which are let go once there is no more to do. */
export function createWorkerPool<Job, Result>(
  count: number,
  start: () => Worker,
): Pool<Job, Result> {
  const turns = createQueue(count);
  const idle: Worker[] = [];
  const served = new WeakMap<Worker, number>();
  let retirement: ReturnType<typeof setTimeout> | undefined;
  return (job, moved = []) =>
    turns(async () => {
      const worker = idle.pop() ?? start();
      const {result, error} = await new Promise<Reply<Result>>(
        (resolve, reject) => {
          worker.onmessage = event => resolve(event.data);
          worker.onerror = () => {
            worker.terminate();
            reject(new Error('A worker stopped'));
          };
          worker.postMessage(job, moved);
        },
      );
      served.set(worker, (served.get(worker) ?? 0) + 1);
      if (served.get(worker)! < JOBS_PER_WORKER) idle.push(worker);
      else worker.terminate();
      clearTimeout(retirement);
      retirement = setTimeout(
        () => idle.splice(0).forEach(each => each.terminate()),
        IDLE_MS,
      );
      if (error) throw new Error(error);
      return result as Result;
    });
}

/** The worker's side. */
export function answerJobs<Job, Result>(
  work: (job: Job) => Promise<Result>,
): void {
  const reply = (message: Reply<Result>): void => self.postMessage(message);
  self.onmessage = ({data}: MessageEvent<Job>) =>
    work(data).then(
      result => reply({result}),
      error => reply({error: String(error)}),
    );
}
