import {ALIGN_RANGES, EARLIEST_DATE_MS, MINUTE_MS} from '@/constants/limits';
import {NO_TRANSFORM} from '@/rules/photo/geometry';
import {requireExtras} from '@/tasks/paywall/entitlement';
import type {Dated, Transform} from '@/types/records';
import type {Clock, Services} from '@/types/services';
import type {WallTime} from '@/types/time';
import {JournalError} from '@/utils/errors';
import {clamp} from '@/utils/numbers';
import {wallMs} from '@/utils/wallTime';

/** A time that the user chose, in the device's zone at that date. */
export function chosenDate(clock: Clock, time: WallTime): Dated {
  const takenAt = clock.instantOf(time);
  if (Number.isNaN(takenAt)) throw new JournalError('dateIncomplete');
  if (wallMs(time) < EARLIEST_DATE_MS) throw new JournalError('dateTooEarly');
  // Android's time picker has no upper bound, so the whole value is checked.
  if (takenAt > clock.now()) {
    throw new JournalError('dateInFuture');
  }
  return {
    takenAt,
    utcOffsetMin: Math.round((wallMs(time) - takenAt) / MINUTE_MS),
  };
}

export async function redatePhoto(
  {db, clock}: Services,
  id: string,
  time: WallTime,
): Promise<void> {
  await db.photos.update(id, {
    ...chosenDate(clock, time),
    dateSource: 'manual',
  });
}

/** Stores how a photo is lined up. Clearing that is free, so a lapse traps nothing. */
export async function alignPhoto(
  services: Services,
  id: string,
  transform: Transform,
): Promise<void> {
  const keys = Object.keys(ALIGN_RANGES) as (keyof Transform)[];
  if (keys.every(key => transform[key] === NO_TRANSFORM[key])) {
    return services.db.photos.update(id, {transform: null});
  }
  await requireExtras(services, 'alignment');
  const within = (key: keyof Transform): number =>
    clamp(transform[key], ALIGN_RANGES[key].min, ALIGN_RANGES[key].max);
  await services.db.photos.update(id, {
    transform: {
      scale: within('scale'),
      dx: within('dx'),
      dy: within('dy'),
      rotation: within('rotation'),
    },
  });
}
