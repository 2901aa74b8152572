import {STORE_TIMEOUT_MS} from '@/constants/limits';
import {type Action, useAction} from '@/hooks/common/useAction';
import {type Read, useRead} from '@/hooks/common/useRead';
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

const {billing} = services;

function unreachable(cause: unknown): never {
  throw new JournalError('storeUnreachable', {cause});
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
    throw new JournalError('purchaseRefused');
  }
}

type Paywall = {
  plans: Read<Plan[]>;
  terms: string;
  manageLabel: string;
  action: Action;
  subscribe(productId: string): void;
  restore(): void;
  manage(): void;
};

export function usePaywall(): Paywall {
  const action = useAction();

  return {
    plans: useRead(['once', 'plans'], () =>
      withTimeout(billing.getPlans(), STORE_TIMEOUT_MS),
    ),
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
