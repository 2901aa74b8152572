// Stands in for expo-iap's native module, so the library's own JavaScript runs.
// It follows ExpoIapModule.swift and .kt, and the OpenIAP packages under them.
import {Platform} from 'react-native';

const ios = Platform.OS === 'ios';
const PLANS = {
  premium_yearly: {price: 19.99, days: 365},
  premium_weekly: {price: 0.99, days: 7},
  premium_monthly: {price: 2.99, days: 30},
};

const listeners = {'purchase-updated': new Set(), 'purchase-error': new Set()};
const send = (event, payload) =>
  listeners[event].forEach(listener => listener(payload));
let lastId = 2_000_000;
let sheetsOpen = 0;

export const store = {emit: purchase => send('purchase-updated', purchase)};

export function resetStore() {
  sheetsOpen = 0;
  Object.assign(store, {
    reachable: true,
    /** Every purchase of the account, past ones too. */
    owned: [],
    finished: [],
    requests: [],
    /** Given the name of each native call, which waits for it. */
    before() {},
    /** The user in the store's sheet. Gives an error code, 'pending', or nothing to buy. */
    onRequest() {},
    cancelsSignIn: false,
  });
}

export function purchaseOf(productId, fields) {
  const id = String(++lastId);
  return {
    id,
    transactionId: id,
    productId,
    purchaseState: 'purchased',
    purchaseToken: `token-${id}`,
    transactionDate: Date.now(),
    isAutoRenewing: true,
    quantity: 1,
    ...(ios
      ? {
          store: 'apple',
          expirationDateIOS: Date.now() + PLANS[productId].days * 86_400_000,
          renewalInfoIOS: {willAutoRenew: true},
        }
      : {store: 'google', isAcknowledgedAndroid: false}),
    ...fields,
  };
}

const offer = (token, price, prices) => ({
  price,
  displayPrice: price ? `€${price}` : 'Free',
  offerTokenAndroid: token,
  pricingPhasesAndroid: {
    pricingPhaseList: prices.map(each => ({formattedPrice: `€${each}`})),
  },
});

function product([id, {price}]) {
  const common = {id, platform: Platform.OS, type: 'subs'};
  if (ios) return {...common, price, displayPrice: `€${price}`};
  // Play's product carries the first phase of its first offer, here a trial.
  return {
    ...common,
    price: 0,
    displayPrice: 'Free',
    subscriptionOffers: [
      offer(`trial-${id}`, 0, [0, price]),
      offer(`base-${id}`, price, [price]),
    ],
  };
}

function failure(code, {event}) {
  if (event) send('purchase-error', {code, message: code});
  return Object.assign(
    new Error(`OPENIAP_ERROR_JSON:${JSON.stringify({code, message: code})}`),
    {code},
  );
}

const activeOnApple = purchase =>
  !purchase.revocationDateIOS &&
  !purchase.isUpgradedIOS &&
  purchase.expirationDateIOS > Date.now();

/** One subscription group: a longer plan starts at once, a shorter one at the renewal. */
function buyOnApple(sku) {
  const current = store.owned.find(activeOnApple);
  if (current && PLANS[sku].days <= PLANS[current.productId].days) {
    current.renewalInfoIOS = {
      willAutoRenew: true,
      pendingUpgradeProductId: sku === current.productId ? null : sku,
    };
    return current;
  }
  if (current) current.isUpgradedIOS = true;
  store.owned.push(purchaseOf(sku));
  return store.owned.at(-1);
}

/** Play sells each product by itself, and ends only the one whose token it is given. */
function buyOnPlay(sku, {purchaseToken}, purchaseState) {
  store.owned = store.owned.filter(old => old.purchaseToken !== purchaseToken);
  store.owned.push(purchaseOf(sku, {purchaseState}));
  return store.owned.at(-1);
}

const calls = {
  initConnection: () => true,

  fetchProducts() {
    // On iOS a failed query also goes to the purchase error listeners.
    if (!store.reachable) throw failure('query-product', {event: ios});
    return Object.entries(PLANS).map(product);
  },

  // Both stores answer this from their own cache when offline.
  getAvailableItems: (options, onlyActive) =>
    store.owned.filter(purchase =>
      ios
        ? !onlyActive || activeOnApple(purchase)
        : options.includeSuspendedAndroid || !purchase.isSuspendedAndroid,
    ),

  syncIOS() {
    if (store.reachable && !store.cancelsSignIn) return true;
    // Not wrapped as the others are: Expo's own code, and the system's words.
    throw Object.assign(new Error('Anfrage abgebrochen'), {
      code: 'ERR_UNEXPECTED',
    });
  },

  async requestPurchase(request) {
    store.requests.push(request);
    if (!ios && sheetsOpen > 0) throw failure('developer-error', {event: true});
    sheetsOpen++;
    let answer = store.reachable ? await store.onRequest() : 'network-error';
    sheetsOpen--;
    if (ios && answer === 'pending') answer = 'deferred-payment';
    if (answer && answer !== 'pending') throw failure(answer, {event: true});
    const purchase = ios
      ? buyOnApple(request.request.apple.sku)
      : buyOnPlay(request.skus[0], request, answer ?? 'purchased');
    store.emit(purchase);
    return ios ? purchase : [purchase];
  },

  finishTransaction: ({productId}) => void store.finished.push(productId),

  acknowledgePurchaseAndroid(token) {
    const purchase = store.owned.find(each => each.purchaseToken === token);
    if (!purchase) throw failure('service-error', {event: false});
    purchase.isAcknowledgedAndroid = true;
    store.finished.push(purchase.productId);
  },

  deepLinkToSubscriptionsAndroid() {},
};

const nativeModule = {
  addListener(event, listener) {
    listeners[event].add(listener);
    return {remove: () => listeners[event].delete(listener)};
  },
};
for (const [name, call] of Object.entries(calls)) {
  nativeModule[name] = async (...args) => {
    await store.before(name);
    return call(...args);
  };
}

export const NATIVE_ERROR_CODES = {};
export const getNativeModule = () => nativeModule;
export default nativeModule;
