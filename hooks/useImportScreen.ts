import {router} from 'expo-router';
import {useEffect} from 'react';

import {stopImport, useImportStore} from '@/store/importStore';

import {type LeaveGuard, useLeaveGuard} from './useLeaveGuard';

/** Ties the import to its screen: when either ends, so does the other. */
export function useImportScreen(projectId: string): LeaveGuard {
  const over = useImportStore(state => state.phase === 'idle');
  const unfinished = useImportStore(
    ({phase, outcome}) =>
      phase === 'working' || outcome.held.some(({keep}) => keep),
  );
  const guard = useLeaveGuard(unfinished);

  useEffect(() => stopImport, []);
  useEffect(() => {
    if (over) router.dismissTo(`/project/${projectId}`);
  }, [over, projectId]);

  return guard;
}
