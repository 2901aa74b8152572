// A phone in the hand, as expo-sensors and expo-screen-orientation report it.
import {Platform} from 'react-native';

const types = jest.requireActual(
  '../../../node_modules/expo-screen-orientation/src/ScreenOrientation.types',
);

const readers = new Set();
const layoutListeners = new Set();
let seconds = 0;

/** `layout` is the clockwise turn of the phone at which the screen is upright. */
export const hand = {layout: 0};

export const resetMotion = () => (hand.layout = 0);

const listen = listeners => listener => {
  listeners.add(listener);
  return {remove: () => listeners.delete(listener)};
};

/**
 * Holds the phone still for a while, with "up" along this direction of its own
 * axes. Both systems report in g, and iOS with the opposite sign.
 */
export function holdPhone([x, y, z]) {
  const g = (Platform.OS === 'ios' ? -1 : 1) / Math.hypot(x, y, z);
  seconds += 2;
  for (const read of readers)
    read({x: x * g, y: y * g, z: z * g, timestamp: seconds});
}

export const sensors = {
  Accelerometer: {setUpdateInterval() {}, addListener: listen(readers)},
};

const {Orientation, OrientationLock} = types;

export const screenOrientation = {
  ...types,
  lockAsync: jest.fn(async lock => {
    hand.layout = lock === OrientationLock.LANDSCAPE ? 270 : 0;
    layoutListeners.forEach(listener => listener({}));
  }),
  unlockAsync: jest.fn(async () => {}),
  getOrientationAsync: async () =>
    hand.layout ? Orientation.LANDSCAPE_RIGHT : Orientation.PORTRAIT_UP,
  addOrientationChangeListener: listen(layoutListeners),
};
