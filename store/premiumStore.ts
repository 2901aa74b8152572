import {create} from 'zustand';

import {NO_ENTITLEMENT} from '@/constants/defaults';
import {STORE_TIMEOUT_MS} from '@/constants/limits';
import {PREMIUM_IS_ACTIVE} from '@/constants/premiumWording';
import {grantsPremium} from '@/rules/paywall/tiers';
import {services} from '@/services/device';
import {
  cachedEntitlement,
  cacheEntitlement,
  checkEntitlement,
} from '@/tasks/paywall/entitlement';
import type {Entitlement} from '@/types/billing';
import {withTimeout} from '@/utils/async';

import {announce} from './toastStore';

type PremiumState = {
  entitlement: Entitlement;
  premium: boolean;
  /** A purchase waits for a parent's approval or a slow payment. */
  pending: boolean;
};

export const usePremiumStore = create<PremiumState>(() => ({
  entitlement: NO_ENTITLEMENT,
  premium: false,
  pending: false,
}));

export async function loadPremium(): Promise<void> {
  const entitlement = await cachedEntitlement(services);
  const premium = grantsPremium(entitlement, services.clock.now());
  const {pending} = usePremiumStore.getState();
  usePremiumStore.setState({
    entitlement,
    premium,
    pending: pending && !premium,
  });
  if (pending && premium) announce(PREMIUM_IS_ACTIVE);
}

/** Resolves within the store's time limit. An answer that comes later still counts. */
export async function syncPremium(): Promise<void> {
  const answered = checkEntitlement(services).then(loadPremium);
  // Without an answer, the cache may still have run out.
  await withTimeout(answered, STORE_TIMEOUT_MS).catch(error => {
    services.log.note('store check', error);
    return loadPremium();
  });
}

/** For a purchase that the store reports by itself. A renewal is not news. */
export async function acceptEntitlement(
  entitlement: Entitlement,
): Promise<void> {
  const {premium, pending} = usePremiumStore.getState();
  await cacheEntitlement(services, entitlement);
  await loadPremium();
  if (!premium && !pending) announce(PREMIUM_IS_ACTIVE);
}
