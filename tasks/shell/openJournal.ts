import {TEMP_FOLDER} from '@/rules/photo/paths';
import {purgePhotos} from '@/tasks/photo/deletePhoto';
import type {Services} from '@/types/services';

import {finishRemovals, finishValues} from './pendingWork';

/**
 * Opens the database, then finishes what an interrupted run had recorded.
 * Nothing else is cleaned up: an original with no record is left alone.
 */
export async function openJournal(services: Services): Promise<void> {
  const {db, files} = services;
  await files.prepare();
  await db.open();
  const [removals, deleted] = await Promise.all([
    db.pending.removals(),
    db.photos.deleted(),
  ]);
  // A full disk can fail these writes, and must not lock anyone out of reading.
  await Promise.all(
    [
      files.remove(TEMP_FOLDER),
      services.imaging.clearLeftovers(),
      finishRemovals(services, removals),
      finishValues(services),
      purgePhotos(
        services,
        deleted.map(({id}) => id),
      ),
    ].map(work => work.catch(services.log.catcher('launch clean-up'))),
  );
}
