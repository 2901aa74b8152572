import {planName, standingText} from '@/rules/paywall/planText';
import {services} from '@/services/device';
import {usePremiumStore} from '@/store/premiumStore';
import {dateText} from '@/utils/dateText';
import {localWallTime} from '@/utils/localTime';

type PlanSummary = {name: string; standing: string};

/** The subscription in words, or null on the free plan. */
export function usePlanSummary(): PlanSummary | null {
  const premium = usePremiumStore(state => state.premium);
  const entitlement = usePremiumStore(state => state.entitlement);
  if (!premium && entitlement.standing !== 'suspended') return null;
  const {productId, expiresAt} = entitlement;
  // Offline, Premium outlasts its date by three days.
  const when =
    expiresAt !== null && expiresAt > services.clock.now()
      ? `${services.billing.exactDates ? 'on' : 'around'} ${dateText(localWallTime(new Date(expiresAt)))}`
      : null;
  return {
    name: `${planName(productId) ?? 'Premium'} plan`,
    standing: standingText(entitlement, when),
  };
}
