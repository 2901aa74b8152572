import Constants from 'expo-constants';
import * as iap from 'expo-iap';
import {Platform} from 'react-native';

import {STORE_TIMEOUT_MS} from '@/constants/limits';
import {entitlementFrom} from '@/rules/paywall/storePurchases';
import {clock} from '@/services/shell/clock';
import {log} from '@/services/shell/log';
import type {Billing, PurchaseResult} from '@/types/billing';
import {withTimeout} from '@/utils/async';

import {
  connect,
  heldPurchases,
  onStoreUpdate,
  storeEntitlement,
  type StorePlan,
  storePlans,
} from './storeAccount';
import {awaitsPayment, openStoreSheet, resultOf} from './storeSheet';

const STORE_NAME = Platform.OS === 'ios' ? 'App Store' : 'Google Play';

/** The plans that the user was last shown. */
let offered: StorePlan[] = [];
let openSheet: Promise<PurchaseResult> | null = null;

export const billing: Billing = {
  terms: `Your ${STORE_NAME} account is charged when you confirm. The plan renews at the same price each period until you cancel it in the store, at least 24 hours before the period ends.`,
  manageLabel: 'Manage subscription',
  exactDates: Platform.OS === 'ios',
  getEntitlement: storeEntitlement,
  getPlans: async () => (offered = await storePlans()),

  async purchase(productId, options) {
    // Limited in time, or the sheet could open minutes later, over another screen.
    const held = await withTimeout(heldPurchases(), STORE_TIMEOUT_MS);
    if (held.some(awaitsPayment)) return {outcome: 'pending'};
    const had = resultOf(held);
    const current = had?.outcome === 'owned' ? had.entitlement : null;
    const changing =
      options?.change &&
      current?.premium &&
      (current.nextProductId ?? current.productId) !== productId;
    if (had && !changing) return had;

    const plan = offered.find(each => each.productId === productId);
    if (!plan) return {outcome: 'refused'};
    const replaced = held.find(each => each.productId === current?.productId);
    // A request that is still open is waited for, never repeated.
    return (openSheet ??= openStoreSheet(plan, replaced).finally(() => {
      openSheet = null;
    }));
  },

  async restore() {
    await connect();
    // A cancelled Apple sign-in rejects with no code of its own, in the phone's
    // language. So the store is asked anyway, and rejects if it is out of reach.
    const signedIn = await iap
      .restorePurchases()
      .then(() => true, log.catcher('restore purchases'));
    const entitlement = await storeEntitlement();
    return signedIn || entitlement.premium ? entitlement : null;
  },

  manage: productId =>
    iap.deepLinkToSubscriptions({
      skuAndroid: productId,
      packageNameAndroid: Constants.expoConfig?.android?.package,
    }),

  onPurchase: listener =>
    onStoreUpdate(purchase => {
      const entitlement = entitlementFrom([purchase], clock.now());
      if (entitlement.premium) listener(entitlement);
    }),
};
