import {storePhoto} from '@/tasks/photo/storePhoto';
import type {Lens} from '@/types/camera';
import type {Capture, CaptureEdit} from '@/types/imaging';
import type {Photo} from '@/types/records';
import type {Services} from '@/types/services';
import type {Instant} from '@/types/time';

/** A picture under review: what Keep would save. */
export type Shot = Capture & {takenAt: Instant; lens: Lens};

/** Gives the capture the frame's shape and handedness, leaving one file. */
export async function frameCapture(
  {imaging}: Services,
  capture: Capture,
  edit: CaptureEdit | null,
): Promise<Capture> {
  if (!edit) return capture;
  return imaging
    .editCapture(capture, edit)
    .finally(() => imaging.discardCapture(capture));
}

/** Leaves the shot in place, so that a failed save can be tried again. */
export async function keepShot(
  services: Services,
  projectId: string,
  shot: Shot,
): Promise<Photo> {
  const {width, height, takenAt, lens} = shot;
  return storePhoto(
    services,
    {
      projectId,
      width,
      height,
      takenAt,
      utcOffsetMin: services.clock.offsetAt(takenAt),
      dateSource: 'camera',
      lens,
    },
    await services.imaging.readCapture(shot),
  );
}
