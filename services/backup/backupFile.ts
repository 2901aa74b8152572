import {getDocumentAsync} from 'expo-document-picker';
import {Directory, File} from 'expo-file-system';
import {Platform} from 'react-native';

import {ZIP_MIME_TYPE} from '@/constants/backup';
import {folderOf, nameOf} from '@/rules/photo/paths';
import {journalFile, readerOf} from '@/services/files/phoneFiles';
import type {FileReader} from '@/types/files';
import {Cancelled, JournalError} from '@/utils/errors';

/** Whether the file must stay after `saveBackupFile` resolves. */
export const SAVE_KEEPS_READING = false;

export async function pickBackupFile(): Promise<FileReader | null> {
  const {assets} = await getDocumentAsync({
    type: [
      ZIP_MIME_TYPE,
      'application/x-zip-compressed',
      'application/octet-stream',
    ],
    copyToCacheDirectory: false,
  });
  if (!assets?.[0]) return null;
  const file = new File(assets[0].uri);
  // Android's handle does not hold on to a document's descriptor, which the
  // garbage collector then closes. So no handle is kept between reads.
  const briefly = async <T>(work: (reader: FileReader) => T): Promise<T> => {
    const reader = readerOf(file);
    try {
      return await work(reader);
    } finally {
      await reader.close();
    }
  };
  return {
    size: await briefly(reader => reader.size),
    read: async (at, length) => briefly(reader => reader.read(at, length)),
    async close() {
      // iOS always hands over a copy. Android's address is the user's own file.
      if (Platform.OS === 'ios' && file.exists) file.delete();
    },
  };
}

/** Copies the file into a folder that the user picks, over nothing that is there. */
export async function saveBackupFile(path: string): Promise<void> {
  const folder = await Directory.pickDirectoryAsync().catch(error => {
    throw /cancel/i.test(String(error)) ? new Cancelled() : error;
  });
  const before = folder.list();
  let name = nameOf(path);
  for (let n = 2; before.some(entry => entry.name === name); n++) {
    name = nameOf(path).replace(/\.zip$/, `-${n}.zip`);
  }
  const {size} = journalFile(path);
  const source = `${folderOf(path)}/${name}`;
  if (source !== path) await journalFile(path).move(journalFile(source));
  try {
    await journalFile(source).copy(folder);
  } finally {
    if (source !== path) await journalFile(source).move(journalFile(path));
  }
  const known = new Set(before.map(entry => entry.uri));
  if (!folder.list().some(each => !known.has(each.uri) && each.size === size)) {
    throw new JournalError('zipNotSaved', {name});
  }
}
