import {COPY_EDGE_PX} from '@/constants/limits';
import type {Photo} from '@/types/records';

export type CopyKind = keyof typeof COPY_EDGE_PX;

/** Largest first. */
export const COPY_KINDS: CopyKind[] = ['screen', 'thumb'];

export const PHOTOS_FOLDER = 'photos';

/** Holds a second copy of the records. */
export const RECORDS_FOLDER = 'records';

export function recordsFolder(projectId: string): string {
  return `${RECORDS_FOLDER}/${projectId}`;
}

/** Emptied at each launch. */
export const TEMP_FOLDER = 'tmp';

export function originalPath(projectId: string, photoId: string): string {
  return `${PHOTOS_FOLDER}/${projectId}/${photoId}.jpg`;
}

/** Copies mirror the originals' tree, so this maps folders as well as files. */
export function copyPath(path: string, kind: CopyKind): string {
  return `copies/${COPY_EDGE_PX[kind]}/${path}`;
}

/** Holds a photo's turned copies and outlines. Like `copyPath`, it maps folders too. */
export function turnedCopies(path: string): string {
  return `copies/turned/${path}`;
}

/** Each turn has paths of its own, so that no cache shows another. */
export function copyOf(
  {fileUri, quarterTurns}: Pick<Photo, 'fileUri' | 'quarterTurns'>,
  kind: CopyKind,
): string {
  return quarterTurns
    ? `${turnedCopies(fileUri)}/${COPY_EDGE_PX[kind]}-${quarterTurns}.jpg`
    : copyPath(fileUri, kind);
}

export function outlineOf({
  fileUri,
  quarterTurns,
}: Pick<Photo, 'fileUri' | 'quarterTurns'>): string {
  return `${turnedCopies(fileUri)}/outline-${quarterTurns}.png`;
}

export function tempPath(jobId: string, name: string): string {
  return `${TEMP_FOLDER}/${jobId}/${name}`;
}

export function isJobFolder(folder: string): boolean {
  return (
    folderOf(folder) === TEMP_FOLDER && /^[\da-f-]{36}$/.test(nameOf(folder))
  );
}

export function folderOf(path: string): string {
  return path.slice(0, Math.max(0, path.lastIndexOf('/')));
}

export function nameOf(path: string): string {
  return path.slice(path.lastIndexOf('/') + 1);
}

export function timelapseKey(projectId: string): string {
  return `timelapse:${projectId}`;
}
