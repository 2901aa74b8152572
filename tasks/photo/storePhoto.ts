import {originalPath} from '@/rules/photo/paths';
import type {Photo} from '@/types/records';
import type {Bytes, Services} from '@/types/services';
import {JournalError} from '@/utils/errors';

import {writeOriginal} from './originals';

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

/** Adds a JPEG to an active project, whole or not at all. */
export async function storePhoto(
  services: Services,
  facts: NewPhoto,
  jpeg: Bytes,
): Promise<Photo> {
  const {digests} = services;
  const id = services.newId();
  const fileUri = originalPath(facts.projectId, id);
  const [sha256, crc32] = await Promise.all([
    facts.sha256 ?? digests.sha256(jpeg),
    digests.crc32(jpeg),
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
  await writeOriginal(services, fileUri, jpeg, async tx => {
    if ((await tx.projects.get(facts.projectId))?.status !== 'active') {
      throw new JournalError('projectInactive');
    }
    await tx.photos.add([photo]);
  });
  return photo;
}
