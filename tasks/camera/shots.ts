import {withCaptureDate} from '@/rules/formats/captureDate';
import {storePhoto} from '@/tasks/photo/storePhoto';
import type {Shot} from '@/types/camera';
import type {Capture, CaptureEdit} from '@/types/imaging';
import type {Photo} from '@/types/records';
import type {Services} from '@/types/services';

/** Gives the capture the frame's shape, zoom and handedness, leaving one file. */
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
export async function keepShot(services: Services, shot: Shot): Promise<Photo> {
  const {projectId, width, height, takenAt, utcOffsetMin} = shot;
  const jpeg = await services.imaging.readCapture(shot);
  return storePhoto(
    services,
    {
      projectId,
      width,
      height,
      takenAt,
      utcOffsetMin,
      dateSource: shot.dateSource,
      lens: shot.lens,
      pose: shot.pose,
      // By these two, a launch knows that a held shot was kept already.
      createdAt: shot.shotAt,
      sourceSha256: await services.digests.sha256(jpeg),
    },
    withCaptureDate(jpeg, shot),
  );
}
