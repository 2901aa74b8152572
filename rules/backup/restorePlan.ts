import {type Allowance, freeSlots} from '@/rules/paywall/tiers';
import {wallTimeOf} from '@/rules/photo/days';
import {byHomeOrder} from '@/rules/project/projects';
import type {BackupContents, RestoreMode, RestoreResult} from '@/types/backup';
import type {Photo, Project} from '@/types/records';
import {counted} from '@/utils/text';

/** The backup's active projects that the tier has no room for. */
export function boundForMemories(
  backup: BackupContents,
  here: Project[],
  mode: RestoreMode,
  allowance: Allowance,
): Project[] {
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
    if (!other || wallTimeOf(photo) > wallTimeOf(other)) {
      latest.set(photo.projectId, photo);
    }
  }
  return incoming
    .filter(({id}) => !settled.has(id))
    .map(project => ({...project, latest: latest.get(project.id) ?? null}))
    .sort(byHomeOrder)
    .slice(freeSlots(allowance, taken));
}

export function restoredText(result: RestoreResult): string {
  const {projects, addedProjects, addedPhotos, toMemories} = result;
  const headline = `Restored ${counted(projects, 'project')}`;
  if (toMemories > 0) {
    return `${headline}. The free plan has no room for ${toMemories} of them: see Memories.`;
  }
  return projects > 0 && addedProjects + addedPhotos === 0
    ? `${headline}. Everything was already here.`
    : headline;
}
