import {finishRemovals} from '@/tasks/shell/pendingWork';
import {withReserve} from '@/tasks/shell/reserve';
import type {Services} from '@/types/services';

/** Hides the photos and changes nothing else, so that Undo is exact. */
export function deletePhotos(services: Services, ids: string[]): Promise<void> {
  const {db, clock} = services;
  return withReserve(services, () => db.photos.setDeleted(ids, clock.now()));
}

export function undoDeletes(services: Services, ids: string[]): Promise<void> {
  return withReserve(services, () => services.db.photos.setDeleted(ids, null));
}

/** Removes the records of those still hidden, and returns their files, now recorded for removal. */
export function dropDeleted(
  services: Services,
  ids: string[],
): Promise<string[]> {
  const wanted = new Set(ids);
  return withReserve(services, () =>
    services.db.transaction(async tx => {
      const photos = (await tx.photos.deleted()).filter(({id}) =>
        wanted.has(id),
      );
      const paths = photos.map(({fileUri}) => fileUri);
      await tx.photos.remove(photos.map(({id}) => id));
      await tx.pending.addRemovals(paths);
      return paths;
    }),
  );
}

/** Ends deletions that were not undone: the records first, then the files. */
export async function purgePhotos(
  services: Services,
  ids: string[],
): Promise<void> {
  await finishRemovals(services, await dropDeleted(services, ids));
}
