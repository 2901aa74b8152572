import {File, Paths} from 'expo-file-system';
import {launchImageLibraryAsync} from 'expo-image-picker';
import {screen} from 'expo-router/testing-library';
import {Platform} from 'react-native';

import {services} from '@/services/device';

import {pictureWith, takenOn} from '../support/importFixtures';
import {launch, press, storeProject} from '../support/phoneApp';

jest.mock('expo-image-picker', () => ({
  ...jest.requireActual('expo-image-picker'),
  launchImageLibraryAsync: jest.fn(),
}));

/** As each platform's picker returns it: a copy in the cache, under a new name. */
function assetOf(bytes, fileName, index) {
  const ios = Platform.OS === 'ios';
  const file = new File(Paths.cache, `picked-${index}.${ios ? 'jpg' : 'jpeg'}`);
  file.write(bytes);
  return {
    uri: file.uri,
    assetId: ios ? `${index}/L0/001` : null,
    type: 'image',
    mimeType: 'image/jpeg',
    width: 30,
    height: 40,
    fileName,
    fileSize: bytes.length,
    exif: null,
  };
}

async function importing(answer) {
  const id = await storeProject();
  launchImageLibraryAsync.mockImplementation(answer);
  await launch(`/project/${id}`);
  await press('Import');
  return () => services.db.photos.series(id);
}

const picking = files => async () => ({
  canceled: false,
  assets: files.map(([bytes, name], index) => assetOf(bytes, name, index)),
});

test('dated photos go straight in, byte for byte, and leave the cache empty', async () => {
  const [later, earlier] = [await takenOn(20), await takenOn(11)];
  const series = await importing(
    picking([
      [later, 'IMG_2.jpg'],
      [earlier, null],
    ]),
  );
  expect(await screen.findByText('Added 2 photos')).toBeOnTheScreen();
  const [first] = await series();
  expect(first).toMatchObject({dateSource: 'exif', lens: 'import', width: 30});
  expect([...(await services.files.read(first.fileUri))]).toEqual([...earlier]);
  expect(Paths.cache.list()).toEqual([]);
  expect(launchImageLibraryAsync.mock.calls[0][0]).toMatchObject({
    allowsMultipleSelection: true,
    quality: 1,
    preferredAssetRepresentationMode: 'current',
  });
});

test('the time of the picker’s copy is not taken for a date', async () => {
  const series = await importing(
    picking([
      [await pictureWith(), 'IMG-20240315-WA0007.jpg'],
      [await pictureWith(), '1000012345.jpg'],
    ]),
  );
  expect(await screen.findByText(/No date found/)).toBeOnTheScreen();
  await press('Add photos');
  await screen.findByText('Added 2 photos');
  expect((await series()).map(each => each.dateSource)).toEqual([
    'file',
    'manual',
  ]);
});

test('a cancelled pick changes nothing, and a rejected one says what to do', async () => {
  const series = await importing(async () => ({canceled: true, assets: null}));
  launchImageLibraryAsync.mockRejectedValue(
    new Error('Failed to read picked image'),
  );
  await press('Import');
  expect(await screen.findByText(/Try fewer at a time/)).toBeOnTheScreen();
  expect(await series()).toEqual([]);
});
