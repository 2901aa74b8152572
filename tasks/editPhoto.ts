import {MINUTE_MS} from '@/constants/limits';
import type {Dated, WallTime} from '@/types/records';
import type {Clock, Services} from '@/types/services';
import {JournalError} from '@/utils/errors';

/** A time that the user chose, in the device's zone at that date. */
export function chosenDate(clock: Clock, time: WallTime): Dated {
  const takenAt = clock.instantOf(time);
  if (Number.isNaN(takenAt))
    throw new JournalError('Enter a full date and time.');
  // Android's time picker has no upper bound, so the whole value is checked.
  if (takenAt > clock.now()) {
    throw new JournalError('A photo cannot be dated in the future.');
  }
  return {takenAt, utcOffsetMin: Math.round((time - takenAt) / MINUTE_MS)};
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
