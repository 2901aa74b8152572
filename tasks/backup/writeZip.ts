import {OVERHEAD_PER_PHOTO_BYTES} from '@/constants/backup';
import {stampOf} from '@/rules/backup/manifest';
import {wallTimeOf} from '@/rules/photo/days';
import {folderOf, TEMP_FOLDER} from '@/rules/photo/paths';
import {discardTemp, requireSpace} from '@/tasks/shell/storage';
import type {ZipBuilder, ZipEntry} from '@/types/backup';
import type {JobControl, Services} from '@/types/services';
import {JournalError, stopIfCancelled} from '@/utils/errors';

import {listEntries} from './openBackup';

type Job = {
  kind: 'backup' | 'photos';
  sources: {byteSize: number}[];
  fill(add: ZipBuilder['add']): Promise<void>;
  /** Asked last, of the directory as it reads back. */
  restores?(directory: ZipEntry[]): Promise<boolean>;
};

/** A ZIP that was handed over stays, since another app may be reading it, until the next is made. */
const ZIPS_FOLDER = `${TEMP_FOLDER}/zips`;

export function roomFor(sources: {byteSize: number}[]): number {
  return sources.reduce(
    (sum, {byteSize}) => sum + byteSize + OVERHEAD_PER_PHOTO_BYTES,
    0,
  );
}

const signature = (name: string, size: number, crc32: number): string =>
  `${name} ${size} ${crc32}`;

/** Reads it as a restore would, and returns its size. */
async function readBack(
  services: Services,
  path: string,
  added: Set<string>,
  restores: Job['restores'],
): Promise<number> {
  const file = await services.files.openReader(path);
  const whole = await listEntries(services, file)
    .then(
      entries =>
        entries.length === added.size &&
        entries.every(each =>
          added.has(signature(each.name, each.size, each.crc32)),
        ) &&
        (restores?.(entries) ?? true),
    )
    .catch(services.log.catcher('read ZIP back'));
  await file.close();
  if (!whole) throw new JournalError('zipNotReadBack');
  return file.size;
}

/** Writes a ZIP in a folder of its own under tmp/, whole or not at all. */
export async function writeZip(
  services: Services,
  {kind, sources, fill, restores}: Job,
  {signal, onProgress}: JobControl,
): Promise<{path: string; byteSize: number}> {
  const {files, clock} = services;
  const total = roomFor(sources);
  const older = new Set((await files.list(ZIPS_FOLDER)).map(folderOf));
  const discardOlder = async (): Promise<void> => {
    for (const folder of older) await discardTemp(services, folder);
  };
  await requireSpace(services, total).catch(async () => {
    await discardOlder();
    await requireSpace(services, total);
  });
  const library = await services.zipFor(total);
  const now = clock.now();
  const stamp = stampOf(
    wallTimeOf({takenAt: now, utcOffsetMin: clock.offsetAt(now)}),
  );
  const path = `${ZIPS_FOLDER}/${services.newId()}/progress-${kind}-${stamp}.zip`;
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
      await file.close().catch(services.log.catcher('close ZIP'));
      throw error;
    }
    await file.close();
  };

  try {
    await write();
    const byteSize = await readBack(services, path, added, restores);
    stopIfCancelled(signal);
    await discardOlder();
    return {path, byteSize};
  } catch (error) {
    await discardTemp(services, folderOf(path));
    throw error;
  }
}
