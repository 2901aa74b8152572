import type {
  Doubt,
  Duplicate,
  ImportDate,
  ImportOutcome,
  PickedFile,
  ReviewItem,
  StraySide,
} from '@/types/import';

export type ReviewSection = {doubt: Doubt; items: ReviewItem[]};

export type Tally = {
  /** In already, kept in the review, or waiting for another try. */
  fresh: number;
  /** Those of them that are not in yet. */
  waiting: number;
  skipped: number;
  /** Exact copies that are left out. */
  copies: number;
};

/** What could double or renumber a series comes first, and what needs no answer last. */
const ORDER: Doubt[] = [
  'sameMoment',
  'before',
  'after',
  'eitherWay',
  'undated',
  'guessed',
  'sameFile',
];

/** Null for a photo that leaves nothing to decide. */
export function doubtOf(
  date: ImportDate,
  duplicate: Duplicate | null,
  stray: StraySide | null,
): Doubt | null {
  if (duplicate?.kind === 'sameFile') return 'sameFile';
  // Before a burst's doubt, so that one shift takes all of a camera's photos.
  if (stray) return stray;
  if (duplicate) return 'sameMoment';
  if (date.swapped) return 'eitherWay';
  if (date.origin === 'now') return 'undated';
  return date.origin === 'capture' ? null : 'guessed';
}

export function reviewSections(held: ReviewItem[]): ReviewSection[] {
  return ORDER.map(doubt => ({
    doubt,
    items: held.filter(each => each.doubt === doubt),
  })).filter(({items}) => items.length > 0);
}

/** Files that a failure held up are tried again. Those that Cancel held up are not. */
export function filesToRetry({error, unreached}: ImportOutcome): PickedFile[] {
  return error ? unreached : [];
}

export function tallyOf(outcome: ImportOutcome): Tally {
  const left = outcome.held.filter(({keep}) => !keep);
  const waiting =
    outcome.held.length - left.length + filesToRetry(outcome).length;
  const copies = left.filter(({doubt}) => doubt === 'sameFile').length;
  return {
    fresh: outcome.added.length + waiting,
    waiting,
    skipped: left.length - copies,
    copies,
  };
}

export function needsReview(
  {held, unread, error}: ImportOutcome,
  cancelled: boolean,
): boolean {
  if (error) return true;
  return cancelled
    ? held.some(({keep}) => keep)
    : held.length + unread.length > 0;
}

export function withDayAndMonthSwapped(date: ImportDate): ImportDate {
  const {swapped, takenAt, utcOffsetMin} = date;
  return swapped
    ? {...date, ...swapped, swapped: {takenAt, utcOffsetMin}}
    : date;
}
