import {ASIDE_FOLDER} from '@/constants/backup';
import {PHOTOS_FOLDER} from '@/rules/photo/paths';
import {finishRemovals, removeCopies} from '@/tasks/shell/pendingWork';
import type {MadeZip, RestoreResult, UnpackedBackup} from '@/types/backup';
import type {JobControl, Services} from '@/types/services';
import {JournalError} from '@/utils/errors';
import {readAhead} from '@/utils/readAhead';

import {restore} from './restore';
import {writeZip} from './writeZip';

/** A ZIP of every original on the device. It needs no database. */
export async function zipOriginals(
  services: Services,
  control: JobControl,
): Promise<MadeZip> {
  const {files, digests} = services;
  const sources: {path: string; byteSize: number}[] = [];
  for (const folder of [PHOTOS_FOLDER, ASIDE_FOLDER]) {
    for (const path of await files.list(folder)) {
      sources.push({path, byteSize: await files.size(path)});
    }
  }
  if (sources.length === 0) {
    throw new JournalError('noPhotos');
  }
  const damaged: string[] = [];
  const zip = await writeZip(
    services,
    {
      kind: 'photos',
      sources,
      fill: add =>
        readAhead(
          sources,
          ({path}) =>
            files.read(path).catch(services.log.catcher('read original')),
          async (bytes, {path}) => {
            if (bytes) await add(path, bytes, await digests.crc32(bytes));
            else damaged.push(path);
          },
        ),
    },
    control,
  );
  return {...zip, photos: sources.length - damaged.length, damaged};
}

async function setAside(services: Services, paths: string[]): Promise<void> {
  const folder = `${ASIDE_FOLDER}/${services.newId()}`;
  for (const path of paths) {
    // One that does not move stays where it is, and is never cleaned up there.
    await removeCopies(services, path)
      .then(() => services.files.move(path, `${folder}/${path}`))
      .catch(services.log.catcher('set aside'));
  }
}

/**
 * Restores into a new database, which launches use only once it is whole. The
 * one that cannot be opened keeps its file, and its photos move aside.
 */
export async function restoreOverBadJournal(
  services: Services,
  backup: UnpackedBackup,
): Promise<RestoreResult> {
  const {db, files} = services;
  try {
    await db.openSpare();
    // What an earlier attempt left in the spare.
    await finishRemovals(services, await db.pending.removals());
    const originals = await files.list(PHOTOS_FOLDER);
    const result = await restore(services, backup, 'replace');
    await db.adoptSpare();
    await setAside(services, originals);
    return result;
  } finally {
    // Left open after a failure, the spare would pass for an empty journal.
    await db.close();
  }
}
