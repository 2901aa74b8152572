import {DEFAULT_SETTINGS} from '@/constants/defaults';
import type {RestoreMode} from '@/types/backup';
import type {Settings} from '@/types/records';

const REMINDER_DAYS: unknown[] = [null, 7, 14, 30];

/** The settings that travel in a backup: each that can be read, and never the lock. */
export function switchesIn(settings: object): Partial<Settings> {
  const travels = ([key, value]: [string, unknown]): boolean =>
    key === 'backupReminderDays'
      ? REMINDER_DAYS.includes(value)
      : key !== 'appLock' &&
        typeof value === 'boolean' &&
        typeof DEFAULT_SETTINGS[key as keyof Settings] === 'boolean';
  return Object.fromEntries(Object.entries(settings).filter(travels));
}

/** With Merge, a switch that was changed on this device stays as it is. */
export function restoredSwitches(
  here: Settings,
  backup: Partial<Settings>,
  mode: RestoreMode,
): Partial<Settings> {
  const untouched = (key: keyof Settings): boolean =>
    here[key] === DEFAULT_SETTINGS[key];
  return Object.fromEntries(
    Object.entries(backup).filter(
      ([key]) => mode === 'replace' || untouched(key as keyof Settings),
    ),
  );
}
