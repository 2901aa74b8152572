import {DAY_MS, MINUTE_MS} from '@/constants/limits';
import type {
  DateOrigin,
  DateTag,
  ImportDate,
  PickedFile,
  PictureTags,
} from '@/types/import';
import type {Dated, Photo} from '@/types/records';
import type {Clock} from '@/types/services';
import type {Instant} from '@/types/time';
import {asWallTime, wallMs} from '@/utils/wallTime';

import {calendarTime} from './calendarTimes';
import {type DayOrder, type WrittenDate, writtenDates} from './writtenDates';

type Reading = WrittenDate & {origin: DateOrigin; offsetMin?: number};

/** How to read 03-04-2024: as the batch proves, or else as the device writes. */
export type NameHabits = {
  proven(separator: string): DayOrder | null;
  device: DayOrder;
};

export const DATE_SOURCES: Record<DateOrigin, Photo['dateSource']> = {
  capture: 'exif',
  name: 'file',
  nameDay: 'file',
  metadata: 'file',
  file: 'file',
  now: 'manual',
  chosen: 'manual',
};

const NO_HABITS: NameHabits = {proven: () => null, device: 'dayFirst'};
const IN_TAG =
  /^(\d{4})[:/.-](\d\d)[:/.-](\d\d)(?:[T ](\d\d):(\d\d)(?::(\d\d))?(?:\.\d+)?)?/;
/** C's "Fri Mar 15 10:22:33 2024", whose year stands last. */
const YEAR_LAST = /^(.*) (\d\d:\d\d:\d\d)(.*) (\d{4})$/;
const FURTHEST_EAST_MIN = 14 * 60;
const HOUR_MS = 60 * MINUTE_MS;

function offsetOf(text = ''): number | undefined {
  if (/(Z|GMT|UTC?)$/.test(text)) return 0;
  const [, sign, hours, minutes] = /([+-])(\d\d):?([0-5]\d)$/.exec(text) ?? [];
  if (!sign || Number(hours) > 14) return undefined;
  const size = Number(hours) * 60 + Number(minutes);
  return sign === '-' ? 0 - size : size;
}

function readTag(
  {text: padded = '', offset}: DateTag,
  origin: DateOrigin,
): Reading[] {
  const text = padded.trim();
  const match = IN_TAG.exec(text);
  if (match) {
    const time = calendarTime(match.slice(1));
    const offsetMin = offsetOf(offset?.trim() ?? text.slice(match[0].length));
    return time === null ? [] : [{origin, time, offsetMin, dayOnly: !match[4]}];
  }
  // A PNG's Creation Time is free text.
  const prose = text.replace(YEAR_LAST, '$1 $4 $2$3');
  return writtenDates(prose).map(date => ({
    ...date,
    origin,
    utc: false,
    offsetMin: date.dayOnly ? undefined : offsetOf(prose),
  }));
}

function onDevice(takenAt: Instant, clock: Clock): Dated {
  return {takenAt, utcOffsetMin: clock.offsetAt(takenAt)};
}

/** Null for a reading that is in the future. */
function placed(
  {time, offsetMin, utc, dayOnly}: Reading,
  clock: Clock,
): Dated | null {
  const now = clock.now();
  const start = wallMs(time);
  if (utc) return start > now ? null : onDevice(start, clock);
  const dated = (wall: number, takenAt: Instant): Dated => ({
    takenAt,
    utcOffsetMin: Math.round((wall - takenAt) / MINUTE_MS),
  });
  const instantOf = (wall: number): Instant =>
    offsetMin === undefined
      ? clock.instantOf(asWallTime(wall))
      : wall - offsetMin * MINUTE_MS;
  const ahead = instantOf(start) - now;
  if (ahead <= 0) {
    // A day with no time stands at noon, or at now if noon is still to come.
    const wall = start + (dayOnly ? Math.min(DAY_MS / 2, -ahead) : 0);
    return dated(wall, Math.min(instantOf(wall), now));
  }
  if (offsetMin !== undefined || ahead >= DAY_MS) return null;
  // Taken further east: in the nearest zone where that time has already been.
  const east = dated(
    start,
    start - Math.ceil((start - now) / HOUR_MS) * HOUR_MS,
  );
  const limit = dayOnly ? FURTHEST_EAST_MIN : DAY_MS / MINUTE_MS - 1;
  return east.utcOffsetMin <= limit ? east : null;
}

/** The best date that a file offers. Zeroed, blank and future ones are absent. */
export function importDate(
  tags: Pick<PictureTags, 'captured' | 'modified'>,
  {name, modifiedAt}: Pick<PickedFile, 'name' | 'modifiedAt'>,
  clock: Clock,
  habits = NO_HABITS,
): ImportDate {
  const readings: Reading[] = [
    ...tags.captured.flatMap(tag => readTag(tag, 'capture')),
    ...writtenDates(name).map((date): Reading => ({
      ...date,
      origin: date.dayOnly ? 'nameDay' : 'name',
    })),
    ...tags.modified.flatMap(tag => readTag(tag, 'metadata')),
  ];
  const [best, next] = readings.flatMap(reading => {
    const dated = placed(reading, clock);
    return dated
      ? {style: reading.style, date: {...dated, origin: reading.origin}}
      : [];
  });
  if (!best) {
    const now = clock.now();
    // A file made this minute is a copy that a picker has just written.
    return modifiedAt && modifiedAt > DAY_MS && modifiedAt < now - MINUTE_MS
      ? {...onDevice(modifiedAt, clock), origin: 'file'}
      : {...onDevice(now, clock), origin: 'now'};
  }
  const eitherWay =
    best.style?.order === 'dayFirst' &&
    next?.style?.order === 'monthFirst' &&
    next.date.takenAt !== best.date.takenAt;
  if (!eitherWay) return best.date;
  const proven = habits.proven(best.style!.separator);
  const [taken, other] =
    (proven ?? habits.device) === 'dayFirst' ? [best, next] : [next, best];
  return proven ? taken.date : {...taken.date, swapped: other.date};
}
