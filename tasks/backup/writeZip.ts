import {OVERHEAD_PER_PHOTO_BYTES} from '@/constants/backup';
import {zipName} from '@/rules/backup/manifest';
import {wallTimeOf} from '@/rules/photo/days';
import {folderOf, tempPath} from '@/rules/photo/paths';
import {discardTemp, requireSpace} from '@/tasks/shell/storage';
import type {ZipBuilder, ZipLibrary} from '@/types/backup';
import type {JobControl, Services} from '@/types/services';
import {JournalError, stopIfCancelled} from '@/utils/errors';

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
  {files, log}: Services,
  library: ZipLibrary,
  path: string,
  added: Set<string>,
): Promise<number> {
  const file = await files.openReader(path);
  const entries = await library.list(file).catch(log.catcher('read ZIP back'));
  await file.close();
  if (
    entries?.length !== added.size ||
    !entries.every(each =>
      added.has(signature(each.name, each.size, each.crc32)),
    )
  ) {
    throw new JournalError('zipNotReadBack');
  }
  return file.size;
}

/** Writes a ZIP in a folder of its own under tmp/, whole or not at all. */
export async function writeZip(
  services: Services,
  {kind, sources, fill}: Job,
  {signal, onProgress}: JobControl,
): Promise<{path: string; byteSize: number}> {
  const {files, clock} = services;
  const total = roomFor(sources);
  await requireSpace(services, total);
  const library = await services.zipFor(total);
  const now = clock.now();
  const name = zipName(
    kind,
    wallTimeOf({takenAt: now, utcOffsetMin: clock.offsetAt(now)}),
  );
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
      await file.close().catch(services.log.catcher('close ZIP'));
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
