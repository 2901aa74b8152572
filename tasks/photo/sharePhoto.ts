import {withCaptureDate} from '@/rules/formats/captureDate';
import {dayNumber} from '@/rules/photo/days';
import {tempPath} from '@/rules/photo/paths';
import type {Photo, ProjectSummary} from '@/types/records';
import type {Services} from '@/types/services';
import {safeFileName} from '@/utils/text';

/** Writes a temporary copy with its date and without its location. */
export async function copyForSharing(
  services: Services,
  project: ProjectSummary,
  photo: Photo,
): Promise<string> {
  const original = await services.files.read(photo.fileUri);
  const day = dayNumber(photo, project.first ?? photo);
  const path = tempPath(
    services.newId(),
    safeFileName(project.name, `day ${day}`, 'jpg'),
  );
  await services.files.write(
    path,
    withCaptureDate(original, photo, photo.quarterTurns),
  );
  return path;
}
