import {PLAN_NAMES} from '@/constants/premiumWording';
import type {Entitlement, Plan} from '@/types/billing';

import {PRODUCT_PERIODS} from './storePurchases';

const PERIODS_A_YEAR = {week: 52, month: 12, year: 1};

export function planName(productId: string | null): string | null {
  const period = productId ? PRODUCT_PERIODS[productId] : undefined;
  return period ? PLAN_NAMES[period] : null;
}

export function priceText({price, period}: Plan): string {
  return `${price} a ${period}`;
}

/** Against the next shorter plan, and rounded down so that it never promises too much. */
export function yearlySaving(plans: Plan[]): string | null {
  const find = (period: string): Plan | undefined =>
    plans.find(plan => plan.period === period && plan.amount > 0);
  const yearly = find('year');
  const shorter = find('month') ?? find('week');
  if (!yearly || !shorter) return null;
  const otherwise = shorter.amount * PERIODS_A_YEAR[shorter.period];
  const percent = Math.floor(100 - (100 * yearly.amount) / otherwise + 1e-9);
  return percent > 0
    ? `Save ${percent}% vs ${PLAN_NAMES[shorter.period].toLowerCase()}`
    : null;
}

/** What happens next to a subscription. `when` is "on 5 Feb 2027", or "around" it. */
export function standingText(
  {standing, nextProductId}: Entitlement,
  when: string | null,
): string {
  if (standing === 'suspended')
    return 'It is paused, or a payment has failed. Resume it in the store to have Premium again.';
  if (!when) return 'The store will confirm its next renewal.';
  const next = planName(nextProductId);
  switch (standing) {
    case 'grace':
      return `A payment has failed. Update it in the store, or Premium ends ${when}.`;
    case 'ends':
      return `Ends ${when}, and does not renew.`;
    case 'renews':
      return next ? `Changes to ${next} ${when}.` : `Renews ${when}.`;
    default:
      return `This period ends ${when}.`;
  }
}
