import {
  deletePhotos,
  purgePhotos,
  undoDeletes,
} from '@/tasks/photo/deletePhoto';
import type {ImportOutcome} from '@/types/import';
import {counted} from '@/utils/text';

import {changeSeries, useJournalStore} from './journalStore';
import {announce, dismissToasts, offerUndo} from './toastStore';

const IMPORT_TOAST = 'importResult';

let stopWatching: (() => void) | undefined;

export function dismissImportToast(): void {
  stopWatching?.();
  dismissToasts(IMPORT_TOAST);
}

/** It has an Undo of its own, as it stands beside "Add more" and may be hit by accident. */
async function undoImport(projectId: string, ids: string[]): Promise<void> {
  await changeSeries([projectId], s => deletePhotos(s, ids));
  offerUndo({
    kind: 'importUndone',
    count: ids.length,
    text: count => `Took ${counted(count, 'photo')} back out`,
    undo: () => changeSeries([projectId], s => undoDeletes(s, ids)),
    commit: () => changeSeries([projectId], s => purgePhotos(s, ids)),
  });
}

export function announceImport(
  projectId: string,
  {added, mended}: ImportOutcome,
  addMore: () => void,
): void {
  const mendedText = `Mended ${counted(mended, 'photo')}`;
  if (added.length === 0) {
    return announce(mended > 0 ? mendedText : 'Nothing was added');
  }
  const isActive = (): boolean =>
    useJournalStore
      .getState()
      .projects.some(({id, status}) => id === projectId && status === 'active');
  dismissImportToast();
  offerUndo({
    kind: IMPORT_TOAST,
    onlyAt: `/project/${projectId}`,
    count: added.length,
    text: count =>
      `Added ${counted(count, 'photo')}${mended > 0 ? `. ${mendedText}` : ''}`,
    actions: isActive() ? [{label: 'Add more', run: addMore}] : [],
    undo: () => undoImport(projectId, added),
  });
  stopWatching = useJournalStore.subscribe(() => {
    if (!isActive()) dismissImportToast();
  });
}
