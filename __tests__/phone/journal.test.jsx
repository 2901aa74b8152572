import {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {Directory, File, Paths} from 'expo-file-system';
import {act, fireEvent, screen} from 'expo-router/testing-library';
import {Platform} from 'react-native';
import blobUtil from 'react-native-blob-util';

import {services} from '@/services/device';

import {storage} from '../support/libraries/sqlite';
import {launch, press, settle, storeProject} from '../support/phoneApp';
import {openSqlite} from '../support/sqlite';

jest.mock('expo', () => ({
  ...jest.requireActual('expo'),
  isRunningInExpoGo: () => false,
}));

async function openFirstPhoto() {
  const id = await storeProject({photos: 2});
  await launch(`/project/${id}`);
  await press(/^Day 1, /);
  return id;
}

test('iOS keeps the photos and the database out of iCloud', async () => {
  await launch();
  const folders = blobUtil.ios.excludeFromBackupKey.mock.calls.map(
    ([path]) => path.match(/^\/.*\/(\w+)\/?$/)[1],
  );
  expect(folders).toEqual(Platform.OS === 'ios' ? ['journal', 'SQLite'] : []);
});

test('pictures that a kill left in the cache go at launch, and assets stay', async () => {
  new Directory(Paths.cache, 'Camera').create();
  for (const name of ['Camera/a.jpg', 'B.heic', 'ExponentAsset-1.png'])
    new File(Paths.cache, name).write('x');
  await launch();
  expect(Paths.cache.list().map(entry => entry.name)).toEqual([
    'ExponentAsset-1.png',
  ]);
});

test('check 2: the Paywall opens at the limit, and a purchase carries on', async () => {
  await storeProject();
  await storeProject({name: 'Fern'});
  await launch();
  await press('New project');
  expect(screen.getByText('€0.99 a week')).toBeOnTheScreen();
  await press(/^Subscribe/);
  await settle();
  expect(screen).toHavePathname('/project/new');
});

test('check 9: Undo works for five seconds, and then the file goes', async () => {
  await openFirstPhoto();
  await press('Delete');
  await press('Delete photo');
  await settle(4900);
  await press('Undo');
  await settle(1000);
  expect(screen.getByText('1 of 2')).toBeOnTheScreen();
  await press('Delete');
  await press('Delete photo');
  await settle(5000);
  expect(screen.queryByText('Undo')).toBeNull();
  expect(await services.files.list('photos')).toHaveLength(1);
});

test('a time later today is refused, which Android’s picker allows', async () => {
  const id = await openFirstPhoto();
  const before = await services.db.photos.series(id);
  const future = new Date(Date.now() + 3_600_000);
  await press('Edit date');
  if (Platform.OS === 'ios') {
    fireEvent(
      screen.getByLabelText('Date and time'),
      'valueChange',
      {},
      future,
    );
  } else {
    const open = jest.spyOn(DateTimePickerAndroid, 'open');
    fireEvent.press(screen.getAllByRole('button', {name: /^Date and time/})[1]);
    act(() => open.mock.lastCall[0].onValueChange({}, future));
  }
  await press('Save');
  expect(
    screen.getByText('A photo cannot be dated in the future.'),
  ).toBeOnTheScreen();
  expect(await services.db.photos.series(id)).toEqual(before);
});

test('a damaged database gives Retry, never an empty journal', async () => {
  await storeProject();
  await services.db.close();
  const good = storage.sqlite;
  storage.sqlite = openSqlite(Buffer.alloc(4096, 7));
  await launch();
  expect(screen.getByText('Your journal needs repair')).toBeOnTheScreen();
  storage.sqlite = good;
  await press('Retry');
  expect(screen.getByRole('button', {name: /^Beard/})).toBeOnTheScreen();
});
