import {
  boundForMemories,
  canMend,
  mendedBy,
  roomForActive,
  twinsHere,
  withinRoom,
} from '@/rules/backup/restorePlan';
import type {Allowance} from '@/rules/paywall/tiers';
import {timelapseKey} from '@/rules/photo/paths';
import {dropProjectRecords} from '@/tasks/project/projects';
import type {
  BackupProject,
  RestoreMode,
  RestoreResult,
  UnpackedBackup,
} from '@/types/backup';
import type {Records} from '@/types/database';
import type {Photo} from '@/types/records';
import type {Services} from '@/types/services';

import {recordStanding} from './coverage';
import {photosOf} from './snapshot';

type Switch = {
  backup: UnpackedBackup;
  mode: RestoreMode;
  allowance: Allowance;
  keepActive?: string[];
  /** Those whose files are under photos/ now: new here, or good copies of damaged ones. */
  arrived: Photo[];
};

export async function addProjects(
  tx: Records,
  projects: BackupProject[],
): Promise<void> {
  await tx.projects.add(projects);
  for (const {id, timelapse} of projects) {
    if (timelapse)
      await tx.pending.addValue(timelapseKey(id), JSON.stringify(timelapse));
  }
}

/** Returns how many were added and mended, and the files that are no longer wanted. */
async function addPhotos(
  tx: Records,
  arrived: Photo[],
  twins: Map<string, Photo>,
): Promise<{added: Photo[]; mended: number; unwanted: string[]}> {
  const hidden = new Set((await tx.photos.deleted()).map(({id}) => id));
  const added = arrived.filter(({id}) => !twins.has(id));
  // A photo that awaits its Undo comes back as it was, or its purge would take it.
  const shown = added.filter(({id}) => hidden.has(id));
  await tx.photos.setDeleted(
    shown.map(({id}) => id),
    null,
  );
  await tx.photos.add(added.filter(({id}) => !hidden.has(id)));

  const unwanted = shown.map(({fileUri}) => fileUri);
  const mended = new Set<string>();
  for (const good of arrived) {
    const twin = twins.get(good.id);
    if (!twin) continue;
    const mends = !mended.has(twin.id) && canMend(twin, good);
    unwanted.push(mends ? twin.fileUri : good.fileUri);
    if (!mends) continue;
    await tx.photos.update(twin.id, mendedBy(twin, good));
    mended.add(twin.id);
  }
  await tx.pending.addRemovals(unwanted);
  return {added, mended: mended.size, unwanted};
}

/** Covers and comparisons, pointed at the photos as they are known here. */
async function addChoices(
  tx: Records,
  backup: UnpackedBackup,
  twins: Map<string, Photo>,
): Promise<void> {
  const idHere = (id: string | null, projectId: string): string | null => {
    const twin = id === null ? undefined : twins.get(id);
    if (!twin) return id;
    return twin.projectId === projectId ? twin.id : null;
  };
  for (const {id, coverPhotoId: cover} of backup.projects) {
    if (cover === null) continue;
    const {coverPhotoId} = (await tx.projects.get(id))!;
    // With that very photo here all along, having no cover is the user's choice.
    const cameBack = twins.get(cover)?.id !== cover;
    if (coverPhotoId === cover || (coverPhotoId === null && cameBack)) {
      await tx.projects.update(id, {coverPhotoId: idHere(cover, id)});
    }
  }
  for (const comparison of backup.comparisons) {
    const {projectId, photoAId, photoBId} = comparison;
    if (await tx.comparisons.get(projectId)) continue;
    const side = async (id: string | null): Promise<string | null> => {
      const photo = await tx.photos.get(idHere(id, projectId) ?? '');
      return photo?.projectId === projectId ? photo.id : null;
    };
    await tx.comparisons.put({
      ...comparison,
      photoAId: await side(photoAId),
      photoBId: await side(photoBId),
    });
  }
}

/** The one transaction of a restore. `unwanted` is now recorded for removal. */
export async function switchRecords(
  services: Services,
  tx: Records,
  {backup, mode, allowance, keepActive, arrived}: Switch,
): Promise<{result: RestoreResult; unwanted: string[]}> {
  const before = await tx.projects.summaries();
  const room = roomForActive(backup, before, mode, allowance);
  const dropped: string[][] = [];
  for (const {id} of mode === 'replace' ? before : []) {
    dropped.push(await dropProjectRecords(tx, id));
  }
  const kept = mode === 'merge' ? before : [];
  const keptIds = new Set(kept.map(({id}) => id));
  const projects = backup.projects.filter(({id}) => !keptIds.has(id));
  const here = await photosOf(tx, kept);
  const twins = twinsHere(backup.photos, here);

  await addProjects(tx, withinRoom(projects, room, keepActive));
  const {added, mended, unwanted} = await addPhotos(tx, arrived, twins);
  await addChoices(tx, backup, twins);
  const shared = new Set(twins.values());
  const onlyHere = here.filter(photo => !shared.has(photo));
  await recordStanding(services, tx, {backup, mode, onlyHere});
  return {
    unwanted: dropped.flat().concat(unwanted),
    result: {
      projects: backup.projects.length,
      addedProjects: projects.length,
      addedPhotos: added.length,
      mended,
      leftOut: backup.leftOut,
      toMemories: boundForMemories(room, keepActive).length,
    },
  };
}
