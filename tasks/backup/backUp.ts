import {MANIFEST_MAX_BYTES, MANIFEST_NAME} from '@/constants/backup';
import {
  manifestOf,
  photoNamer,
  requireWithinLimits,
} from '@/rules/backup/manifest';
import {originalPath} from '@/rules/photo/paths';
import {readIntact} from '@/tasks/photo/originals';
import type {MadeZip} from '@/types/backup';
import type {Photo} from '@/types/records';
import type {JobControl, Services} from '@/types/services';
import {JournalError} from '@/utils/errors';
import {readAhead} from '@/utils/readAhead';

import {openBackup} from './openBackup';
import {snapshot} from './snapshot';
import {writeZip} from './writeZip';

/**
 * The manifest goes in last and lists only what went in before it, so a photo
 * that is damaged, or deleted meanwhile, leaves the backup consistent.
 */
export async function backUp(
  services: Services,
  control: JobControl,
): Promise<MadeZip> {
  const contents = await snapshot(services);
  requireWithinLimits(contents);
  const nameFor = photoNamer(contents.projects);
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
            const fileUri = originalPath(photo.projectId, photo.id);
            if (bytes) {
              await add(fileUri, bytes, photo.crc32);
              photos.push({...photo, fileUri});
            } else if (await services.db.photos.get(photo.id)) {
              damaged.push(nameFor(photo));
            }
          },
        );
        const manifest = manifestOf({...contents, photos});
        if (manifest.length > MANIFEST_MAX_BYTES) {
          throw new JournalError('manifestTooLarge');
        }
        await add(
          MANIFEST_NAME,
          manifest,
          await services.digests.crc32(manifest),
        );
      },
      async restores(directory) {
        const {contents: read, entries} = await openBackup(services, directory);
        return (
          read.projects.length === contents.projects.length &&
          read.photos.length === photos.length &&
          read.photos.every(
            ({fileUri, crc32}) => entries.get(fileUri)?.crc32 === crc32,
          )
        );
      },
    },
    control,
  );
  return {...zip, madeAt: contents.exportedAt, photos: photos.length, damaged};
}
