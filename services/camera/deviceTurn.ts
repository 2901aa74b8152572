import {getOrientationAsync, Orientation} from 'expo-screen-orientation';
import {Accelerometer} from 'expo-sensors';
import {Platform} from 'react-native';

import {heldTurn} from '@/rules/camera/capture';

const LAYOUT_TURNS: Partial<Record<Orientation, number>> = {
  [Orientation.LANDSCAPE_LEFT]: 90,
  [Orientation.PORTRAIT_DOWN]: 180,
  [Orientation.LANDSCAPE_RIGHT]: 270,
};

/** The clockwise turn of the phone for which the layout is upright. */
export async function layoutTurn(): Promise<number> {
  return LAYOUT_TURNS[await getOrientationAsync()] ?? 0;
}

/** Android's camera does not say how it turns a photo, so this reads along. */
export function watchHeldTurn(listener: (turn: number) => void): () => void {
  if (Platform.OS !== 'android') return () => {};
  const subscription = Accelerometer.addListener(reading => {
    const turn = heldTurn(reading);
    if (turn !== null) listener(turn);
  });
  return () => subscription.remove();
}
