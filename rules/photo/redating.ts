import {EARLIEST_DATE_MS, MINUTE_MS} from '@/constants/limits';
import type {Dated} from '@/types/records';
import type {Clock} from '@/types/services';
import type {WallTime} from '@/types/time';
import {JournalError} from '@/utils/errors';
import {asWallTime, wallMs} from '@/utils/wallTime';

import {wallTimeOf} from './days';

/**
 * `set` gives every photo the time. `shift` gives it to the earliest, and moves
 * the others by as much.
 */
export type DateChange = {kind: 'set' | 'shift'; time: WallTime};

const wallOf = (dated: Dated): number => wallMs(wallTimeOf(dated));
const minuteOf = (ms: number): number => Math.floor(ms / MINUTE_MS) * MINUTE_MS;

/**
 * A time that the user chose for a photo. One taken in another zone stays in
 * it where it can; any other takes the device's zone at the new date.
 */
export function chosenDate(clock: Clock, time: WallTime, was: Dated): Dated {
  const wall = wallMs(time);
  if (Number.isNaN(wall)) throw new JournalError('dateIncomplete');
  if (wall === wallOf(was)) {
    return {takenAt: was.takenAt, utcOffsetMin: was.utcOffsetMin};
  }
  if (wall < EARLIEST_DATE_MS) throw new JournalError('dateTooEarly');
  const abroad = was.utcOffsetMin !== clock.offsetAt(was.takenAt);
  const takenAt = [
    ...(abroad ? [wall - was.utcOffsetMin * MINUTE_MS] : []),
    clock.instantOf(time),
  ].find(instant => instant <= clock.now());
  // Android's time picker has no upper bound, so the whole value is checked.
  if (takenAt === undefined) throw new JournalError('dateInFuture');
  return {takenAt, utcOffsetMin: Math.round((wall - takenAt) / MINUTE_MS)};
}

export function timeSpan(photos: Dated[]): {first: WallTime; last: WallTime} {
  const walls = photos.map(wallOf).sort((a, b) => a - b);
  return {first: asWallTime(walls[0]!), last: asWallTime(walls.at(-1)!)};
}

/** Each photo's time after the change, in the order given. Nothing is checked. */
export function changedTimes(
  photos: Dated[],
  {kind, time}: DateChange,
): WallTime[] {
  if (kind === 'shift') {
    // Pickers have no seconds, so each photo keeps its own.
    const by =
      minuteOf(wallMs(time)) - minuteOf(wallMs(timeSpan(photos).first));
    return photos.map(photo => asWallTime(wallOf(photo) + by));
  }
  // A millisecond apart, so that they keep their order.
  const walls = [...new Set(photos.map(wallOf))].sort((a, b) => a - b);
  const ranks = new Map(walls.map((wall, rank) => [wall, rank]));
  return photos.map(photo =>
    asWallTime(wallMs(time) + ranks.get(wallOf(photo))!),
  );
}

/** Throws if any photo would land before 1900 or in the future. */
export function changedDates(
  photos: Dated[],
  change: DateChange,
  clock: Clock,
): Dated[] {
  return changedTimes(photos, change).map((time, index) =>
    chosenDate(clock, time, photos[index]!),
  );
}
