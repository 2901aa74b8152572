import {MINUTE_MS} from '@/constants/limits';
import {createLocalNotifier} from '@/services/memory/localNotifier';
import type {Notifier, Reminder} from '@/types/notifier';

const local = createLocalNotifier();
const onShow = new Map<string, Notification>();
const supported = 'Notification' in globalThis;
let timer: ReturnType<typeof setTimeout> | undefined;

async function dismiss(id: string): Promise<void> {
  onShow.get(id)?.close();
  onShow.delete(id);
  await local.dismiss(id);
}

function show({id, payload}: Reminder): void {
  const {title, body, kind, subject} = payload;
  // The tag folds days slept through into one notification.
  const shown = new Notification(title, {body, tag: `${kind}-${subject}`});
  shown.onclick = () => {
    window.focus();
    local.tap(id);
    void dismiss(id);
  };
  onShow.set(id, shown);
}

// Timers stand still while a computer sleeps, and overflow after 24 days, so
// this looks at the clock at least once a minute.
async function watch(): Promise<void> {
  const [next] = await local.pending();
  clearTimeout(timer);
  if (!next) return;
  timer = setTimeout(
    () => {
      const due = local.deliver(Date.now());
      void watch();
      due.forEach(show);
    },
    Math.min(next.when - Date.now(), MINUTE_MS),
  );
}

export const notifier: Notifier = {
  caveat:
    'In a browser, reminders come only on a computer, and only while this tab is open.',
  async permission() {
    const state = supported ? Notification.permission : 'denied';
    return state === 'default' ? 'askable' : state;
  },
  requestPermission: async () =>
    supported && (await Notification.requestPermission()) === 'granted'
      ? 'granted'
      : 'denied',
  schedule: (id, when, payload) =>
    local.schedule(id, when, payload).then(watch),
  cancel: local.cancel,
  pending: local.pending,
  delivered: local.delivered,
  dismiss,
  onTap: local.onTap,
};
