import {
  BACKUP_MAX_PHOTOS,
  MANIFEST_MAX_BYTES,
  MANIFEST_NAME,
} from '@/constants/backup';
import {manifestText, photoName} from '@/rules/backup/manifest';
import {originalPath} from '@/rules/photo/paths';
import {readIntact} from '@/tasks/photo/originals';
import {readTimelapseSettings} from '@/tasks/settings/storedValues';
import type {BackupContents, MadeZip} from '@/types/backup';
import type {Photo} from '@/types/records';
import type {JobControl, Services} from '@/types/services';
import {JournalError} from '@/utils/errors';
import {readAhead} from '@/utils/readAhead';

import {writeZip} from './writeZip';

/** The records at one moment, without photos that await their Undo. */
export function snapshot(services: Services): Promise<BackupContents> {
  return services.db.transaction(async tx => {
    const contents: BackupContents = {
      exportedAt: services.clock.now(),
      projects: [],
      photos: [],
      comparisons: [],
    };
    for (const {id} of await tx.projects.summaries()) {
      contents.projects.push({
        ...(await tx.projects.get(id))!,
        timelapse: await readTimelapseSettings(services, id),
      });
      contents.photos = contents.photos.concat(await tx.photos.series(id));
      const comparison = await tx.comparisons.get(id);
      if (comparison) contents.comparisons.push(comparison);
    }
    return contents;
  });
}

/**
 * The manifest goes in last and lists only what went in before it, so a photo
 * that is damaged, or deleted meanwhile, leaves the backup consistent.
 */
export async function backUp(
  services: Services,
  control: JobControl,
): Promise<MadeZip> {
  const contents = await snapshot(services);
  if (contents.photos.length > BACKUP_MAX_PHOTOS) {
    throw new JournalError('tooManyPhotos');
  }
  const photos: Photo[] = [];
  const damaged: string[] = [];
  const zip = await writeZip(
    services,
    {
      kind: 'backup',
      sources: contents.photos,
      async fill(add) {
        await readAhead(
          contents.photos,
          photo => readIntact(services, photo),
          async (bytes, photo) => {
            const {id, projectId, crc32} = photo;
            if (bytes) {
              await add(originalPath(projectId, id), bytes, crc32);
              photos.push(photo);
            } else if (await services.db.photos.get(id)) {
              damaged.push(photoName(photo, contents.projects));
            }
          },
        );
        const manifest = new TextEncoder().encode(
          manifestText({...contents, photos}),
        );
        if (manifest.length > MANIFEST_MAX_BYTES) {
          throw new JournalError('manifestTooLarge');
        }
        const crc32 = await services.digests.crc32(manifest);
        await add(MANIFEST_NAME, manifest, crc32);
      },
    },
    control,
  );
  return {...zip, photos: photos.length, damaged};
}
