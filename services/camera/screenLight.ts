import {
  getBrightnessAsync,
  restoreSystemBrightnessAsync,
  setBrightnessAsync,
} from 'expo-brightness';
import {AppState, Platform} from 'react-native';

import {log} from '@/services/shell/log';
import {createQueue} from '@/utils/async';

// In turn, or a quick off and on would take full brightness for the user's own.
const inTurn = createQueue();
let usual: number | null = null;

function setBright(bright: boolean): void {
  inTurn(async () => {
    if (bright) {
      usual ??= await getBrightnessAsync();
      await setBrightnessAsync(1);
    } else if (usual !== null) {
      await (Platform.OS === 'android'
        ? restoreSystemBrightnessAsync()
        : setBrightnessAsync(usual));
      usual = null;
    }
  }).catch(log.catcher('brightness'));
}

/** Turns the screen up fully. Returns the undo. */
export function brightenScreen(): () => void {
  setBright(true);
  // On iOS the setting is the whole phone's, so it is put back as the app is left.
  const subscription = AppState.addEventListener('change', state =>
    setBright(state === 'active'),
  );
  return () => {
    subscription.remove();
    setBright(false);
  };
}
