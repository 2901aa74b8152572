import {useCallback, useState} from 'react';

import {STORE_TIMEOUT_MS} from '@/constants/limits';
import {services} from '@/services/device';
import {
  acceptEntitlement,
  syncPremium,
  usePremiumStore,
} from '@/store/premiumStore';
import {announce} from '@/store/toastStore';
import type {Plan} from '@/types/billing';
import {withTimeout} from '@/utils/async';
import {JournalError} from '@/utils/errors';

import {type Action, useAction} from './useAction';
import {type Loaded, useLoaded} from './useLoaded';

const {billing} = services;

function unreachable(): never {
  throw new JournalError(
    'The store cannot be reached, and nothing has changed. Check your connection and try again.',
  );
}

export async function restorePurchases(): Promise<void> {
  const entitlement = await billing.restore().catch(unreachable);
  await acceptEntitlement(entitlement);
  announce(
    entitlement.premium
      ? 'Premium is restored'
      : 'No subscription was found for this store account',
  );
}

async function subscribe(productId: string): Promise<void> {
  const result = await billing.purchase(productId).catch(unreachable);
  if (result.outcome === 'purchased') {
    await acceptEntitlement(result.entitlement);
    announce('Premium is active');
  } else if (result.outcome === 'pending') {
    announce(
      'The purchase is waiting for approval. Premium starts once it goes through.',
    );
  } else if (result.outcome === 'refused') {
    throw new JournalError(
      'The store refused the purchase, and nothing has changed.',
    );
  }
}

type Paywall = {
  plans: Loaded<Plan[]>;
  reloadPlans(): void;
  terms: string;
  manageLabel: string;
  action: Action;
  subscribe(productId: string): void;
  restore(): void;
  manage(): void;
};

const askForPlans = () => (): Promise<Plan[]> =>
  withTimeout(billing.getPlans(), STORE_TIMEOUT_MS);

export function usePaywall(): Paywall {
  const action = useAction();
  const [request, setRequest] = useState(askForPlans);
  return {
    plans: useLoaded(request),
    reloadPlans: useCallback(() => setRequest(askForPlans), []),
    terms: billing.terms,
    manageLabel: billing.manageLabel,
    action,
    subscribe: productId => action.run(() => subscribe(productId)),
    restore: () => action.run(restorePurchases),
    manage: () =>
      action.run(async () => {
        const {productId} = usePremiumStore.getState().entitlement;
        await billing.manage(productId).catch(unreachable);
        await syncPremium();
      }),
  };
}
