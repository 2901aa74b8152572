import {
  authenticateAsync,
  getEnrolledLevelAsync,
} from 'expo-local-authentication';
import {fireEvent, screen} from 'expo-router/testing-library';
import * as capture from 'expo-screen-capture';
import {Platform} from 'react-native';

import {services} from '@/services/device';
import {changeSettings, readSettings} from '@/tasks/settings/storedValues';

import {
  launch,
  ownPremium,
  press,
  setAppState,
  settle,
  storeProject,
} from '../support/phoneApp';

const cancelNext = () =>
  authenticateAsync.mockResolvedValueOnce({
    success: false,
    error: 'user_cancel',
  });
const homeCard = () => screen.queryByRole('button', {name: /^Beard/});

async function leaveFor(ms) {
  await setAppState('background');
  await settle(ms);
  await setAppState('active');
}

test.each([
  [29_000, false],
  [31_000, true],
  [60_000, true],
])('check 12: after %i ms away, locked is %s', async (ms, locked) => {
  ownPremium();
  await storeProject({photos: 1});
  await launch('/settings');
  await press('App lock', 'switch');
  await press('Back');
  expect(
    Platform.OS === 'ios'
      ? capture.enableAppSwitcherProtectionAsync
      : capture.preventScreenCaptureAsync,
  ).toHaveBeenCalled();
  authenticateAsync.mockClear();

  await setAppState('background');
  expect(homeCard()).toBeNull();
  await settle(ms);
  if (locked) cancelNext();
  await setAppState('active');
  expect(authenticateAsync).toHaveBeenCalledTimes(Number(locked));
  expect(homeCard() === null).toBe(locked);
  if (locked) await press('Retry');
  expect(homeCard()).toBeOnTheScreen();
});

test('a link mounts nothing before the lock opens, also after Premium has lapsed', async () => {
  const id = await storeProject({photos: 1});
  await changeSettings(services, {appLock: true});
  cancelNext();
  await launch(`/project/${id}/camera`);
  expect(screen.queryAllByTestId(/image|camera-view/, {hidden: true})).toEqual(
    [],
  );
  await press('Retry');
  await settle();
  expect(screen.getByTestId('camera-view')).toBeOnTheScreen();

  cancelNext();
  await leaveFor(60_000);
  expect(screen.queryByTestId('camera-view', {hidden: true})).toBeNull();
});

test('typed text survives the lock, which can be switched off without Premium', async () => {
  await changeSettings(services, {appLock: true});
  await launch('/project/new');
  fireEvent.changeText(await screen.findByLabelText('Name'), 'Fern');
  await leaveFor(60_000);
  expect(screen.getByDisplayValue('Fern')).toBeOnTheScreen();
  await press('Back');
  await press('Discard');
  await press('Settings');
  await press('App lock', 'switch');
  expect((await readSettings(services)).appLock).toBe(false);
});

test('with no device security the lock turns itself off, and says so', async () => {
  await changeSettings(services, {appLock: true});
  getEnrolledLevelAsync.mockResolvedValueOnce(0);
  await launch();
  expect(await screen.findByText(/The app lock is now off/)).toBeOnTheScreen();
  expect((await readSettings(services)).appLock).toBe(false);
});
