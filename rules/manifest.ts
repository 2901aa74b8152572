import {MANIFEST_VERSION} from '@/constants/backup';
import type {BackupContents, ListedPhoto} from '@/types/backup';
import type {Instant, Project, WallTime} from '@/types/records';
import {dateText} from '@/utils/dateText';

import {wallTimeOf} from './days';
import {originalPath} from './paths';

const iso = (instant: Instant): string => new Date(instant).toISOString();

/** Drops covers and comparisons that point at a photo that is not in their project. */
export function withoutLooseEnds<P extends ListedPhoto>(
  contents: BackupContents<P>,
): BackupContents<P> {
  const owners = new Map<string | null, string>(
    contents.photos.map(photo => [photo.id, photo.projectId]),
  );
  return {
    ...contents,
    projects: contents.projects.map(project =>
      owners.get(project.coverPhotoId) === project.id
        ? project
        : {...project, coverPhotoId: null},
    ),
    comparisons: contents.comparisons.filter(
      ({projectId, photoAId, photoBId}) =>
        [photoAId, photoBId].every(id => owners.get(id) === projectId),
    ),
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
  const stamp = iso(time).slice(0, 16).replace('T', '-').replace(':', '');
  return `progress-${kind}-${stamp}.zip`;
}
