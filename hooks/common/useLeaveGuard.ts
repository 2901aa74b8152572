import {useFocusEffect, useNavigation} from 'expo-router';
import {usePreventRemove} from 'expo-router/react-navigation';
import {useCallback, useRef, useState} from 'react';

import {holdHistoryBack} from '@/services/shell/historyBack';

import {goBack} from './navigation';

export type LeaveGuard = {
  asking: boolean;
  leave(): void;
  stay(): void;
  /** Call before navigating away on purpose, such as after a save. */
  release(): void;
};

/** Holds back Back, in all its forms, while there is something to lose. */
export function useLeaveGuard(active: boolean): LeaveGuard {
  const navigation = useNavigation();
  const released = useRef(false);
  const [held, setHeld] = useState<{go(): void} | null>(null);

  usePreventRemove(active, ({data}) => {
    const go = (): void => navigation.dispatch(data.action);
    if (released.current) go();
    else setHeld({go});
  });

  useFocusEffect(
    useCallback(() => (active ? holdHistoryBack(goBack) : undefined), [active]),
  );

  // A question about work that has since ended must not come back with the next.
  if (held && !active) setHeld(null);

  return {
    asking: held !== null,
    leave() {
      setHeld(null);
      held?.go();
    },
    stay: () => setHeld(null),
    release() {
      released.current = true;
    },
  };
}
