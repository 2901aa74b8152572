import {UNDO_MS} from '@/constants/limits';
import {deletePhoto, purgePhoto, undoDelete} from '@/tasks/deletePhoto';

import {changeJournal} from './journalStore';
import {announceError, showToast} from './toastStore';

/** The timer lives here, not in a screen, so Undo survives leaving the viewer. */
export async function deleteWithUndo(
  photoId: string,
  label: string,
): Promise<void> {
  await changeJournal(services => deletePhoto(services, photoId));
  const finish = (task: typeof purgePhoto): void => {
    clearTimeout(timer);
    changeJournal(services => task(services, photoId)).catch(announceError);
  };
  showToast(
    {
      text: `${label} deleted`,
      role: 'status',
      action: {label: 'Undo', run: () => finish(undoDelete)},
    },
    UNDO_MS,
  );
  const timer = setTimeout(() => finish(purgePhoto), UNDO_MS);
}
