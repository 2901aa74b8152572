import {
  COPY_KINDS,
  copyPath,
  folderOf,
  nameOf,
  PHOTOS_FOLDER,
  turnedCopies,
} from '@/rules/photo/paths';
import {changeSettings} from '@/tasks/settings/storedValues';
import type {Services} from '@/types/services';

export async function removeCopies(
  {files}: Services,
  path: string,
): Promise<void> {
  for (const kind of COPY_KINDS) await files.remove(copyPath(path, kind));
  await files.remove(turnedCopies(path));
}

/** Whether nothing else is in the folder, and no new photo can land there. */
async function goesWhole(
  {db, files}: Services,
  folder: string,
  paths: string[],
): Promise<boolean> {
  if (folderOf(folder) !== PHOTOS_FOLDER) return false;
  if (await db.projects.get(nameOf(folder))) return false;
  const going = new Set(paths);
  return (await files.list(folder)).every(path => going.has(path));
}

/**
 * Removes what `pending.addRemovals` has recorded, a whole folder at once where
 * it can. It never rejects: whatever fails stays recorded for the next launch.
 */
export async function finishRemovals(
  services: Services,
  paths: string[],
): Promise<void> {
  const byFolder = new Map<string, string[]>();
  for (const path of paths) {
    const group = byFolder.get(folderOf(path));
    if (group) group.push(path);
    else byFolder.set(folderOf(path), [path]);
  }
  const done: string[][] = [];
  const remove = async (target: string, recorded: string[]): Promise<void> => {
    try {
      if (!target.endsWith('/')) {
        await services.files.remove(target);
        await removeCopies(services, target);
      }
      done.push(recorded);
    } catch (error) {
      services.log.note('removal', error);
    }
  };
  for (const [folder, group] of byFolder) {
    if (
      await goesWhole(services, folder, group).catch(
        services.log.catcher('removal'),
      )
    ) {
      await remove(folder, group);
    } else for (const path of group) await remove(path, [path]);
  }
  if (done.length > 0) {
    await services.db.pending
      .dropRemovals(done.flat())
      .catch(services.log.catcher('removal'));
  }
}

/** After a failure, removes those that are still recorded: a commit can land and yet report failure. */
export async function takeBack(
  services: Services,
  paths: string[],
): Promise<void> {
  const recorded = new Set(
    await services.db.pending.removals().catch(services.log.catcher('removal')),
  );
  await finishRemovals(
    services,
    paths.filter(path => recorded.has(path)),
  );
}

/** Its pending value holds only the fields that change, so that it cannot undo a later setting. */
export const SETTINGS_CHANGES_KEY = 'settingsChanges';

/** Writes what `pending.addValue` has recorded to the key-value store. */
export async function finishValues(services: Services): Promise<void> {
  const {db, keyValues} = services;
  for (const {key, value} of await db.pending.values()) {
    if (value === null) await keyValues.removeItem(key);
    else if (key === SETTINGS_CHANGES_KEY)
      await changeSettings(services, JSON.parse(value));
    else await keyValues.setItem(key, value);
    await db.pending.dropValue(key);
  }
}
