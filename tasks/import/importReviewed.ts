import type {ImportOutcome, ReviewItem} from '@/types/import';
import type {Photo} from '@/types/records';
import type {Services} from '@/types/services';

import {eachFile, type ImportControl} from './eachFile';
import {addCandidate, discardCandidates} from './importCandidate';
import {withSharedCommits} from './sharedCommits';

/** A match that went in has taken its thumbnail with it. */
export function withStoredMatch(
  held: ReviewItem,
  stored: Map<string, Photo>,
): ReviewItem {
  const {duplicate} = held;
  if (!duplicate || 'photo' in duplicate.match) return held;
  const photo = stored.get(duplicate.match.candidate.id);
  return photo ? {...held, duplicate: {...duplicate, match: {photo}}} : held;
}

/** Adds what the review kept. After a failure or Cancel, the rest are still held. */
export async function importReviewed(
  services: Services,
  projectId: string,
  earlier: ImportOutcome,
  control: ImportControl,
): Promise<ImportOutcome> {
  const stored = new Map<string, Photo>();
  const storing = withSharedCommits(services);
  const {unread, unreached, error} = await eachFile(
    services,
    earlier.held.filter(({keep}) => keep),
    control,
    async each => {
      const photo = await addCandidate(storing, projectId, each);
      stored.set(each.id, photo);
      control.onArrive?.({photo});
    },
  );
  const rest = earlier.held.filter(({id}) => !stored.has(id));
  const goesOn = unreached.length > 0;
  if (!goesOn) await discardCandidates(services, rest);
  return {
    ...earlier,
    added: [...earlier.added, ...[...stored.values()].map(({id}) => id)],
    held: goesOn ? rest.map(each => withStoredMatch(each, stored)) : [],
    unread,
    error,
  };
}
