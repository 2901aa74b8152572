import {DISK_FULL} from '@/constants/wording';
import type {PremiumFeature} from '@/types/billing';

/** A failure whose message is written for the user. */
export class JournalError extends Error {}

/** Thrown by a task that the free tier may not run. */
export class PremiumNeeded extends JournalError {
  constructor(readonly feature: PremiumFeature) {
    super('This needs Premium.');
  }
}

export class Cancelled extends Error {}

/** Hermes' AbortSignal has no throwIfAborted. */
export function stopIfCancelled(signal: AbortSignal): void {
  if (signal.aborted) throw new Cancelled();
}

// How browsers, Android, iOS and SQLite each say it.
const DISK_FULL_SIGNS =
  /quota|ENOSPC|no space left|enough space|out of space|disk is full/i;

export function isDiskFull(error: unknown): boolean {
  return DISK_FULL_SIGNS.test(String(error));
}

export function describeError(error: unknown): string {
  if (error instanceof JournalError) return error.message;
  if (isDiskFull(error)) return DISK_FULL;
  const detail = error instanceof Error ? error.message : String(error);
  return `Something went wrong (${detail}).`;
}
