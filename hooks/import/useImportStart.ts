import {router} from 'expo-router';

import {services} from '@/services/device';
import {importInto} from '@/store/importStore';
import {announceError, dismissToasts, showToast} from '@/store/toastStore';
import {counted} from '@/utils/text';

const IMPORT_TOAST = 'importResult';

async function pickInto(projectId: string): Promise<void> {
  const files = await services.picker.pick();
  if (files.length === 0) return;
  dismissToasts(IMPORT_TOAST);
  importInto(projectId).add(files, added =>
    showToast({
      role: 'status',
      kind: IMPORT_TOAST,
      onlyAt: `/project/${projectId}`,
      text: `Added ${counted(added, 'photo')}`,
      actions: [{label: 'Add more', run: () => openPicker(projectId)}],
    }),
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
