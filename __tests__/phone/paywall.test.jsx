import {act, screen} from 'expo-router/testing-library';
import {Linking, Platform} from 'react-native';

import {DAY_MS, MINUTE_MS, STORE_TIMEOUT_MS} from '@/constants/limits';
import {usePremiumStore} from '@/store/premiumStore';
import {pause} from '@/utils/async';

import {purchaseOf, store} from '../support/libraries/iap';
import {
  launch,
  ownPremium,
  press,
  setAppState,
  settle,
} from '../support/phoneApp';

const ios = Platform.OS === 'ios';
const SUBSCRIBE = 'Subscribe for €2.99 a month';
const LATE_MS = 10 * MINUTE_MS;

const premium = () => usePremiumStore.getState().premium;
const button = name => screen.getByRole('button', {name});
const expectAlert = text =>
  expect(screen.getByRole('alert')).toHaveTextContent(text);
const expectNoAlert = () => expect(screen.queryByRole('alert')).toBeNull();
const expectToast = text =>
  expect(screen.getByTestId('toast')).toHaveTextContent(text);

/** The next native call of this name answers after ten minutes. */
function delayOnce(name) {
  store.before = call => {
    if (call !== name) return;
    store.before = () => {};
    return pause(LATE_MS);
  };
}

async function openPaywall() {
  await launch('/settings');
  await press('Premium');
  await settle();
}

describe('the plans', () => {
  test('slow: a spinner, then Retry, and a late answer still shows', async () => {
    await launch('/settings');
    delayOnce('fetchProducts');
    await press('Premium');
    expect(screen.getByLabelText('Loading plans')).toBeOnTheScreen();
    expect(button('Subscribe')).toBeDisabled();
    await settle(STORE_TIMEOUT_MS);
    expectAlert(/Plans are unavailable/);
    expect(button('Retry')).toBeEnabled();
    await settle(LATE_MS);
    expectNoAlert();
    expect(button(SUBSCRIBE)).toBeEnabled();
    expect(screen.getByText('Save 44% vs monthly')).toBeOnTheScreen();
  });

  test('failing: one Retry mends all that failed, and leaves no stale words', async () => {
    store.reachable = false;
    await openPaywall();
    await press('Restore purchases');
    expectAlert(/cannot be reached/);
    store.reachable = true;
    await press('Retry');
    expectNoAlert();
    expect(button(SUBSCRIBE)).toBeEnabled();
    expectToast(/No subscription was found/);
  });
});

describe('Subscribe', () => {
  test('slow: its own spinner, then Retry, which never buys twice', async () => {
    await openPaywall();
    store.onRequest = () => pause(LATE_MS);
    await press(SUBSCRIBE);
    expect(button(SUBSCRIBE)).toBeBusy();
    await settle(STORE_TIMEOUT_MS);
    expectAlert(/has not answered yet/);
    expect(button('Restore purchases')).toBeEnabled();
    await press('Retry');
    await settle(LATE_MS - STORE_TIMEOUT_MS);
    expect(store.requests).toHaveLength(1);
    expectToast('Premium is active');
    expectNoAlert();
    expect(screen.getByText('Monthly plan')).toBeOnTheScreen();
    expect(
      screen.getByText(ios ? /^Renews on .*\d{4}/ : /^Renews around .*\d{4}/),
    ).toBeOnTheScreen();
  });

  test.each([
    [undefined, /Premium is active/],
    ['purchase-error', /refused/],
    ['network-error', /cannot be reached/],
  ])('late, after leaving: %s is announced', async (answer, words) => {
    await openPaywall();
    store.onRequest = () => pause(LATE_MS).then(() => answer);
    await press(SUBSCRIBE);
    await press('Back');
    await settle(LATE_MS);
    expect(screen).toHavePathname('/settings');
    expectToast(words);
    expect(premium()).toBe(!answer);
  });

  test('failing, refused and cancelled change nothing, and Retry buys the chosen plan', async () => {
    await openPaywall();
    store.onRequest = () => 'user-cancelled';
    await press(SUBSCRIBE);
    expectNoAlert();
    store.onRequest = () => 'purchase-error';
    await press(SUBSCRIBE);
    expectAlert(/refused/);
    store.onRequest = () => 'network-error';
    await press('Retry');
    expectAlert(/cannot be reached/);
    expect(premium()).toBe(false);
    store.onRequest = () => {};
    await press(/Weekly/, 'radio');
    await press('Retry');
    expectNoAlert();
    expect(screen.getByText('Weekly plan')).toBeOnTheScreen();
  });

  test('an approval is announced when the app next hears of it', async () => {
    await openPaywall();
    store.onRequest = () => 'pending';
    await press(SUBSCRIBE);
    await settle(MINUTE_MS);
    expect(screen.getByText(/waiting for approval/)).toBeOnTheScreen();
    store.owned = [purchaseOf('premium_monthly')];
    await setAppState('active');
    expectToast('Premium is active');
    expect(screen.queryByText(/waiting for approval/)).toBeNull();
  });
});

describe('Restore purchases', () => {
  test('slow: its own spinner, then a Retry that works once the store is back', async () => {
    await openPaywall();
    ownPremium();
    delayOnce('initConnection');
    await press('Restore purchases');
    expect(button('Restore purchases')).toBeBusy();
    expect(button(SUBSCRIBE)).not.toBeBusy();
    await settle(STORE_TIMEOUT_MS);
    expectAlert(/has not answered yet/);
    await press('Retry');
    expectToast('Premium is restored');
    expectNoAlert();
  });

  test('late, after leaving: it is honoured and announced', async () => {
    await openPaywall();
    ownPremium();
    delayOnce('initConnection');
    await press('Restore purchases');
    await press('Back');
    await settle(LATE_MS);
    expectToast('Premium is restored');
    expect(premium()).toBe(true);
  });

  test('a late "no subscription" does not undo a purchase made meanwhile', async () => {
    await openPaywall();
    delayOnce('fetchProducts');
    await press('Restore purchases');
    await settle(STORE_TIMEOUT_MS);
    await press(SUBSCRIBE);
    await settle(LATE_MS);
    expect(premium()).toBe(true);
  });

  if (ios)
    test('refused: a cancelled sign-in is no failure', async () => {
      await openPaywall();
      store.cancelsSignIn = true;
      await press('Restore purchases');
      expectNoAlert();
      expectToast(/sign-in was not finished/);
    });
});

test('the check at launch holds nothing up, and its late answer counts', async () => {
  ownPremium();
  delayOnce('getAvailableItems');
  await launch();
  expect(button('New project')).toBeEnabled();
  expect(premium()).toBe(false);
  await settle(LATE_MS);
  expect(premium()).toBe(true);
});

test('Manage subscription: failing, slow, then open', async () => {
  ownPremium();
  await openPaywall();
  const opens = jest.fn();
  Linking.openURL.mockImplementation(async () => opens());
  store.before = call => call === 'deepLinkToSubscriptionsAndroid' && opens();
  opens.mockRejectedValueOnce(new Error('No store app'));
  await press('Manage subscription');
  expectAlert(/cannot be reached/);
  opens.mockImplementationOnce(() => pause(LATE_MS));
  await press('Retry');
  await settle(STORE_TIMEOUT_MS);
  expectAlert(/has not opened yet/);
  await press('Retry');
  expectNoAlert();
  expect(opens).toHaveBeenCalledTimes(3);
});

test('a subscriber changes plan, and a renewal is not announced', async () => {
  ownPremium();
  await openPaywall();
  await act(async () => store.emit(purchaseOf('premium_monthly')));
  expect(screen.queryByTestId('toast')).toBeNull();
  await press(/Yearly/, 'radio');
  await press('Change to €19.99 a year');
  expect(screen.getByText('Yearly plan')).toBeOnTheScreen();
  expect(button('Manage subscription')).toBeEnabled();
});

test('a failed payment is explained, and leads to the store instead of a sale', async () => {
  store.owned = [
    purchaseOf(
      'premium_monthly',
      ios
        ? {
            expirationDateIOS: Date.now() - DAY_MS,
            renewalInfoIOS: {
              gracePeriodExpirationDate: Date.now() + 9 * DAY_MS,
            },
          }
        : {isSuspendedAndroid: true},
    ),
  ];
  await openPaywall();
  expect(premium()).toBe(ios);
  expect(screen.getByText(/payment has failed/)).toBeOnTheScreen();
  expect(button('Manage subscription')).toBeEnabled();
  expect(screen.queryByRole('button', {name: /^Subscribe/})).toBeNull();
});

test('the privacy policy and terms open with no store, and iOS links Apple’s licence', async () => {
  store.reachable = false;
  await openPaywall();
  await press('Privacy policy');
  expect(screen.getByText(/sent nowhere unless you choose/)).toBeOnTheScreen();
  await press('Back');
  await press('Terms of use');
  expect(
    screen.getByText(/until you cancel it in your store/),
  ).toBeOnTheScreen();
  if (!ios) return expect(screen.queryByText(/Apple’s standard/)).toBeNull();
  await press('Apple’s standard licence');
  expect(Linking.openURL).toHaveBeenCalledWith(
    expect.stringMatching(/^https:\/\/www\.apple\.com\/.*stdeula/),
  );
});
