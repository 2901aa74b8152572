import {FILE_MAX_BYTES, JPEG_MAX_MEGAPIXELS} from '@/constants/importLimits';
import {MB} from '@/constants/limits';
import {photoNamer, withoutLooseEnds} from '@/rules/backup/manifest';
import {isWholeJpeg, jpegHeader} from '@/rules/formats/jpegFacts';
import {turnedSize} from '@/rules/formats/orientation';
import {TEMP_FOLDER} from '@/rules/photo/paths';
import {discardTemp, requireSpace} from '@/tasks/shell/storage';
import type {ListedPhoto, UnpackedBackup, ZipEntry} from '@/types/backup';
import type {FileReader} from '@/types/files';
import type {Photo} from '@/types/records';
import type {Bytes, JobControl, Services} from '@/types/services';
import type {PhotoFault, PhotoFaults} from '@/utils/errorWording/backup';
import {codeOf, JournalError, stopIfCancelled} from '@/utils/errors';
import {readAhead} from '@/utils/readAhead';

import {isNotDamage, listEntries, openBackup} from './openBackup';
import {roomFor} from './writeZip';

/** Refuses a backup for some of its photos. The rest can be rescued. */
export class BadPhotos extends JournalError<'backupPhotos'> {
  constructor(
    faults: PhotoFaults,
    readonly intact: number,
  ) {
    super('backupPhotos', {faults});
  }
}

/** Enough photos for reading, hashing and writing each to have one in hand. */
const IN_FLIGHT_BYTES = 24 * MB;

type Checked = {photo: Photo; bytes: Bytes} | PhotoFault;

/** SHA-256 is native. The loops in JavaScript run only for photos without one. */
async function checkPhoto(
  {digests, log}: Services,
  listed: ListedPhoto,
  entry: ZipEntry | undefined,
): Promise<Checked> {
  if (!entry) return 'missing';
  if (entry.size > FILE_MAX_BYTES) return 'tooLarge';
  let bytes: Bytes;
  try {
    bytes = await entry.read();
  } catch (error) {
    if (isNotDamage(error)) throw error;
    log.note('unpack photo', error);
    return codeOf(error) === 'zipEntrySize' ? 'size' : 'damaged';
  }
  const sha256 = await digests.sha256(bytes);
  // The CRC goes into later backups, so it is taken on trust only from two sources.
  const crc32 =
    listed.sha256 && listed.crc32 === entry.crc32
      ? entry.crc32
      : await digests.crc32(bytes);
  const intact = listed.sha256
    ? listed.sha256 === sha256
    : crc32 === entry.crc32 && isWholeJpeg(bytes);
  const header = intact && jpegHeader(bytes);
  if (!header) return 'damaged';
  const {width, height} = turnedSize(header, listed.quarterTurns);
  if (width * height > JPEG_MAX_MEGAPIXELS * 1e6) return 'tooLarge';
  const sourceSha256 = listed.sourceSha256 ?? sha256;
  return {
    bytes,
    photo: {
      ...listed,
      width,
      height,
      byteSize: bytes.length,
      sha256,
      crc32,
      sourceSha256,
    },
  };
}

/**
 * Checks every photo into a new folder under tmp/. The journal is not touched.
 * A bad photo refuses the backup, unless `rescuing`, which leaves it out.
 */
export async function unpackBackup(
  services: Services,
  file: FileReader,
  {signal, onProgress}: JobControl,
  rescuing = false,
): Promise<UnpackedBackup> {
  const {contents, entries} = await openBackup(
    services,
    await listEntries(services, file),
  );
  const wanted = contents.photos.map(listed => {
    const entry = entries.get(listed.fileUri);
    const byteSize = entry && entry.size <= FILE_MAX_BYTES ? entry.size : 0;
    return {listed, entry, byteSize};
  });
  await requireSpace(services, roomFor(wanted));

  const folder = `${TEMP_FOLDER}/restore-${services.newId()}`;
  const nameFor = photoNamer(contents.projects);
  const photos: Photo[] = [];
  const faults: PhotoFaults = [];
  try {
    await readAhead(
      wanted,
      async ({listed, entry}) => {
        stopIfCancelled(signal);
        const checked = await checkPhoto(services, listed, entry);
        if (typeof checked === 'string') return checked;
        const fileUri = `${folder}/${listed.id}.jpg`;
        // Once it is refused, the rest are read only to name every bad one.
        if (rescuing || faults.length === 0)
          await services.files.write(fileUri, checked.bytes);
        return {...checked.photo, fileUri};
      },
      (outcome, {listed}) => {
        if (typeof outcome === 'string')
          faults.push({fault: outcome, name: nameFor(listed)});
        else photos.push(outcome);
        onProgress(photos.length + faults.length, wanted.length);
      },
      IN_FLIGHT_BYTES,
    );
    stopIfCancelled(signal);
    if (faults.length > 0 && !rescuing)
      throw new BadPhotos(faults, photos.length);
  } catch (error) {
    await discardTemp(services, folder);
    throw error;
  }
  return {
    ...withoutLooseEnds({...contents, photos}),
    folder,
    leftOut: faults.length,
  };
}
