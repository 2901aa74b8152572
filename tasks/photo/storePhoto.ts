import {originalPath} from '@/rules/photo/paths';
import {finishRemovals} from '@/tasks/shell/pendingWork';
import type {Photo} from '@/types/records';
import type {Bytes, Services} from '@/types/services';
import {JournalError} from '@/utils/errors';

type NewPhoto = Pick<
  Photo,
  | 'projectId'
  | 'width'
  | 'height'
  | 'takenAt'
  | 'utcOffsetMin'
  | 'dateSource'
  | 'lens'
> &
  Partial<Pick<Photo, 'sha256' | 'sourceSha256' | 'createdAt' | 'pose'>>;

/**
 * Adds a JPEG to an active project, whole or not at all. The file is recorded
 * for removal before it is written, and one transaction swaps that record for
 * the photo's, so a kill at any step leaves nothing half-made.
 */
export async function storePhoto(
  services: Services,
  facts: NewPhoto,
  jpeg: Bytes,
): Promise<Photo> {
  const {db, files, digests} = services;
  const id = services.newId();
  const fileUri = originalPath(facts.projectId, id);
  const [sha256, crc32] = await Promise.all([
    facts.sha256 ?? digests.sha256(jpeg),
    digests.crc32(jpeg),
    db.pending.addRemovals([fileUri]),
  ]);
  const photo: Photo = {
    sourceSha256: sha256,
    createdAt: services.clock.now(),
    pose: null,
    ...facts,
    id,
    fileUri,
    transform: null,
    quarterTurns: 0,
    byteSize: jpeg.length,
    sha256,
    crc32,
  };
  try {
    await files.write(fileUri, jpeg);
    await db.transaction(async tx => {
      if ((await tx.projects.get(facts.projectId))?.status !== 'active') {
        throw new JournalError('projectInactive');
      }
      await tx.photos.add([photo]);
      await tx.pending.dropRemovals([fileUri]);
    });
  } catch (error) {
    // Only while it is still recorded: a commit can land and yet report failure.
    const unfinished = await db.pending.removals().catch(() => []);
    await finishRemovals(
      services,
      unfinished.filter(path => path === fileUri),
    );
    throw error;
  }
  return photo;
}
