import {boundForMemories} from '@/rules/backup/restorePlan';
import {currentAllowance} from '@/tasks/paywall/entitlement';
import type {BackupContents, RestoreMode, RestorePreview} from '@/types/backup';
import type {Services} from '@/types/services';

import {photoOwners} from './restore';

/** `readable` is false when the database cannot be opened. */
export async function previewRestore(
  services: Services,
  backup: BackupContents,
  readable = true,
): Promise<RestorePreview> {
  const here = readable ? await services.db.projects.summaries() : [];
  const photosHere = await photoOwners(services.db, here);
  const allowance = await currentAllowance(services);
  const listed = new Set(backup.projects.map(({id}) => id));
  const lost = here.filter(({id}) => !listed.has(id));
  const shared = backup.photos.filter(({id}) => photosHere.has(id)).length;
  const moving = (mode: RestoreMode): string[] =>
    boundForMemories(backup, here, mode, allowance).map(({name}) => name);
  return {
    emptyHere: here.length === 0,
    newProjects: listed.size - (here.length - lost.length),
    newPhotos: backup.photos.length - shared,
    lostProjects: lost.map(({name}) => name),
    lostPhotos: photosHere.size - shared,
    toMemories: {merge: moving('merge'), replace: moving('replace')},
  };
}
