import {originalPath} from '@/rules/photo/paths';
import {finishRemovals, takeBack} from '@/tasks/shell/pendingWork';
import type {Records} from '@/types/database';
import type {Photo} from '@/types/records';
import type {Bytes, Services} from '@/types/services';
import {JournalError} from '@/utils/errors';

type Stored = Pick<Photo, 'fileUri' | 'byteSize' | 'sha256'>;

/** The original's bytes, or null if it is missing or no longer matches its checksum. */
export async function readIntact(
  {files, digests, log}: Services,
  photo: Stored,
): Promise<Bytes | null> {
  const bytes = await files
    .read(photo.fileUri)
    .catch(log.catcher('read original'));
  return bytes?.length === photo.byteSize &&
    (await digests.sha256(bytes)) === photo.sha256
    ? bytes
    : null;
}

/** For what leaves the app, which must never be a broken file. */
export async function readOriginal(
  services: Services,
  photo: Stored,
): Promise<Bytes> {
  const bytes = await readIntact(services, photo);
  if (!bytes) throw new JournalError('photoDamaged');
  return bytes;
}

/** A file that is missing or cut off is told by its size; any other is read and hashed. */
export async function needsMending(
  services: Services,
  photo: Stored,
): Promise<boolean> {
  return (
    (await services.files.size(photo.fileUri)) !== photo.byteSize ||
    !(await readIntact(services, photo))
  );
}

/** Gives a photo a good original, at a new path so that no cached picture stands for it. */
export async function mendPhoto(
  services: Services,
  photo: Photo,
  jpeg: Bytes,
): Promise<void> {
  const {digests} = services;
  const fileUri = originalPath(photo.projectId, services.newId());
  const [sha256, crc32] = await Promise.all([
    digests.sha256(jpeg),
    digests.crc32(jpeg),
  ]);
  await writeOriginal(services, fileUri, jpeg, async tx => {
    if ((await tx.photos.get(photo.id))?.fileUri !== photo.fileUri) {
      throw new JournalError('photoGone');
    }
    await tx.photos.update(photo.id, {
      fileUri,
      sha256,
      crc32,
      byteSize: jpeg.length,
    });
    await tx.pending.addRemovals([photo.fileUri]);
  });
  await finishRemovals(services, [photo.fileUri]);
}

/**
 * The file is recorded for removal before it is written, and one transaction
 * swaps that note for what `record` writes, so a kill leaves nothing half-made.
 */
export async function writeOriginal(
  services: Services,
  path: string,
  jpeg: Bytes,
  record: (tx: Records) => Promise<void>,
): Promise<void> {
  const {db, files} = services;
  await db.pending.addRemovals([path]);
  try {
    await files.write(path, jpeg);
    await db.transaction(async tx => {
      await record(tx);
      await tx.pending.dropRemovals([path]);
    });
  } catch (error) {
    await takeBack(services, [path]);
    throw error;
  }
}
