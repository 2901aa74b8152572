import {MANIFEST_MAX_BYTES, MANIFEST_NAME} from '@/constants/backup';
import {withoutReservedId} from '@/rules/backup/manifest';
import {asciiAt} from '@/rules/formats/jpegFacts';
import {nameOf} from '@/rules/photo/paths';
import type {BackupContents, ListedPhoto, ZipEntry} from '@/types/backup';
import type {FileReader} from '@/types/files';
import type {Bytes, Services} from '@/types/services';
import {codeOf, JournalError} from '@/utils/errors';

export type OpenedBackup = {
  contents: BackupContents<ListedPhoto>;
  /** By their paths in the manifest. */
  entries: Map<string, ZipEntry>;
};

/** These say nothing against the bytes in the ZIP, so they are never called damage. */
export function isNotDamage(error: unknown): boolean {
  return ['zipUnreadable', 'zipMethod', 'zipLocked'].includes(codeOf(error));
}

function tellingFailures(file: FileReader): FileReader {
  return {
    ...file,
    read: async (at, length) =>
      // A damaged directory can point anywhere.
      at >= 0 && at < file.size
        ? file.read(at, Math.min(length, file.size - at)).catch(cause => {
            throw new JournalError('zipUnreadable', {cause});
          })
        : new Uint8Array(),
  };
}

export async function listEntries(
  services: Services,
  source: FileReader,
): Promise<ZipEntry[]> {
  const file = tellingFailures(source);
  const library = await services.zipFor(file.size);
  return library.list(file).catch(async error => {
    if (isNotDamage(error)) throw error;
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
    throw isNotDamage(cause)
      ? cause
      : new JournalError('manifestDamaged', {fault: 'bytes', cause});
  };
  if (entry.size > MANIFEST_MAX_BYTES)
    throw new JournalError('manifestTooLarge');
  const bytes = await entry.read().catch(refuse);
  if ((await digests.crc32(bytes)) !== entry.crc32) refuse();
  return bytes;
}

/** Reads the manifest that a ZIP's directory lists. No photo is read. */
export async function openBackup(
  services: Services,
  directory: ZipEntry[],
): Promise<OpenedBackup> {
  const entries = fromManifest(directory);
  const [{readManifest}, bytes] = await Promise.all([
    import('@/rules/backup/manifestReader'),
    manifestBytes(services, entries.get(MANIFEST_NAME)!),
  ]);
  return {
    entries,
    contents: withoutReservedId(readManifest(bytes, services.clock.offsetAt)),
  };
}
