import {router} from 'expo-router';

import {services} from '@/services/device';
import {importInto} from '@/store/importStore';
import {announceImport, dismissImportToast} from '@/store/importToasts';
import {announceError, showToast} from '@/store/toastStore';
import type {PickSource} from '@/types/import';
import {codeOf, describeError} from '@/utils/errors';

/** Opens the picker at once: a browser allows that only during the tap. */
export function startImport(projectId: string, source: PickSource): void {
  const session = importInto(projectId);
  const show = (): void => router.navigate(`/project/${projectId}/import`);
  const addMore = (): void => startImport(projectId, source);
  session.picking
    .run(source, show, files => {
      dismissImportToast();
      session.add(files, outcome =>
        announceImport(projectId, outcome, addMore),
      );
      show();
    })
    .catch(error => {
      if (codeOf(error) !== 'pickFailed') return announceError(error);
      services.log.note('import', error);
      showToast({
        role: 'alert',
        text: describeError(error),
        actions: [
          {
            label: 'Pick from Files',
            run: () => startImport(projectId, 'files'),
          },
        ],
      });
    });
}

export function useImportStart(projectId: string): () => void {
  return () => startImport(projectId, 'gallery');
}
