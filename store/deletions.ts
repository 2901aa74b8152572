import {
  deletePhotos,
  purgePhotos,
  undoDeletes,
} from '@/tasks/photo/deletePhoto';
import type {Photo} from '@/types/records';
import {counted} from '@/utils/text';

import {changeSeries} from './journalStore';
import {offerUndo} from './toastStore';

/** The Undo lives in its toast, not in a screen, so it survives leaving the viewer. */
export async function deleteWithUndo(
  {id, projectId}: Photo,
  label: string,
): Promise<void> {
  await changeSeries([projectId], s => deletePhotos(s, [id]));
  offerUndo({
    kind: 'deletion',
    count: 1,
    text: count => `${count === 1 ? label : counted(count, 'photo')} deleted`,
    undo: () => changeSeries([projectId], s => undoDeletes(s, [id])),
    commit: () => changeSeries([projectId], s => purgePhotos(s, [id])),
  });
}
