import {File, Paths} from 'expo-file-system';
import {useImperativeHandle} from 'react';
import {View} from 'react-native';

export const lens = {};
let shots = 0;

export const resetCamera = () =>
  Object.assign(lens, {
    granted: true,
    canAskAgain: true,
    grantsWhenAsked: true,
    asked: 0,
    renders: 0,
    size: {width: 3024, height: 4032},
  });

export const Camera = {
  getCameraPermissionsAsync: async () => ({...lens}),
  async requestCameraPermissionsAsync() {
    lens.asked++;
    lens.granted = lens.grantsWhenAsked;
    return {...lens};
  },
};

/** Tests fire `cameraReady` and `mountError` on it. Photos land in the cache. */
export function CameraView({ref, ...props}) {
  lens.renders++;
  useImperativeHandle(ref, () => ({
    async takePictureAsync() {
      const file = new File(Paths.cache, `shot-${++shots}.jpg`);
      file.write(`shot ${shots}`);
      return {uri: file.uri, format: 'jpg', ...lens.size};
    },
  }));
  return <View testID="camera-view" {...props} />;
}
