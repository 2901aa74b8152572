import {boundForMemories} from '@/rules/backup/restorePlan';
import type {Allowance} from '@/rules/paywall/tiers';
import {nameOf, PHOTOS_FOLDER, timelapseKey} from '@/rules/photo/paths';
import {currentAllowance} from '@/tasks/paywall/entitlement';
import {dropProjectRecords} from '@/tasks/project/projects';
import {finishRemovals, finishValues} from '@/tasks/shell/pendingWork';
import {discardTemp} from '@/tasks/shell/storage';
import type {RestoreMode, RestoreResult, UnpackedBackup} from '@/types/backup';
import type {Records} from '@/types/database';
import type {Photo, Project} from '@/types/records';
import type {Services} from '@/types/services';
import {readAhead} from '@/utils/readAhead';

type Switch = {
  backup: UnpackedBackup;
  mode: RestoreMode;
  allowance: Allowance;
  /** Those that have their files under photos/ now. */
  photos: Photo[];
};

/** The project of each photo here, leaving out those that await their Undo. */
export async function photoOwners(
  records: Records,
  projects: Project[],
): Promise<Map<string, string>> {
  const owners = new Map<string, string>();
  for (const {id} of projects) {
    for (const photo of await records.photos.series(id)) {
      owners.set(photo.id, id);
    }
  }
  return owners;
}

async function switchRecords(
  tx: Records,
  {backup, mode, allowance, photos}: Switch,
): Promise<{result: RestoreResult; unwanted: string[]}> {
  const before = await tx.projects.summaries();
  const moved = new Set(
    boundForMemories(backup, before, mode, allowance).map(({id}) => id),
  );
  let unwanted: string[] = [];
  for (const {id} of mode === 'replace' ? before : []) {
    unwanted = unwanted.concat(await dropProjectRecords(tx, id));
  }
  const kept = mode === 'merge' ? before : [];
  const keptIds = new Set(kept.map(({id}) => id));
  const projects = backup.projects.filter(({id}) => !keptIds.has(id));
  await tx.projects.add(
    projects.map(each =>
      moved.has(each.id) ? {...each, status: 'memory'} : each,
    ),
  );
  for (const {id, timelapse} of projects) {
    const value = timelapse ? JSON.stringify(timelapse) : null;
    await tx.pending.addValue(timelapseKey(id), value);
  }

  // A photo that awaits its Undo comes back as it was, or its purge would take it.
  const hidden = await tx.photos.deleted();
  const hiddenIds = new Set(hidden.map(({id}) => id));
  const owners = await photoOwners(tx, kept);
  const missing = photos.filter(({id}) => !owners.has(id));
  for (const {id} of missing) {
    if (hiddenIds.has(id)) await tx.photos.setDeleted([id], null);
  }
  await tx.photos.add(missing.filter(({id}) => !hiddenIds.has(id)));
  const surplus = photos
    .filter(({id}) => owners.has(id) || hiddenIds.has(id))
    .map(({fileUri}) => fileUri);
  if (surplus.length > 0) await tx.pending.addRemovals(surplus);

  for (const comparison of backup.comparisons) {
    const {projectId, photoAId, photoBId} = comparison;
    const pair = await Promise.all(
      [photoAId, photoBId].filter(id => id !== null).map(tx.photos.get),
    );
    if (
      !(await tx.comparisons.get(projectId)) &&
      pair.every(photo => photo?.projectId === projectId)
    ) {
      await tx.comparisons.put(comparison);
    }
  }
  return {
    unwanted: unwanted.concat(surplus),
    result: {
      projects: backup.projects.length,
      addedProjects: projects.length,
      addedPhotos: missing.length,
      toMemories: moved.size,
    },
  };
}

/**
 * Moves the checked photos to a new folder that is recorded for removal. One
 * transaction then switches the records and swaps that note for the old files'.
 * The unpacked backup is used up, whether or not this succeeds.
 */
export async function restore(
  services: Services,
  backup: UnpackedBackup,
  mode: RestoreMode,
): Promise<RestoreResult> {
  const {db, files} = services;
  // Paths are never reused, so no cached picture can stand for another photo.
  const home = `${PHOTOS_FOLDER}/${services.newId()}`;
  try {
    const allowance = await currentAllowance(services);
    const here = await photoOwners(
      db,
      mode === 'merge' ? await db.projects.summaries() : [],
    );
    await db.pending.addRemovals([home]);
    const photos: Photo[] = [];
    await readAhead(
      backup.photos.filter(({id}) => !here.has(id)),
      async photo => {
        const fileUri = `${home}/${nameOf(photo.fileUri)}`;
        await files.move(photo.fileUri, fileUri);
        return {...photo, fileUri};
      },
      photo => void photos.push(photo),
    );
    const {result, unwanted} = await db.transaction(async tx => {
      await tx.pending.dropRemovals([home]);
      return switchRecords(tx, {backup, mode, allowance, photos});
    });
    // The restore stands whatever happens here; the next launch tries again.
    await finishValues(services).catch(services.log.catcher('stored values'));
    await finishRemovals(services, unwanted);
    return result;
  } catch (error) {
    // Only while it is still recorded: a commit can land and yet report failure.
    const recorded = await db.pending.removals().catch((): string[] => []);
    if (recorded.includes(home)) await finishRemovals(services, [home]);
    throw error;
  } finally {
    await discardTemp(services, backup.folder);
  }
}
