import {router, useFocusEffect} from 'expo-router';
import {useCallback, useState} from 'react';

import {IMPORT_TOAST, useImportStart} from '@/hooks/import/useImportStart';
import {dismissToasts} from '@/store/toastStore';
import type {ProjectSummary} from '@/types/records';

import type {ProjectActions} from './useProjectActions';

type AddPhotos = {
  camera(): void;
  import(): void;
  /** Props for the sheet that offers to restore a project in Memories. */
  offer: {onRestore(): void; onClose(): void} | null;
};

export function useAddPhotos(
  project: ProjectSummary,
  actions: ProjectActions,
): AddPhotos {
  const startImport = useImportStart(project.id);
  const [waiting, setWaiting] = useState<{go(): void} | null>(null);
  // "Add more" makes sense only on the project's own screen.
  useFocusEffect(useCallback(() => () => dismissToasts(IMPORT_TOAST), []));
  const onClose = (): void => setWaiting(null);
  const whenActive = (go: () => void) => (): void =>
    project.status === 'active' ? go() : setWaiting({go});
  return {
    camera: whenActive(() => router.navigate(`/project/${project.id}/camera`)),
    import: whenActive(startImport),
    offer: waiting && {
      onClose,
      onRestore() {
        onClose();
        actions.restoreToActive(project, waiting.go);
      },
    },
  };
}
