import type {PremiumFeature} from '@/types/billing';
import {BACKUP_ERRORS} from '@/utils/errorWording/backup';
import {IMPORT_ERRORS} from '@/utils/errorWording/import';
import {JOURNAL_ERRORS} from '@/utils/errorWording/journal';
import {PAYWALL_ERRORS} from '@/utils/errorWording/paywall';
import {VIDEO_ERRORS} from '@/utils/errorWording/video';

const WORDING = {
  ...JOURNAL_ERRORS,
  ...BACKUP_ERRORS,
  ...IMPORT_ERRORS,
  ...PAYWALL_ERRORS,
  ...VIDEO_ERRORS,
};

type Wording = typeof WORDING;
export type ErrorCode = keyof Wording;
/** The codes whose wording needs no facts. */
export type PlainCode = {
  [Code in ErrorCode]: Wording[Code] extends string ? Code : never;
}[ErrorCode];

type Cause = {cause?: unknown};
type Facts<Code extends ErrorCode> = Wording[Code] extends (
  facts: infer Needed,
) => string
  ? [facts: Needed & Cause]
  : [facts?: Cause];

/** A failure that the app foresaw. Logic reads its `code`, and users its message. */
export class JournalError<Code extends ErrorCode = ErrorCode> extends Error {
  readonly code: Code;

  constructor(code: Code, ...[facts]: Facts<Code>) {
    const words = WORDING[code] as string | ((facts: unknown) => string);
    super(typeof words === 'string' ? words : words(facts));
    this.code = code;
    this.cause = facts?.cause;
  }
}

/** Thrown by a task that the free tier may not run. */
export class PremiumNeeded extends JournalError<'premiumNeeded'> {
  constructor(readonly feature: PremiumFeature) {
    super('premiumNeeded');
  }
}

export class Cancelled extends Error {}

/** Hermes' AbortSignal has no throwIfAborted. */
export function stopIfCancelled(signal: AbortSignal): void {
  if (signal.aborted) throw new Cancelled();
}

// Libraries report these only as text. The first match wins: a browser takes an
// idle encoder away with a QuotaExceededError, which is also its full disk.
const SIGNS: [RegExp, PlainCode][] = [
  [/codec reclaimed/i, 'encoderStopped'],
  [
    /quota|ENOSPC|no space left|enough space|out of space|disk is full/i,
    'diskFull',
  ],
  [/disk image is malformed|not a database/i, 'journalDamaged'],
];

export function codeOf(error: unknown): ErrorCode {
  if (error instanceof JournalError) return error.code;
  return SIGNS.find(([sign]) => sign.test(String(error)))?.[1] ?? 'unknown';
}

export function isDiskFull(error: unknown): boolean {
  return codeOf(error) === 'diskFull';
}

/** A library's own message goes to the log, never to the user. */
export function describeError(error: unknown): string {
  return error instanceof JournalError
    ? error.message
    : WORDING[codeOf(error) as PlainCode];
}
