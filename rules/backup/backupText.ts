import type {RestorePreview} from '@/types/backup';
import {counted, grouped} from '@/utils/text';

const NAMED = 10;

/** "Beard; Kitchen; and 3 more". Names may hold commas. */
export function nameList(names: string[]): string {
  const more = names.length - NAMED;
  const named = names.slice(0, NAMED).join('; ');
  return more > 0 ? `${named}; and ${grouped(more)} more` : named;
}

export function mergeText({newProjects, newPhotos}: RestorePreview): string {
  return newProjects + newPhotos === 0
    ? 'Nothing changes: all of this backup is already here.'
    : `Adds ${counted(newProjects, 'project')} and ${counted(newPhotos, 'photo')}. What is here stays as it is.`;
}

export function replaceText({
  lostProjects,
  lostPhotos,
}: RestorePreview): string {
  const lost = [
    lostPhotos > 0 && counted(lostPhotos, 'photo'),
    lostProjects.length > 0 &&
      `${counted(lostProjects.length, 'project')} (${nameList(lostProjects)})`,
  ].filter(Boolean);
  return lost.length > 0
    ? `Removes what is not in this backup: ${lost.join(' and ')}.`
    : 'No photo is removed. Names, notes and dates go back to what the backup has.';
}
