import {type Allowance, allowanceOf, freeSlots} from '@/rules/paywall/tiers';
import {selectActiveCount, useJournalStore} from '@/store/journalStore';
import {usePremiumStore} from '@/store/premiumStore';
import type {PremiumFeature} from '@/types/billing';

export function useAllowance(): Allowance {
  return allowanceOf(usePremiumStore(state => state.premium));
}

/** Read at the moment of the call, for use in handlers. */
export function tierAllows(feature: PremiumFeature): boolean {
  const allowance = allowanceOf(usePremiumStore.getState().premium);
  return feature === 'projects'
    ? freeSlots(allowance, selectActiveCount(useJournalStore.getState())) > 0
    : allowance.extras;
}

export function useTierAllows(feature: PremiumFeature): boolean {
  useAllowance();
  useJournalStore(selectActiveCount);
  return tierAllows(feature);
}
