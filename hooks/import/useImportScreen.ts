import {router, useIsFocused} from 'expo-router';
import {useEffect} from 'react';
import {useStore} from 'zustand';

import {type JobView, useJobView} from '@/hooks/common/useJob';
import {type LeaveGuard, useLeaveGuard} from '@/hooks/common/useLeaveGuard';
import {tallyOf} from '@/rules/import/importReview';
import {importInto, type ImportSession} from '@/store/importStore';
import type {ImportOutcome} from '@/types/import';

type ImportScreen = {
  session: ImportSession;
  job: JobView<void>;
  /** Not null while a picker keeps the user waiting. */
  fetched: number | null;
  outcome: ImportOutcome | null;
  guard: LeaveGuard;
};

/** Ties a project's import to its screen: when either ends, so does the other. */
export function useImportScreen(projectId: string): ImportScreen {
  const session = importInto(projectId);
  const job = useJobView(session.job);
  const outcome = useStore(session.review, state => state.outcome);
  const fetched = useStore(session.picking.state, state => state.fetched);
  const guard = useLeaveGuard(
    job.phase === 'running' ||
      Boolean(fetched || (outcome && tallyOf(outcome).waiting)),
  );
  const leaving = useIsFocused() && !job.busy && !outcome && fetched === null;

  useEffect(() => session.stop, [session]);
  useEffect(() => {
    if (leaving) router.dismissTo(`/project/${projectId}`);
  }, [leaving, projectId]);

  return {session, job, fetched, outcome, guard};
}
