import {DAY_MS} from '@/constants/limits';
import {addMonths} from '@/rules/photo/days';
import type {Entitlement, PlanPeriod} from '@/types/billing';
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
  expirationDateIOS?: number | null;
  revocationDateIOS?: number | null;
  renewalInfoIOS?: {gracePeriodExpirationDate?: number | null} | null;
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

export function entitlementFrom(
  purchases: StorePurchase[],
  now: Instant,
): Entitlement {
  const [best] = purchases
    .map(purchase => ({purchase, until: paidUntil(purchase, now)}))
    .filter(({until}) => until > now)
    .sort((a, b) => b.until - a.until);
  return {
    premium: Boolean(best),
    productId: best?.purchase.productId ?? null,
    expiresAt: best?.until ?? null,
    lastCheckedAt: now,
  };
}
