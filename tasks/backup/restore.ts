import {RESTORE_UNDER_WAY} from '@/constants/backup';
import {twinsHere} from '@/rules/backup/restorePlan';
import {nameOf, PHOTOS_FOLDER} from '@/rules/photo/paths';
import {currentAllowance} from '@/tasks/paywall/entitlement';
import {needsMending} from '@/tasks/photo/originals';
import {
  finishRemovals,
  finishValues,
  takeBack,
} from '@/tasks/shell/pendingWork';
import {discardTemp} from '@/tasks/shell/storage';
import type {RestoreMode, RestoreResult, UnpackedBackup} from '@/types/backup';
import type {Photo} from '@/types/records';
import type {JobControl, Services} from '@/types/services';
import {withTimeout} from '@/utils/async';
import {readAhead} from '@/utils/readAhead';

import {photosOf} from './snapshot';
import {switchRecords} from './switchRecords';

const REMOVAL_WAIT_MS = 1000;

type Options = {
  /** The projects that the user chose to stay active, where not all can. */
  keepActive?: string[];
  onProgress?: JobControl['onProgress'];
};

/**
 * Moves the checked photos to new folders that are recorded for removal. One
 * transaction then switches the records and swaps that note for the old files'.
 * The unpacked backup is used up, whether or not this succeeds.
 */
export async function restore(
  services: Services,
  backup: UnpackedBackup,
  mode: RestoreMode,
  {keepActive, onProgress}: Options = {},
): Promise<RestoreResult> {
  const {db, files} = services;
  // Paths are never reused, so no cached picture can stand for another photo.
  const stamp = services.newId();
  const homeOf = (projectId: string): string =>
    `${PHOTOS_FOLDER}/${projectId}.${stamp}`;
  const notes = [
    RESTORE_UNDER_WAY,
    ...backup.projects.map(({id}) => homeOf(id)),
  ];
  try {
    await db.pending.addRemovals(notes);
    const allowance = await currentAllowance(services);
    const here = mode === 'merge' ? await db.projects.summaries() : [];
    const twins = twinsHere(backup.photos, await photosOf(db, here));
    const arrived: Photo[] = [];
    let done = 0;
    await readAhead(
      backup.photos.map(photo => {
        const twin = twins.get(photo.id);
        // Only a twin is read. A move holds nothing in memory.
        return {photo, twin, byteSize: twin?.byteSize ?? 0};
      }),
      async ({photo, twin}) => {
        if (twin && !(await needsMending(services, twin))) return null;
        const fileUri = `${homeOf(photo.projectId)}/${nameOf(photo.fileUri)}`;
        await files.move(photo.fileUri, fileUri);
        return {...photo, fileUri};
      },
      photo => {
        if (photo) arrived.push(photo);
        onProgress?.(++done, backup.photos.length);
      },
    );
    const {result, unwanted} = await db.transaction(async tx => {
      await tx.pending.dropRemovals(notes);
      return switchRecords(services, tx, {
        backup,
        mode,
        allowance,
        keepActive,
        arrived,
      });
    });
    // The restore stands whatever happens here; the next launch tries again.
    await finishValues(services).catch(services.log.catcher('stored values'));
    // A long series' old files go on being removed behind the restored journal.
    await withTimeout(
      finishRemovals(services, unwanted),
      REMOVAL_WAIT_MS,
    ).catch(() => {});
    return result;
  } catch (error) {
    await takeBack(services, notes);
    throw error;
  } finally {
    await discardTemp(services, backup.folder);
  }
}
