import {MINUTE_MS} from './limits';

/** iOS holds 64 and drops the rest without a word. */
export const MAX_PENDING = 60;

/** How long after its time Android may still deliver an inexact alarm. */
export const LATE_DELIVERY_MS = 60 * MINUTE_MS;

/** iOS rounds a date down to the second, and rejects it once it has passed. */
export const MIN_LEAD_MS = 1000;

export const TEST_DELAY_MS = 3000;

export const SUMMARY_TIME = '10:00';
export const BACKUP_TIME = '18:00';

export const UNNAMED_TITLE = 'Progress photo';
export const KEEP_GOING = 'Open the app to keep reminders going.';
export const SCHEDULING_FAILED =
  'Reminders could not be updated. Your photos are safe.';
