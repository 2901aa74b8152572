import {turnedSize} from '@/rules/formats/orientation';
import {wallTimeOf} from '@/rules/photo/days';
import type {Size} from '@/types/geometry';
import type {Candidate, DateOrigin, Duplicate, Match} from '@/types/import';
import type {Dated, Photo} from '@/types/records';
import {wallMs} from '@/utils/wallTime';

type DuplicateIndex = {
  hasFile(sha256: string): boolean;
  find(candidate: Candidate): Duplicate | null;
  add(match: Match): void;
};

/** Unrelated photos share a day, a download time or "now". */
const EXACT: DateOrigin[] = ['capture', 'name', 'metadata'];

/** By the wall clock, so that a change of time zone hides no duplicate. */
const momentOf = (date: Dated, {width, height}: Size): string =>
  `${Math.floor(wallMs(wallTimeOf(date)) / 1000)} ${width}x${height}`;

function exactMoment({date, prepared}: Candidate): string | null {
  return prepared && EXACT.includes(date.origin)
    ? momentOf(date, prepared)
    : null;
}

export function indexDuplicates(photos: Photo[]): DuplicateIndex {
  const known = new Map<string, Match>();
  const add = (match: Match): void => {
    const keys =
      'photo' in match
        ? [
            match.photo.sha256,
            match.photo.sourceSha256,
            momentOf(
              match.photo,
              turnedSize(match.photo, match.photo.quarterTurns),
            ),
          ]
        : [match.candidate.sha256, exactMoment(match.candidate)];
    for (const key of keys) if (key && !known.has(key)) known.set(key, match);
  };
  for (const photo of photos) add({photo});
  return {
    add,
    hasFile: sha256 => known.has(sha256),
    find(candidate) {
      const sameFile = known.get(candidate.sha256);
      if (sameFile) return {kind: 'sameFile', match: sameFile};
      const match = known.get(exactMoment(candidate) ?? '');
      return match ? {kind: 'sameMoment', match} : null;
    },
  };
}
