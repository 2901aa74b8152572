import {addPeriods, type Rhythm} from '@/rules/project/due';
import type {EpochDay} from '@/types/time';
import {counted} from '@/utils/text';

/** How many of a month's due photos were taken. */
export type Tally = {taken: number; due: number; onSchedule: boolean};

/** From `start` up to, but without, `end`. */
type Span = {start: EpochDay; end: EpochDay};

/**
 * The span is cut into whole periods, the last taking the days left over, and
 * each asks for one photo: ten on one day make up for no other day.
 * `lastBefore` is the day of the latest photo before the span.
 */
export function tallyPhotos(
  rhythm: Rhythm,
  {start, end}: Span,
  photoDays: EpochDay[],
  lastBefore: EpochDay | null,
): Tally | null {
  const second = addPeriods(start, rhythm);
  if (second === null || end <= start) return null;
  const nextDue = lastBefore === null ? start : addPeriods(lastBefore, rhythm)!;
  // Every 30 days can step over the whole of February.
  if (nextDue >= end && photoDays.length === 0) {
    return {taken: 0, due: 0, onSchedule: true};
  }
  const length = second - start;
  const due = Math.max(1, Math.floor((end - start) / length));
  const {size: taken} = new Set(
    photoDays.map(day => Math.min(Math.floor((day - start) / length), due - 1)),
  );
  return {taken, due, onSchedule: taken * 5 >= due * 4};
}

/** "29 of 31 due photos taken" */
export function tallyText({taken, due}: Tally): string {
  return due === 0
    ? 'No photo was due'
    : `${taken} of ${counted(due, 'due photo')} taken`;
}

/** "2 of 3 projects on schedule", of those that have one. */
export function scheduleText(tallies: (Tally | null)[]): string | null {
  const judged = tallies.filter(tally => tally !== null);
  const kept = judged.filter(tally => tally.onSchedule).length;
  return judged.length > 1
    ? `${kept} of ${judged.length} projects on schedule`
    : null;
}
