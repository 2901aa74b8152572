import {TEST_DELAY_MS} from '@/constants/reminders';
import type {Services} from '@/types/services';

/** Goes the way of a real reminder, so that it meets whatever would silence one. */
export function sendTestReminder({notifier, clock}: Services): Promise<void> {
  return notifier.schedule('test', clock.now() + TEST_DELAY_MS, {
    kind: 'test',
    subject: '',
    title: 'Test reminder',
    body: 'Reminders can reach you on this device.',
  });
}
