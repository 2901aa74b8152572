import {OVERHEAD_PER_PHOTO_BYTES} from '@/constants/backup';
import {MINUTE_MS} from '@/constants/limits';
import {zipName} from '@/rules/manifest';
import {folderOf, tempPath} from '@/rules/paths';
import type {BackupServices, ZipBuilder, ZipLibrary} from '@/types/backup';
import type {JobControl} from '@/types/services';
import {JournalError, stopIfCancelled} from '@/utils/errors';

import {requireSpace} from './storage';

type Job = {
  kind: 'backup' | 'photos';
  sources: {byteSize: number}[];
  fill(add: ZipBuilder['add']): Promise<void>;
};

export function roomFor(sources: {byteSize: number}[]): number {
  return sources.reduce(
    (sum, {byteSize}) => sum + byteSize + OVERHEAD_PER_PHOTO_BYTES,
    0,
  );
}

const signature = (name: string, size: number, crc32: number): string =>
  `${name} ${size} ${crc32}`;

async function readBack(
  {files}: BackupServices,
  library: ZipLibrary,
  path: string,
  added: Set<string>,
): Promise<number> {
  const file = await files.openReader(path);
  const entries = await library.list(file).catch(() => null);
  await file.close();
  if (
    entries?.length !== added.size ||
    !entries.every(each =>
      added.has(signature(each.name, each.size, each.crc32)),
    )
  ) {
    throw new JournalError(
      'The ZIP did not read back as it was written, so it was discarded. Try again.',
    );
  }
  return file.size;
}

/** Writes a ZIP in a folder of its own under tmp/, whole or not at all. */
export async function writeZip(
  services: BackupServices,
  {kind, sources, fill}: Job,
  {signal, onProgress}: JobControl,
): Promise<{path: string; byteSize: number}> {
  const {files, clock} = services;
  const total = roomFor(sources);
  await requireSpace(services, total);
  const library = await services.zipFor(total);
  const now = clock.now();
  const name = zipName(kind, now + clock.offsetAt(now) * MINUTE_MS);
  const path = tempPath(services.newId(), name);
  const added = new Set<string>();

  const write = async (): Promise<void> => {
    const file = await files.openWriter(path);
    let written = 0;
    try {
      const zip = library.build(async bytes => {
        stopIfCancelled(signal);
        await file.write(bytes);
        written += bytes.length;
        onProgress(Math.min(written, total), total);
      });
      await fill((entry, bytes, crc32) => {
        stopIfCancelled(signal);
        added.add(signature(entry, bytes.length, crc32));
        return zip.add(entry, bytes, crc32);
      });
      await zip.finish();
    } catch (error) {
      await file.close().catch(() => {});
      throw error;
    }
    await file.close();
  };

  try {
    await write();
    const byteSize = await readBack(services, library, path, added);
    stopIfCancelled(signal);
    return {path, byteSize};
  } catch (error) {
    await discardTemp(services, folderOf(path));
    throw error;
  }
}

/** Never rejects: the next launch empties tmp/ anyway. */
export function discardTemp(
  {files}: BackupServices,
  folder: string,
): Promise<void> {
  return files.remove(folder).catch(() => {});
}
