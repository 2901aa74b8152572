import {useEffect, useRef} from 'react';
import {Gesture, type PanGesture} from 'react-native-gesture-handler';
import {
  type SharedValue,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';

const SLIDE_MS = 180;
const DISMISS_PT = 90;

type SheetSlide = {
  /** 0 when open, and 1 when out of sight. */
  away: SharedValue<number>;
  dragged: SharedValue<number>;
  drag: PanGesture;
  /** Slides out, then closes. */
  dismiss(): void;
};

export function useSheetSlide(onClose: () => void): SheetSlide {
  const away = useSharedValue(1);
  const dragged = useSharedValue(0);
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);

  useEffect(() => {
    away.set(withTiming(0, {duration: SLIDE_MS}));
    return () => clearTimeout(timer.current);
  }, [away]);

  const dismiss = (): void => {
    away.set(withTiming(1, {duration: SLIDE_MS}));
    clearTimeout(timer.current);
    timer.current = setTimeout(() => {
      onClose();
      // A sheet that refuses to close comes back.
      dragged.set(0);
      away.set(withTiming(0, {duration: SLIDE_MS * 4}));
    }, SLIDE_MS);
  };

  const drag = Gesture.Pan()
    .withTestId('sheet-drag')
    .onUpdate(({translationY}) => dragged.set(Math.max(0, translationY)))
    .onEnd(({translationY, velocityY}) => {
      if (translationY + velocityY * 0.1 > DISMISS_PT) scheduleOnRN(dismiss);
      else dragged.set(withTiming(0, {duration: SLIDE_MS}));
    });

  return {away, dragged, drag, dismiss};
}
