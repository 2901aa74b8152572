import {ASIDE_FOLDER, RECORD_ID, UNKNOWN_SHA256} from '@/constants/backup';
import {withoutLooseEnds} from '@/rules/backup/manifest';
import {overlaid, photoIdOf, recoveredProjects} from '@/rules/backup/recovery';
import {
  boundForMemories,
  roomForActive,
  withinRoom,
} from '@/rules/backup/restorePlan';
import {folderOf, PHOTOS_FOLDER} from '@/rules/photo/paths';
import {snapshot} from '@/tasks/backup/snapshot';
import {currentAllowance} from '@/tasks/paywall/entitlement';
import {needsMending} from '@/tasks/photo/originals';
import {removeCopies} from '@/tasks/shell/pendingWork';
import {withReserve} from '@/tasks/shell/reserve';
import type {JournalRecords, RebuildResult} from '@/types/backup';
import type {Photo} from '@/types/records';
import type {JobControl, Services} from '@/types/services';
import {pause} from '@/utils/async';

import {identify} from './identify';
import {readRecordCopies} from './recordCopies';
import {isSound, startAfresh} from './salvage';
import {countAside, strayOriginals, strayRecordCopies} from './strays';

/** A file that belongs at its photo's own path, unless a good one is there. */
type Misplaced = {path: string; photo: Photo};
type Found = {photos: Photo[]; misplaced: Misplaced[]; guessed: number};

/** Finds a record for each original that the database does not know. */
async function findPhotos(
  services: Services,
  here: Photo[],
  known: JournalRecords,
  onProgress: JobControl['onProgress'],
): Promise<Found> {
  const {db, files, log} = services;
  const strays = new Set(await strayOriginals(services));
  const byId = (photos: Photo[]) =>
    new Map(photos.map(each => [each.id, each]));
  const hidden = byId(await db.photos.deleted());
  const journal = byId(here);
  const isFree = (id: string): boolean =>
    RECORD_ID.test(id) && !journal.has(id) && !hidden.has(id);
  const older = byId(known.photos);
  const photos = known.photos.filter(
    ({id, fileUri}) => strays.has(fileUri) && isFree(id),
  );
  for (const photo of photos) {
    journal.set(photo.id, photo);
    strays.delete(photo.fileUri);
  }

  const found: Found = {photos, misplaced: [], guessed: 0};
  let done = 0;
  for (const path of strays) {
    onProgress(done++, strays.size);
    await pause(0);
    const bytes = await files.read(path).catch(log.catcher('read original'));
    if (bytes?.length === 0) await files.remove(path);
    if (!bytes?.length) continue;
    const id = photoIdOf(path);
    const photo = await identify(
      services,
      path,
      bytes,
      isFree(id) ? older.get(id) : undefined,
    );
    const twin = journal.get(id);
    if (twin?.sha256 === photo.sha256 && twin.sha256 !== UNKNOWN_SHA256) {
      found.misplaced.push({path, photo: twin});
      continue;
    }
    if (!isFree(id)) photo.id = services.newId();
    if (!older.has(photo.id)) found.guessed++;
    if (path.startsWith(`${ASIDE_FOLDER}/`)) {
      photo.fileUri = `${PHOTOS_FOLDER}/${photo.projectId}.${ASIDE_FOLDER}/${photo.id}.jpg`;
      found.misplaced.push({path, photo});
    }
    journal.set(photo.id, photo);
    photos.push(photo);
  }
  return found;
}

async function putInPlace(
  services: Services,
  {path, photo}: Misplaced,
): Promise<void> {
  const {files} = services;
  if (!(await needsMending(services, photo))) return files.remove(path);
  await removeCopies(services, photo.fileUri);
  await files.remove(photo.fileUri);
  await files.move(path, photo.fileUri);
}

/**
 * Brings every original on the device into the journal. Records come from the
 * database, else from their copy, else from `backup`, else from the file itself.
 * It can be run again after a kill at any step.
 */
export async function rebuild(
  services: Services,
  {onProgress}: Pick<JobControl, 'onProgress'>,
  backup?: JournalRecords,
): Promise<RebuildResult> {
  const {db, files, clock} = services;
  if (!(await isSound(services)))
    await withReserve(services, () => startAfresh(services));
  const here = await snapshot(services);
  const copy = await readRecordCopies(services);
  const known = overlaid(backup ? [backup, copy] : [copy]);
  const {photos, misplaced, guessed} = await findPhotos(
    services,
    here.photos,
    known,
    onProgress,
  );

  // These were on this device, so the tier moves none of them.
  const returning = here.projects.length > 0 ? [] : copy.projects;
  const settled = [...here.projects, ...returning];
  const wanted = new Set(photos.map(({projectId}) => projectId));
  for (const {id} of settled) wanted.delete(id);
  const named = known.projects.filter(({id}) => wanted.delete(id));
  const others = [
    ...named,
    ...recoveredProjects([...wanted], [...settled, ...named], clock.now()),
  ];
  const room = roomForActive(
    {projects: others, photos},
    settled,
    'merge',
    await currentAllowance(services),
  );
  const added = withoutLooseEnds({
    ...known,
    photos,
    projects: [...returning, ...withinRoom(others, room)],
  });
  await withReserve(services, () =>
    db.transaction(async tx => {
      await tx.projects.add(added.projects);
      await tx.photos.add(photos);
      for (const comparison of added.comparisons)
        await tx.comparisons.put(comparison);
    }),
  );
  for (const each of misplaced) await putInPlace(services, each);
  if ((await countAside(services)) === 0) await files.remove(ASIDE_FOLDER);
  for (const path of await strayRecordCopies(services))
    await files.remove(folderOf(path));
  return {
    projects: here.projects.length + added.projects.length,
    photos: here.photos.length + photos.length,
    guessed,
    toMemories: boundForMemories(room).length,
  };
}
