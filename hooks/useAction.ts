import {useCallback, useRef, useState} from 'react';

import {loadPremium} from '@/store/premiumStore';
import {Cancelled, describeError, PremiumNeeded} from '@/utils/errors';

import {usePaywallDetour} from './usePremiumGate';

export type Action = {
  /** Ignored while an earlier call is running, so a double tap acts once. */
  run(work: () => Promise<unknown>): void;
  busy: boolean;
  error: string | null;
  clearError(): void;
};

/** Work that the user starts. What the tier refuses goes to the Paywall and resumes. */
export function useAction(): Action {
  const detour = usePaywallDetour();
  const running = useRef(false);
  const [busy, setBusy] = useState(false);
  const [error, setError] = useState<string | null>(null);

  const run = useCallback(
    async function attempt(work: () => Promise<unknown>): Promise<void> {
      if (running.current) return;
      running.current = true;
      setBusy(true);
      setError(null);
      try {
        await work();
      } catch (failure) {
        if (failure instanceof PremiumNeeded) {
          // Premium may have run out since the screens last looked.
          await loadPremium();
          detour(failure.feature, () => void attempt(work));
        } else if (!(failure instanceof Cancelled)) {
          setError(describeError(failure));
        }
      } finally {
        running.current = false;
        setBusy(false);
      }
    },
    [detour],
  );

  return {run, busy, error, clearError: useCallback(() => setError(null), [])};
}
