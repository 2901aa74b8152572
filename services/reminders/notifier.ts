import {
  addNotificationResponseReceivedListener,
  AndroidImportance,
  cancelScheduledNotificationAsync,
  clearLastNotificationResponse,
  dismissNotificationAsync,
  getAllScheduledNotificationsAsync,
  getLastNotificationResponse,
  getPermissionsAsync,
  getPresentedNotificationsAsync,
  type NotificationRequest,
  type NotificationResponse,
  requestPermissionsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
} from 'expo-notifications';
import {Platform} from 'react-native';

import type {
  Notifier,
  NotifyPermission,
  Reminder,
  ReminderTarget,
} from '@/types/notifier';
import type {Instant} from '@/types/time';

const CHANNEL_ID = 'reminders';

// iOS turns a date trigger into an interval, so the time travels as data too.
type Data = ReminderTarget & {when: Instant};

// Without a handler, a reminder that comes while the app is open is dropped.
setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

/** Creates Android's channel, and tells whether the user has left it on. */
async function openChannel(): Promise<boolean> {
  if (Platform.OS !== 'android') return true;
  const channel = await setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Reminders',
    importance: AndroidImportance.DEFAULT,
  });
  return channel?.importance !== AndroidImportance.NONE;
}

async function permission(): Promise<NotifyPermission> {
  const {granted, canAskAgain} = await getPermissionsAsync();
  if (!granted) return canAskAgain ? 'askable' : 'denied';
  return (await openChannel()) ? 'granted' : 'denied';
}

function reminderOf({identifier, content}: NotificationRequest): Reminder {
  // Android also lists the heading that it puts over a group, which has no data.
  const {when, kind, subject, others} = (content.data ?? {}) as Data;
  const [title, body] = [content.title ?? '', content.body ?? ''];
  return {id: identifier, when, payload: {kind, subject, others, title, body}};
}

export const notifier: Notifier = {
  caveat: null,
  permission,
  async requestPermission() {
    // Android 13 shows its question only once a channel exists.
    const open = await openChannel();
    const {granted} = await requestPermissionsAsync({
      ios: {allowAlert: true, allowSound: true},
      android: {},
    });
    return granted && open ? 'granted' : 'denied';
  },
  async schedule(identifier, when, {title, body, ...target}) {
    const data: Data = {when, ...target};
    await scheduleNotificationAsync({
      identifier,
      content: {title, body, data, sound: true},
      trigger: {
        type: SchedulableTriggerInputTypes.DATE,
        date: when,
        channelId: CHANNEL_ID,
      },
    });
  },
  cancel: cancelScheduledNotificationAsync,
  pending: async () =>
    (await getAllScheduledNotificationsAsync()).map(reminderOf),
  delivered: async () =>
    (await getPresentedNotificationsAsync())
      .map(({request}) => reminderOf(request))
      .filter(({payload}) => payload.kind),
  dismiss: dismissNotificationAsync,
  onTap(listener) {
    let lastId: string | undefined;
    const report = (response: NotificationResponse | null): void => {
      if (!response) return;
      clearLastNotificationResponse();
      const {id, payload} = reminderOf(response.notification.request);
      // The tap that starts the app can arrive by both ways.
      if (id !== lastId && payload.kind) listener(payload);
      lastId = id;
    };
    const subscription = addNotificationResponseReceivedListener(report);
    report(getLastNotificationResponse());
    return () => subscription.remove();
  },
};
