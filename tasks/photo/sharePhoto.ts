import {withCaptureDate} from '@/rules/formats/captureDate';
import {dayNumber, epochDayOf} from '@/rules/photo/days';
import {tempPath} from '@/rules/photo/paths';
import {writeZip} from '@/tasks/backup/writeZip';
import type {Photo, ProjectSummary} from '@/types/records';
import type {Bytes, JobControl, Services} from '@/types/services';
import type {EpochDay} from '@/types/time';
import {readAhead} from '@/utils/readAhead';
import {safeFileName} from '@/utils/text';

import {readOriginal} from './originals';

/** With its date and its turn, and without its location. */
async function shareable(services: Services, photo: Photo): Promise<Bytes> {
  return withCaptureDate(
    await readOriginal(services, photo),
    photo,
    photo.quarterTurns,
  );
}

function nameFor(project: ProjectSummary, photo: Photo, repeat = 0): string {
  const day = dayNumber(photo, project.first ?? photo);
  return safeFileName(
    project.name,
    `day ${day}${repeat ? ` ${repeat + 1}` : ''}`,
    'jpg',
  );
}

/** Writes a copy in a folder of its own under tmp/. */
export async function copyForSharing(
  services: Services,
  project: ProjectSummary,
  photo: Photo,
): Promise<string> {
  const path = tempPath(services.newId(), nameFor(project, photo));
  await services.files.write(path, await shareable(services, photo));
  return path;
}

/** One photo's copy, or a ZIP of the copies of several. */
export async function fileForSharing(
  services: Services,
  project: ProjectSummary,
  photos: Photo[],
  control: JobControl,
): Promise<string> {
  if (photos.length === 1) return copyForSharing(services, project, photos[0]!);
  const onDay = new Map<EpochDay, number>();
  const {path} = await writeZip(
    services,
    {
      kind: 'photos',
      sources: photos,
      fill: add =>
        readAhead(
          photos,
          photo => shareable(services, photo),
          async (bytes, photo) => {
            const repeat = onDay.get(epochDayOf(photo)) ?? 0;
            onDay.set(epochDayOf(photo), repeat + 1);
            await add(
              nameFor(project, photo, repeat),
              bytes,
              await services.digests.crc32(bytes),
            );
          },
        ),
    },
    control,
  );
  return path;
}
