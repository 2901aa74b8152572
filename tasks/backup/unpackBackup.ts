import {MANIFEST_MAX_BYTES, MANIFEST_NAME} from '@/constants/backup';
import {FILE_MAX_BYTES, JPEG_MAX_MEGAPIXELS} from '@/constants/importLimits';
import {photoName} from '@/rules/backup/manifest';
import {asciiAt, isWholeJpeg, jpegHeader} from '@/rules/formats/jpegFacts';
import {nameOf, TEMP_FOLDER} from '@/rules/photo/paths';
import {discardTemp, requireSpace} from '@/tasks/shell/storage';
import type {ListedPhoto, UnpackedBackup, ZipEntry} from '@/types/backup';
import type {FileReader} from '@/types/files';
import type {Photo} from '@/types/records';
import type {Bytes, JobControl, Services} from '@/types/services';
import {codeOf, JournalError, stopIfCancelled} from '@/utils/errors';
import {readAhead} from '@/utils/readAhead';

import {roomFor} from './writeZip';

type Refuse = (
  code: `backupPhoto${'Missing' | 'Damaged' | 'Size' | 'TooLarge'}`,
  cause?: unknown,
) => never;

async function listEntries(
  services: Services,
  file: FileReader,
): Promise<ZipEntry[]> {
  const library = await services.zipFor(file.size);
  return library.list(file).catch(async error => {
    if (/encrypted/i.test(String(error))) {
      throw new JournalError('zipLocked');
    }
    const begun = file.size === 0 || asciiAt(await file.read(0, 2), 0) === 'PK';
    throw new JournalError(begun ? 'zipIncomplete' : 'notZip', {cause: error});
  });
}

/** By path from the manifest, which a ZIP made again by hand has in a folder. */
function fromManifest(entries: ZipEntry[]): Map<string, ZipEntry> {
  const named = entries.map(
    entry => [entry.name.replaceAll('\\', '/'), entry] as const,
  );
  const [root, other] = named
    .filter(([name]) => nameOf(name) === MANIFEST_NAME)
    .map(([name]) => name.slice(0, -MANIFEST_NAME.length))
    .sort((a, b) => a.length - b.length);
  if (root === undefined) throw new JournalError('zipForeign');
  if (root !== '' && other !== undefined && !other.startsWith(root)) {
    throw new JournalError('zipSeveral');
  }
  return new Map(
    named
      .filter(([name]) => name.startsWith(root))
      .map(([name, entry]) => [name.slice(root.length), entry]),
  );
}

async function manifestBytes(
  {digests}: Services,
  entry: ZipEntry,
): Promise<Bytes> {
  const refuse = (cause?: unknown): never => {
    throw new JournalError('manifestDamaged', {fault: 'bytes', cause});
  };
  if (entry.size > MANIFEST_MAX_BYTES)
    throw new JournalError('manifestTooLarge');
  const bytes = await entry.read().catch(refuse);
  if ((await digests.crc32(bytes)) !== entry.crc32) refuse();
  return bytes;
}

/** SHA-256 is native. The loops in JavaScript run only for photos without one. */
async function checkedPhoto(
  {digests}: Services,
  listed: ListedPhoto,
  entry: ZipEntry,
  bytes: Bytes,
  refuse: Refuse,
): Promise<Photo> {
  const sha256 = await digests.sha256(bytes);
  // The CRC goes into later backups, so it is taken on trust only from two sources.
  const crc32 =
    listed.sha256 && listed.crc32 === entry.crc32
      ? entry.crc32
      : await digests.crc32(bytes);
  const intact = listed.sha256
    ? listed.sha256 === sha256
    : crc32 === entry.crc32 && isWholeJpeg(bytes);
  const {width, height} =
    (intact && jpegHeader(bytes)) || refuse('backupPhotoDamaged');
  if (width * height > JPEG_MAX_MEGAPIXELS * 1e6) {
    refuse('backupPhotoTooLarge');
  }
  return {
    ...listed,
    ...(listed.quarterTurns % 2
      ? {width: height, height: width}
      : {width, height}),
    byteSize: bytes.length,
    sha256,
    crc32,
    sourceSha256: listed.sourceSha256 ?? sha256,
  };
}

/** Checks every photo into a new folder under tmp/. The journal is not touched. */
export async function unpackBackup(
  services: Services,
  file: FileReader,
  {signal, onProgress}: JobControl,
): Promise<UnpackedBackup> {
  const entries = fromManifest(await listEntries(services, file));
  const {readManifest} = await import('@/rules/backup/manifestReader');
  const contents = readManifest(
    await manifestBytes(services, entries.get(MANIFEST_NAME)!),
    services.clock.offsetAt,
  );
  const wanted = contents.photos.map(listed => {
    const refuse: Refuse = (code, cause) => {
      throw new JournalError(code, {
        photo: photoName(listed, contents.projects),
        cause,
      });
    };
    const entry = entries.get(listed.fileUri) ?? refuse('backupPhotoMissing');
    if (entry.size > FILE_MAX_BYTES) {
      refuse('backupPhotoTooLarge');
    }
    return {listed, entry, refuse, byteSize: entry.size};
  });
  await requireSpace(services, roomFor(wanted));

  const folder = `${TEMP_FOLDER}/${services.newId()}`;
  const photos: Photo[] = [];
  try {
    await readAhead(
      wanted,
      async ({listed, entry, refuse}) => {
        stopIfCancelled(signal);
        const bytes = await entry
          .read()
          .catch(error =>
            refuse(
              codeOf(error) === 'zipEntrySize'
                ? 'backupPhotoSize'
                : 'backupPhotoDamaged',
              error,
            ),
          );
        const photo = await checkedPhoto(
          services,
          listed,
          entry,
          bytes,
          refuse,
        );
        const fileUri = `${folder}/${photo.id}.jpg`;
        await services.files.write(fileUri, bytes);
        return {...photo, fileUri};
      },
      photo => onProgress(photos.push(photo), wanted.length),
    );
    stopIfCancelled(signal);
  } catch (error) {
    await discardTemp(services, folder);
    throw error;
  }
  return {...contents, photos, folder};
}
