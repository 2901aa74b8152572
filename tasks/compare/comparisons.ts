import {DAY_MS} from '@/constants/limits';
import {spansBefore, swapped} from '@/rules/compare/comparison';
import {epochDayOf, wallTimeOf} from '@/rules/photo/days';
import type {CompareChoice, Comparison, Pair, Span} from '@/types/compare';
import type {Photo, ProjectSummary} from '@/types/records';
import type {Services} from '@/types/services';
import {JournalError} from '@/utils/errors';
import {asWallTime, wallMs} from '@/utils/wallTime';

/** Photo ids from a link. Either may be absent, or name a photo that has gone. */
export type LinkedPair = Partial<Pair<string>>;

const DEFAULT_STYLE = {mode: 'slider', labelStyle: 'days'} as const;

async function photoIn(
  {db}: Services,
  projectId: string,
  id?: string | null,
): Promise<Photo | null> {
  const photo = id ? await db.photos.get(id) : null;
  return photo?.projectId === projectId ? photo : null;
}

/**
 * The linked pair, else the kept one, whose sides follow the first and the
 * latest photo unless others were picked. Null with fewer than two photos.
 */
export async function openComparison(
  services: Services,
  {id, first, latest, photoCount}: ProjectSummary,
  link: LinkedPair = {},
): Promise<CompareChoice | null> {
  if (!first || !latest || photoCount < 2) return null;
  const {db} = services;
  const kept = await db.comparisons.get(id);
  const find = (photoId?: string | null): Promise<Photo | null> =>
    photoIn(services, id, photoId);

  const linkedB = await find(link.b);
  const linked = (await find(link.a)) ?? linkedB;
  let a = linked ?? (await find(kept?.photoAId)) ?? first;
  let b = (linked ? linkedB : await find(kept?.photoBId)) ?? latest;
  if (a.id === b.id) {
    // One photo alone goes against the latest, and the latest against the first.
    [a, b] = [a.id === latest.id || !linked ? first : a, latest];
  }

  const placeOf = async (photo: Photo): Promise<number> =>
    photo.id === latest.id ? photoCount - 1 : db.photos.position(photo);
  const photos = {a, b};
  const places = {a: await placeOf(a), b: await placeOf(b)};
  return {
    ...(linked && places.a > places.b
      ? {photos: swapped(photos), places: swapped(places)}
      : {photos, places}),
    mode: (kept ?? DEFAULT_STYLE).mode,
    labelStyle: (kept ?? DEFAULT_STYLE).labelStyle,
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

/** The spans back from a photo that its series has a photo for. */
export async function findSpans({db}: Services, later: Photo): Promise<Span[]> {
  const spans: Span[] = [];
  for (const {name, days, slackDays} of spansBefore(later)) {
    const aim = wallMs(wallTimeOf(later)) - days * DAY_MS;
    const before = await db.photos.countBefore(
      later.projectId,
      asWallTime(aim),
    );
    const from = Math.max(0, before - 1);
    const [nearest] = (await db.photos.page(later.projectId, from, 2))
      .map((photo, index) => ({
        place: from + index,
        missDays: Math.abs(epochDayOf(later) - epochDayOf(photo) - days),
        missMs: Math.abs(wallMs(wallTimeOf(photo)) - aim),
      }))
      .sort((p, q) => p.missDays - q.missDays || p.missMs - q.missMs);
    if (nearest && nearest.missDays <= slackDays)
      spans.push({name, place: nearest.place});
  }
  return spans;
}

/** Changes only what is given, so that a new mode does not pin the pair. */
export async function keepComparison(
  {db, clock, newId}: Services,
  projectId: string,
  changes: Partial<Omit<Comparison, 'id' | 'projectId' | 'createdAt'>>,
): Promise<void> {
  const kept = (await db.comparisons.get(projectId)) ?? {
    id: newId(),
    projectId,
    photoAId: null,
    photoBId: null,
    ...DEFAULT_STYLE,
    createdAt: clock.now(),
  };
  await db.comparisons.put({...kept, ...changes});
}

/** A side that is at its own end of the series goes on following that end. */
export async function keepPair(
  services: Services,
  {photos, places}: CompareChoice,
): Promise<void> {
  const {projectId} = photos.a;
  const [project] = await services.db.projects.summaries([projectId]);
  await keepComparison(services, projectId, {
    photoAId: places.a === 0 ? null : photos.a.id,
    photoBId: photos.b.id === project?.latest?.id ? null : photos.b.id,
  });
}
