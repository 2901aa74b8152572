import {getNetworkStateAsync} from 'expo-network';
import {Platform} from 'react-native';

import {billing} from '@/services/paywall/billing';

import {ErrorCode, purchaseOf, store} from '../support/libraries/iap';

const SKU = 'premium_monthly';
const ios = Platform.OS === 'ios';

test('three plans carry the store’s plain prices', async () => {
  expect(await billing.getPlans()).toEqual([
    {productId: 'premium_weekly', period: 'week', price: '€0.99'},
    {productId: SKU, period: 'month', price: '€2.99'},
    {productId: 'premium_yearly', period: 'year', price: '€19.99'},
  ]);
});

test('a purchase grants Premium and is finished', async () => {
  store.onRequest = () => store.emit(purchaseOf(SKU));
  expect(await billing.purchase(SKU)).toMatchObject({
    outcome: 'purchased',
    entitlement: {premium: true, productId: SKU},
  });
  expect(store.finished).toEqual([SKU]);
  expect(store.requests[0].request.google.subscriptionOffers).toEqual(
    ios ? [] : [{sku: SKU, offerToken: `base-${SKU}`}],
  );
});

test.each([
  [ErrorCode.UserCancelled, 'cancelled'],
  [ErrorCode.DeferredPayment, 'pending'],
  [ErrorCode.PurchaseError, 'refused'],
  [ErrorCode.AlreadyOwned, 'refused'],
])('%s is %s, as an event or as a rejection', async (code, outcome) => {
  store.onRequest = () => store.fail(code);
  expect(await billing.purchase(SKU)).toEqual({outcome});
  store.onRequest = () => Promise.reject({code});
  expect(await billing.purchase(SKU)).toEqual({outcome});
});

test('a plan that is owned already counts as bought', async () => {
  store.owned = [purchaseOf(SKU)];
  store.onRequest = () =>
    ios ? store.owned[0] : store.fail(ErrorCode.AlreadyOwned);
  expect((await billing.purchase(SKU)).outcome).toBe('purchased');
});

test('a pending purchase grants nothing until it goes through', async () => {
  const listener = jest.fn();
  const stop = billing.onPurchase(listener);
  store.onRequest = () =>
    store.emit(purchaseOf(SKU, {purchaseState: 'pending'}));
  expect(await billing.purchase(SKU)).toEqual({outcome: 'pending'});
  expect([listener.mock.calls, store.finished]).toEqual([[], []]);
  store.emit(purchaseOf(SKU));
  expect(listener).toHaveBeenCalledWith(
    expect.objectContaining({premium: true}),
  );
  stop();
});

test('a check finishes what is unfinished, and finds the end of the paid period', async () => {
  jest.useFakeTimers({now: Date.parse('2027-02-10T00:00Z')});
  const renewal = Date.parse('2027-02-28T15:00Z');
  store.owned = [
    purchaseOf(SKU, {
      transactionDate: Date.parse('2026-10-31T15:00Z'),
      ...(ios && {expirationDateIOS: renewal}),
    }),
  ];
  expect((await billing.getEntitlement()).expiresAt).toBe(renewal);
  expect(store.finished).toEqual([SKU]);
  jest.useRealTimers();
});

test('a refunded or suspended subscription grants nothing', async () => {
  store.owned = [
    purchaseOf(
      SKU,
      ios ? {revocationDateIOS: Date.now()} : {isSuspendedAndroid: true},
    ),
  ];
  expect((await billing.restore()).premium).toBe(false);
});

test('"no subscription" is no answer unless the store can be reached', async () => {
  getNetworkStateAsync.mockResolvedValueOnce({isInternetReachable: false});
  await expect(billing.getEntitlement()).rejects.toThrow();
  store.reachable = false;
  await expect(billing.getEntitlement()).rejects.toThrow();
  await expect(billing.purchase(SKU)).rejects.toThrow();
});
