import type {CameraSettings} from '@/types/camera';
import type {Services} from '@/types/services';

/** Changes some of a project's camera settings, and leaves the rest as stored. */
export function changeCamera(
  {db, clock}: Services,
  projectId: string,
  changes: Partial<CameraSettings>,
): Promise<void> {
  return db.transaction(async tx => {
    const project = await tx.projects.get(projectId);
    if (!project) return;
    await tx.projects.update(projectId, {
      camera: {...project.camera, ...changes},
      updatedAt: clock.now(),
    });
  });
}
