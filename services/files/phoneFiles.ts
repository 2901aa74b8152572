import {Directory, File, FileMode, Paths} from 'expo-file-system';

import {folderOf} from '@/rules/photo/paths';
import type {FileReader} from '@/types/files';

export const JOURNAL_FOLDER = 'journal';

export function journalFolder(path: string): Directory {
  return new Directory(Paths.document, JOURNAL_FOLDER, path);
}

export function journalFile(path: string): File {
  return new File(Paths.document, JOURNAL_FOLDER, path);
}

/** The same, with its folders made. */
export function placeFor(path: string): File {
  journalFolder(folderOf(path)).create({intermediates: true, idempotent: true});
  return journalFile(path);
}

export function readerOf(file: File): FileReader {
  const handle = file.open(FileMode.ReadOnly);
  const size = handle.size ?? file.size;
  return {
    size,
    async read(offset, length) {
      handle.offset = offset;
      return handle.readBytes(Math.max(0, Math.min(length, size - offset)));
    },
    close: async () => handle.close(),
  };
}
