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
 * In no backup are the photos added after `at`, and those added at the `loose`
 * moments: they were here when a later backup without them was merged. It is kept
 * apart from "Last backup", which that merge moves.
 */
type Coverage = {at: Instant; loose: Instant[]};

const COVERAGE_KEY = 'backedUpUntil';

async function readCoverage(services: Services): Promise<Coverage> {
  const {lastBackupAt} = await readSettings(services);
  return readValue<Coverage>(services, COVERAGE_KEY, {
    at: lastBackupAt ?? -1,
    loose: [],
  });
}

export function noteBackedUp(services: Services, at: Instant): Promise<void> {
  return writeValue(services, COVERAGE_KEY, {at});
}

export async function photosAtRisk(services: Services): Promise<number> {
  const {at, loose} = await readCoverage(services);
  return services.db.photos.countAdded(at, loose);
}

function coveredBy(
  made: Instant,
  before: Coverage,
  onlyHere: Photo[],
): Coverage {
  const at = Math.max(before.at, made);
  const wasLoose = new Set(before.loose);
  const loose = onlyHere
    .map(({createdAt}) => createdAt)
    .filter(added => wasLoose.has(added) || (added > before.at && added <= at));
  return {at, loose};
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
  let coverage = await readCoverage(services);
  // A damaged backup is not one to rely on.
  if (backup.leftOut === 0) {
    const made = Math.min(backup.exportedAt, services.clock.now());
    changes.lastBackupAt = Math.max(made, here.lastBackupAt ?? made);
    coverage = coveredBy(made, coverage, onlyHere);
  }
  await tx.pending.addValue(COVERAGE_KEY, JSON.stringify(coverage));
  await tx.pending.addValue(SETTINGS_CHANGES_KEY, JSON.stringify(changes));
}
