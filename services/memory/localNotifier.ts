import type {
  Notifier,
  NotifyPermission,
  Reminder,
  ReminderTarget,
} from '@/types/notifier';
import type {Instant} from '@/types/time';

type LocalNotifier = Notifier & {
  state: {permission: NotifyPermission; answer: 'granted' | 'denied'};
  /** Moves what is due by then from pending to delivered, and returns it. */
  deliver(now: Instant): Reminder[];
  tap(id: string): void;
};

/** Holds reminders in memory, for tests and beneath the browser's notifier. */
export function createLocalNotifier(): LocalNotifier {
  const state: LocalNotifier['state'] = {
    permission: 'askable',
    answer: 'granted',
  };
  const pending = new Map<string, Reminder>();
  const delivered = new Map<string, Reminder>();
  const listeners = new Set<(target: ReminderTarget) => void>();
  const soonestFirst = (): Reminder[] =>
    [...pending.values()].sort((a, b) => a.when - b.when);

  return {
    state,
    caveat: null,
    permission: async () => state.permission,
    async requestPermission() {
      if (state.permission === 'askable') state.permission = state.answer;
      return state.permission;
    },
    schedule: async (id, when, payload) =>
      void pending.set(id, {id, when, payload}),
    cancel: async id => void pending.delete(id),
    pending: async () => soonestFirst(),
    delivered: async () => [...delivered.values()],
    dismiss: async id => void delivered.delete(id),
    onTap(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    deliver(now) {
      const due = soonestFirst().filter(({when}) => when <= now);
      for (const reminder of due) {
        pending.delete(reminder.id);
        delivered.set(reminder.id, reminder);
      }
      return due;
    },
    tap(id) {
      const reminder = delivered.get(id);
      delivered.delete(id);
      if (reminder) listeners.forEach(listener => listener(reminder.payload));
    },
  };
}
