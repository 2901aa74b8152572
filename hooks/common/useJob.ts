import {useEffect, useState} from 'react';
import {useStore} from 'zustand';

import {
  createJob,
  isRunning,
  type Job,
  type JobKind,
  type JobState,
} from '@/store/jobs';
import {describeError} from '@/utils/errors';

export type JobView<Result> = Omit<Job<Result>, 'state'> &
  Omit<JobState<Result>, 'error'> & {busy: boolean; error: string | null};

/** Follows a job that something else owns. */
export function useJobView<Result>({
  state,
  ...controls
}: Job<Result>): JobView<Result> {
  const now = useStore(state);
  return {
    ...controls,
    ...now,
    busy: isRunning(now),
    error: now.phase === 'failed' ? describeError(now.error) : null,
  };
}

/** A job that this component owns. When it goes, long work stops and short work finishes. */
export function useJob<Result>(kind: JobKind<Result>): JobView<Result> {
  const [job] = useState(() => createJob(kind));
  const {long} = kind;
  useEffect(() => (long ? job.clear : undefined), [job, long]);
  return useJobView(job);
}
