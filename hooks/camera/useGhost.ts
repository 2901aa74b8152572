import {useRead} from '@/hooks/common/useRead';
import {services} from '@/services/device';
import type {CameraSettings} from '@/types/camera';
import type {Photo, ProjectSummary} from '@/types/records';

export type Ghost = {
  /** Null before the first photo. */
  photo: Photo | null;
  choice: CameraSettings['ghost'];
  /** The third choice, while it is still in the project. */
  chosen: Photo | null;
  /** The chosen photo is being read, and `photo` only stands in for it. */
  pending: boolean;
};

export function useGhost(
  project: ProjectSummary,
  {ghost, ghostPhotoId}: CameraSettings,
): Ghost {
  const {value, error} = useRead(
    ghostPhotoId ? ['project', project.id, 'ghost', ghostPhotoId] : null,
    () => services.db.photos.get(ghostPhotoId!),
  );
  const chosen = value?.projectId === project.id ? value : null;
  const choice = ghost === 'chosen' && !chosen ? 'first' : ghost;
  const reading = ghostPhotoId !== null && value === undefined && !error;
  return {
    photo: choice === 'chosen' ? chosen : project[choice],
    choice,
    chosen,
    pending: ghost === 'chosen' && reading,
  };
}
