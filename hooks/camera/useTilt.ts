import {type RefObject, useEffect, useEffectEvent, useState} from 'react';
import {type SharedValue, useSharedValue} from 'react-native-reanimated';

import {
  isSettled,
  type Tilt,
  type TiltError,
  tiltError,
  tiltOf,
} from '@/rules/camera/tilt';
import {levelCue} from '@/services/camera/cues';
import {watchUp} from '@/services/camera/gravity';
import type {Lens} from '@/types/camera';

type TiltReading = {
  /** Null until a sensor has answered. */
  state: 'off' | 'settled' | null;
  error: SharedValue<TiltError>;
};

const NO_ERROR = {right: 0, down: 0, clockwise: 0, total: 0};

/** Follows the phone's tilt into `held`. It renders only as the tilt settles or strays. */
export function useTilt(
  held: RefObject<Tilt | null>,
  aim: Tilt | null,
  lens: Lens,
): TiltReading {
  const error = useSharedValue(NO_ERROR);
  const [state, setState] = useState<TiltReading['state']>(null);

  const compare = useEffectEvent(() => {
    if (!held.current) return;
    const now = tiltError(held.current, aim, lens);
    const next = isSettled(now, state === 'settled') ? 'settled' : 'off';
    error.set(next === 'settled' ? NO_ERROR : now);
    if (next !== state) setState(next);
  });

  useEffect(() => {
    const stop = watchUp(up => {
      held.current = tiltOf(up);
      compare();
    });
    return () => {
      stop();
      held.current = null;
    };
  }, [held]);
  // A browser reports nothing while the phone stands still.
  useEffect(() => compare(), [aim?.pitch, aim?.roll, lens]);
  useEffect(() => {
    if (state === 'settled') levelCue();
  }, [state]);

  return {state, error};
}
