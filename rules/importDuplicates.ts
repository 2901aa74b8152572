import type {Size} from '@/types/geometry';
import type {Candidate, DateOrigin, Duplicate, Twin} from '@/types/import';
import type {Dated, Photo} from '@/types/records';

import {wallTimeOf} from './days';

type DuplicateIndex = {
  hasFile(sha256: string): boolean;
  find(candidate: Candidate): Duplicate | null;
  add(twin: Twin): void;
};

/** Unrelated photos share a day, a download time or "now". */
const EXACT: DateOrigin[] = ['capture', 'name', 'metadata'];

/** By the wall clock, so that a change of time zone hides no duplicate. */
const momentOf = (date: Dated, {width, height}: Size): string =>
  `${Math.floor(wallTimeOf(date) / 1000)} ${width}x${height}`;

function exactMoment({date, prepared}: Candidate): string | null {
  return prepared && EXACT.includes(date.origin)
    ? momentOf(date, prepared)
    : null;
}

export function indexDuplicates(photos: Photo[]): DuplicateIndex {
  const known = new Map<string, Twin>();
  const add = (twin: Twin): void => {
    const keys =
      'photo' in twin
        ? [
            twin.photo.sha256,
            twin.photo.sourceSha256,
            momentOf(twin.photo, twin.photo),
          ]
        : [twin.candidate.sha256, exactMoment(twin.candidate)];
    for (const key of keys) if (key && !known.has(key)) known.set(key, twin);
  };
  for (const photo of photos) add({photo});
  return {
    add,
    hasFile: sha256 => known.has(sha256),
    find(candidate) {
      const sameFile = known.get(candidate.sha256);
      if (sameFile) return {kind: 'sameFile', twin: sameFile};
      const twin = known.get(exactMoment(candidate) ?? '');
      return twin ? {kind: 'sameMoment', twin} : null;
    },
  };
}
