import {create} from 'zustand';

import {NO_ENTITLEMENT} from '@/constants/defaults';
import {grantsPremium} from '@/rules/paywall/tiers';
import {services} from '@/services/device';
import {
  cachedEntitlement,
  cacheEntitlement,
  checkEntitlement,
} from '@/tasks/paywall/entitlement';
import type {Entitlement} from '@/types/billing';

type PremiumState = {entitlement: Entitlement; premium: boolean};

export const usePremiumStore = create<PremiumState>(() => ({
  entitlement: NO_ENTITLEMENT,
  premium: false,
}));

export async function loadPremium(): Promise<void> {
  const entitlement = await cachedEntitlement(services);
  usePremiumStore.setState({
    entitlement,
    premium: grantsPremium(entitlement, services.clock.now()),
  });
}

export async function syncPremium(): Promise<void> {
  await checkEntitlement(services);
  await loadPremium();
}

export async function acceptEntitlement(
  entitlement: Entitlement,
): Promise<void> {
  await cacheEntitlement(services, entitlement);
  await loadPremium();
}
