import * as iap from 'expo-iap';
import {getNetworkStateAsync} from 'expo-network';
import {Platform} from 'react-native';

import {entitlementFrom, PRODUCT_PERIODS} from '@/rules/paywall/storePurchases';
import {clock} from '@/services/shell/clock';
import {log} from '@/services/shell/log';
import type {Entitlement, Plan} from '@/types/billing';

export type StorePlan = Plan & {offerToken?: string | null};

const updateListeners = new Set<(purchase: iap.Purchase) => void>();
let listening = false;

export function onStoreUpdate(
  listener: (purchase: iap.Purchase) => void,
): () => void {
  updateListeners.add(listener);
  return () => void updateListeners.delete(listener);
}

/** Play refunds a purchase that is not finished within three days. */
async function finish(purchase: iap.Purchase): Promise<void> {
  const {isAcknowledgedAndroid} = purchase as iap.PurchaseAndroid;
  if (purchase.purchaseState !== 'purchased' || isAcknowledgedAndroid) return;
  // One that fails stays unfinished, and the next check finishes it.
  await iap
    .finishTransaction({purchase, isConsumable: false})
    .catch(log.catcher('finish purchase'));
}

/** Rejects in Expo Go, which lacks the module. Cheap when connected already. */
export async function connect(): Promise<void> {
  // Listen first: the store replays unfinished purchases as it connects.
  if (!listening) {
    iap.purchaseUpdatedListener(purchase => {
      void finish(purchase);
      updateListeners.forEach(listener => listener(purchase));
    });
    listening = true;
  }
  if (!(await iap.initConnection())) throw new Error('No store');
}

function planOf(product: iap.ProductSubscription): StorePlan[] {
  const named = {productId: product.id, period: PRODUCT_PERIODS[product.id]!};
  if (product.platform === 'ios')
    return [
      {...named, price: product.displayPrice, amount: product.price ?? 0},
    ];
  // Play's plain price has one phase; trials and discounts add more.
  const base = product.subscriptionOffers?.find(
    offer => offer.pricingPhasesAndroid?.pricingPhaseList.length === 1,
  );
  if (!base) return [];
  const {displayPrice, price, offerTokenAndroid} = base;
  return [
    {
      ...named,
      price: displayPrice,
      amount: price,
      offerToken: offerTokenAndroid,
    },
  ];
}

export async function storePlans(): Promise<StorePlan[]> {
  await connect();
  const skus = Object.keys(PRODUCT_PERIODS);
  const found = ((await iap.fetchProducts({skus, type: 'subs'})) ??
    []) as iap.ProductSubscription[];
  const plans = skus
    .flatMap(sku => found.filter(product => product.id === sku))
    .flatMap(planOf);
  if (plans.length === 0) throw new Error('The store lists no plans');
  return plans;
}

/** What the account holds: in force, waiting for payment, or suspended. */
export async function heldPurchases(): Promise<iap.Purchase[]> {
  await connect();
  const held = await iap.getAvailablePurchases({includeSuspendedAndroid: true});
  held.forEach(purchase => void finish(purchase));
  if (held.length > 0 || Platform.OS !== 'ios') return held;

  // The library's "active" drops Apple's grace period, which begins at the expiry.
  // Every past purchase carries the same renewal facts, so only the newest counts.
  const history = await iap.getAvailablePurchases({
    onlyIncludeActiveItemsIOS: false,
  });
  return history
    .sort((a, b) => b.transactionDate - a.transactionDate)
    .slice(0, 1);
}

export async function storeEntitlement(): Promise<Entitlement> {
  const entitlement = entitlementFrom(await heldPurchases(), clock.now());
  if (entitlement.premium && Platform.OS === 'ios') return entitlement;

  // Offline, stores answer from a cache. Only Apple's signed expiry is proof then.
  if (!(await getNetworkStateAsync()).isInternetReachable) {
    throw new Error('Offline');
  }
  if (!entitlement.premium) await storePlans();
  return entitlement;
}
