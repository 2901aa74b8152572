import {isRunningInExpoGo} from 'expo';
import {Platform} from 'react-native';

/** Android is covered by `allowBackup: false`. Expo Go lacks the module. */
export async function excludeFromCloud(folderUri: string): Promise<void> {
  if (Platform.OS !== 'ios' || isRunningInExpoGo()) return;
  const {default: blobUtil} = await import('react-native-blob-util');
  // The library puts the scheme back itself.
  await blobUtil.ios.excludeFromBackupKey(folderUri.replace('file://', ''));
}
