import {MINUTE_MS} from '@/constants/limits';
import {
  addMonths,
  dayLabel,
  epochDayOf,
  wallTimeOf,
  weekNumber,
} from '@/rules/photo/days';
import type {
  CompareChoice,
  LabelStyle,
  Pair,
  Side,
  Span,
} from '@/types/compare';
import type {Dated, Photo} from '@/types/records';
import {clockText} from '@/utils/dateText';
import {counted, safeFileName} from '@/utils/text';

export const SIDES = ['a', 'b'] as const;

export function eachSide<T>(valueOf: (side: Side) => T): Pair<T> {
  return {a: valueOf('a'), b: valueOf('b')};
}

export function shareDay({a, b}: Pair<Dated>): boolean {
  return epochDayOf(a) === epochDayOf(b);
}

/** "Day 15" or "Week 3", counted from the project's earliest photo. */
export function photoLabel(
  photo: Dated,
  first: Dated,
  style: LabelStyle,
): string {
  return style === 'weeks'
    ? `Week ${weekNumber(photo, first)}`
    : dayLabel(photo, first);
}

/** The labels of a pair. Photos of one day are told apart by their time. */
export function pairLabels(
  photos: Pair<Dated>,
  first: Dated,
  style: LabelStyle,
): Pair<string> {
  return eachSide(side => {
    const label = photoLabel(photos[side], first, style);
    return shareDay(photos)
      ? `${label}, ${clockText(wallTimeOf(photos[side]))}`
      : label;
  });
}

/** In calendar days, like the labels; by the clock within one day. */
export function timeBetween({a, b}: Pair<Dated>, style: LabelStyle): string {
  const days = Math.abs(epochDayOf(a) - epochDayOf(b));
  if (days === 0) {
    const minutes = Math.round(Math.abs(a.takenAt - b.takenAt) / MINUTE_MS);
    if (minutes === 0) return 'Moments';
    return minutes < 60
      ? counted(minutes, 'minute')
      : counted(Math.round(minutes / 60), 'hour');
  }
  if (style === 'days' || days < 7) return counted(days, 'day');
  const weeks = counted(Math.floor(days / 7), 'week');
  return days % 7 ? `${weeks}, ${counted(days % 7, 'day')}` : weeks;
}

export function swapped<T>({a, b}: Pair<T>): Pair<T> {
  return {a: b, b: a};
}

/** Picking the other side's photo swaps the two, so they are never the same. */
export function picked(
  places: Pair<number>,
  side: Side,
  place: number,
): Pair<number> {
  const next = {...places, [side]: place};
  return next.a === next.b ? swapped(places) : next;
}

/** Steps over the other side's photo. Null at the end of the series. */
export function stepped(
  places: Pair<number>,
  side: Side,
  step: 1 | -1,
  count: number,
): Pair<number> | null {
  let place = places[side] + step;
  if (place === places.a || place === places.b) place += step;
  return place < 0 || place >= count ? null : {...places, [side]: place};
}

/** How many days back each span reaches, and by how many a photo may miss that. */
export function spansBefore(
  later: Dated,
): {name: Span['name']; days: number; slackDays: number}[] {
  const day = epochDayOf(later);
  return [
    {name: 'week', days: 7, slackDays: 2},
    {name: 'month', days: day - addMonths(day, -1), slackDays: 5},
    {name: 'year', days: day - addMonths(day, -12), slackDays: 31},
  ];
}

export function earlierFirst({photos, places}: CompareChoice): Pair<Photo> {
  return places.a < places.b ? photos : swapped(photos);
}

/** "Beard-day-1-to-day-15.png" */
export function comparisonFileName(
  projectName: string,
  photos: Pair<Dated>,
  first: Dated,
): string {
  const days = SIDES.map(side => dayLabel(photos[side], first)).join(' to ');
  return safeFileName(projectName, days.toLowerCase(), 'png');
}
