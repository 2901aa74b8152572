import type {WallTime} from '@/types/time';

import {wallMs} from './wallTime';

// Wall times are encoded as UTC, so UTC prints them unchanged.
export function formatter(
  options: Intl.DateTimeFormatOptions,
): (time: WallTime) => string {
  let format: Intl.DateTimeFormat | undefined;
  return time => {
    format ??= new Intl.DateTimeFormat(undefined, {
      ...options,
      timeZone: 'UTC',
    });
    return format.format(wallMs(time));
  };
}

export const dateText = formatter({
  day: 'numeric',
  month: 'short',
  year: 'numeric',
});
export const weekdayText = formatter({
  weekday: 'short',
  day: 'numeric',
  month: 'short',
});
export const monthText = formatter({month: 'long', year: 'numeric'});
export const clockText = formatter({hour: 'numeric', minute: '2-digit'});

export function dateTimeText(time: WallTime): string {
  return `${dateText(time)}, ${clockText(time)}`;
}
