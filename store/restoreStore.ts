import {create} from 'zustand';

import {restoredText} from '@/rules/restorePlan';
import {pickBackupFile} from '@/services/backupFile';
import {backupServices as services} from '@/services/backupServices';
import {stayAwake} from '@/services/cues';
import {restoreOverBadJournal} from '@/tasks/rescue';
import {restore} from '@/tasks/restore';
import {unpackBackup} from '@/tasks/unpackBackup';
import {discardTemp} from '@/tasks/writeZip';
import type {RestoreMode, UnpackedBackup} from '@/types/backup';
import type {FileReader} from '@/types/services';
import {describeError, stopIfCancelled} from '@/utils/errors';

import {changeJournal} from './journalStore';
import {syncPremium} from './premiumStore';
import {announce, announceError} from './toastStore';

export type RestoreState =
  | {phase: 'idle'}
  | {phase: 'checking'; done: number; total: number}
  | {phase: 'ready'; backup: UnpackedBackup}
  | {phase: 'restoring'}
  | {phase: 'failed'; error: string};

export const useRestoreStore = create<RestoreState>(() => ({phase: 'idle'}));

const show = (state: RestoreState): void =>
  useRestoreStore.setState(state, true);

let checking: AbortController | undefined;

/** Stops a check and frees its files. A restore that has begun runs to its end. */
export function abandonRestore(): void {
  const state = useRestoreStore.getState();
  if (state.phase === 'restoring') return;
  checking?.abort();
  if (state.phase === 'ready') void discardTemp(services, state.backup.folder);
  show({phase: 'idle'});
}

async function check(file: FileReader): Promise<void> {
  abandonRestore();
  const {signal} = (checking = new AbortController());
  const letSleep = stayAwake(services.newId());
  show({phase: 'checking', done: 0, total: 0});
  // A subscriber's new phone has no cache, and the tier decides what stays active.
  const storeAsked = syncPremium().catch(announceError);
  let backup: UnpackedBackup | undefined;
  try {
    backup = await unpackBackup(services, file, {
      signal,
      onProgress(done, total) {
        if (!signal.aborted) show({phase: 'checking', done, total});
      },
    });
    await storeAsked;
    stopIfCancelled(signal);
    show({phase: 'ready', backup});
  } catch (error) {
    if (backup) await discardTemp(services, backup.folder);
    if (signal.aborted) return;
    const cause = describeError(error);
    show({phase: 'failed', error: `${cause} Nothing was changed.`});
  } finally {
    letSleep();
    await file.close().catch(() => {});
  }
}

/** Opens the picker at once: a browser allows that only during the tap. */
export function chooseBackup(onChosen?: () => void): void {
  if (useRestoreStore.getState().phase === 'restoring') return onChosen?.();
  pickBackupFile()
    .then(file => {
      if (!file) return;
      void check(file);
      onChosen?.();
    })
    .catch(announceError);
}

/** Resolves to whether the backup is now in the journal. */
export async function applyRestore(
  mode: RestoreMode | 'rescue',
): Promise<boolean> {
  const state = useRestoreStore.getState();
  if (state.phase !== 'ready') return false;
  show({phase: 'restoring'});
  const letSleep = stayAwake(services.newId());
  try {
    const result = await (mode === 'rescue'
      ? restoreOverBadJournal(services, state.backup)
      : changeJournal(() => restore(services, state.backup, mode)));
    announce(restoredText(result));
    show({phase: 'idle'});
    return true;
  } catch (error) {
    show({phase: 'failed', error: describeError(error)});
    return false;
  } finally {
    letSleep();
  }
}
