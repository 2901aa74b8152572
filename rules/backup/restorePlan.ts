import {UNKNOWN_SHA256} from '@/constants/backup';
import {turnedSize} from '@/rules/formats/orientation';
import {type Allowance, freeSlots} from '@/rules/paywall/tiers';
import {byHomeOrder} from '@/rules/project/projects';
import type {ActiveRoom, BackupContents, RestoreMode} from '@/types/backup';
import type {Photo, Project} from '@/types/records';

/** Those of a backup's active projects that would be newly active here, and the room for them. */
export function roomForActive(
  backup: Pick<BackupContents, 'projects' | 'photos'>,
  here: Project[],
  mode: RestoreMode,
  allowance: Allowance,
): ActiveRoom {
  const isActive = ({status}: Project): boolean => status === 'active';
  const idsOf = (projects: Project[]) => new Set(projects.map(({id}) => id));
  const activeHere = idsOf(here.filter(isActive));
  const settled = mode === 'merge' ? idsOf(here) : activeHere;
  const incoming = backup.projects.filter(isActive);
  const taken =
    mode === 'merge'
      ? activeHere.size
      : incoming.filter(({id}) => activeHere.has(id)).length;

  const latest = new Map<string, Photo>();
  for (const photo of backup.photos) {
    const other = latest.get(photo.projectId);
    if (!other || photo.takenAt > other.takenAt)
      latest.set(photo.projectId, photo);
  }
  return {
    slots: freeSlots(allowance, taken),
    candidates: incoming
      .filter(({id}) => !settled.has(id))
      .map(project => ({...project, latest: latest.get(project.id) ?? null}))
      .sort(byHomeOrder)
      .map(({id, name}) => ({id, name})),
  };
}

/** Without a choice, or where all fit, pinned and recent projects stay active. */
export function boundForMemories(
  {slots, candidates}: ActiveRoom,
  chosen?: string[],
): ActiveRoom['candidates'] {
  const wished =
    chosen && candidates.length > slots
      ? candidates.filter(({id}) => chosen.includes(id))
      : candidates;
  const staying = new Set(wished.slice(0, slots));
  return candidates.filter(each => !staying.has(each));
}

export function withinRoom<P extends Project>(
  projects: P[],
  room: ActiveRoom,
  chosen?: string[],
): P[] {
  const moved = new Set(boundForMemories(room, chosen).map(({id}) => id));
  return projects.map(each =>
    moved.has(each.id) ? {...each, status: 'memory'} : each,
  );
}

/** For each of a backup's photos that is here, by id or by its bytes in that project, the one here. */
export function twinsHere(photos: Photo[], here: Photo[]): Map<string, Photo> {
  const keysOf = ({id, projectId, sha256, sourceSha256}: Photo): string[] => [
    id,
    `${projectId} ${sha256}`,
    `${projectId} ${sourceSha256}`,
  ];
  const byKey = new Map(
    here.flatMap(photo => keysOf(photo).map(key => [key, photo] as const)),
  );
  const twins = new Map<string, Photo>();
  for (const photo of photos) {
    const twin = keysOf(photo)
      .map(key => byKey.get(key))
      .find(Boolean);
    if (twin) twins.set(photo.id, twin);
  }
  return twins;
}

/** An id alone does not show that two photos are one, unless nothing more is known. */
export function canMend(twin: Photo, good: Photo): boolean {
  return (
    [good.sha256, UNKNOWN_SHA256].includes(twin.sha256) ||
    twin.sourceSha256 === good.sourceSha256
  );
}

/** What changes in a record when its file gives way to a good one. */
export function mendedBy(twin: Photo, good: Photo): Partial<Photo> {
  const {fileUri, byteSize, sha256, crc32, sourceSha256} = good;
  const {width, height} = turnedSize(
    good,
    twin.quarterTurns + good.quarterTurns,
  );
  return {fileUri, byteSize, sha256, crc32, sourceSha256, width, height};
}
