import {readFileSync} from 'node:fs';

import {getDocumentAsync} from 'expo-document-picker';
import {Directory, File, Paths} from 'expo-file-system';
import {screen} from 'expo-router/testing-library';
import {shareAsync} from 'expo-sharing';
import {Platform} from 'react-native';

import {services} from '@/services/device';

import {launch, press, settle, storeProject} from '../support/phoneApp';

jest.mock('expo-document-picker', () => ({getDocumentAsync: jest.fn()}));

async function until(name) {
  for (
    let turn = 0;
    turn < 50 && !screen.queryByRole('button', {name});
    turn++
  ) {
    await settle(10);
  }
}

test('Save copies into the chosen folder, over nothing, and then counts', async () => {
  await storeProject({photos: 2});
  const folder = new Directory(Paths.cache, 'Drive');
  folder.create();
  Directory.pickDirectoryAsync = jest
    .fn(async () => folder)
    .mockRejectedValueOnce(
      new Error('The file picker was cancelled by the user'),
    );
  await launch('/settings/backup');
  await until('Save');
  await press('Save');
  expect(screen.getByText('Last backup: never')).toBeTruthy();
  expect(screen.queryByRole('alert')).toBeNull();
  await press('Save');
  await press('Save');
  expect(
    folder
      .list()
      .map(file => file.name)
      .sort(),
  ).toEqual([
    expect.stringMatching(/^progress-backup-.*-2\.zip$/),
    expect.stringMatching(/^progress-backup-.*\.zip$/),
  ]);
  expect(screen.queryByText('Last backup: never')).toBeNull();
  await press('Share');
  expect(new File(shareAsync.mock.calls[0][0]).exists).toBe(true);
});

test('Restore reads the picked file in place, and removes only iOS’s copy', async () => {
  const file = new File(Paths.cache, 'picked.zip');
  file.write(Uint8Array.from(readFileSync('__tests__/fixtures/backup-v1.zip')));
  getDocumentAsync.mockResolvedValue({assets: [{uri: file.uri}]});
  await launch();
  await press('Restore a backup');
  await until('Merge');
  await press('Merge');
  await until(/^Fern/);
  expect(screen.getByText('Restored 1 project')).toBeTruthy();
  expect(await services.files.list('photos')).toHaveLength(2);
  expect(file.exists).toBe(Platform.OS === 'android');
});
