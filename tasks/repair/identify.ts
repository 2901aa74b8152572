import {UNKNOWN_SHA256} from '@/constants/backup';
import {photoIdOf, projectIdOf} from '@/rules/backup/recovery';
import {isWholeJpeg, jpegHeader} from '@/rules/formats/jpegFacts';
import {importDate} from '@/rules/import/importDates';
import {readPictureTags} from '@/tasks/import/pictureTags';
import type {Photo} from '@/types/records';
import type {Bytes, Services} from '@/types/services';

/** The size of a file that is no longer a picture. It is listed all the same, so that it can be mended or deleted. */
const UNKNOWN_SIZE = {width: 3, height: 4};

/** A record for an original that has none, from the file alone or with an older record of it. */
export async function identify(
  services: Services,
  path: string,
  bytes: Bytes,
  older?: Photo,
): Promise<Photo> {
  const {clock, digests, files} = services;
  const header = jpegHeader(bytes);
  const whole = header && isWholeJpeg(bytes);
  const sha256 = whole ? await digests.sha256(bytes) : UNKNOWN_SHA256;
  if (older && (!whole || older.sha256 === sha256))
    return {...older, fileUri: path};
  const file = {
    fileUri: path,
    byteSize: bytes.length,
    sha256,
    crc32: await digests.crc32(bytes),
  };
  if (older) return {...older, ...file};

  const modifiedAt = (await files.modifiedAt(path)) ?? clock.now();
  const tags = await readPictureTags(bytes);
  const {origin, takenAt, utcOffsetMin} = importDate(
    tags,
    {name: '', modifiedAt},
    clock,
  );
  const {width, height} = header ?? UNKNOWN_SIZE;
  return {
    ...file,
    id: photoIdOf(path),
    projectId: projectIdOf(path),
    width,
    height,
    takenAt,
    utcOffsetMin,
    dateSource: origin === 'capture' ? 'exif' : 'file',
    lens: 'import',
    transform: null,
    quarterTurns: 0,
    pose: null,
    sourceSha256: sha256,
    createdAt: Math.min(modifiedAt, clock.now()),
  };
}
