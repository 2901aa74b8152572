import {getDocumentAsync} from 'expo-document-picker';

import {ZIP_MIME_TYPE} from '@/constants/backup';
import {readerOf} from '@/services/browser/fileWorkers';
import type {FileReader} from '@/types/files';

export {downloadFile as saveBackupFile} from '@/services/browser/download';

/** A download goes on after it starts, and the page is not told when it ends. */
export const SAVE_KEEPS_READING = true;

export async function pickBackupFile(): Promise<FileReader | null> {
  const {assets} = await getDocumentAsync({
    type: ['.zip', ZIP_MIME_TYPE],
    base64: false,
  });
  if (!assets?.[0]?.file) return null;
  URL.revokeObjectURL(assets[0].uri);
  return readerOf(assets[0].file);
}
