import * as iap from 'expo-iap';

import {entitlementFrom} from '@/rules/paywall/storePurchases';
import {clock} from '@/services/shell/clock';
import {log} from '@/services/shell/log';
import type {PurchaseResult} from '@/types/billing';

import {heldPurchases, onStoreUpdate, type StorePlan} from './storeAccount';

const UNREACHABLE = [
  iap.ErrorCode.NetworkError,
  iap.ErrorCode.NotPrepared,
  iap.ErrorCode.QueryProduct,
  iap.ErrorCode.ServiceDisconnected,
  iap.ErrorCode.ServiceError,
  iap.ErrorCode.ServiceTimeout,
];

export function awaitsPayment(purchase: iap.Purchase): boolean {
  return (
    purchase.purchaseState === 'pending' ||
    Boolean((purchase as iap.PurchaseAndroid).pendingPurchaseUpdateAndroid)
  );
}

/** Null when these purchases are no subscription, nor about to become one. */
export function resultOf(purchases: iap.Purchase[]): PurchaseResult | null {
  const entitlement = entitlementFrom(purchases, clock.now());
  if (!entitlement.premium && purchases.some(awaitsPayment))
    return {outcome: 'pending'};
  return entitlement.productId ? {outcome: 'owned', entitlement} : null;
}

async function answerOf(bought: iap.Purchase[]): Promise<PurchaseResult> {
  if (bought.some(awaitsPayment)) return {outcome: 'pending'};
  return (
    resultOf(bought) ?? resultOf(await heldPurchases()) ?? {outcome: 'refused'}
  );
}

async function failureOf(error: {
  code?: iap.ErrorCode;
}): Promise<PurchaseResult> {
  switch (error.code) {
    case iap.ErrorCode.UserCancelled:
      return {outcome: 'cancelled'};
    case iap.ErrorCode.DeferredPayment:
    case iap.ErrorCode.Pending:
      return {outcome: 'pending'};
    case iap.ErrorCode.AlreadyOwned:
      return answerOf([]);
    default:
      if (error.code && UNREACHABLE.includes(error.code)) throw error;
      log.note('purchase', error.code ?? error);
      return {outcome: 'refused'};
  }
}

/**
 * Opens the store's own sheet. A failure counts only when the request rejects:
 * the library's error events also report other calls, such as a product query.
 */
export function openStoreSheet(
  {productId: sku, offerToken}: StorePlan,
  replaced?: iap.Purchase,
): Promise<PurchaseResult> {
  const google: iap.RequestSubscriptionAndroidProps = {
    skus: [sku],
    subscriptionOffers: offerToken ? [{sku, offerToken}] : [],
    // Without these, Play keeps the old plan too and charges for both.
    ...(replaced && {
      purchaseToken: replaced.purchaseToken,
      subscriptionProductReplacementParams: {
        oldProductId: replaced.productId,
        replacementMode: 'with-time-proration',
      },
    }),
  };
  let stopListening: () => void;
  return new Promise<iap.Purchase[]>((resolve, reject) => {
    // Play leaves the request open when it cannot match the purchase to it.
    stopListening = onStoreUpdate(purchase => {
      if (purchase.productId === sku && resultOf([purchase]))
        resolve([purchase]);
    });
    iap
      .requestPurchase({type: 'subs', request: {apple: {sku}, google}})
      .then(bought => resolve([bought ?? []].flat()), reject);
  })
    .finally(() => stopListening())
    .then(answerOf, failureOf);
}
