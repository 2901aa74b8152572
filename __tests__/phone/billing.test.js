import {getNetworkStateAsync} from 'expo-network';
import {Platform} from 'react-native';

import {DAY_MS, MINUTE_MS} from '@/constants/limits';
import {billing} from '@/services/paywall/billing';

import {purchaseOf, store} from '../support/libraries/iap';

const SKU = 'premium_monthly';
const YEARLY = 'premium_yearly';
const NOW = Date.parse('2027-02-10T00:00Z');
const ios = Platform.OS === 'ios';
const pass = ms => jest.advanceTimersByTimeAsync(ms);

/** Keeps the store's sheet open. Returns what closes it. */
function holdSheet() {
  let close;
  store.onRequest = () => new Promise(resolve => (close = resolve));
  return () => close();
}

beforeEach(async () => {
  jest.useFakeTimers({now: NOW});
  await billing.getPlans();
});
afterEach(() => jest.useRealTimers());

test('three plans carry the store’s plain prices', async () => {
  expect(await billing.getPlans()).toMatchObject([
    {productId: 'premium_weekly', period: 'week', price: '€0.99', amount: 0.99},
    {productId: SKU, period: 'month', price: '€2.99', amount: 2.99},
    {productId: YEARLY, period: 'year', price: '€19.99', amount: 19.99},
  ]);
});

test('a purchase grants Premium and is finished', async () => {
  expect(await billing.purchase(SKU)).toMatchObject({
    outcome: 'owned',
    entitlement: {premium: true, productId: SKU, standing: 'renews'},
  });
  expect(store.finished).toEqual([SKU]);
  expect(store.requests).toMatchObject([
    ios
      ? {request: {apple: {sku: SKU}}}
      : {subscriptionOffers: [{sku: SKU, offerToken: `base-${SKU}`}]},
  ]);
});

test.each([
  ['user-cancelled', 'cancelled'],
  ['pending', 'pending'],
  ['purchase-error', 'refused'],
  ['already-owned', 'refused'],
])('the sheet’s %s is %s', async (answer, outcome) => {
  store.onRequest = () => answer;
  expect(await billing.purchase(SKU)).toEqual({outcome});
  expect((await billing.getEntitlement()).premium).toBe(false);
  expect(store.finished).toEqual([]);
});

test('a product query that fails while the sheet is open does not refuse the purchase', async () => {
  const close = holdSheet();
  const buying = billing.purchase(SKU);
  await pass(0);
  store.reachable = false;
  await expect(billing.getPlans()).rejects.toThrow();
  close();
  expect((await buying).outcome).toBe('owned');
});

test('asking again while the sheet is open waits for the same purchase', async () => {
  const close = holdSheet();
  const first = billing.purchase(SKU);
  await pass(10 * MINUTE_MS);
  const second = billing.purchase(YEARLY);
  await pass(0);
  close();
  expect(await second).toEqual(await first);
  expect(store.requests).toHaveLength(1);
});

test('a purchase that arrives only as an event ends the request', async () => {
  holdSheet();
  const buying = billing.purchase(SKU);
  await pass(0);
  store.emit(purchaseOf(SKU));
  expect((await buying).outcome).toBe('owned');
});

test('a store that connects late opens no sheet over another screen', async () => {
  store.before = () => new Promise(resolve => setTimeout(resolve, MINUTE_MS));
  const buying = billing.purchase(SKU).catch(() => 'unreachable');
  await pass(10 * MINUTE_MS);
  expect([await buying, store.requests]).toEqual(['unreachable', []]);
});

test('a subscription that the account holds is honoured, and no other is sold', async () => {
  store.owned = [purchaseOf(YEARLY)];
  expect(await billing.purchase(SKU)).toMatchObject({
    entitlement: {premium: true, productId: YEARLY},
  });
  expect(store.requests).toEqual([]);
});

test('a change of plan leaves one subscription', async () => {
  store.owned = [purchaseOf(SKU)];
  await billing.purchase(YEARLY, {change: true});
  await billing.purchase(YEARLY, {change: true});
  expect(store.requests).toHaveLength(1);
  expect(store.owned.filter(each => !each.isUpgradedIOS)).toMatchObject([
    {productId: YEARLY},
  ]);
  const {entitlement} = await billing.purchase(SKU, {change: true});
  expect(entitlement).toMatchObject(
    ios ? {productId: YEARLY, nextProductId: SKU} : {productId: SKU},
  );
});

test('a check finishes what is unfinished, and finds the end of the paid period', async () => {
  const renewal = Date.parse('2027-02-28T15:00Z');
  store.owned = [
    purchaseOf(SKU, {
      transactionDate: Date.parse('2026-10-31T15:00Z'),
      isAutoRenewing: false,
      ...(ios && {expirationDateIOS: renewal}),
    }),
  ];
  expect(await billing.getEntitlement()).toMatchObject({
    expiresAt: renewal,
    standing: 'ends',
  });
  expect(store.finished).toEqual([SKU]);
});

test('"no subscription" is no answer unless the store can be reached', async () => {
  getNetworkStateAsync.mockResolvedValueOnce({isInternetReachable: false});
  await expect(billing.getEntitlement()).rejects.toThrow();
  store.reachable = false;
  await expect(billing.getEntitlement()).rejects.toThrow();
  await expect(billing.restore()).rejects.toThrow();
  await expect(billing.purchase(SKU)).rejects.toThrow();
});

if (ios) {
  const expired = (productId, daysAgo, graceEnd) =>
    purchaseOf(productId, {
      transactionDate: NOW - (daysAgo + 30) * DAY_MS,
      expirationDateIOS: NOW - daysAgo * DAY_MS,
      renewalInfoIOS: {gracePeriodExpirationDate: graceEnd},
    });

  test('Apple’s grace period keeps Premium, to its end and no longer', async () => {
    const end = NOW + 11 * DAY_MS;
    store.owned = [expired(YEARLY, 35, end), expired(SKU, 5, end)];
    expect(await billing.getEntitlement()).toMatchObject({
      premium: true,
      productId: SKU,
      standing: 'grace',
      expiresAt: end,
    });
    await pass(11 * DAY_MS);
    expect((await billing.getEntitlement()).premium).toBe(false);
    expect((await billing.purchase(SKU)).entitlement.standing).toBe('renews');
  });

  test('a refunded subscription grants nothing', async () => {
    store.owned = [purchaseOf(SKU, {revocationDateIOS: NOW})];
    expect((await billing.restore()).premium).toBe(false);
  });

  test('a cancelled sign-in is not an unreachable store, and hides no subscription', async () => {
    store.cancelsSignIn = true;
    expect(await billing.restore()).toBeNull();
    store.owned = [purchaseOf(SKU)];
    expect((await billing.restore()).premium).toBe(true);
  });
} else {
  test('a paused subscriber has no Premium, and is sold no second subscription', async () => {
    store.owned = [purchaseOf(SKU, {isSuspendedAndroid: true})];
    const paused = {premium: false, productId: SKU, standing: 'suspended'};
    expect(await billing.getEntitlement()).toMatchObject(paused);
    for (const change of [false, true])
      expect(
        (await billing.purchase(YEARLY, {change})).entitlement,
      ).toMatchObject(paused);
    expect(store.requests).toEqual([]);
  });

  test('no second plan is sold while one waits for payment', async () => {
    store.owned = [purchaseOf(SKU, {purchaseState: 'pending'})];
    expect(await billing.purchase(YEARLY)).toEqual({outcome: 'pending'});
    expect(store.requests).toEqual([]);
  });
}
