import {addOrientationChangeListener} from 'expo-screen-orientation';
import {Accelerometer} from 'expo-sensors';
import {Platform} from 'react-native';

import {inLayout, steadied} from '@/rules/camera/tilt';
import {log} from '@/services/shell/log';
import type {Vector} from '@/types/camera';

import {layoutTurn} from './deviceTurn';

const READING_MS = 50;

/** Reports which way is up, in the layout's axes. Without a sensor it never does. */
export function watchUp(listener: (up: Vector) => void): () => void {
  // iOS measures the pull of gravity, and Android the push against it.
  const sign = Platform.OS === 'ios' ? -1 : 1;
  let turn: number | undefined;
  let last: {up: Vector; timestamp: number} | undefined;
  const readTurn = (): void =>
    void layoutTurn().then(now => (turn = now), log.catcher('orientation'));

  readTurn();
  Accelerometer.setUpdateInterval(READING_MS);
  const subscriptions = [
    addOrientationChangeListener(readTurn),
    Accelerometer.addListener(({x, y, z, timestamp}) => {
      const read = {x: x * sign, y: y * sign, z: z * sign};
      const up = last
        ? steadied(last.up, read, timestamp - last.timestamp)
        : read;
      last = {up, timestamp};
      if (turn !== undefined) listener(inLayout(up, turn));
    }),
  ];
  return () => subscriptions.forEach(each => each.remove());
}
