import {DAY_MS, MINUTE_MS} from '@/constants/limits';
import type {Dated} from '@/types/records';
import type {EpochDay, WallTime} from '@/types/time';
import {asWallTime, wallMs} from '@/utils/wallTime';

export function wallTimeOf({takenAt, utcOffsetMin}: Dated): WallTime {
  return asWallTime(takenAt + utcOffsetMin * MINUTE_MS);
}

/** The date where the photo was taken, so that travel renumbers nothing. */
export function epochDayOf(dated: Dated): EpochDay {
  return Math.floor(wallMs(wallTimeOf(dated)) / DAY_MS);
}

export function dayNumber(photo: Dated, first: Dated): number {
  return epochDayOf(photo) - epochDayOf(first) + 1;
}

export function weekNumber(photo: Dated, first: Dated): number {
  return Math.floor((dayNumber(photo, first) - 1) / 7) + 1;
}

export function dayLabel(photo: Dated, first: Dated): string {
  return `Day ${dayNumber(photo, first)}`;
}

/** The same day of a later month, or that month's last day. */
export function addMonths(day: EpochDay, months: number): EpochDay {
  const date = new Date(day * DAY_MS);
  const year = date.getUTCFullYear();
  const month = date.getUTCMonth() + months;
  return (
    Math.min(
      Date.UTC(year, month, date.getUTCDate()),
      Date.UTC(year, month + 1, 0),
    ) / DAY_MS
  );
}
