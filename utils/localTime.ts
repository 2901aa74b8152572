import {MINUTE_MS} from '@/constants/limits';
import type {WallTime} from '@/types/time';

import {asWallTime, wallMs} from './wallTime';

/** The moment at which the device's clock shows this time. */
export function localDateOf(time: WallTime): Date {
  const wall = new Date(wallMs(time));
  return new Date(
    wall.getUTCFullYear(),
    wall.getUTCMonth(),
    wall.getUTCDate(),
    wall.getUTCHours(),
    wall.getUTCMinutes(),
    wall.getUTCSeconds(),
    wall.getUTCMilliseconds(),
  );
}

export function localOffsetMin(date: Date): number {
  return 0 - Math.round(date.getTimezoneOffset());
}

export function localWallTime(date: Date): WallTime {
  return asWallTime(date.getTime() + localOffsetMin(date) * MINUTE_MS);
}
