import {router} from 'expo-router';

import {warmCamera} from '@/services/camera/preview';
import {changeDetails} from '@/store/journalStore';
import {changeCamera} from '@/tasks/camera/settings';
import type {Photo, Project} from '@/types/records';

/** Opens an active project's camera over whatever is on show. */
export function openCamera({id, camera}: Project): void {
  warmCamera(camera.lens);
  router.navigate(`/project/${id}/camera`);
}

/** Makes a photo its project's ghost, and a third choice beside First and Latest. */
export function chooseGhost({id, projectId}: Photo): Promise<void> {
  return changeDetails(projectId, services =>
    changeCamera(services, projectId, {ghost: 'chosen', ghostPhotoId: id}),
  );
}
