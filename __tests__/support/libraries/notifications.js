// The library's own JavaScript runs, over stand-ins for its native modules.
// Shapes follow its NotificationSerializer.java and its Swift records.
import {Platform} from 'react-native';

const BUILD = '../../../node_modules/expo-notifications/build';
const TAPPED = 'onDidReceiveNotificationResponse';
const android = Platform.OS === 'android';
const listeners = new Set();

export const system = {};

export const resetNotifications = () =>
  Object.assign(system, {
    status: 'undetermined',
    answer: 'granted',
    calls: [],
    pending: new Map(),
    presented: new Map(),
    channels: new Map(),
    lastResponse: null,
    failure: null,
  });
resetNotifications();

function serialize(identifier, {content: {title, body, data}, trigger}) {
  const {timestamp, channelId} = trigger;
  const seconds = (timestamp - Date.now()) / 1000;
  return {
    identifier,
    content: android
      ? {title, body, dataString: JSON.stringify(data)}
      : {title, body, data},
    trigger: android
      ? {type: 'date', repeats: false, value: timestamp, channelId}
      : {type: 'timeInterval', repeats: false, seconds},
  };
}

/** Shows a pending notification, and returns the response that a tap gives. */
export function present(id) {
  const request = serialize(id, system.pending.get(id));
  const notification = {date: Date.now(), request};
  system.pending.delete(id);
  system.presented.set(id, notification);
  return {
    actionIdentifier: 'expo.modules.notifications.actions.DEFAULT',
    notification,
  };
}

export function respond(response) {
  system.lastResponse = response;
  listeners.forEach(each => each.name === TAPPED && each.listener(response));
}

const permissions = async () => ({
  status: system.status,
  granted: system.status === 'granted',
  canAskAgain: system.status !== 'denied',
  expires: 'never',
});

const emitter = {
  __expo_module_name__: 'Notifications',
  addListener(name, listener) {
    const entry = {name, listener};
    listeners.add(entry);
    return {remove: () => listeners.delete(entry)};
  },
  emit() {},
};

const MODULES = {
  NotificationPermissionsModule: {
    getPermissionsAsync: permissions,
    requestPermissionsAsync() {
      system.calls.push('ask');
      if (system.status === 'undetermined') system.status = system.answer;
      return permissions();
    },
  },
  NotificationChannelManager: {
    async setNotificationChannelAsync(id, channel) {
      system.calls.push('channel');
      // Android keeps what the user chose for a channel that exists.
      if (!system.channels.has(id)) system.channels.set(id, {id, ...channel});
      return system.channels.get(id);
    },
  },
  NotificationChannelGroupManager: {},
  NotificationScheduler: {
    async scheduleNotificationAsync(id, content, trigger) {
      system.calls.push('schedule');
      if (system.failure) throw new Error(system.failure);
      system.pending.set(id, {content, trigger});
      return id;
    },
    cancelScheduledNotificationAsync: async id => system.pending.delete(id),
    getAllScheduledNotificationsAsync: async () =>
      [...system.pending].map(([id, request]) => serialize(id, request)),
  },
  NotificationPresenterModule: {
    getPresentedNotificationsAsync: async () => [...system.presented.values()],
    dismissNotificationAsync: async id => system.presented.delete(id),
  },
  NotificationsEmitterModule: {
    ...emitter,
    getLastNotificationResponse: () => system.lastResponse,
    clearLastNotificationResponse: () => (system.lastResponse = null),
  },
  NotificationsHandlerModule: emitter,
  PushTokenManager: {
    ...emitter,
    getDevicePushTokenAsync: async () => system.calls.push('push token'),
  },
  ServerRegistrationModule: {getRegistrationInfoAsync: async () => null},
};

/** jest-expo passes for Expo Go, where the library warns that it has no push. */
export const importWarnings = [];

export function loadLibrary() {
  for (const [name, module] of Object.entries(MODULES)) {
    jest.doMock(`${BUILD}/${name}`, () => ({
      __esModule: true,
      default: module,
    }));
  }
  const {warn} = console;
  console.warn = text => importWarnings.push(text);
  try {
    return jest.requireActual('expo-notifications');
  } finally {
    console.warn = warn;
  }
}
