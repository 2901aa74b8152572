import type {
  RebuildResult,
  RestorePreview,
  RestoreResult,
} from '@/types/backup';
import {nameList} from '@/utils/nameList';
import {counted} from '@/utils/text';

const sentences = (...parts: (string | false)[]): string => {
  const [headline, ...rest] = parts.filter(Boolean);
  return rest.length > 0 ? `${headline}. ${rest.join(' ')}` : String(headline);
};

export function mergeText({newProjects, newPhotos}: RestorePreview): string {
  const adds =
    newProjects + newPhotos === 0
      ? 'Adds nothing: all of this backup is already here.'
      : `Adds ${counted(newProjects, 'project')} and ${counted(newPhotos, 'photo')}.`;
  return `${adds} What is here stays, and a photo that is damaged here is mended.`;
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
  const removes =
    lost.length > 0
      ? `Removes what is not in this backup: ${lost.join(' and ')}.`
      : 'No photo is removed.';
  return `${removes} Names, notes and dates go back to what the backup has.`;
}

const noRoomText = (count: number): string | false =>
  count > 0 &&
  `The free plan has no room for ${counted(count, 'project')}: see Memories.`;

export function leftOutText(count: number): string {
  return `Left out ${counted(count, 'photo')} that the backup could not give.`;
}

export function restoredText(
  result: RestoreResult & {rebuilt?: boolean},
): string {
  const {projects, addedProjects, addedPhotos, mended, leftOut} = result;
  return sentences(
    `Restored ${counted(projects, 'project')}`,
    noRoomText(result.toMemories),
    mended > 0 && `Mended ${counted(mended, 'photo')}.`,
    leftOut > 0 && leftOutText(leftOut),
    result.rebuilt
      ? 'The photos that were on this device are in the journal too.'
      : projects > 0 &&
          addedProjects + addedPhotos + mended + leftOut === 0 &&
          'Everything was already here.',
  );
}

export function rebuiltText({
  projects,
  photos,
  guessed,
  toMemories,
}: RebuildResult): string {
  return sentences(
    `Rebuilt your journal: ${counted(projects, 'project')}, ${counted(photos, 'photo')}`,
    guessed > 0 &&
      `${counted(guessed, 'photo')} had no record, and took the date in the file.`,
    noRoomText(toMemories),
  );
}

/** "86 photos are in no backup" */
export function atRiskText(count: number): string {
  return `${counted(count, 'photo')} ${count === 1 ? 'is' : 'are'} in no backup`;
}
