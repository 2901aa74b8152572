import {NO_ENTITLEMENT} from '@/constants/defaults';
import {
  type Allowance,
  allowanceOf,
  grantsPremium,
} from '@/rules/paywall/tiers';
import {readValue, writeValue} from '@/tasks/settings/storedValues';
import type {Entitlement, PremiumFeature} from '@/types/billing';
import type {Services} from '@/types/services';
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

/** Caches the store's answer, however late, unless Premium was granted while it was on its way. */
export async function cacheAnswer<Answer extends Entitlement | null>(
  services: Services,
  ask: () => Promise<Answer>,
): Promise<Answer | Entitlement> {
  const before = await cachedEntitlement(services);
  const answer = await ask();
  const after = await cachedEntitlement(services);
  const overtaken =
    after.premium &&
    (!before.premium || after.lastCheckedAt !== before.lastCheckedAt);
  if (overtaken) return after;
  if (answer) await cacheEntitlement(services, answer);
  return answer;
}

/** Asks the store. While it is slow or unreachable, the cache stays in force. */
export async function checkEntitlement(services: Services): Promise<void> {
  await cacheAnswer(services, () =>
    services.billing
      .getEntitlement()
      .catch(services.log.catcher('store check')),
  );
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
