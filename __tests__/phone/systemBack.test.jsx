import {authenticateAsync} from 'expo-local-authentication';
import {act, screen, within} from 'expo-router/testing-library';
import {BackHandler, DeviceEventEmitter, Platform} from 'react-native';
import {FullWindowOverlay} from 'react-native-screens';

import {services} from '@/services/device';
import {changeSeries} from '@/store/journalStore';
import {changeSettings} from '@/tasks/settings/storedValues';

import {
  launch,
  press,
  setAppState,
  settle,
  storeProject,
} from '../support/phoneApp';

const on = system => (Platform.OS === system ? test : () => {});

async function pressBack() {
  act(() => void DeviceEventEmitter.emit('hardwareBackPress'));
  await settle(1000);
}

async function openWithLock(path = '') {
  const id = await storeProject({photos: 2});
  await changeSettings(services, {appLock: true});
  await launch(`/project/${id}${path}`);
  await settle();
  return id;
}

async function comeBackLocked() {
  authenticateAsync.mockResolvedValueOnce({success: false});
  await setAppState('background');
  await settle(60_000);
  await setAppState('active');
}

on('android')('Back leaves the app, and nothing under the lock', async () => {
  const exit = jest.spyOn(BackHandler, 'exitApp').mockImplementation(() => {});
  const id = await openWithLock();
  await press('Project menu');
  await comeBackLocked();
  // Work that goes on under the lock draws the screen, and its sheet, again.
  await act(() =>
    changeSeries([id], ({db}) => db.projects.update(id, {note: 'New'})),
  );
  await pressBack();
  await pressBack();
  expect(exit).toHaveBeenCalledTimes(2);

  await press('Retry');
  expect(screen.getByRole('button', {name: 'Pin'})).toBeOnTheScreen();
  await pressBack();
  expect(screen).toHavePathname(`/project/${id}`);
  await pressBack();
  expect(screen).toHavePathname('/');
  expect(exit).toHaveBeenCalledTimes(2);
});

on('ios')('the lock is drawn on the window, over a share sheet', async () => {
  await openWithLock();
  expect(screen.UNSAFE_queryByType(FullWindowOverlay)).toBeNull();
  await comeBackLocked();
  const top = within(screen.UNSAFE_getByType(FullWindowOverlay));
  expect(top.getByRole('button', {name: 'Retry'})).toBeOnTheScreen();
  await press('Retry');
  expect(screen.UNSAFE_queryByType(FullWindowOverlay)).toBeNull();
});

on('ios')('only a swipe from the edge goes back', async () => {
  await openWithLock('/compare');
  const screens = screen.UNSAFE_root.findAll(({type}) => type === 'RNSScreen');
  expect(screens.length).toBeGreaterThan(1);
  for (const {props} of screens.slice(-2)) {
    // Left undefined, RNSScreen.mm turns it on from iOS 26.
    expect(String(props.fullScreenSwipeEnabled)).toBe('false');
    expect(props.gestureEnabled).not.toBe(false);
  }
});
