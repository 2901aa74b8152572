import {MANIFEST_MAX_BYTES, MANIFEST_NAME, REFUSALS} from '@/constants/backup';
import {FILE_MAX_BYTES, JPEG_MAX_MEGAPIXELS} from '@/constants/importLimits';
import {asciiAt, isWholeJpeg, jpegHeader} from '@/rules/jpegFacts';
import {photoName} from '@/rules/manifest';
import {nameOf, TEMP_FOLDER} from '@/rules/paths';
import type {
  BackupServices,
  ListedPhoto,
  UnpackedBackup,
  ZipEntry,
} from '@/types/backup';
import type {Photo} from '@/types/records';
import type {Bytes, FileReader, JobControl} from '@/types/services';
import {JournalError, stopIfCancelled} from '@/utils/errors';
import {readAhead} from '@/utils/readAhead';
import {sizeText} from '@/utils/text';

import {requireSpace} from './storage';
import {discardTemp, roomFor} from './writeZip';

type Refuse = (cause: string) => never;

async function listEntries(
  services: BackupServices,
  file: FileReader,
): Promise<ZipEntry[]> {
  const library = await services.zipFor(file.size);
  return library.list(file).catch(async error => {
    if (/encrypted/i.test(String(error))) {
      throw new JournalError(REFUSALS.locked);
    }
    const begun = file.size === 0 || asciiAt(await file.read(0, 2), 0) === 'PK';
    throw new JournalError(begun ? REFUSALS.incomplete : REFUSALS.notZip);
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
  if (root === undefined) throw new JournalError(REFUSALS.foreign);
  if (root !== '' && other !== undefined && !other.startsWith(root)) {
    throw new JournalError(REFUSALS.several);
  }
  return new Map(
    named
      .filter(([name]) => name.startsWith(root))
      .map(([name, entry]) => [name.slice(root.length), entry]),
  );
}

function readEntry(entry: ZipEntry, refuse: Refuse): Promise<Bytes> {
  return entry
    .read()
    .catch(error =>
      refuse(
        `is damaged: ${error instanceof JournalError ? error.message : 'it cannot be unpacked'}`,
      ),
    );
}

async function manifestBytes(
  {digests}: BackupServices,
  entry: ZipEntry,
): Promise<Bytes> {
  const refuse: Refuse = cause => {
    throw new JournalError(`This backup’s ${MANIFEST_NAME} ${cause}.`);
  };
  if (entry.size > MANIFEST_MAX_BYTES) {
    refuse(`is over the limit of ${sizeText(MANIFEST_MAX_BYTES)}`);
  }
  const bytes = await readEntry(entry, refuse);
  if ((await digests.crc32(bytes)) !== entry.crc32) refuse('is damaged');
  return bytes;
}

/** SHA-256 is native. The loops in JavaScript run only for photos without one. */
async function checkedPhoto(
  {digests}: BackupServices,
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
  const {width, height} = (intact && jpegHeader(bytes)) || refuse('is damaged');
  if (width * height > JPEG_MAX_MEGAPIXELS * 1e6) {
    refuse(`is over the limit of ${JPEG_MAX_MEGAPIXELS} megapixels`);
  }
  return {
    ...listed,
    width,
    height,
    byteSize: bytes.length,
    sha256,
    crc32,
    sourceSha256: listed.sourceSha256 ?? sha256,
  };
}

/** Checks every photo into a new folder under tmp/. The journal is not touched. */
export async function unpackBackup(
  services: BackupServices,
  file: FileReader,
  {signal, onProgress}: JobControl,
): Promise<UnpackedBackup> {
  const entries = fromManifest(await listEntries(services, file));
  const {readManifest} = await import('@/rules/manifestReader');
  const contents = readManifest(
    await manifestBytes(services, entries.get(MANIFEST_NAME)!),
    services.clock.offsetAt,
  );
  const wanted = contents.photos.map(listed => {
    const refuse: Refuse = cause => {
      throw new JournalError(
        `A photo in this backup (${photoName(listed, contents.projects)}) ${cause}.`,
      );
    };
    const entry = entries.get(listed.fileUri) ?? refuse('is missing');
    if (entry.size > FILE_MAX_BYTES) {
      refuse(`is over the limit of ${sizeText(FILE_MAX_BYTES)}`);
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
        const bytes = await readEntry(entry, refuse);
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
