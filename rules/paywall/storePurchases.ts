import {NO_ENTITLEMENT} from '@/constants/defaults';
import {DAY_MS} from '@/constants/limits';
import {addMonths} from '@/rules/photo/days';
import type {Entitlement, PlanPeriod, Standing} from '@/types/billing';
import type {Instant} from '@/types/time';

/** The products to create in both stores. */
export const PRODUCT_PERIODS: Record<string, PlanPeriod> = {
  premium_weekly: 'week',
  premium_monthly: 'month',
  premium_yearly: 'year',
};

/** The fields of expo-iap's purchases that decide Premium. */
type StorePurchase = {
  productId: string;
  purchaseState: string;
  transactionDate: number;
  isAutoRenewing: boolean;
  expirationDateIOS?: number | null;
  revocationDateIOS?: number | null;
  isUpgradedIOS?: boolean | null;
  renewalInfoIOS?: {
    gracePeriodExpirationDate?: number | null;
    pendingUpgradeProductId?: string | null;
  } | null;
  isSuspendedAndroid?: boolean | null;
};

function firstRenewalAfter(
  now: Instant,
  start: Instant,
  period: PlanPeriod,
): Instant {
  const day = Math.floor(start / DAY_MS);
  for (let count = 1; ; count++) {
    const renewalDay =
      period === 'week'
        ? day + 7 * count
        : addMonths(day, count * (period === 'year' ? 12 : 1));
    const renewal = start + (renewalDay - day) * DAY_MS;
    if (renewal > now) return renewal;
  }
}

/** Zero for a purchase that grants nothing. */
function paidUntil(purchase: StorePurchase, now: Instant): Instant {
  const period = PRODUCT_PERIODS[purchase.productId];
  if (
    !period ||
    purchase.purchaseState !== 'purchased' ||
    purchase.revocationDateIOS ||
    purchase.isUpgradedIOS ||
    purchase.isSuspendedAndroid
  ) {
    return 0;
  }
  // Google Play gives no expiry, but lists only subscriptions in force.
  return purchase.expirationDateIOS
    ? Math.max(
        purchase.expirationDateIOS,
        purchase.renewalInfoIOS?.gracePeriodExpirationDate ?? 0,
      )
    : firstRenewalAfter(now, purchase.transactionDate, period);
}

function standingOf(purchase: StorePurchase, now: Instant): Standing | null {
  if (purchase.expirationDateIOS) {
    if (purchase.expirationDateIOS <= now) return 'grace';
    // The library then reports "not renewing", which may be untrue.
    if (!purchase.renewalInfoIOS) return null;
  }
  return purchase.isAutoRenewing ? 'renews' : 'ends';
}

export function entitlementFrom(
  purchases: StorePurchase[],
  now: Instant,
): Entitlement {
  const none = {...NO_ENTITLEMENT, lastCheckedAt: now};
  const [best] = purchases
    .map(purchase => ({purchase, until: paidUntil(purchase, now)}))
    .filter(({until}) => until > now)
    .sort((a, b) => b.until - a.until);
  if (best) {
    const {purchase, until} = best;
    return {
      ...none,
      premium: true,
      productId: purchase.productId,
      expiresAt: until,
      standing: standingOf(purchase, now),
      nextProductId: purchase.renewalInfoIOS?.pendingUpgradeProductId ?? null,
    };
  }
  const suspended = purchases.find(each => each.isSuspendedAndroid);
  return suspended
    ? {...none, productId: suspended.productId, standing: 'suspended'}
    : none;
}
