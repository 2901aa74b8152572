import {Directory, FileMode, Paths} from 'expo-file-system';
import {getFreeDiskStorageAsync} from 'expo-file-system/legacy';
import {Platform} from 'react-native';

import type {Files, FileWriter} from '@/types/files';

import {
  journalFile,
  journalFolder,
  PIECE_BYTES,
  placeFor,
  readerOf,
} from './phoneFiles';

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

function writerFor(path: string): FileWriter {
  const file = placeFor(path);
  file.create({overwrite: true});
  const handle = file.open(FileMode.ReadWrite);
  let end = 0;
  return {
    async write(bytes, position = end) {
      handle.offset = position;
      for (let at = 0; at < bytes.length; at += PIECE_BYTES) {
        handle.writeBytes(
          bytes.length > PIECE_BYTES
            ? bytes.slice(at, at + PIECE_BYTES)
            : bytes,
        );
      }
      requireWhole(handle.offset, position + bytes.length);
      end = Math.max(end, position + bytes.length);
    },
    close: async () => handle.close(),
  };
}

export const files: Files = {
  prepare: async () =>
    journalFolder('').create({intermediates: true, idempotent: true}),
  async read(path) {
    const file = journalFile(path);
    if (file.size <= PIECE_BYTES) return file.bytes();
    const reader = readerOf(file);
    return reader.read(0, reader.size).finally(reader.close);
  },
  async write(path, bytes) {
    if (bytes.length > PIECE_BYTES) {
      const writer = writerFor(path);
      return writer.write(bytes).finally(writer.close);
    }
    const file = placeFor(path);
    file.write(bytes);
    requireWhole(file.size, bytes.length);
  },
  openReader: async path => readerOf(journalFile(path)),
  openWriter: async path => writerFor(path),
  modifiedAt: async path => journalFile(path).modificationTime,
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
