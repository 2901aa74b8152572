import {restoredText} from '@/rules/backup/restorePlan';
import {pickBackupFile} from '@/services/backup/backupFile';
import {services} from '@/services/device';
import {restoreOverBadJournal} from '@/tasks/backup/rescue';
import {restore} from '@/tasks/backup/restore';
import {unpackBackup} from '@/tasks/backup/unpackBackup';
import {discardTemp} from '@/tasks/shell/storage';
import type {RestoreMode, UnpackedBackup} from '@/types/backup';
import type {FileReader} from '@/types/files';
import type {JobControl} from '@/types/services';

import {createJob, isRunning} from './jobs';
import {changeJournal} from './journalStore';
import {syncPremium} from './premiumStore';
import {announce, announceError} from './toastStore';

/** Unpacks a chosen backup. The unpacked files last as long as its result. */
export const checkJob = createJob<UnpackedBackup>({
  name: 'check backup',
  long: true,
  discard: backup => void discardTemp(services, backup.folder),
});
export const restoreJob = createJob<void>({name: 'restore', long: true});

const restoring = (): boolean => isRunning(restoreJob.state.getState());

/** Stops a check and frees its files. A restore that has begun runs to its end. */
export function abandonRestore(): void {
  if (restoring()) return;
  checkJob.clear();
  restoreJob.clear();
}

async function check(
  file: FileReader,
  control: JobControl,
): Promise<UnpackedBackup> {
  // A subscriber's new phone has no cache, and the tier decides what stays active.
  const storeAsked = syncPremium().catch(announceError);
  try {
    const backup = await unpackBackup(services, file, control);
    await storeAsked;
    return backup;
  } finally {
    await file.close().catch(services.log.catcher('close backup'));
  }
}

/** Opens the picker at once: a browser allows that only during the tap. */
export function chooseBackup(onChosen?: () => void): void {
  if (restoring()) return onChosen?.();
  pickBackupFile()
    .then(file => {
      if (!file) return;
      abandonRestore();
      void checkJob.run(control => check(file, control));
      onChosen?.();
    })
    .catch(announceError);
}

/** Resolves to whether the backup is now in the journal. */
export async function applyRestore(
  mode: RestoreMode | 'rescue',
): Promise<boolean> {
  const backup = checkJob.state.getState().result;
  if (!backup) return false;
  const ending = await restoreJob.run(async () => {
    const result = await (
      mode === 'rescue'
        ? restoreOverBadJournal(services, backup)
        : changeJournal(() => restore(services, backup, mode))
    ).finally(checkJob.clear);
    announce(restoredText(result));
  });
  return ending?.phase === 'done';
}
