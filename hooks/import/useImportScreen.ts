import {router, useIsFocused} from 'expo-router';
import {useEffect} from 'react';
import {useStore} from 'zustand';

import {type JobView, useJobView} from '@/hooks/common/useJob';
import {type LeaveGuard, useLeaveGuard} from '@/hooks/common/useLeaveGuard';
import {importInto, type ImportSession} from '@/store/importStore';
import type {ImportOutcome} from '@/types/import';

type ImportScreen = {
  session: ImportSession;
  job: JobView<void>;
  outcome: ImportOutcome | null;
  guard: LeaveGuard;
};

/** Ties a project's import to its screen: when either ends, so does the other. */
export function useImportScreen(projectId: string): ImportScreen {
  const session = importInto(projectId);
  const job = useJobView(session.job);
  const outcome = useStore(session.review, state => state.outcome);
  const guard = useLeaveGuard(
    job.phase === 'running' || Boolean(outcome?.held.some(({keep}) => keep)),
  );
  const leaving = useIsFocused() && !job.busy && !outcome;

  useEffect(() => session.stop, [session]);
  useEffect(() => {
    if (leaving) router.dismissTo(`/project/${projectId}`);
  }, [leaving, projectId]);

  return {session, job, outcome, guard};
}
