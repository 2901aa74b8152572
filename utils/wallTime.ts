import {DAY_MS} from '@/constants/limits';
import type {EpochDay, WallTime} from '@/types/time';

/** From milliseconds since 1970, counted as if the wall were in UTC. */
export function asWallTime(ms: number): WallTime {
  return ms as unknown as WallTime;
}

export function wallMs(time: WallTime): number {
  return time as unknown as number;
}

export function midnightOf(day: EpochDay): WallTime {
  return asWallTime(day * DAY_MS);
}
