import {roomForActive, twinsHere} from '@/rules/backup/restorePlan';
import {currentAllowance} from '@/tasks/paywall/entitlement';
import type {BackupContents, RestorePreview} from '@/types/backup';
import type {Services} from '@/types/services';

import {photosOf} from './snapshot';

export async function previewRestore(
  services: Services,
  backup: BackupContents,
): Promise<RestorePreview> {
  const here = await services.db.projects.summaries();
  const photosHere = await photosOf(services.db, here);
  const allowance = await currentAllowance(services);
  const listed = new Set(backup.projects.map(({id}) => id));
  const lost = here.filter(({id}) => !listed.has(id));
  const twins = twinsHere(backup.photos, photosHere);
  return {
    emptyHere: here.length === 0,
    newProjects: listed.size - (here.length - lost.length),
    newPhotos: backup.photos.length - twins.size,
    lostProjects: lost.map(({name}) => name),
    lostPhotos: photosHere.length - new Set(twins.values()).size,
    room: {
      merge: roomForActive(backup, here, 'merge', allowance),
      replace: roomForActive(backup, here, 'replace', allowance),
    },
  };
}
