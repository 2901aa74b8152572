import {File, Paths} from 'expo-file-system';
import {useEffect, useEffectEvent, useImperativeHandle, useRef} from 'react';
import {Platform, View} from 'react-native';

import {hand, resetMotion, sensors} from './motion';

export const lens = {};
let shots = 0;

export function resetCamera() {
  resetMotion();
  Object.assign(lens, {
    granted: true,
    canAskAgain: true,
    grantsWhenAsked: true,
    asked: 0,
    renders: 0,
    iosVersion: 17,
    /** A photo is handed over once this settles. */
    developing: null,
  });
}

export const Camera = {
  getCameraPermissionsAsync: async () => ({...lens}),
  async requestCameraPermissionsAsync() {
    lens.asked++;
    lens.granted = lens.grantsWhenAsked;
    return {...lens};
  },
};

const IOS_NAMES = {
  0: 'portrait',
  90: 'landscapeRight',
  180: 'portraitUpsideDown',
  270: 'landscapeLeft',
};

/** The clockwise turn that each system's camera makes of a reading, if any. */
function sensedTurn({x, y, z}) {
  if (Platform.OS === 'ios')
    return [90, 270, 0, 180].find((_, i) => [x, -x, -y, y][i] >= 0.75);
  if (4 * (x * x + y * y) < z * z) return undefined;
  if (Math.abs(x) > Math.abs(y)) return x < 0 ? 90 : 270;
  return y > 0 ? 0 : 180;
}

/**
 * Tests fire `cameraReady` and `mountError` on it. Photos land in the cache,
 * upright by gravity. Until it has sensed that, iOS 17 shoots portrait, and the
 * others follow the layout.
 */
export function CameraView({ref, ...props}) {
  lens.renders++;
  const turn = useRef(undefined);
  const sense = useEffectEvent(reading => {
    const sensed = sensedTurn(reading);
    if (sensed === undefined || sensed === turn.current) return;
    if (Platform.OS === 'ios') {
      if (!props.responsiveOrientationWhenOrientationLocked) return;
      props.onResponsiveOrientationChanged?.({orientation: IOS_NAMES[sensed]});
    }
    turn.current = sensed;
  });
  useEffect(() => {
    const {remove} = sensors.Accelerometer.addListener(data => sense(data));
    return () => void remove();
  }, []);

  useImperativeHandle(ref, () => ({
    async takePictureAsync() {
      const blind = Platform.OS === 'ios' && lens.iosVersion >= 17;
      const wide = (turn.current ?? (blind ? 0 : hand.layout)) % 180;
      await lens.developing;
      const file = new File(Paths.cache, `shot-${++shots}.jpg`);
      // Like the manipulator's files, it lists the steps that made it: none.
      file.write('[]');
      const [width, height] = wide ? [4032, 3024] : [3024, 4032];
      return {uri: file.uri, format: 'jpg', width, height};
    },
  }));
  return <View testID="camera-view" {...props} />;
}
