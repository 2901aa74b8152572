import AsyncStorage from '@react-native-async-storage/async-storage';
import {File} from 'expo-file-system';
import {authenticateAsync} from 'expo-local-authentication';
import {router} from 'expo-router';
import {act, fireEvent, screen} from 'expo-router/testing-library';
import {shareAsync} from 'expo-sharing';

import {services} from '@/services/device';
import {importInto} from '@/store/importStore';
import {useJournalStore} from '@/store/journalStore';
import {changeSettings, readSettings} from '@/tasks/settings/storedValues';

import {pictureWith} from '../support/importFixtures';
import {purchaseOf, store} from '../support/libraries/iap';
import {launch, press, settle, storeProject} from '../support/phoneApp';

const spies = [];
const spy = (object, name) => spies[spies.push(jest.spyOn(object, name)) - 1];
afterEach(() => spies.splice(0).forEach(each => each.mockRestore()));

const card = () => screen.queryByRole('button', {name: /^Beard/});
const refuseUnlock = () =>
  authenticateAsync.mockResolvedValueOnce({success: false});
async function go(path) {
  act(() => router.push(path));
  await settle();
}

test('settings that cannot be read count as locked', async () => {
  await storeProject();
  await changeSettings(services, {appLock: true});
  const getItem = AsyncStorage.getItem.getMockImplementation();
  AsyncStorage.getItem.mockImplementation(key =>
    key === 'settings' ? Promise.reject(new Error('I/O')) : getItem(key),
  );
  refuseUnlock();
  await launch();
  AsyncStorage.getItem.mockImplementation(getItem);
  expect(screen.getByText('Locked')).toBeOnTheScreen();
  expect(screen.queryByText('Save my photos', {hidden: true})).toBeNull();
  await press('Retry');
  await press('Retry');
  expect(authenticateAsync).toHaveBeenCalledTimes(2);
  expect(card()).toBeOnTheScreen();
  expect((await readSettings(services)).appLock).toBe(true);
});

test('stored values that are cut short cost one unlock, and no backup', async () => {
  const id = await storeProject({photos: 1});
  for (const key of ['settings', 'entitlement', `timelapse:${id}`])
    await AsyncStorage.setItem(key, '{"appLock":tr');
  refuseUnlock();
  await launch();
  expect(card()).toBeNull();
  await press('Retry');
  expect(card()).toBeOnTheScreen();
  expect(screen.getByText(/settings could not be read/)).toBeOnTheScreen();
  expect(JSON.parse(await AsyncStorage.getItem('settings')).appLock).toBe(
    false,
  );
  await go('/settings/backup');
  expect(await screen.findByText(/^1 photo, /)).toBeOnTheScreen();
});

test('a review belongs to its project, whatever is imported meanwhile', async () => {
  jest.useRealTimers();
  const jpeg = await pictureWith({});
  const [a, b] = [await storeProject(), await storeProject({name: 'Fern'})];
  const file = name => ({
    name,
    size: jpeg.length,
    modifiedAt: null,
    read: async () => Uint8Array.from(jpeg),
    makeCopies: async () => {},
    release() {},
  });
  await launch(`/project/${a}`);
  const pick = spy(services.picker, 'pick').mockResolvedValueOnce([
    file('a.jpg'),
  ]);
  await press('Import');
  await screen.findByText('a.jpg');
  await go(`/project/${b}`);
  pick.mockResolvedValueOnce([file('b.jpg')]);
  await press('Import');
  await screen.findByText('b.jpg');
  expect(screen.queryByText('a.jpg')).toBeNull();
  await press('Add photos');
  await screen.findByText('Added 1 photo');
  expect(await services.db.photos.series(b)).toHaveLength(1);
  expect(importInto(a).review.getState().outcome.held).toHaveLength(1);
  await press('Back');
  await press('Add photos');
  expect(await services.db.photos.series(a)).toHaveLength(1);
});

test('a grid page that fails says so, and Retry fills it', async () => {
  const id = await storeProject({photos: 2});
  const page = spy(services.db.photos, 'page').mockRejectedValue(
    new Error('Error finalizing statement'),
  );
  await launch(`/project/${id}`);
  expect(
    await screen.findByText(/^Some photos could not be read/),
  ).toBeOnTheScreen();
  expect(screen.queryByText(/finalizing/)).toBeNull();
  page.mockRestore();
  await press('Retry');
  expect(screen.getAllByRole('button', {name: /^Day \d, /})).toHaveLength(2);
  expect(screen.queryByText(/could not be read/)).toBeNull();
});

test('a read that fails in the viewer offers Retry, and reaches the shared log', async () => {
  const id = await storeProject({photos: 2});
  await launch(`/project/${id}`);
  spy(services.db.photos, 'get').mockRejectedValueOnce(
    new Error('I/O error 778'),
  );
  await press(/^Day 1, /);
  expect(screen.queryByText(/may have been deleted/)).toBeNull();
  await press('Retry');
  expect(screen.getByText('1 of 2')).toBeOnTheScreen();
  await go('/settings');
  await press('Share the log');
  const text = Buffer.from(
    await new File(shareAsync.mock.lastCall[0]).bytes(),
  ).toString();
  expect(text).toMatch(/read once: Error: .* error 778/);
});

test('a screen that cannot be drawn gives Retry', async () => {
  await storeProject();
  await launch();
  spy(console, 'error').mockImplementation(() => {});
  act(() => useJournalStore.setState({projects: [null]}));
  expect(screen.getByText('Something broke')).toBeOnTheScreen();
  expect(await services.log.text()).toMatch(/screen: TypeError/);
  act(() => useJournalStore.setState({projects: []}));
  await press('Retry');
  await settle();
  expect(card()).toBeOnTheScreen();
});

test('a camera setting reads one project again, and plans no reminder', async () => {
  const id = await storeProject({photos: 1});
  await storeProject({name: 'Fern'});
  await launch(`/project/${id}/camera`);
  const summaries = spy(services.db.projects, 'summaries');
  const pending = spy(services.notifier, 'pending');
  await press('Grid', 'radio');
  expect(summaries.mock.calls).toEqual([[[id], expect.any(Number)]]);
  expect(pending).not.toHaveBeenCalled();
});

test('a sheet hides the screen from screen readers, and closes under another screen', async () => {
  const id = await storeProject();
  await launch(`/project/${id}`);
  await press('Project menu');
  expect(screen.queryByRole('button', {name: 'Project menu'})).toBeNull();
  expect(screen.getByLabelText('Project menu', {hidden: true})).toBeTruthy();
  await go(`/project/${id}/camera`);
  expect(screen.queryByText('Move to Memories', {hidden: true})).toBeNull();
  expect(
    await screen.findByRole('button', {name: 'Shutter'}),
  ).toBeOnTheScreen();
});

test('a Paywall left underneath closes no other screen', async () => {
  const id = await storeProject();
  await storeProject({name: 'Fern'});
  await launch();
  await press('New project');
  await go(`/project/${id}/camera`);
  await act(async () => store.emit(purchaseOf('premium_monthly')));
  await settle(1000);
  expect(screen).toHavePathname(`/project/${id}/camera`);
});

test('deleting a project goes Home at once, and not again when its files are gone', async () => {
  const id = await storeProject({photos: 2});
  await launch(`/project/${id}`);
  const {remove} = services.files;
  spy(services.files, 'remove').mockImplementation(path =>
    new Promise(done => setTimeout(done, 5000)).then(() => remove(path)),
  );
  await press('Project menu');
  await press('Delete');
  fireEvent.changeText(screen.getByLabelText('Project name'), 'Beard');
  await press('Delete project');
  expect(screen).toHavePathname('/');
  await press('Settings');
  await settle(60_000);
  expect(await services.files.list('photos')).toEqual([]);
  expect(screen).toHavePathname('/settings');
});
