// Stand-ins for the native modules. Everything above them is the app's own code.
import 'react-native-gesture-handler/jestSetup';

jest.mock('expo-sqlite', () => require('./libraries/sqlite'));
jest.mock('expo-camera', () => require('./libraries/camera'));
jest.mock('../../node_modules/expo-iap/build/ExpoIapModule', () =>
  require('./libraries/iap'),
);
jest.mock('expo-notifications', () =>
  require('./libraries/notifications').loadLibrary(),
);
jest.mock('expo-image-manipulator', () =>
  require('./libraries/imageManipulator'),
);
jest.mock('expo-image', () => {
  const {View} = require('react-native');
  const Image = props =>
    require('react').createElement(View, {testID: 'image', ...props});
  Image.loadAsync = jest.fn(async uri => ({uri, release() {}}));
  Image.clearDiskCache = jest.fn(async () => true);
  return {Image};
});
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo-crypto', () => {
  const {createHash, randomFillSync} = require('node:crypto');
  return {
    CryptoDigestAlgorithm: {SHA256: 'SHA-256'},
    digest: async (_, bytes) =>
      Uint8Array.from(createHash('sha256').update(bytes).digest()).buffer,
    getRandomValues: randomFillSync,
  };
});
jest.mock('expo-network', () => ({
  getNetworkStateAsync: jest.fn(async () => ({isInternetReachable: true})),
}));
jest.mock('expo-audio', () => {
  const player = {seekTo: async () => {}, play: jest.fn()};
  return {createAudioPlayer: () => player, setAudioModeAsync: async () => {}};
});
jest.mock('expo-haptics', () => ({
  ImpactFeedbackStyle: {Light: 'light', Medium: 'medium'},
  impactAsync: jest.fn(async () => {}),
}));
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: jest.fn(async () => {}),
}));
jest.mock('expo-sensors', () => require('./libraries/motion').sensors);
jest.mock(
  'expo-screen-orientation',
  () => require('./libraries/motion').screenOrientation,
);
jest.mock('expo-brightness', () => ({
  getBrightnessAsync: async () => 0.3,
  setBrightnessAsync: jest.fn(async () => {}),
  restoreSystemBrightnessAsync: jest.fn(async () => {}),
}));
jest.mock('expo-sharing', () => ({shareAsync: jest.fn(async () => {})}));
jest.mock('expo-file-system/legacy', () => ({
  getFreeDiskStorageAsync: jest.fn(async () => 2 ** 36),
}));
jest.mock('expo-font', () => ({
  ...jest.requireActual('expo-font'),
  useFonts: () => [true, null],
  isLoaded: () => true,
}));
jest.mock('react-native-blob-util', () => ({
  __esModule: true,
  default: {ios: {excludeFromBackupKey: jest.fn(async () => {})}},
}));

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: require('react-native').View,
  DateTimePickerAndroid: {open() {}},
}));
jest.mock('expo-video', () => ({
  useVideoPlayer: uri => ({uri, play() {}}),
  VideoView: require('react-native').View,
}));
jest.mock('expo-local-authentication', () => ({
  SecurityLevel: {NONE: 0, SECRET: 1},
  getEnrolledLevelAsync: jest.fn(async () => 1),
  authenticateAsync: jest.fn(async () => ({success: true})),
}));
jest.mock('expo-screen-capture', () => ({
  preventScreenCaptureAsync: jest.fn(async () => {}),
  allowScreenCaptureAsync: jest.fn(async () => {}),
  enableAppSwitcherProtectionAsync: jest.fn(async () => {}),
  disableAppSwitcherProtectionAsync: jest.fn(async () => {}),
}));
jest.mock(
  '@/services/video/EncoderPage',
  () => props =>
    require('react').createElement('EncoderPage', {
      testID: 'encoder-page',
      ...props,
    }),
);

beforeEach(() => {
  require('./libraries/camera').resetCamera();
  require('./libraries/iap').resetStore();
  require('./libraries/notifications').resetNotifications();
});
