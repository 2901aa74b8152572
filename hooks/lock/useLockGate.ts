import {useCallback, useEffect, useRef, useState} from 'react';
import {AppState, BackHandler, Keyboard, Platform} from 'react-native';

import {LOCK_AFTER_MS} from '@/constants/limits';
import {askOwner, hideFromSwitcher} from '@/services/lock/deviceLock';
import {clock} from '@/services/shell/clock';
import {useLockStore} from '@/store/lockStore';
import {changePreferences, usePreferencesStore} from '@/store/preferencesStore';
import {announceError, showToast} from '@/store/toastStore';

type LockState = {
  /** False until the first unlock, so that no link or tap opens a screen before it. */
  opened: boolean;
  locked: boolean;
  /** Locked, or out of sight: on return, no frame shows before the check. */
  covered: boolean;
  retry(): void;
};

/** Mount once reading the settings has been tried. */
export function useLockGate(): LockState {
  const known = useLockStore(state => state.setting === 'read');
  const on = usePreferencesStore(state => state.appLock) || !known;
  const [locked, setLocked] = useState(on);
  const [opened, setOpened] = useState(!on);
  const [away, setAway] = useState(false);
  const asking = useRef(false);

  const retry = useCallback(async () => {
    if (asking.current) return;
    asking.current = true;
    try {
      const answer = await askOwner();
      if (answer === 'failed') return;
      setLocked(false);
      setOpened(true);
      const {setting} = useLockStore.getState();
      if (setting === 'lost') {
        await changePreferences({});
        useLockStore.setState({setting: 'read'});
        showToast({
          role: 'alert',
          text: 'Your settings could not be read and were reset. If you use the app lock, turn it on again.',
        });
      } else if (setting === 'read' && answer === 'unsecured') {
        await changePreferences({appLock: false});
        showToast({
          role: 'alert',
          text: 'The app lock is now off, because this device has no screen lock.',
        });
      }
    } catch (error) {
      announceError(error);
    } finally {
      asking.current = false;
    }
  }, []);

  useEffect(() => {
    useLockStore.setState({locked});
    if (!locked) return;
    Keyboard.dismiss();
    void retry();
  }, [locked, retry]);

  useEffect(() => {
    if (!locked || Platform.OS !== 'android') return;
    // Android asks the newest listener first, so the screens beneath hear nothing.
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        BackHandler.exitApp();
        return true;
      },
    );
    return () => subscription.remove();
  }, [locked]);

  useEffect(() => {
    if (!on) return;
    let leftAt: number | null = null;
    hideFromSwitcher(true).catch(announceError);
    const subscription = AppState.addEventListener('change', state => {
      // Android's PIN screen is another app, and must not count as time away.
      if (state === 'background' && !asking.current) {
        leftAt ??= clock.now();
        setAway(true);
      } else if (state === 'active') {
        const gone = leftAt === null ? 0 : clock.now() - leftAt;
        // A clock that was turned back locks too.
        if (gone >= LOCK_AFTER_MS || gone < 0) setLocked(true);
        leftAt = null;
        setAway(false);
      }
    });
    return () => {
      subscription.remove();
      hideFromSwitcher(false).catch(announceError);
    };
  }, [on]);

  return {opened, locked, covered: locked || away, retry};
}
