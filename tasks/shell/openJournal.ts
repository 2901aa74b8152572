import {RESTORE_UNDER_WAY} from '@/constants/backup';
import {TEMP_FOLDER} from '@/rules/photo/paths';
import {dropDeleted} from '@/tasks/photo/deletePhoto';
import {isLost} from '@/tasks/repair/strays';
import type {Services} from '@/types/services';
import {isDiskFull, JournalError} from '@/utils/errors';

import {finishRemovals, finishValues} from './pendingWork';
import {withReserve} from './reserve';
import {discardTemp} from './storage';

type Opened = {
  /** The last run ended during a restore, which therefore changed nothing. */
  interrupted: boolean;
  /** Follows the removal of files, which no launch waits for. It never rejects. */
  cleanedUp: Promise<void>;
};

/**
 * Opens the database, then finishes what an interrupted run had recorded.
 * Nothing else is cleaned up: an original with no record is left alone.
 */
export async function openJournal(services: Services): Promise<Opened> {
  const {db, files, log} = services;
  await files.prepare();
  await db.open().catch(async error => {
    if (!isDiskFull(error)) throw error;
    await discardTemp(services, TEMP_FOLDER);
    await withReserve(services, db.open);
  });
  const [removals, deleted, lost] = await Promise.all([
    db.pending.removals(),
    db.photos.deleted(),
    isLost(services),
    discardTemp(services, TEMP_FOLDER),
  ]);
  if (lost) throw new JournalError('journalLost');
  // A full disk can fail these writes, and must not lock anyone out of reading.
  const quietly = log.catcher('launch clean-up');
  const [purged] = await Promise.all([
    deleted.length > 0
      ? dropDeleted(
          services,
          deleted.map(({id}) => id),
        ).catch(quietly)
      : [],
    services.imaging.clearLeftovers().catch(quietly),
    finishValues(services).catch(quietly),
  ]);
  return {
    interrupted: removals.includes(RESTORE_UNDER_WAY),
    cleanedUp: finishRemovals(services, removals.concat(purged ?? [])),
  };
}
