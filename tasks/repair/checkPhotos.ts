import {photoNamer} from '@/rules/backup/manifest';
import {snapshot} from '@/tasks/backup/snapshot';
import {needsMending} from '@/tasks/photo/originals';
import type {PhotoCheck} from '@/types/backup';
import type {JobControl, Services} from '@/types/services';
import {JournalError, stopIfCancelled} from '@/utils/errors';
import {readAhead} from '@/utils/readAhead';

import {isSound} from './salvage';
import {strayOriginals} from './strays';

/** Verifies the database and every original's checksum, and changes nothing. */
export async function checkPhotos(
  services: Services,
  {signal, onProgress}: JobControl,
): Promise<PhotoCheck> {
  if (!(await isSound(services))) throw new JournalError('journalDamaged');
  const {projects, photos} = await snapshot(services);
  const nameFor = photoNamer(projects);
  const found: PhotoCheck = {checked: 0, damaged: [], missing: [], strays: 0};
  await readAhead(
    photos,
    photo => needsMending(services, photo),
    async (bad, photo) => {
      stopIfCancelled(signal);
      onProgress(++found.checked, photos.length);
      if (!bad || !(await services.db.photos.get(photo.id))) return;
      const present = await services.files.size(photo.fileUri);
      found[present ? 'damaged' : 'missing'].push(nameFor(photo));
    },
  );
  return {...found, strays: (await strayOriginals(services)).length};
}
