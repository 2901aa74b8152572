import {ALIGN_RANGES} from '@/constants/limits';
import {NO_TRANSFORM} from '@/rules/photo/geometry';
import {changedDates, type DateChange} from '@/rules/photo/redating';
import {requireExtras} from '@/tasks/paywall/entitlement';
import type {Dated, Photo, Transform} from '@/types/records';
import type {Services} from '@/types/services';
import type {WallTime} from '@/types/time';
import {JournalError} from '@/utils/errors';
import {clamp} from '@/utils/numbers';

/** What Undo needs to give a photo its date back. */
export type EarlierDate = Dated & Pick<Photo, 'id' | 'dateSource'>;

/** Changes every date or none, and gives the dates as they were. */
export function redatePhotos(
  {db, clock}: Services,
  ids: string[],
  change: DateChange,
): Promise<EarlierDate[]> {
  return db.transaction(async ({photos}) => {
    const found = await photos.withIds(ids);
    const dates = changedDates(found, change, clock);
    await photos.setDates(
      found.flatMap(({id, takenAt, utcOffsetMin}, index) => {
        const date = dates[index]!;
        return date.takenAt === takenAt && date.utcOffsetMin === utcOffsetMin
          ? []
          : {...date, id, dateSource: 'manual'};
      }),
    );
    return found;
  });
}

export async function redatePhoto(
  services: Services,
  id: string,
  time: WallTime,
): Promise<void> {
  await redatePhotos(services, [id], {kind: 'set', time});
}

export function undoRedating(
  {db}: Services,
  dates: EarlierDate[],
): Promise<void> {
  return db.photos.setDates(dates);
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

/** A quarter turn clockwise. The original is untouched, and a line-up turns with it. */
export function turnPhoto({db}: Services, id: string): Promise<void> {
  return db.transaction(async ({photos}) => {
    const photo = await photos.get(id);
    if (!photo) throw new JournalError('photoGone');
    const {width, height, quarterTurns, transform} = photo;
    await photos.update(id, {
      width: height,
      height: width,
      quarterTurns: (quarterTurns + 1) % 4,
      transform: transform && {
        ...transform,
        dx: 0 - transform.dy,
        dy: transform.dx,
      },
    });
  });
}

/** All or none. Their files stay where they are, and triggers mend covers, counts and comparisons. */
export function movePhotos(
  {db}: Services,
  ids: string[],
  projectId: string,
): Promise<void> {
  return db.transaction(async ({projects, photos}) => {
    if ((await projects.get(projectId))?.status !== 'active')
      throw new JournalError('projectInactive');
    await photos.moveTo(projectId, ids);
  });
}
