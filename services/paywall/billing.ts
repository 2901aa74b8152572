import Constants from 'expo-constants';
import * as iap from 'expo-iap';
import {getNetworkStateAsync} from 'expo-network';
import {Platform} from 'react-native';

import {entitlementFrom, PRODUCT_PERIODS} from '@/rules/paywall/storePurchases';
import {clock} from '@/services/shell/clock';
import {log} from '@/services/shell/log';
import type {Billing, Entitlement, PurchaseResult} from '@/types/billing';

const STORE_NAME = Platform.OS === 'ios' ? 'App Store' : 'Google Play';
const UNREACHABLE = [
  iap.ErrorCode.NetworkError,
  iap.ErrorCode.ServiceDisconnected,
  iap.ErrorCode.ServiceError,
  iap.ErrorCode.ServiceTimeout,
];

const listeners = new Set<(entitlement: Entitlement) => void>();
let listening = false;
let buying: {
  resolve(result: PurchaseResult | Promise<PurchaseResult>): void;
  reject(error: unknown): void;
} | null = null;

/** Play refunds a purchase that is not finished within three days. */
async function finish(purchase: iap.Purchase): Promise<void> {
  const {isAcknowledgedAndroid} = purchase as iap.PurchaseAndroid;
  if (purchase.purchaseState !== 'purchased' || isAcknowledgedAndroid) return;
  // One that fails stays unfinished, and the next check finishes it.
  await iap
    .finishTransaction({purchase, isConsumable: false})
    .catch(log.catcher('finish purchase'));
}

function onUpdate(purchase: iap.Purchase): void {
  void finish(purchase);
  const entitlement = entitlementFrom([purchase], clock.now());
  if (entitlement.premium) {
    listeners.forEach(listener => listener(entitlement));
    buying?.resolve({outcome: 'purchased', entitlement});
  } else if (purchase.purchaseState === 'pending') {
    buying?.resolve({outcome: 'pending'});
  }
}

/** What the store holds now, where a purchase gave no answer of its own. */
async function resultFromStore(): Promise<PurchaseResult> {
  const entitlement = await getEntitlement();
  return entitlement.premium
    ? {outcome: 'purchased', entitlement}
    : {outcome: 'refused'};
}

function onError(error: {code?: iap.ErrorCode}): void {
  switch (error.code) {
    case iap.ErrorCode.UserCancelled:
      return buying?.resolve({outcome: 'cancelled'});
    case iap.ErrorCode.DeferredPayment:
    case iap.ErrorCode.Pending:
      return buying?.resolve({outcome: 'pending'});
    case iap.ErrorCode.AlreadyOwned:
      return buying?.resolve(resultFromStore());
    default:
      return error.code && UNREACHABLE.includes(error.code)
        ? buying?.reject(error)
        : buying?.resolve({outcome: 'refused'});
  }
}

/** Rejects in Expo Go, which lacks the module. Cheap when connected already. */
async function connect(): Promise<void> {
  // Listen first: the store replays unfinished purchases as it connects.
  if (!listening) {
    iap.purchaseUpdatedListener(onUpdate);
    iap.purchaseErrorListener(onError);
    listening = true;
  }
  if (!(await iap.initConnection())) throw new Error('No store');
}

async function products(): Promise<iap.ProductSubscription[]> {
  await connect();
  const skus = Object.keys(PRODUCT_PERIODS);
  const found = ((await iap.fetchProducts({skus, type: 'subs'})) ??
    []) as iap.ProductSubscription[];
  const offered = skus
    .flatMap(sku => found.filter(product => product.id === sku))
    .filter(product => product.platform === 'ios' || basePlan(product));
  if (offered.length === 0) throw new Error('The store lists no plans');
  return offered;
}

/** Play's plain price has one phase; trials and discounts add more. */
function basePlan(
  product: iap.ProductSubscription,
): iap.SubscriptionOffer | undefined {
  return product.subscriptionOffers?.find(
    offer => offer.pricingPhasesAndroid?.pricingPhaseList.length === 1,
  );
}

async function getEntitlement(): Promise<Entitlement> {
  await connect();
  const purchases = await iap.getAvailablePurchases({
    onlyIncludeActiveItemsIOS: true,
  });
  await Promise.all(purchases.map(finish));
  const entitlement = entitlementFrom(purchases, clock.now());
  if (entitlement.premium && Platform.OS === 'ios') return entitlement;

  // Offline, stores answer from a cache. Only Apple's signed expiry is proof then.
  if (!(await getNetworkStateAsync()).isInternetReachable) {
    throw new Error('Offline');
  }
  if (!entitlement.premium) await products();
  return entitlement;
}

export const billing: Billing = {
  terms: `Your ${STORE_NAME} account is charged when you confirm. The plan renews at the same price each period until you cancel it in the store, at least 24 hours before the period ends.`,
  manageLabel: 'Manage subscription',
  getEntitlement,
  getPlans: async () =>
    (await products()).map(product => ({
      productId: product.id,
      period: PRODUCT_PERIODS[product.id]!,
      price: (basePlan(product) ?? product).displayPrice,
    })),
  async purchase(sku) {
    const product = (await products()).find(({id}) => id === sku);
    if (!product) return {outcome: 'refused'};
    const offerToken = basePlan(product)?.offerTokenAndroid;
    const subscriptionOffers = offerToken ? [{sku, offerToken}] : [];
    return new Promise<PurchaseResult>((resolve, reject) => {
      buying = {resolve, reject};
      iap
        .requestPurchase({
          type: 'subs',
          request: {apple: {sku}, google: {skus: [sku], subscriptionOffers}},
        })
        .then(result => {
          // Apple sends no event for a transaction that it has sent before.
          if (Platform.OS === 'ios' && result && !Array.isArray(result)) {
            resolve(resultFromStore());
          }
        }, onError);
    }).finally(() => {
      buying = null;
    });
  },
  async restore() {
    await connect();
    await iap.restorePurchases();
    return getEntitlement();
  },
  async manage(productId) {
    await connect();
    await iap.deepLinkToSubscriptions({
      skuAndroid: productId,
      packageNameAndroid: Constants.expoConfig?.android?.package,
    });
  },
  onPurchase(listener) {
    listeners.add(listener);
    return () => void listeners.delete(listener);
  },
};
