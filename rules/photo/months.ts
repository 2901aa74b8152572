import {DAY_MS} from '@/constants/limits';
import type {Dated} from '@/types/records';
import type {Month, MonthCount} from '@/types/series';
import type {EpochDay, WallTime} from '@/types/time';
import {shortMonthText, shortMonthYearText} from '@/utils/calendarText';
import {monthText} from '@/utils/dateText';
import {midnightOf} from '@/utils/wallTime';

import {epochDayOf} from './days';

export function monthOfDay(day: EpochDay): Month {
  const date = new Date(day * DAY_MS);
  return date.getUTCFullYear() * 12 + date.getUTCMonth();
}

export function monthOfPhoto(photo: Dated): Month {
  return monthOfDay(epochDayOf(photo));
}

export function yearOf(month: Month): number {
  return Math.floor(month / 12);
}

export function firstDayOf(month: Month): EpochDay {
  // Date.UTC would read a year below 100 as one after 1900.
  return new Date(0).setUTCFullYear(yearOf(month), month % 12) / DAY_MS;
}

export function monthName(month: Month): string {
  return monthText(midnightOf(firstDayOf(month)));
}

/** "March 2026", "Mar – Jun 2026" or "Nov 2025 – Feb 2026". */
export function monthSpan(from: Month, to: Month): string {
  if (from === to) return monthName(from);
  const [start, end] = [from, to].map(each => midnightOf(firstDayOf(each))) as [
    WallTime,
    WallTime,
  ];
  return `${(yearOf(from) === yearOf(to) ? shortMonthText : shortMonthYearText)(start)} – ${shortMonthYearText(end)}`;
}

/** Where a month's photos lie in their series. */
export function runOf(
  months: MonthCount[],
  wanted: Month,
): {start: number; count: number} {
  let start = 0;
  for (const {month, count} of months) {
    if (month >= wanted) return {start, count: month === wanted ? count : 0};
    start += count;
  }
  return {start, count: 0};
}

/** A month's page: weeks of seven, with null outside the month. `weekStart` is 0 for Sunday. */
export function weeksOf(
  month: Month,
  weekStart: number,
): (EpochDay | null)[][] {
  const [first, end] = [firstDayOf(month), firstDayOf(month + 1)];
  const lead = (new Date(first * DAY_MS).getUTCDay() - weekStart + 7) % 7;
  return Array.from({length: Math.ceil((lead + end - first) / 7)}, (_, week) =>
    Array.from({length: 7}, (_, column) => {
      const day = first - lead + week * 7 + column;
      return day >= first && day < end ? day : null;
    }),
  );
}
