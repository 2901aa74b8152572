import type {GestureResponderEvent} from 'react-native';
import {create} from 'zustand';

import type {Point} from '@/types/geometry';

/** A little longer than the slowest double tap. */
const SECOND_TAP_MS = 650;
/** What appears within this time is taken to be the tap's doing. */
const ANSWER_MS = 1500;

/** Where a finger has just acted, while a second tap there would be a slip. */
export const useShieldedPoint = create<{point: Point | null}>(() => ({
  point: null,
}));

let lastTap: (Point & {at: number}) | null = null;
let timer: ReturnType<typeof setTimeout> | undefined;

/** A key or a screen reader presses with no place on the screen. */
export function noteTap(event?: GestureResponderEvent): void {
  const {pageX: x, pageY: y} = event?.nativeEvent ?? {};
  lastTap = x && y ? {x, y, at: Date.now()} : null;
}

/** Makes the spot of the last tap inert for a moment. Every other spot keeps working. */
export function shieldLastTap(): void {
  if (!lastTap || Date.now() - lastTap.at > ANSWER_MS) return;
  useShieldedPoint.setState({point: lastTap});
  lastTap = null;
  clearTimeout(timer);
  timer = setTimeout(
    () => useShieldedPoint.setState({point: null}),
    SECOND_TAP_MS,
  );
}
