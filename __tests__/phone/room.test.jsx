import {isRunningInExpoGo} from 'expo';
import {File, Paths} from 'expo-file-system';
import {getFreeDiskStorageAsync} from 'expo-file-system/legacy';
import {screen} from 'expo-router/testing-library';
import {Platform} from 'react-native';
import blobUtil from 'react-native-blob-util';

import {services} from '@/services/device';

import {launch, press, settle, storeProject} from '../support/phoneApp';

jest.mock('expo', () => ({
  ...jest.requireActual('expo'),
  isRunningInExpoGo: jest.fn(() => true),
}));

const android = Platform.OS === 'android';
const only = wanted => (wanted ? test : () => {});
const button = name => screen.queryByRole('button', {name});

async function packed() {
  for (let turn = 0; turn < 50 && !button('Share'); turn++) await settle(10);
}

afterEach(() => {
  isRunningInExpoGo.mockReturnValue(true);
  getFreeDiskStorageAsync.mockResolvedValue(2 ** 36);
});

describe('with next to nothing free', () => {
  let free;
  beforeEach(() => {
    free = jest.spyOn(Paths, 'availableDiskSpace', 'get').mockReturnValue(10);
  });
  afterEach(() => free.mockRestore());

  async function tryBackup() {
    await storeProject({photos: 2});
    await launch('/settings/backup');
    expect(screen.getByText(/^Storage is low/)).toBeOnTheScreen();
    await press('Back up now');
    await packed();
  }

  only(!android)('iOS warns, and tries in the space it can purge', async () => {
    await tryBackup();
    expect(button('Save')).toBeOnTheScreen();
  });

  test('a job that cannot fit either way is refused', async () => {
    if (!android) getFreeDiskStorageAsync.mockResolvedValue(20);
    await tryBackup();
    expect(screen.getByText(/^This needs about/)).toBeOnTheScreen();
    expect(button('Share')).toBeNull();
  });
});

describe('Downloads', () => {
  let downloads, room, version;

  // As ReactNativeBlobUtilMediaCollection.java: a failed write leaves its entry.
  beforeEach(() => {
    downloads = new Map();
    room = Infinity;
    version = jest.spyOn(Platform, 'Version', 'get').mockReturnValue(30);
    isRunningInExpoGo.mockReturnValue(false);
    blobUtil.MediaCollection = {
      async createMediafile({name, parentFolder, mimeType}, kind) {
        expect([parentFolder, kind]).toEqual(['', 'Download']);
        const uri = `content://media/external_primary/downloads/${downloads.size}`;
        downloads.set(uri, {name, mimeType, bytes: []});
        return uri;
      },
      async writeToMediafile(uri, path) {
        const bytes = await new File(path).bytes();
        downloads.get(uri).bytes = bytes.slice(0, room);
        if (bytes.length > room)
          throw new Error('Failed to get output stream.');
      },
    };
    blobUtil.fs = {
      stat: async uri => ({size: String(downloads.get(uri).bytes.length)}),
      unlink: async uri => void downloads.delete(uri),
    };
  });
  afterEach(() => version.mockRestore());

  async function backUp() {
    await storeProject({photos: 2});
    await launch('/settings/backup');
    await packed();
  }

  only(android)('Android 11 saves there, and leaves no half ZIP', async () => {
    await backUp();
    expect(button('Save to another folder')).toBeOnTheScreen();
    room = 100;
    await press('Save to Downloads');
    expect(screen.getByText(/did not arrive whole/)).toBeOnTheScreen();
    expect(screen.getByText('Last backup: never')).toBeOnTheScreen();
    expect(downloads.size).toBe(0);

    room = Infinity;
    await settle(1000);
    await press('Save to Downloads');
    const [zip] = await services.files.list('tmp');
    expect([...downloads.values()]).toEqual([
      {
        name: expect.stringMatching(/^progress-backup-.*\.zip$/),
        mimeType: 'application/zip',
        bytes: await services.files.read(zip),
      },
    ]);
    expect(screen.queryByText('Last backup: never')).toBeNull();
  });

  test('where the folder picker offers it, there is one Save', async () => {
    if (android) version.mockReturnValue(29);
    await backUp();
    expect(button('Save')).toBeOnTheScreen();
    expect(button('Save to Downloads')).toBeNull();
  });
});
