import {isRunningInExpoGo} from 'expo';
import {Directory, Paths} from 'expo-file-system';
import {Platform} from 'react-native';

import {JOURNAL_FOLDER} from './phoneFiles';

/** Android is covered by `allowBackup: false`. Expo Go lacks the module. */
export async function keepOutOfCloud(): Promise<void> {
  if (Platform.OS !== 'ios' || isRunningInExpoGo()) return;
  const {default: blobUtil} = await import('react-native-blob-util');
  // Records without their photos would be worse than neither, so both stay out.
  for (const name of [JOURNAL_FOLDER, 'SQLite']) {
    const {uri} = new Directory(Paths.document, name);
    // The library puts the scheme back itself.
    await blobUtil.ios.excludeFromBackupKey(uri.replace('file://', ''));
  }
}
