import {ASIDE_FOLDER} from '@/constants/backup';
import {
  folderOf,
  PHOTOS_FOLDER,
  RECORDS_FOLDER,
  recordsFolder,
} from '@/rules/photo/paths';
import type {Services} from '@/types/services';

export async function originalsOnDisk({files}: Services): Promise<string[]> {
  const lists = await Promise.all(
    [PHOTOS_FOLDER, ASIDE_FOLDER].map(files.list),
  );
  return lists.flat().filter(path => path.endsWith('.jpg'));
}

/** Those of the files that no record names. List them first: a new photo is recorded before it is written. */
async function unknownAmong(
  {db}: Services,
  paths: string[],
): Promise<string[]> {
  if (paths.length === 0) return [];
  const known = await db.transaction(async tx => {
    const lists = [await tx.pending.removals()];
    for (const {id} of await tx.projects.summaries()) {
      lists.push(await tx.photos.fileUris(id), [recordsFolder(id)]);
    }
    return new Set(lists.flat());
  });
  return paths.filter(path => !known.has(path) && !known.has(folderOf(path)));
}

export async function strayOriginals(services: Services): Promise<string[]> {
  return unknownAmong(services, await originalsOnDisk(services));
}

export async function strayRecordCopies(services: Services): Promise<string[]> {
  return unknownAmong(services, await services.files.list(RECORDS_FOLDER));
}

/** The database has no project, but the files show that there was one. */
export async function isLost(services: Services): Promise<boolean> {
  if ((await services.db.projectIds()).length > 0) return false;
  const strays = await Promise.all([
    strayOriginals(services),
    strayRecordCopies(services),
  ]);
  return strays.some(paths => paths.length > 0);
}

/** How many originals release 1.0.0 set aside when it restored over a damaged journal. */
export async function countAside({files}: Services): Promise<number> {
  return (await files.list(ASIDE_FOLDER)).filter(path => path.endsWith('.jpg'))
    .length;
}
