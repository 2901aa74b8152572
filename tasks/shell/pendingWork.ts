import {COPY_KINDS, copyPath, turnedCopies} from '@/rules/photo/paths';
import type {Services} from '@/types/services';

export async function removeCopies(
  {files}: Services,
  path: string,
): Promise<void> {
  for (const kind of COPY_KINDS) await files.remove(copyPath(path, kind));
  await files.remove(turnedCopies(path));
}

/**
 * Removes files or folders that `pending.addRemovals` has recorded. It never
 * rejects: whatever fails stays recorded for the next launch.
 */
export async function finishRemovals(
  services: Services,
  paths: string[],
): Promise<void> {
  const removed: string[] = [];
  for (const path of paths) {
    try {
      await services.files.remove(path);
      await removeCopies(services, path);
      removed.push(path);
    } catch (error) {
      services.log.note('removal', error);
    }
  }
  if (removed.length > 0) {
    await services.db.pending
      .dropRemovals(removed)
      .catch(services.log.catcher('removal'));
  }
}

/** Writes what `pending.addValue` has recorded to the key-value store. */
export async function finishValues({db, keyValues}: Services): Promise<void> {
  for (const {key, value} of await db.pending.values()) {
    await (value === null
      ? keyValues.removeItem(key)
      : keyValues.setItem(key, value));
    await db.pending.dropValue(key);
  }
}
