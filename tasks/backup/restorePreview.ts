import {roomForActive, twinsHere} from '@/rules/backup/restorePlan';
import {currentAllowance} from '@/tasks/paywall/entitlement';
import type {RestorePreview, UnpackedBackup} from '@/types/backup';
import type {Services} from '@/types/services';

import {photosOf} from './snapshot';

export async function previewRestore(
  services: Services,
  backup: UnpackedBackup,
): Promise<RestorePreview> {
  const here = await services.db.projects.summaries();
  const photosHere = await photosOf(services.db, here);
  const allowance = await currentAllowance(services);
  const listed = new Set(backup.projects.map(({id}) => id));
  const lost = here.filter(({id}) => !listed.has(id));
  const twins = twinsHere(backup.photos, photosHere);
  const mergeOnly = backup.leftOut > 0;
  const merge = roomForActive(backup, here, 'merge', allowance);
  return {
    emptyHere: here.length === 0,
    mergeOnly,
    newProjects: listed.size - (here.length - lost.length),
    newPhotos: backup.photos.length - twins.size,
    lostProjects: lost.map(({name}) => name),
    lostPhotos: photosHere.length - new Set(twins.values()).size,
    room: {
      merge,
      replace: mergeOnly
        ? merge
        : roomForActive(backup, here, 'replace', allowance),
    },
  };
}
