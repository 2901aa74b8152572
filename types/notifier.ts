import type {Instant} from './time';

/** `askable`: not granted, but the system would still show its question. */
export type NotifyPermission = 'granted' | 'askable' | 'denied';

export type ReminderTarget = {
  kind: 'photo' | 'summary' | 'backup' | 'test';
  /** The project's id, the summary's month as "YYYY-MM", or empty. */
  subject: string;
  /** The other projects that are due at the same minute. */
  others?: string[];
};

export type ReminderPayload = ReminderTarget & {title: string; body: string};

export type Reminder = {id: string; when: Instant; payload: ReminderPayload};

export type Notifier = {
  /** What users must know about reminders on this platform. */
  caveat: string | null;
  permission(): Promise<NotifyPermission>;
  requestPermission(): Promise<'granted' | 'denied'>;
  /** Replaces a pending reminder with the same id. */
  schedule(id: string, when: Instant, payload: ReminderPayload): Promise<void>;
  cancel(id: string): Promise<void>;
  pending(): Promise<Reminder[]>;
  /** Those that came and are still on show. */
  delivered(): Promise<Reminder[]>;
  dismiss(id: string): Promise<void>;
  /** Reports each tap once, including the one that started the app. */
  onTap(listener: (target: ReminderTarget) => void): () => void;
};
