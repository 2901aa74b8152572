import {Directory, File, FileMode, Paths} from 'expo-file-system';

import {MB} from '@/constants/limits';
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

/** On Android each read or write is one allocation on a small Java heap. */
export const PIECE_BYTES = 4 * MB;

export function readerOf(file: File): FileReader {
  const handle = file.open(FileMode.ReadOnly);
  const size = handle.size ?? file.size;
  return {
    size,
    async read(offset, length) {
      handle.offset = offset;
      const wanted = Math.max(0, Math.min(length, size - offset));
      const first = handle.readBytes(Math.min(wanted, PIECE_BYTES));
      if (first.length === wanted) return first;
      const bytes = new Uint8Array(wanted);
      let filled = 0;
      for (let piece = first; piece.length > 0;) {
        bytes.set(piece, filled);
        filled += piece.length;
        if (filled === wanted) return bytes;
        piece = handle.readBytes(Math.min(wanted - filled, PIECE_BYTES));
      }
      return bytes.slice(0, filled);
    },
    close: async () => handle.close(),
  };
}
