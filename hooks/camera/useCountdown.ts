import {useCallback, useEffect, useRef, useState} from 'react';

import {timerCue} from '@/services/camera/cues';

export type Countdown = {
  /** Seconds left, or null when it is not running. */
  left: number | null;
  start(seconds: number): void;
  cancel(): void;
};

/** Stops, without firing, when `enabled` turns off or the screen closes. */
export function useCountdown(enabled: boolean, fire: () => void): Countdown {
  const [left, setLeft] = useState<number | null>(null);
  const latestFire = useRef(fire);
  const stop = useRef<(() => void) | null>(null);
  useEffect(() => {
    latestFire.current = fire;
  });

  const cancel = useCallback(() => {
    stop.current?.();
    stop.current = null;
    setLeft(null);
  }, []);
  useEffect(() => cancel, [enabled, cancel]);

  const start = (seconds: number): void => {
    if (stop.current) return;
    const steps = Array.from({length: seconds}, (_, step) => ({
      at: step * 1000,
      run: () => {
        setLeft(seconds - step);
        timerCue();
      },
    }));
    // The last second beeps faster, for someone too far away to read it.
    for (const early of [660, 330]) {
      steps.push({at: seconds * 1000 - early, run: timerCue});
    }
    steps.push({
      at: seconds * 1000,
      run: () => {
        cancel();
        latestFire.current();
      },
    });
    const timers = steps.map(({at, run}) => setTimeout(run, at));
    stop.current = () => timers.forEach(clearTimeout);
  };

  return {left, start, cancel};
}
