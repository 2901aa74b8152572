import {DEFAULT_CAMERA} from '@/constants/camera';
import {freeSlots} from '@/rules/paywall/tiers';
import {
  folderOf,
  isJobFolder,
  PHOTOS_FOLDER,
  recordsFolder,
  TEMP_FOLDER,
  timelapseKey,
} from '@/rules/photo/paths';
import {firstProblem, tidyDraft} from '@/rules/project/projects';
import {currentAllowance} from '@/tasks/paywall/entitlement';
import {finishRemovals, finishValues} from '@/tasks/shell/pendingWork';
import {withReserve} from '@/tasks/shell/reserve';
import type {Records} from '@/types/database';
import type {Project, ProjectDraft} from '@/types/records';
import type {Services} from '@/types/services';
import {JournalError, PremiumNeeded} from '@/utils/errors';

function checked(draft: ProjectDraft): ProjectDraft {
  const problem = firstProblem(draft);
  if (problem) throw new JournalError('draftInvalid', {problem});
  return tidyDraft(draft);
}

/** Counts inside the transaction that writes, so two taps cannot both pass. */
async function claimSlot(services: Services, tx: Records): Promise<void> {
  const allowance = await currentAllowance(services);
  if (freeSlots(allowance, await tx.projects.countActive()) === 0) {
    throw new PremiumNeeded('projects');
  }
}

export async function createProject(
  services: Services,
  draft: ProjectDraft,
): Promise<string> {
  const now = services.clock.now();
  const project: Project = {
    ...checked(draft),
    id: services.newId(),
    coverPhotoId: null,
    status: 'active',
    pinned: false,
    camera: DEFAULT_CAMERA,
    createdAt: now,
    updatedAt: now,
  };
  await services.db.transaction(async tx => {
    await claimSlot(services, tx);
    await tx.projects.add([project]);
  });
  return project.id;
}

export function changeProject(
  {db, clock}: Services,
  id: string,
  changes: Partial<Pick<Project, 'pinned' | 'coverPhotoId' | 'camera'>>,
): Promise<void> {
  return db.projects.update(id, {...changes, updatedAt: clock.now()});
}

export async function editProject(
  {db, clock}: Services,
  id: string,
  draft: ProjectDraft,
): Promise<void> {
  await db.projects.update(id, {...checked(draft), updatedAt: clock.now()});
}

export function setProjectStatus(
  services: Services,
  id: string,
  status: Project['status'],
): Promise<void> {
  return services.db.transaction(async tx => {
    if ((await tx.projects.get(id))?.status === status) return;
    if (status === 'active') await claimSlot(services, tx);
    await tx.projects.update(id, {status, updatedAt: services.clock.now()});
  });
}

/** Removes the records, and returns the files now recorded for removal. */
export async function dropProjectRecords(
  tx: Records,
  id: string,
): Promise<string[]> {
  const paths = [
    ...(await tx.photos.fileUris(id)),
    `${PHOTOS_FOLDER}/${id}/`,
    recordsFolder(id),
  ];
  await tx.projects.remove(id);
  await tx.pending.addRemovals(paths);
  await tx.pending.addValue(timelapseKey(id), null);
  return paths;
}

/** Exports that were handed to another app wait in tmp/, each in a folder named by an id. */
async function discardExports({files}: Services): Promise<void> {
  const folders = new Set((await files.list(TEMP_FOLDER)).map(folderOf));
  for (const folder of folders) {
    if (isJobFolder(folder)) await files.remove(folder);
  }
}

/** Resolves once the records are gone. `cleanedUp` follows the files, and never rejects. */
export async function deleteProject(
  services: Services,
  id: string,
): Promise<{cleanedUp: Promise<unknown>}> {
  const paths = await withReserve(services, () =>
    services.db.transaction(tx => dropProjectRecords(tx, id)),
  );
  // What fails here stays recorded, and the next launch tries again.
  const cleanedUp = Promise.all(
    [
      finishRemovals(services, paths).then(() => finishValues(services)),
      discardExports(services),
    ].map(work => work.catch(services.log.catcher('project clean-up'))),
  );
  return {cleanedUp};
}
