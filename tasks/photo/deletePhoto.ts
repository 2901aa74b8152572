import {finishRemovals} from '@/tasks/shell/pendingWork';
import type {Services} from '@/types/services';

/** Hides the photo and changes nothing else, so that Undo is exact. */
export function deletePhoto({db, clock}: Services, id: string): Promise<void> {
  return db.photos.setDeleted(id, clock.now());
}

export function undoDelete({db}: Services, id: string): Promise<void> {
  return db.photos.setDeleted(id, null);
}

/** Ends a deletion that was not undone: the record first, then the files. */
export async function purgePhoto(
  services: Services,
  id: string,
): Promise<void> {
  const paths = await services.db.transaction(async tx => {
    const photo = (await tx.photos.deleted()).find(each => each.id === id);
    if (!photo) return [];
    await tx.photos.remove(id);
    await tx.pending.addRemovals([photo.fileUri]);
    return [photo.fileUri];
  });
  await finishRemovals(services, paths);
}
