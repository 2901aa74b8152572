import {turnedSize} from '@/rules/formats/orientation';
import {wallTimeOf} from '@/rules/photo/days';
import type {Size} from '@/types/geometry';
import type {Candidate, DateOrigin, Duplicate, Match} from '@/types/import';
import type {Dated, Photo} from '@/types/records';
import {wallMs} from '@/utils/wallTime';

type DuplicateIndex = {
  hasFile(sha256: string): boolean;
  /** The stored photos that came from this file, for the first to ask only. */
  claimStored(sha256: string): Photo[];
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
  const unclaimed = new Map<string, Photo[]>();
  for (const photo of photos) {
    add({photo});
    for (const key of new Set([photo.sha256, photo.sourceSha256])) {
      unclaimed.set(key, [...(unclaimed.get(key) ?? []), photo]);
    }
  }
  return {
    add,
    hasFile: sha256 => known.has(sha256),
    claimStored(sha256) {
      const stored = unclaimed.get(sha256) ?? [];
      unclaimed.delete(sha256);
      return stored;
    },
    find(candidate) {
      const sameFile = known.get(candidate.sha256);
      if (sameFile) return {kind: 'sameFile', match: sameFile};
      const match = known.get(exactMoment(candidate) ?? '');
      return match ? {kind: 'sameMoment', match} : null;
    },
  };
}
