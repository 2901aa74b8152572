import {MB} from '@/constants/limits';
import type {Bytes} from '@/types/services';
import {createQueue} from '@/utils/async';

type Question<Job> = {job: Job; bytes?: Bytes};
type Reply<Result> = {result?: Result; error?: string; lent?: ArrayBuffer};

/** The worker gets a copy of `bytes`. */
export type Ask<Job, Result> = (
  job: Job,
  bytes?: Uint8Array,
) => Promise<Result>;

export type WorkerLink<Job, Result> = {
  ask: Ask<Job, Result>;
  stop(): void;
  stopped: boolean;
};

/** Fresh memory costs 25 times as much to fill as used memory, so copies share buffers. */
const spares: ArrayBuffer[] = [];
const SPARE = {count: 6, leastBytes: MB / 4, mostBytes: 16 * MB};

function copyOf(source: Uint8Array): Bytes {
  const {length} = source;
  if (length < SPARE.leastBytes) return new Uint8Array(source);
  const at = spares.findIndex(spare => spare.byteLength >= length);
  const [buffer = new ArrayBuffer(Math.ceil(length / MB) * MB)] =
    at < 0 ? [] : spares.splice(at, 1);
  const copy = new Uint8Array(buffer, 0, length);
  copy.set(source);
  return copy;
}

function keepSpare(buffer: ArrayBuffer): void {
  const size = buffer.byteLength;
  if (size < SPARE.leastBytes || size > SPARE.mostBytes) return;
  if (spares.push(buffer) > SPARE.count) spares.shift();
}

/** The page's side. Jobs are sent at once, and answered in the order asked. */
export function linkTo<Job, Result>(worker: Worker): WorkerLink<Job, Result> {
  const waiting: ((reply: Reply<Result>) => void)[] = [];
  const link: WorkerLink<Job, Result> = {
    stopped: false,
    ask: (job, source) =>
      new Promise((resolve, reject) => {
        if (link.stopped) throw new Error('A worker stopped');
        const bytes = source && copyOf(source);
        worker.postMessage({job, bytes}, bytes ? [bytes.buffer] : []);
        waiting.push(({result, error}) =>
          error ? reject(new Error(error)) : resolve(result as Result),
        );
      }),
    stop() {
      link.stopped = true;
      worker.terminate();
      spares.length = 0;
      waiting.splice(0).forEach(settle => settle({error: 'A worker stopped'}));
    },
  };
  worker.onmessage = ({data}: MessageEvent<Reply<Result>>) => {
    if (data.lent) keepSpare(data.lent);
    waiting.shift()?.(data);
  };
  worker.onerror = worker.onmessageerror = link.stop;
  return link;
}

/** The worker's side. `work` must not keep its bytes, which go back to the page. */
export function answerJobs<Job, Result>(
  work: (job: Job, bytes: Bytes) => Promise<Result>,
): void {
  const inOrder = createQueue();
  const answer = async ({job, bytes}: Question<Job>): Promise<void> => {
    const reply: Reply<Result> = await work(job, bytes!).then(
      result => ({result}),
      error => ({error: String(error)}),
    );
    const lent = bytes?.buffer;
    const transfer = [lent, reply.result].filter(
      each => each instanceof ArrayBuffer,
    );
    self.postMessage({...reply, lent}, {transfer});
  };
  self.onmessage = ({data}: MessageEvent<Question<Job>>) =>
    inOrder(() => answer(data));
  self.onmessageerror = () =>
    inOrder(async () => self.postMessage({error: 'A job did not arrive'}));
}
