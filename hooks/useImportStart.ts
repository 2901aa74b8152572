import {router} from 'expo-router';

import {gallery} from '@/services/photoPicker';
import {startImport, useImportStore} from '@/store/importStore';
import {
  announceError,
  dismissToast,
  showToast,
  useToastStore,
} from '@/store/toastStore';
import {counted} from '@/utils/text';

const ADD_MORE = 'Add more';
const RESULT_SHOWN_MS = 8000;

function dismissResult(): void {
  for (const {id, action} of useToastStore.getState().toasts) {
    if (action?.label === ADD_MORE) dismissToast(id);
  }
}

async function pickInto(projectId: string): Promise<void> {
  const files = await gallery.pick();
  const {phase} = useImportStore.getState();
  if (files.length === 0 || phase === 'working' || phase === 'stopping') return;
  dismissResult();
  startImport(projectId, files, added =>
    showToast(
      {
        role: 'status',
        onlyAt: `/project/${projectId}`,
        text: `Added ${counted(added, 'photo')}`,
        action: {label: ADD_MORE, run: () => openPicker(projectId)},
      },
      RESULT_SHOWN_MS,
    ),
  );
  router.navigate(`/project/${projectId}/import`);
}

function openPicker(projectId: string): void {
  pickInto(projectId).catch(announceError);
}

/** Opens the picker at once: a browser allows that only during the tap. */
export function useImportStart(projectId: string): () => void {
  return () => openPicker(projectId);
}
