import {MANIFEST_VERSION} from '@/constants/backup';
import {wallTimeOf} from '@/rules/photo/days';
import {originalPath} from '@/rules/photo/paths';
import type {BackupContents, ListedPhoto} from '@/types/backup';
import type {Project} from '@/types/records';
import type {Instant, WallTime} from '@/types/time';
import {dateText} from '@/utils/dateText';
import {wallMs} from '@/utils/wallTime';

const iso = (instant: Instant): string => new Date(instant).toISOString();

/** Clears covers and compared sides that point at a photo that is not in their project. */
export function withoutLooseEnds<P extends ListedPhoto>(
  contents: BackupContents<P>,
): BackupContents<P> {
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

export function manifestText(contents: BackupContents): string {
  const {exportedAt, projects, photos, comparisons} =
    withoutLooseEnds(contents);
  return JSON.stringify({
    version: MANIFEST_VERSION,
    exportedAt: iso(exportedAt),
    projects: projects.map(project => ({
      ...project,
      createdAt: iso(project.createdAt),
      updatedAt: iso(project.updatedAt),
    })),
    photos: photos.map(photo => ({
      ...photo,
      fileUri: originalPath(photo.projectId, photo.id),
      takenAt: iso(photo.takenAt),
      createdAt: iso(photo.createdAt),
    })),
    comparisons: comparisons.map(comparison => ({
      ...comparison,
      createdAt: iso(comparison.createdAt),
    })),
  });
}

/** "Beard, 15 Mar 2026" */
export function photoName(photo: ListedPhoto, projects: Project[]): string {
  const project = projects.find(({id}) => id === photo.projectId);
  return `${project?.name}, ${dateText(wallTimeOf(photo))}`;
}

/** "progress-backup-2026-03-15-0930.zip" */
export function zipName(kind: 'backup' | 'photos', time: WallTime): string {
  const stamp = iso(wallMs(time))
    .slice(0, 16)
    .replace('T', '-')
    .replace(':', '');
  return `progress-${kind}-${stamp}.zip`;
}
