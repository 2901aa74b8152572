import {restoredSwitches} from '@/rules/backup/switches';
import {
  readSettings,
  readValue,
  writeValue,
} from '@/tasks/settings/storedValues';
import {SETTINGS_CHANGES_KEY} from '@/tasks/shell/pendingWork';
import type {RestoreMode, UnpackedBackup} from '@/types/backup';
import type {Records} from '@/types/database';
import type {Photo} from '@/types/records';
import type {Services} from '@/types/services';
import type {Instant} from '@/types/time';

/**
 * Photos added after this moment are in no backup. It is kept apart from "Last
 * backup", which a merged backup moves without holding the photos that were here.
 */
export const COVERAGE_KEY = 'backedUpUntil';

export async function backedUpUntil(services: Services): Promise<Instant> {
  const {lastBackupAt} = await readSettings(services);
  return (await readValue(services, COVERAGE_KEY, {at: lastBackupAt ?? -1})).at;
}

export function noteBackedUp(services: Services, at: Instant): Promise<void> {
  return writeValue(services, COVERAGE_KEY, {at});
}

export async function photosAtRisk(services: Services): Promise<number> {
  return services.db.photos.countAddedAfter(await backedUpUntil(services));
}

/** Records the switches and dates that a restore brings. `onlyHere` stay and are not in the backup. */
export async function recordStanding(
  services: Services,
  tx: Records,
  {
    backup,
    mode,
    onlyHere,
  }: {backup: UnpackedBackup; mode: RestoreMode; onlyHere: Photo[]},
): Promise<void> {
  const here = await readSettings(services);
  const changes = restoredSwitches(here, backup.settings ?? {}, mode);
  let at = await backedUpUntil(services);
  // A damaged backup is not one to rely on.
  if (backup.leftOut === 0) {
    const made = Math.min(backup.exportedAt, services.clock.now());
    changes.lastBackupAt = Math.max(made, here.lastBackupAt ?? made);
    const covered = at;
    at = onlyHere
      .filter(({createdAt}) => createdAt > covered)
      .reduce(
        (least, {createdAt}) => Math.min(least, createdAt - 1),
        Math.max(covered, made),
      );
  }
  await tx.pending.addValue(COVERAGE_KEY, JSON.stringify({at}));
  await tx.pending.addValue(SETTINGS_CHANGES_KEY, JSON.stringify(changes));
}
