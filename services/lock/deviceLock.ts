import {
  authenticateAsync,
  getEnrolledLevelAsync,
  SecurityLevel,
} from 'expo-local-authentication';
import * as capture from 'expo-screen-capture';
import {Platform} from 'react-native';

export async function askOwner(): Promise<'passed' | 'failed' | 'unsecured'> {
  // isEnrolledAsync would overlook a PIN on Android.
  if ((await getEnrolledLevelAsync()) === SecurityLevel.NONE)
    return 'unsecured';
  const {success} = await authenticateAsync({
    promptMessage: 'Open your journal',
  });
  return success ? 'passed' : 'failed';
}

/** Android can blank the app switcher only by blocking screenshots too. */
export async function hideFromSwitcher(hidden: boolean): Promise<void> {
  if (Platform.OS === 'android') {
    await (hidden
      ? capture.preventScreenCaptureAsync()
      : capture.allowScreenCaptureAsync());
  } else if (Platform.OS === 'ios') {
    await (hidden
      ? capture.enableAppSwitcherProtectionAsync(1)
      : capture.disableAppSwitcherProtectionAsync());
  }
}
