import {
  BACKUP_MAX_PHOTOS,
  BACKUP_MAX_PROJECTS,
  MANIFEST_VERSION,
  RESERVED_ID,
} from '@/constants/backup';
import {wallTimeOf} from '@/rules/photo/days';
import type {BackupContents, JournalRecords, ListedPhoto} from '@/types/backup';
import type {Project} from '@/types/records';
import type {Bytes} from '@/types/services';
import type {Instant, WallTime} from '@/types/time';
import {dateText} from '@/utils/dateText';
import {JournalError} from '@/utils/errors';
import {clamp} from '@/utils/numbers';
import {wallMs} from '@/utils/wallTime';

/** A day inside the years of four digits, which leaves room for any offset. */
const WRITABLE = ['0000-01-02T00:00Z', '9999-12-31T00:00Z'].map(Date.parse) as [
  Instant,
  Instant,
];

export function writableInstant(instant: Instant): Instant {
  return clamp(Number(instant) || 0, ...WRITABLE);
}

const iso = (instant: Instant): string =>
  new Date(writableInstant(instant)).toISOString();

export function requireWithinLimits({
  projects,
  photos,
}: Record<'projects' | 'photos', unknown[]>): void {
  if (
    projects.length > BACKUP_MAX_PROJECTS ||
    photos.length > BACKUP_MAX_PHOTOS
  ) {
    throw new JournalError('tooManyRecords');
  }
}

/** Gives a project whose id no address can reach another, the same one each time. */
export function withoutReservedId(
  contents: BackupContents<ListedPhoto>,
): BackupContents<ListedPhoto> {
  const ids = new Set(contents.projects.map(({id}) => id));
  if (!ids.has(RESERVED_ID)) return contents;
  let number = 1;
  while (ids.has(`${RESERVED_ID}-${number}`)) number++;
  const renamed = (id: string): string =>
    id === RESERVED_ID ? `${RESERVED_ID}-${number}` : id;
  const moved = <T extends {projectId: string}>(record: T): T => ({
    ...record,
    projectId: renamed(record.projectId),
  });
  return {
    ...contents,
    projects: contents.projects.map(each => ({...each, id: renamed(each.id)})),
    photos: contents.photos.map(moved),
    comparisons: contents.comparisons.map(moved),
  };
}

/** Clears covers and compared sides that point at a photo that is not in their project. */
export function withoutLooseEnds<Contents extends JournalRecords<ListedPhoto>>(
  contents: Contents,
): Contents {
  const owners = new Map<string | null, string>(
    contents.photos.map(photo => [photo.id, photo.projectId]),
  );
  const own = (id: string | null, projectId: string): string | null =>
    owners.get(id) === projectId ? id : null;
  const projectIds = new Set(contents.projects.map(({id}) => id));
  return {
    ...contents,
    projects: contents.projects.map(project => ({
      ...project,
      coverPhotoId: own(project.coverPhotoId, project.id),
    })),
    comparisons: contents.comparisons
      .filter(({projectId}) => projectIds.has(projectId))
      .map(each => ({
        ...each,
        photoAId: own(each.photoAId, each.projectId),
        photoBId: own(each.photoBId, each.projectId),
      })),
  };
}

export function manifestOf(contents: BackupContents): Bytes {
  const {exportedAt, projects, photos, comparisons, settings} =
    withoutLooseEnds(contents);
  const text = JSON.stringify({
    version: MANIFEST_VERSION,
    exportedAt: iso(exportedAt),
    projects: projects.map(project => ({
      ...project,
      createdAt: iso(project.createdAt),
      updatedAt: iso(project.updatedAt),
    })),
    photos: photos.map(photo => ({
      ...photo,
      takenAt: iso(photo.takenAt),
      createdAt: iso(photo.createdAt),
    })),
    comparisons: comparisons.map(comparison => ({
      ...comparison,
      createdAt: iso(comparison.createdAt),
    })),
    settings,
  });
  return new TextEncoder().encode(text);
}

/** Names photos as "Beard, 15 Mar 2026". */
export function photoNamer(
  projects: Project[],
): (photo: ListedPhoto) => string {
  const names = new Map(projects.map(({id, name}) => [id, name]));
  return photo =>
    `${names.get(photo.projectId)}, ${dateText(wallTimeOf(photo))}`;
}

/** "2026-03-15-0930" */
export function stampOf(time: WallTime): string {
  return iso(wallMs(time)).slice(0, 16).replace('T', '-').replace(':', '');
}
