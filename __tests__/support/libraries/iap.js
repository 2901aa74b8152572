// Shapes follow expo-iap's types.ts. Results arrive through the listeners.
import {Platform} from 'react-native';

export const {ErrorCode} = jest.requireActual(
  '../../../node_modules/expo-iap/build/types',
);

const updates = new Set();
const errors = new Set();

export const store = {
  emit: purchase => updates.forEach(listener => listener(purchase)),
  fail: code => errors.forEach(listener => listener({code, message: code})),
};

export const resetStore = () =>
  Object.assign(store, {
    reachable: true,
    owned: [],
    finished: [],
    requests: [],
    onRequest() {},
  });

const phase = (formattedPrice, recurrenceMode) => ({
  formattedPrice,
  recurrenceMode,
  billingPeriod: 'P1M',
});

const product = (id, price) =>
  Platform.OS === 'ios'
    ? {id, platform: 'ios', type: 'subs', displayPrice: price}
    : {
        id,
        platform: 'android',
        type: 'subs',
        displayPrice: 'Free',
        subscriptionOffers: [
          {
            displayPrice: 'Free',
            offerTokenAndroid: `trial-${id}`,
            pricingPhasesAndroid: {
              pricingPhaseList: [phase('Free', 2), phase(price, 1)],
            },
          },
          {
            displayPrice: price,
            offerTokenAndroid: `base-${id}`,
            pricingPhasesAndroid: {pricingPhaseList: [phase(price, 1)]},
          },
        ],
      };

export const purchaseOf = (productId, fields) => ({
  id: '2000001',
  productId,
  purchaseState: 'purchased',
  purchaseToken: 'token',
  transactionDate: Date.now(),
  isAutoRenewing: true,
  quantity: 1,
  ...(Platform.OS === 'ios'
    ? {store: 'apple', expirationDateIOS: Date.now() + 7 * 86_400_000}
    : {store: 'google', isAcknowledgedAndroid: false}),
  ...fields,
});

const listenTo = set => listener => {
  set.add(listener);
  return {remove: () => set.delete(listener)};
};

export const purchaseUpdatedListener = listenTo(updates);
export const purchaseErrorListener = listenTo(errors);
export const initConnection = async () => true;
export const restorePurchases = async () => {};
export const deepLinkToSubscriptions = jest.fn(async () => {});
export const getAvailablePurchases = async () => store.owned;
export const finishTransaction = async ({purchase}) =>
  void store.finished.push(purchase.productId);

export async function fetchProducts() {
  if (!store.reachable)
    throw Object.assign(new Error('Offline'), {code: 'network-error'});
  return [
    product('premium_yearly', '€19.99'),
    product('premium_weekly', '€0.99'),
    product('premium_monthly', '€2.99'),
  ];
}

export async function requestPurchase(request) {
  store.requests.push(request);
  return (await store.onRequest()) ?? [];
}
