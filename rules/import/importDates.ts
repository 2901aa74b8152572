import {DAY_MS, MINUTE_MS} from '@/constants/limits';
import type {
  DateOrigin,
  DateTag,
  ImportDate,
  PickedFile,
  PictureTags,
} from '@/types/import';
import type {Photo} from '@/types/records';
import type {Clock} from '@/types/services';
import type {WallTime} from '@/types/time';
import {asWallTime, wallMs} from '@/utils/wallTime';

type Reading = {
  origin: DateOrigin;
  time: WallTime;
  offsetMin?: number;
  dayOnly?: boolean;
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

const IN_TAG =
  /^(\d{4})[:/.-](\d\d)[:/.-](\d\d)(?:[T ](\d\d):(\d\d)(?::(\d\d))?(?:\.\d+)?)?/;
const IN_NAME =
  /(?:^|\D)((?:19|20)\d\d)([-_.]?)(\d\d)\2(\d\d)(?:(?:[-_ T]| at )?(\d\d|\d(?=\.))([-_.:]?)(\d\d)(?:\6(\d\d)(?:\d{3})?)?(?:\s?([AP])M)?)?(?!\d)/gi;
const UUID = /[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}/gi;

/** NaN for a date that no calendar has, and for a clock that was never set. */
function wallTime(parts: (string | number | undefined)[]): WallTime {
  const [year = 0, month = 0, day = 0, hour = 0, minute = 0, second = 0] =
    parts.map(part => Number(part ?? 0));
  const time = Date.UTC(year, month - 1, day, hour, minute, second);
  const real =
    year > 1800 &&
    new Date(time).getUTCMonth() === month - 1 &&
    hour < 24 &&
    minute < 60 &&
    second < 60;
  return asWallTime(real && time !== 0 ? time : NaN);
}

function offsetOf(text = ''): number | undefined {
  if (text.endsWith('Z')) return 0;
  const [, sign, hours, minutes] = /([+-])(\d\d):?([0-5]\d)$/.exec(text) ?? [];
  if (!sign || Number(hours) > 14) return undefined;
  const size = Number(hours) * 60 + Number(minutes);
  return sign === '-' ? 0 - size : size;
}

function readTags(tags: DateTag[], origin: DateOrigin): Reading[] {
  return tags.flatMap(({text = '', offset}) => {
    const match = IN_TAG.exec(text.trim());
    if (!match) return [];
    return {
      origin,
      time: wallTime(match.slice(1)),
      offsetMin: offsetOf(offset?.trim() ?? text.trim().slice(match[0].length)),
      dayOnly: !match[4],
    };
  });
}

function readName(name: string): Reading[] {
  return [...name.replace(UUID, '').matchAll(IN_NAME)].flatMap(match => {
    const [, year, , month, day, hour, , minute, second, half] = match;
    const hours = half
      ? (Number(hour) % 12) + (half.toUpperCase() === 'P' ? 12 : 0)
      : hour;
    // Four bare digits after a date are more often a counter than a time.
    const timed = second || match[6];
    const exact = timed
      ? wallTime([year, month, day, hours, minute, second])
      : asWallTime(NaN);
    return Number.isNaN(exact)
      ? {origin: 'nameDay', time: wallTime([year, month, day]), dayOnly: true}
      : {origin: 'name', time: exact};
  });
}

/** The best date that a file offers. Zeroed, blank and future ones are absent. */
export function importDate(
  tags: PictureTags,
  {name, modifiedAt}: Pick<PickedFile, 'name' | 'modifiedAt'>,
  clock: Clock,
): ImportDate {
  const now = clock.now();
  const at = (takenAt: number, origin: DateOrigin): ImportDate => ({
    takenAt,
    utcOffsetMin: clock.offsetAt(takenAt),
    origin,
  });
  for (const {origin, time, offsetMin, dayOnly} of [
    ...readTags(tags.captured, 'capture'),
    ...readName(name),
    ...readTags(tags.modified, 'metadata'),
  ]) {
    if (Number.isNaN(time)) continue;
    const instantOf = (wall: WallTime): number =>
      offsetMin === undefined
        ? clock.instantOf(wall)
        : wallMs(wall) - offsetMin * MINUTE_MS;
    if (instantOf(time) > now) continue;
    // A day with no time stands at noon, or at now if noon is still to come.
    const wall = dayOnly ? asWallTime(wallMs(time) + DAY_MS / 2) : time;
    const takenAt = instantOf(wall);
    if (takenAt > now) return at(now, origin);
    return {
      takenAt,
      utcOffsetMin: Math.round((wallMs(wall) - takenAt) / MINUTE_MS),
      origin,
    };
  }
  // A file made this minute is a copy that a picker has just written.
  return modifiedAt && modifiedAt > DAY_MS && modifiedAt < now - MINUTE_MS
    ? at(modifiedAt, 'file')
    : at(now, 'now');
}
