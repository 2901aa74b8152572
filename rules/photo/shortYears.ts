import {MINUTE_MS} from '@/constants/limits';
import type {Dated} from '@/types/records';
import type {Instant} from '@/types/time';
import {wallMs} from '@/utils/wallTime';

import {wallTimeOf} from './days';

/** No time zone is further from UTC. */
export const MAX_OFFSET_MIN = 1440;

/**
 * Release 1.0.0 stored a year typed as "24" as an instant in 1924, with an offset
 * that reaches back to the year 24. This gives 2024, or 1924 where the later year
 * lies after `latest`. Any other date is returned as it is.
 */
export function withFullYear(dated: Dated, latest: Instant): Dated {
  if (Math.abs(dated.utcOffsetMin) <= MAX_OFFSET_MIN) return dated;
  const wall = new Date(wallMs(wallTimeOf(dated)));
  const inCentury = (century: number): number =>
    new Date(wall).setUTCFullYear(century + wall.getUTCFullYear());
  const offset = Math.round((inCentury(1900) - dated.takenAt) / MINUTE_MS);
  if (!(Math.abs(offset) <= MAX_OFFSET_MIN))
    return {takenAt: dated.takenAt, utcOffsetMin: 0};
  const takenAt = inCentury(2000) - offset * MINUTE_MS;
  return {
    takenAt: takenAt > latest ? dated.takenAt : takenAt,
    utcOffsetMin: offset,
  };
}
