import {getDocumentAsync} from 'expo-document-picker';
import {File, Paths} from 'expo-file-system';
import {ImageManipulator} from 'expo-image-manipulator';
import {launchImageLibraryAsync} from 'expo-image-picker';
import {activateKeepAwakeAsync, deactivateKeepAwake} from 'expo-keep-awake';
import {act, screen} from 'expo-router/testing-library';
import {Platform} from 'react-native';

import {services} from '@/services/device';
import {changeSeries} from '@/store/journalStore';

import {pictureWith, takenOn} from '../support/importFixtures';
import {galleryOf, pickerCache} from '../support/libraries/imagePicker';
import {launch, press, settle, storeProject} from '../support/phoneApp';

jest.mock('expo-image-picker', () => ({
  ...jest.requireActual('expo-image-picker'),
  launchImageLibraryAsync: jest.fn(),
}));
jest.mock('expo-document-picker', () => ({getDocumentAsync: jest.fn()}));

const ios = Platform.OS === 'ios';

async function importing(answer) {
  const id = await storeProject();
  launchImageLibraryAsync.mockImplementation(answer);
  await launch(`/project/${id}`);
  await press('Import');
  return Object.assign(() => services.db.photos.series(id), {id});
}

function download() {
  let finish;
  return [new Promise(resolve => (finish = resolve)), finish];
}

afterEach(() => jest.restoreAllMocks());

test('dated photos go straight in, byte for byte, and leave the cache empty', async () => {
  const [later, earlier] = [await takenOn(20), await takenOn(11)];
  const series = await importing(
    galleryOf([
      [later, 'IMG_2.jpg'],
      [earlier, null],
    ]),
  );
  expect(await screen.findByText('Added 2 photos')).toBeOnTheScreen();
  const [first] = await series();
  expect(first).toMatchObject({dateSource: 'exif', lens: 'import', width: 30});
  expect([...(await services.files.read(first.fileUri))]).toEqual([...earlier]);
  expect(pickerCache()).toEqual([]);
  expect(launchImageLibraryAsync.mock.calls[0][0]).toMatchObject({
    allowsMultipleSelection: true,
    quality: 1,
    preferredAssetRepresentationMode: 'current',
  });

  expect(screen.getByText('Add more')).toBeOnTheScreen();
  await act(() =>
    changeSeries([series.id], ({db}) =>
      db.projects.update(series.id, {status: 'memory'}),
    ),
  );
  expect(screen.queryByText('Add more')).toBeNull();
});

test('what the gallery hides comes with the same photos from Files', async () => {
  const photos = [
    [await pictureWith(), 'IMG-20240315-WA0007.jpg'],
    [await pictureWith(), 'scan.jpg'],
  ];
  const series = await importing(galleryOf(photos));
  expect(await screen.findAllByText(/No date found/)).toHaveLength(ios ? 1 : 2);
  const lastModified = Date.parse('2024-04-01T10:00Z');
  const documents = photos.map(([bytes, name]) => {
    const file = new File(Paths.document, name);
    file.write(bytes);
    return file;
  });
  getDocumentAsync.mockResolvedValue({
    assets: documents.map(({uri, name, size}) => ({
      uri,
      name,
      size,
      lastModified,
    })),
  });
  await press('Pick from Files');
  await screen.findByText('From the file’s own date');
  await press('Add photos');
  await screen.findByText('Added 2 photos');
  const [chat, scan] = await series();
  expect(new Date(chat.takenAt).toDateString()).toBe('Fri Mar 15 2024');
  expect(scan).toMatchObject({takenAt: lastModified, dateSource: 'file'});
  // iOS hands over copies, and Android the user's own files.
  expect(documents.map(file => file.exists)).toEqual([!ios, !ios]);
});

test('a slow gallery is shown at work, and the screen stays on', async () => {
  const [bytes, finish] = download();
  const last = await takenOn(12);
  await importing(
    galleryOf([
      [await takenOn(11), 'a.jpg'],
      [bytes, 'b.jpg'],
    ]),
  );
  await settle(700);
  expect(screen.getByText('1 so far')).toBeOnTheScreen();
  expect(activateKeepAwakeAsync).toHaveBeenCalledTimes(1);
  expect(deactivateKeepAwake).not.toHaveBeenCalled();
  finish(last);
  expect(await screen.findByText('Added 2 photos')).toBeOnTheScreen();
  await settle();
  expect(deactivateKeepAwake).toHaveBeenCalledTimes(2);
});

test('Cancel ends the wait, and what comes later is dropped', async () => {
  const [bytes, finish] = download();
  const photo = await takenOn(12);
  const series = await importing(galleryOf([[bytes, 'b.jpg']]));
  await settle(700);
  await press('Cancel');
  expect(screen.queryByText('Importing')).toBeNull();
  finish(photo);
  await settle(700);
  expect([await series(), pickerCache()]).toEqual([[], []]);
});

test('a photo that the gallery cannot hand over costs none before it', async () => {
  const series = await importing(
    galleryOf([
      [await takenOn(11), 'a.jpg'],
      [await takenOn(12), 'b.jpg'],
      [new Error('Failed to read picked image'), 'c.jpg'],
      [await takenOn(14), 'd.jpg'],
    ]),
  );
  expect(
    await screen.findByText(/^Photo 3 of those you picked: The gallery/),
  ).toBeOnTheScreen();
  expect(await series()).toHaveLength(2);
  expect(pickerCache()).toEqual([]);
});

test('a cancelled pick changes nothing, and a rejected one says what to do', async () => {
  const series = await importing(async () => ({canceled: true, assets: null}));
  launchImageLibraryAsync.mockImplementation(
    galleryOf([[new Error('Failed'), 'a.jpg']]),
  );
  await press('Import');
  expect(
    await screen.findByRole('button', {name: 'Pick from Files'}),
  ).toBeOnTheScreen();
  expect(await series()).toEqual([]);
});

test('a format that only the system knows goes to its decoder', async () => {
  const jpeg = await pictureWith();
  jest.spyOn(ImageManipulator, 'manipulate').mockImplementationOnce(uri => ({
    release() {},
    renderAsync: async () => ({
      release() {},
      async saveAsync() {
        expect([...(await new File(uri).bytes()).subarray(0, 2)]).toEqual([
          0x49, 0x49,
        ]);
        const file = new File(Paths.cache, 'decoded.jpg');
        file.write(jpeg);
        return {uri: file.uri};
      },
    }),
  }));
  // A DNG is a TIFF. This one has a single tag, for when it was taken.
  const dng = Uint8Array.from(
    Buffer.concat([
      Buffer.from(
        '49492a0008000000010003900200140000001a00000000000000',
        'hex',
      ),
      Buffer.from('2024:03:15 10:22:33\0'),
    ]),
  );
  const series = await importing(galleryOf([[dng, 'IMG_1.DNG']]));
  await screen.findByText('Added 1 photo');
  expect(await series()).toMatchObject([{dateSource: 'exif', width: 30}]);
});
