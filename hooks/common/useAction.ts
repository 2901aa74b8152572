import {usePaywallDetour} from '@/hooks/paywall/usePremiumGate';
import {loadPremium} from '@/store/premiumStore';
import {announceError} from '@/store/toastStore';
import {PremiumNeeded} from '@/utils/errors';

import {useJob} from './useJob';

export type Action = {
  /** Ignored while an earlier call is running, so a double tap acts once. */
  run(work: () => Promise<unknown>): void;
  busy: boolean;
  error: string | null;
  clearError(): void;
};

/** Short work that the user starts. What the tier refuses goes to the Paywall and resumes. */
export function useAction(): Action {
  const detour = usePaywallDetour();
  const job = useJob<unknown>({name: 'action'});

  const run = async (work: () => Promise<unknown>): Promise<void> => {
    const error = (await job.run(work))?.error;
    if (!(error instanceof PremiumNeeded)) return;
    job.clear();
    // Premium may have run out since the screens last looked.
    await loadPremium().catch(announceError);
    detour(error.feature, () => void run(work));
  };

  return {
    run,
    busy: job.busy,
    error: job.error,
    clearError: () => job.busy || job.clear(),
  };
}
