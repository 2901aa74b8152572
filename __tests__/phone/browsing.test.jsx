import {File} from 'expo-file-system';
import {Asset} from 'expo-media-library';
import {act, fireEvent, screen} from 'expo-router/testing-library';
import {shareAsync} from 'expo-sharing';
import {BackHandler, Platform} from 'react-native';

import {services} from '@/services/device';

import {launch, press, settle, storeProject} from '../support/phoneApp';

jest.mock('expo-media-library', () => ({
  Asset: {create: jest.fn(async () => {})},
  requestPermissionsAsync: jest.fn(async () => ({granted: true})),
}));

async function selectTwo() {
  const id = await storeProject({photos: 3});
  await launch(`/project/${id}`);
  fireEvent(await screen.findByRole('button', {name: /^Day 1, /}), 'longPress');
  await press(/^Day 3, /, 'checkbox');
  expect(screen.getByText('2 selected')).toBeOnTheScreen();
}

test('Save puts each chosen photo in the gallery, and leaves no copy behind', async () => {
  await selectTwo();
  await press('Save or share');
  await press('Save');
  await screen.findByText('Saved 2 photos to your gallery');
  expect(Asset.create.mock.calls.map(([uri]) => uri.split('/').at(-1))).toEqual(
    ['Beard-day-1.jpg', 'Beard-day-3.jpg'],
  );
  expect(await services.files.list('tmp')).toEqual([]);
});

test('Share hands several photos over as one ZIP', async () => {
  await selectTwo();
  await press('Save or share');
  await press('Share');
  await settle(2000);
  const [uri, {mimeType}] = shareAsync.mock.lastCall;
  expect(mimeType).toBe('application/zip');
  expect(Buffer.from(await new File(uri).bytes()).toString('latin1')).toMatch(
    /^PK[^]*Beard-day-1\.jpg[^]*Beard-day-3\.jpg/,
  );
});

(Platform.OS === 'android' ? test : test.skip)(
  'Android’s Back leaves Select first',
  async () => {
    const listen = jest.spyOn(BackHandler, 'addEventListener');
    await selectTwo();
    act(() => void listen.mock.lastCall[1]());
    expect(screen.queryByRole('checkbox')).toBeNull();
    expect(screen.getByRole('button', {name: 'Select'})).toBeOnTheScreen();
  },
);

test('the calendar opens a day’s photo, which can become the ghost', async () => {
  const id = await storeProject({photos: 1});
  await launch(`/project/${id}/calendar`);
  await press(/^Day 1, /);
  await press('Use as ghost');
  const [photo] = await services.db.photos.series(id);
  expect((await services.db.projects.get(id)).camera).toMatchObject({
    ghost: 'chosen',
    ghostPhotoId: photo.id,
  });
  await press('Rotate');
  expect(await services.db.photos.get(photo.id)).toMatchObject({
    width: 4032,
    quarterTurns: 1,
  });
});

test('Share refuses an original that is cut off', async () => {
  const id = await storeProject({photos: 1});
  const [photo] = await services.db.photos.series(id);
  await services.files.write(photo.fileUri, new Uint8Array());
  await launch(`/project/${id}/photo/${photo.id}`);
  await press('Share');
  expect(screen.getByText(/damaged/)).toBeOnTheScreen();
  expect(shareAsync).not.toHaveBeenCalled();
});
