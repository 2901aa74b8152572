import type {CompareChoice, Pair} from '@/types/compare';
import type {Photo, ProjectSummary} from '@/types/records';
import type {Services} from '@/types/services';
import {JournalError} from '@/utils/errors';

/** The kept comparison, else the first and latest photo. Null with fewer than two. */
export async function openComparison(
  {db}: Services,
  {id, first, latest, photoCount}: ProjectSummary,
): Promise<CompareChoice | null> {
  if (!first || !latest || photoCount < 2) return null;
  const kept = await db.comparisons.get(id);
  const chosenA = kept?.photoAId ? await db.photos.get(kept.photoAId) : null;
  const chosenB = kept?.photoBId ? await db.photos.get(kept.photoBId) : null;
  const distinct = (chosenA ?? first).id !== (chosenB ?? latest).id;
  const a = (distinct && chosenA) || first;
  const b = (distinct && chosenB) || latest;
  return {
    photos: {a, b},
    places: {a: await db.photos.position(a), b: await db.photos.position(b)},
    mode: kept?.mode ?? 'slider',
    labelStyle: kept?.labelStyle ?? 'days',
  };
}

export async function movedTo(
  {db}: Services,
  choice: CompareChoice,
  places: Pair<number>,
): Promise<CompareChoice> {
  const photoAt = async (place: number): Promise<Photo> => {
    const [photo] = await db.photos.page(choice.photos.a.projectId, place, 1);
    if (!photo) throw new JournalError('photoGone');
    return photo;
  };
  const photos = {a: await photoAt(places.a), b: await photoAt(places.b)};
  return {...choice, photos, places};
}

export async function keepComparison(
  {db, clock, newId}: Services,
  {photos, mode, labelStyle}: CompareChoice,
): Promise<void> {
  const {projectId} = photos.a;
  const kept = await db.comparisons.get(projectId);
  await db.comparisons.put({
    id: kept?.id ?? newId(),
    projectId,
    photoAId: photos.a.id,
    photoBId: photos.b.id,
    mode,
    labelStyle,
    createdAt: kept?.createdAt ?? clock.now(),
  });
}
