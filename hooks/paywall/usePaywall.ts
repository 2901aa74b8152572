import {useState} from 'react';

import {useRead} from '@/hooks/common/useRead';
import {services} from '@/services/device';
import {usePremiumStore} from '@/store/premiumStore';
import {buyPlan, manageSubscription, restorePurchases} from '@/store/purchases';
import type {Billing, Plan} from '@/types/billing';

import {useOverdue} from './useOverdue';
import {type CallKind, type StoreCall, useStoreCall} from './useStoreCall';

const {billing} = services;
const NO_PLANS = 'Plans are unavailable, because the store did not answer.';

export type Paywall = StoreCall<CallKind> &
  Pick<Billing, 'terms' | 'manageLabel'> & {
    /** What the main button does. A suspended subscriber is sold nothing. */
    offer: 'subscribe' | 'change' | null;
    plans: Plan[] | 'loading' | 'unavailable';
    chosen: Plan | undefined;
    choose(plan: Plan): void;
  };

export function usePaywall(): Paywall {
  const premium = usePremiumStore(state => state.premium);
  const entitlement = usePremiumStore(state => state.entitlement);

  const [attempt, setAttempt] = useState(0);
  const {value: plans, error} = useRead(['once', 'plans', attempt], () =>
    billing.getPlans(),
  );
  const slow = useOverdue(plans || error ? null : attempt);
  const unavailable = slow || error !== undefined;

  const [pickedId, pick] = useState<string>();
  const withId = (id: string | null | undefined): Plan | undefined =>
    plans?.find(({productId}) => productId === id);
  const held = premium
    ? withId(entitlement.nextProductId ?? entitlement.productId)
    : undefined;
  const suggested = premium
    ? held
    : (plans?.find(({period}) => period === 'month') ?? plans?.[0]);
  const chosen = withId(pickedId) ?? suggested;

  let offer: Paywall['offer'] = null;
  if (premium && chosen !== held) offer = 'change';
  if (!premium && entitlement.standing !== 'suspended') offer = 'subscribe';

  const call = useStoreCall({
    purchase: async () => chosen && buyPlan(chosen.productId, premium),
    restore: restorePurchases,
    manage: manageSubscription,
  });

  return {
    ...call,
    terms: billing.terms,
    manageLabel: billing.manageLabel,
    offer,
    plans: plans ?? (unavailable ? 'unavailable' : 'loading'),
    chosen,
    // One message and one Retry, whatever has failed.
    problem: call.problem ?? (unavailable ? NO_PLANS : null),
    retry() {
      if (unavailable) setAttempt(attempt + 1);
      call.retry();
    },
    choose: plan => pick(plan.productId),
  };
}
