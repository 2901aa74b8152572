import {
  deletePhotos,
  purgePhotos,
  undoDeletes,
} from '@/tasks/photo/deletePhoto';
import {counted} from '@/utils/text';

import {changeSeries} from './journalStore';
import {offerUndo} from './toastStore';

/** The Undo lives in its toast, so it survives leaving the screen. `label` names a single photo. */
export async function deleteWithUndo(
  projectId: string,
  ids: string[],
  label?: string,
): Promise<void> {
  await changeSeries([projectId], s => deletePhotos(s, ids));
  offerUndo({
    kind: 'deletion',
    count: ids.length,
    text: count =>
      `${(count === 1 && label) || counted(count, 'photo')} deleted`,
    undo: () => changeSeries([projectId], s => undoDeletes(s, ids)),
    commit: () => changeSeries([projectId], s => purgePhotos(s, ids)),
  });
}
