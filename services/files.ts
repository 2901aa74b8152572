import {Directory, FileMode, Paths} from 'expo-file-system';

import type {Files} from '@/types/services';

import {excludeFromCloud} from './cloudExclusion';
import {
  JOURNAL_FOLDER,
  journalFile,
  journalFolder,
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

export const files: Files = {
  // Records without their photos would be worse than neither, so both stay out.
  async prepare() {
    for (const name of [JOURNAL_FOLDER, 'SQLite']) {
      const folder = new Directory(Paths.document, name);
      folder.create({intermediates: true, idempotent: true});
      await excludeFromCloud(folder.uri);
    }
  },
  read: path => journalFile(path).bytes(),
  write: async (path, bytes) => placeFor(path).write(bytes),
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
  freeBytes: async () => Paths.availableDiskSpace ?? null,
};
