import {NO_ENTITLEMENT} from '@/constants/defaults';
import {STORE_TIMEOUT_MS} from '@/constants/limits';
import {
  type Allowance,
  allowanceOf,
  grantsPremium,
} from '@/rules/paywall/tiers';
import {readValue, writeValue} from '@/tasks/settings/storedValues';
import type {Entitlement, PremiumFeature} from '@/types/billing';
import type {Services} from '@/types/services';
import {withTimeout} from '@/utils/async';
import {PremiumNeeded} from '@/utils/errors';

const CACHE_KEY = 'entitlement';

export function cachedEntitlement(services: Services): Promise<Entitlement> {
  return readValue(services, CACHE_KEY, NO_ENTITLEMENT);
}

export function cacheEntitlement(
  services: Services,
  entitlement: Entitlement,
): Promise<void> {
  return writeValue(services, CACHE_KEY, entitlement);
}

/** Asks the store. While it is slow or unreachable, the cache stays in force. */
export async function checkEntitlement(services: Services): Promise<void> {
  const before = await cachedEntitlement(services);
  const answer = await withTimeout(
    services.billing.getEntitlement(),
    STORE_TIMEOUT_MS,
  ).catch(services.log.catcher('store check'));
  if (!answer) return;
  // A purchase that finished meanwhile is newer than this answer.
  const after = await cachedEntitlement(services);
  const overtaken =
    after.premium && after.lastCheckedAt !== before.lastCheckedAt;
  if (!overtaken) await cacheEntitlement(services, answer);
}

export async function currentAllowance(services: Services): Promise<Allowance> {
  const entitlement = await cachedEntitlement(services);
  return allowanceOf(grantsPremium(entitlement, services.clock.now()));
}

export async function requireExtras(
  services: Services,
  feature: PremiumFeature,
): Promise<void> {
  if (!(await currentAllowance(services)).extras)
    throw new PremiumNeeded(feature);
}
