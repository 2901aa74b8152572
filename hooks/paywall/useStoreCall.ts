import {useEffect, useRef, useState} from 'react';

import {useJob} from '@/hooks/common/useJob';
import {usePremiumStore} from '@/store/premiumStore';
import {announceError} from '@/store/toastStore';

import {useOverdue} from './useOverdue';

export type CallKind = 'purchase' | 'restore' | 'manage';

const SLOW: Record<CallKind, string> = {
  purchase:
    'The store has not answered yet. A late answer still counts, and Retry never buys twice.',
  restore: 'The store has not answered yet. A late answer still counts.',
  manage: 'The store has not opened yet.',
};

export type StoreCall<Kind> = {
  run(kind: Kind): void;
  /** The spinner is on the button that was pressed, and the others wait for it. */
  buttonState(kind: Kind): {busy: boolean; disabled: boolean};
  /** Words for a call that is slow or has failed. */
  problem: string | null;
  retry(): void;
};

/**
 * A call is never timed out, since a person may spend minutes in the store's own
 * sheet. Once it is slow it only stops holding the buttons.
 */
export function useStoreCall<Kind extends CallKind>(
  calls: Record<Kind, () => Promise<void>>,
): StoreCall<Kind> {
  const job = useJob<void>({name: 'store'});
  const [call, setCall] = useState<{kind: Kind} | null>(null);
  const slow = useOverdue(job.busy ? call : null);
  const waitingFor = job.busy && !slow && call ? call.kind : null;

  const gone = useRef(false);
  useEffect(() => {
    gone.current = false;
    return () => void (gone.current = true);
  }, []);

  // Words about an earlier call are stale once Premium has come or gone.
  const premium = usePremiumStore(state => state.premium);
  const {clear} = job;
  useEffect(() => clear(), [clear, premium]);

  const run = async (kind: Kind): Promise<void> => {
    if (waitingFor) return;
    if (slow) job.clear();
    setCall({kind});
    const ending = await job.run(calls[kind]);
    if (ending?.phase === 'failed' && gone.current) announceError(ending.error);
  };

  const problem = slow && call ? SLOW[call.kind] : job.error;
  return {
    run,
    buttonState: kind => ({
      busy: waitingFor === kind,
      disabled: waitingFor !== null && waitingFor !== kind,
    }),
    problem,
    retry: () => problem && call && run(call.kind),
  };
}
