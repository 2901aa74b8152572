import {isRunningInExpoGo} from 'expo';
import {Platform} from 'react-native';

import {ZIP_MIME_TYPE} from '@/constants/backup';
import {nameOf} from '@/rules/photo/paths';
import {journalFile} from '@/services/files/phoneFiles';
import {log} from '@/services/shell/log';
import {JournalError} from '@/utils/errors';

const ANDROID_11 = 30;

/**
 * From Android 11 the folder picker refuses Downloads itself, so the app
 * offers it apart. Expo Go lacks the module that writes there.
 */
export function offersDownloads(): boolean {
  return (
    Platform.OS === 'android' &&
    Platform.Version >= ANDROID_11 &&
    !isRunningInExpoGo()
  );
}

/** Needs no permission. Android numbers a name that is taken. */
export async function saveToDownloads(path: string): Promise<void> {
  const {MediaCollection, fs} = (await import('react-native-blob-util'))
    .default;
  const {uri, size} = journalFile(path);
  const name = nameOf(path);
  const saved = await MediaCollection.createMediafile(
    {name, parentFolder: '', mimeType: ZIP_MIME_TYPE},
    'Download',
  );
  try {
    await MediaCollection.writeToMediafile(saved, decodeURI(uri));
    if (Number((await fs.stat(saved)).size) !== size) {
      throw new Error('The copy in Downloads was cut short');
    }
  } catch (error) {
    log.note('save to Downloads', error);
    // Half a ZIP that stayed there would pass for a backup.
    await fs.unlink(saved).catch(log.catcher('clean-up'));
    throw new JournalError('zipNotSaved', {name});
  }
}
