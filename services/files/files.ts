import {Directory, FileMode, Paths} from 'expo-file-system';
import {getFreeDiskStorageAsync} from 'expo-file-system/legacy';
import {Platform} from 'react-native';

import type {Files} from '@/types/files';

import {journalFile, journalFolder, placeFor, readerOf} from './phoneFiles';

function filesUnder(path: string): string[] {
  return journalFolder(path)
    .list()
    .flatMap(entry =>
      entry instanceof Directory
        ? filesUnder(`${path}/${entry.name}`)
        : [`${path}/${entry.name}`],
    );
}

/** Android writes once, and says nothing if the disk filled up part of the way. */
function requireWhole(reached: number | null, expected: number): void {
  if (reached !== expected) throw new Error('ENOSPC: the write was cut short');
}

export const files: Files = {
  prepare: async () =>
    journalFolder('').create({intermediates: true, idempotent: true}),
  read: path => journalFile(path).bytes(),
  async write(path, bytes) {
    const file = placeFor(path);
    file.write(bytes);
    requireWhole(file.size, bytes.length);
  },
  openReader: async path => readerOf(journalFile(path)),
  async openWriter(path) {
    const file = placeFor(path);
    file.create({overwrite: true});
    const handle = file.open(FileMode.ReadWrite);
    let end = 0;
    return {
      async write(bytes, position = end) {
        handle.offset = position;
        handle.writeBytes(bytes);
        requireWhole(handle.offset, position + bytes.length);
        end = Math.max(end, position + bytes.length);
      },
      close: async () => handle.close(),
    };
  },
  async size(path) {
    const file = journalFile(path);
    return file.exists ? file.size : 0;
  },
  list: async folder =>
    journalFolder(folder).exists ? filesUnder(folder) : [],
  move: (from, to) => journalFile(from).move(placeFor(to)),
  async remove(path) {
    const folder = journalFolder(path);
    const entry = folder.exists ? folder : journalFile(path);
    if (entry.exists) entry.delete();
  },
  uri: async path => journalFile(path).uri,
  releaseUri() {},
  // Only the older API asks iOS for the figure that its Settings app shows.
  freeBytes: async options =>
    options?.withPurgeable && Platform.OS === 'ios'
      ? getFreeDiskStorageAsync()
      : (Paths.availableDiskSpace ?? null),
};
