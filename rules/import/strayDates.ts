import {DAY_MS} from '@/constants/limits';
import {addMonths} from '@/rules/photo/days';
import {type DateChange, timeSpan} from '@/rules/photo/redating';
import type {SeriesRange, StraySide} from '@/types/import';
import type {Dated} from '@/types/records';
import type {EpochDay} from '@/types/time';
import {asWallTime, wallMs} from '@/utils/wallTime';

const YEAR_DAYS = 365.25;
const SHORTEST_ODD_PAUSE_DAYS = 1.5 * YEAR_DAYS;
const ODD_PAUSE_IN_USUAL_PAUSES = 5;
/** A late photo this near to today is a series taken up again. */
const RECENT_DAYS = 90;

/**
 * The days that hang together with the project's own photos. In an empty
 * project, the batch's largest run stands for them.
 */
export function seriesRange(
  stored: EpochDay[],
  picked: EpochDay[],
): SeriesRange | null {
  const days = [...stored, ...picked].sort((a, b) => a - b);
  if (days.length === 0) return null;
  const pauses = days.slice(1).map((day, index) => day - days[index]!);
  const usual =
    [...pauses].sort((a, b) => a - b)[(pauses.length - 1) >> 1] ?? 0;
  const longestPause = Math.max(
    SHORTEST_ODD_PAUSE_DAYS,
    usual * ODD_PAUSE_IN_USUAL_PAUSES,
  );
  const runs: EpochDay[][] = [];
  days.forEach((day, index) => {
    if (index === 0 || pauses[index - 1]! > longestPause) runs.push([]);
    runs.at(-1)!.push(day);
  });
  const own = new Set(stored);
  const body = own.size
    ? runs.filter(run => run.some(day => own.has(day))).flat()
    : runs.reduce((a, b) => (a.length > b.length ? a : b));
  return {first: body[0]!, last: body.at(-1)!, longestPause};
}

/** Which way a day lies too far from the series, as a camera's wrong clock puts it. */
export function straySide(
  day: EpochDay,
  range: SeriesRange | null,
  today: EpochDay,
): StraySide | null {
  if (!range) return null;
  if (day < range.first - range.longestPause) return 'before';
  const late =
    day > range.last + range.longestPause && day < today - RECENT_DAYS;
  return late ? 'after' : null;
}

/** The shift by whole years that brings these photos nearest to the series' end. */
export function likelyShift(
  photos: Dated[],
  range: SeriesRange,
  today: EpochDay,
): DateChange {
  const {first, last} = timeSpan(photos);
  const lastDay = Math.floor(wallMs(last) / DAY_MS);
  let years = Math.round((range.last - lastDay) / YEAR_DAYS);
  if (addMonths(lastDay, years * 12) > today) years--;
  const firstDay = Math.floor(wallMs(first) / DAY_MS);
  const by = (addMonths(firstDay, years * 12) - firstDay) * DAY_MS;
  return {kind: 'shift', time: asWallTime(wallMs(first) + by)};
}
