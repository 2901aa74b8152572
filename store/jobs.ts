import {createStore, type StoreApi} from 'zustand';

import {stayAwake} from '@/services/shell/keepAwake';
import {log} from '@/services/shell/log';
import type {JobControl} from '@/types/services';
import {throttle} from '@/utils/async';
import {Cancelled} from '@/utils/errors';

export type JobState<Result> = {
  phase: 'idle' | 'running' | 'stopping' | 'done' | 'failed';
  done: number;
  /** Zero until the work knows its size. */
  total: number;
  result?: Result;
  error?: unknown;
};

export type JobKind<Result> = {
  /** For the log. */
  name: string;
  /** Keeps the screen on, and stops when its owner goes. */
  long?: boolean;
  /** After Cancel the work still answers, with the part that it finished. */
  partial?: boolean;
  /** Frees a result that is replaced, cleared, or made after Cancel. */
  discard?(result: Result): void;
};

export type Job<Result> = {
  state: StoreApi<JobState<Result>>;
  /**
   * Ignored while an earlier call is running, so a double tap acts once.
   * Never rejects: it resolves to how this call ended, or null if it did not count.
   */
  run(
    work: (control: JobControl) => Promise<Result>,
  ): Promise<JobState<Result> | null>;
  cancel(): void;
  /** Stops the work, and drops its result or error. */
  clear(): void;
};

const IDLE = {phase: 'idle', done: 0, total: 0} as const;
/** A screen is drawn at most this often during a job, however many steps it has. */
const PROGRESS_MS = 100;

export function isRunning({phase}: JobState<unknown>): boolean {
  return phase === 'running' || phase === 'stopping';
}

/** The one runner. Its owner is whoever holds it: a screen, or a project's import. */
export function createJob<Result>({
  name,
  long,
  partial,
  discard,
}: JobKind<Result>): Job<Result> {
  const state = createStore<JobState<Result>>(() => IDLE);
  let current: {controller: AbortController; letSleep?(): void} | null = null;

  const show = (next: JobState<Result>): JobState<Result> => {
    const {result} = state.getState();
    if (result !== undefined) discard?.(result);
    state.setState(next, true);
    return next;
  };

  const end = (ending: Partial<JobState<Result>>): JobState<Result> => {
    current?.letSleep?.();
    current = null;
    return show({...IDLE, ...ending});
  };

  // It does not wait for the work, which may be deep in a library and unable to stop.
  const clear = (): void => {
    current?.controller.abort();
    end({});
  };

  return {
    state,
    clear,
    cancel() {
      if (!current) return;
      if (!partial) return clear();
      current.controller.abort();
      state.setState({phase: 'stopping'});
    },
    async run(work) {
      if (current) return null;
      const mine = (current = {
        controller: new AbortController(),
        letSleep: long ? stayAwake() : undefined,
      });
      const onProgress = throttle(
        PROGRESS_MS,
        (done: number, total: number) => {
          if (current === mine) state.setState({done, total});
        },
      );
      show({...IDLE, phase: 'running'});
      try {
        const result = await work({signal: mine.controller.signal, onProgress});
        if (current === mine) return end({phase: 'done', result});
        discard?.(result);
      } catch (error) {
        log.note(name, error);
        if (current === mine)
          return end(
            error instanceof Cancelled ? {} : {phase: 'failed', error},
          );
      }
      return null;
    },
  };
}
