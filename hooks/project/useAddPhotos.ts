import {useState} from 'react';

import {openCamera} from '@/hooks/camera/openCamera';
import {useImportStart} from '@/hooks/import/useImportStart';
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

  const onClose = (): void => setWaiting(null);
  const whenActive = (go: () => void) => (): void =>
    project.status === 'active' ? go() : setWaiting({go});
  return {
    camera: whenActive(() => openCamera(project)),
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
