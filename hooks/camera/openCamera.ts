import {router} from 'expo-router';

import {preloadPhoto} from '@/hooks/photo/usePhotoUri';
import {warmCamera} from '@/services/camera/preview';
import {changeDetails} from '@/store/journalStore';
import {changeCamera} from '@/tasks/camera/settings';
import type {Photo, ProjectSummary} from '@/types/records';

/** Opens an active project's camera over whatever is on show. */
export function openCamera(project: ProjectSummary): void {
  const {id, camera} = project;
  const ghost = camera.ghost === 'chosen' ? null : project[camera.ghost];
  if (ghost) preloadPhoto(ghost, 'screen');
  warmCamera(camera.lens, () => router.navigate(`/project/${id}/camera`));
}

/** Makes a photo its project's ghost, and a third choice beside First and Latest. */
export function chooseGhost({id, projectId}: Photo): Promise<void> {
  return changeDetails(projectId, services =>
    changeCamera(services, projectId, {ghost: 'chosen', ghostPhotoId: id}),
  );
}
