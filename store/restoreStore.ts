import {RESTORE_UNDER_WAY} from '@/constants/backup';
import {restoredText} from '@/rules/backup/backupText';
import {boundForMemories} from '@/rules/backup/restorePlan';
import {pickBackupFile} from '@/services/backup/backupFile';
import {services} from '@/services/device';
import {restore} from '@/tasks/backup/restore';
import {previewRestore} from '@/tasks/backup/restorePreview';
import {BadPhotos, unpackBackup} from '@/tasks/backup/unpackBackup';
import {rebuild} from '@/tasks/repair/rebuild';
import {discardTemp} from '@/tasks/shell/storage';
import type {RestoreMode, UnpackedBackup} from '@/types/backup';
import type {FileReader} from '@/types/files';

import {createJob, isRunning, type JobState} from './jobs';
import {useJournalStore} from './journalStore';
import {changePreferences} from './preferencesStore';
import {syncPremium} from './premiumStore';
import {repairJournal} from './repairStore';
import {announce, announceError, dismissToasts} from './toastStore';

/** Unpacks a chosen backup. The unpacked files last as long as its result. */
export const checkJob = createJob<UnpackedBackup>({
  name: 'check backup',
  long: true,
  discard: backup => void discardTemp(services, backup.folder),
});
export const restoreJob = createJob<void>({name: 'restore', long: true});

/** The picked file stays open after a refusal, for a rescue. */
let picked: FileReader | null = null;

const restoring = (): boolean => isRunning(restoreJob.state.getState());

const journalIsOpen = (): boolean =>
  useJournalStore.getState().status === 'ready';

function closePicked(): void {
  void picked?.close().catch(services.log.catcher('close backup'));
  picked = null;
}

/** Lets the next launch tell that a restore was cut short. */
function noteUnderWay(underWay: boolean): void {
  if (!journalIsOpen()) return;
  const {addRemovals, dropRemovals} = services.db.pending;
  void (underWay ? addRemovals : dropRemovals)([RESTORE_UNDER_WAY]).catch(
    services.log.catcher('restore note'),
  );
}

const inHand = (state: JobState<UnpackedBackup>): boolean =>
  isRunning(state) || state.result !== undefined;

checkJob.state.subscribe((now, before) => {
  if (inHand(now) !== inHand(before)) noteUnderWay(inHand(now));
});

/** Stops a check and frees its files. A restore that has begun runs to its end. */
export function abandonRestore(): void {
  if (restoring()) return;
  checkJob.clear();
  restoreJob.clear();
  closePicked();
}

async function check(file: FileReader, rescuing: boolean): Promise<void> {
  const ending = await checkJob.run(async control => {
    // A subscriber's new phone has no cache, and the tier decides what stays active.
    const storeAsked = syncPremium().catch(announceError);
    const backup = await unpackBackup(services, file, control, rescuing);
    await storeAsked;
    return backup;
  });
  if (ending && !(ending.error instanceof BadPhotos)) closePicked();
}

/** Opens the picker at once: a browser allows that only during the tap. */
export function chooseBackup(onChosen?: () => void): void {
  if (restoring()) return onChosen?.();
  pickBackupFile()
    .then(file => {
      if (!file) return;
      dismissToasts('restoreInterrupted');
      abandonRestore();
      void check((picked = file), false);
      onChosen?.();
    })
    .catch(announceError);
}

/** Resolves to whether the backup is now in the journal. One that did not open is rebuilt first. */
export async function applyRestore(
  mode: RestoreMode,
  keepActive?: string[],
): Promise<boolean> {
  const backup = checkJob.state.getState().result;
  if (!backup) return false;
  const broken = !journalIsOpen();
  const ending = await restoreJob.run(async ({onProgress}) => {
    const result = await repairJournal(async () => {
      if (broken) await rebuild(services, {onProgress}, backup);
      return restore(services, backup, mode, {keepActive, onProgress});
    }).finally(checkJob.clear);
    // The restore has changed the stored settings.
    await changePreferences({}).catch(announceError);
    announce(restoredText({...result, rebuilt: broken}));
  });
  return ending?.phase === 'done';
}

/** A journal that is not open has no preview: its projects are known only once it is rebuilt. */
async function leavesAChoice(): Promise<boolean> {
  const backup = checkJob.state.getState().result;
  if (!backup || !journalIsOpen()) return false;
  return previewRestore(services, backup).then(
    ({room}) => boundForMemories(room.merge).length > 0,
    // The preview says what failed, and offers Retry.
    () => true,
  );
}

/**
 * Merges what is intact in a backup that was refused for some of its photos. It
 * stops at the preview if a project would go to Memories.
 */
export async function rescueIntactPhotos(): Promise<boolean> {
  if (!picked) return false;
  await check(picked, true);
  return !(await leavesAChoice()) && applyRestore('merge');
}
