// What the user asks of the store. Each call applies and announces its own answer,
// so the answer counts however late it is, and whatever screen is open by then.
import {PREMIUM_IS_ACTIVE, PURCHASE_PENDING} from '@/constants/premiumWording';
import {planName} from '@/rules/paywall/planText';
import {services} from '@/services/device';
import {cacheAnswer, cacheEntitlement} from '@/tasks/paywall/entitlement';
import type {Entitlement} from '@/types/billing';
import {JournalError} from '@/utils/errors';

import {loadPremium, syncPremium, usePremiumStore} from './premiumStore';
import {announce} from './toastStore';

const {billing} = services;
const SUSPENDED = 'Your subscription is paused or on hold in the store';

function unreachable(cause: unknown): never {
  throw new JournalError('storeUnreachable', {cause});
}

function changedText({productId, nextProductId}: Entitlement): string {
  return nextProductId
    ? `Your plan changes to ${planName(nextProductId)} at its next renewal`
    : `Your plan is ${planName(productId)}`;
}

export async function buyPlan(
  productId: string,
  change: boolean,
): Promise<void> {
  const result = await billing.purchase(productId, {change}).catch(unreachable);
  if (result.outcome === 'cancelled') return;
  const waits = result.outcome === 'pending';
  usePremiumStore.setState(({premium}) => ({pending: waits && !premium}));
  if (waits) announce(PURCHASE_PENDING);
  if (result.outcome === 'refused') throw new JournalError('purchaseRefused');
  if (result.outcome !== 'owned') return;
  const {entitlement} = result;
  await cacheEntitlement(services, entitlement);
  await loadPremium();
  if (!entitlement.premium) announce(SUSPENDED);
  else announce(change ? changedText(entitlement) : PREMIUM_IS_ACTIVE);
}

function restoredText(answer: Entitlement | null): string {
  if (!answer) return 'Nothing was restored, as the sign-in was not finished';
  if (answer.premium) return 'Premium is restored';
  return answer.standing === 'suspended'
    ? SUSPENDED
    : 'No subscription was found for this store account';
}

export async function restorePurchases(): Promise<void> {
  const answer = await cacheAnswer(services, () =>
    billing.restore().catch(unreachable),
  );
  await loadPremium();
  announce(restoredText(answer));
}

export async function manageSubscription(): Promise<void> {
  const {productId} = usePremiumStore.getState().entitlement;
  await billing.manage(productId).catch(unreachable);
  await syncPremium();
}
