import {COPIES_BYTES, FILE_MAX_BYTES} from '@/constants/importLimits';
import {indexDuplicates} from '@/rules/import/importDuplicates';
import {doubtOf} from '@/rules/import/importReview';
import {requireSpace} from '@/tasks/shell/storage';
import type {Candidate, ImportOutcome, PickedFile} from '@/types/import';
import type {Photo} from '@/types/records';
import type {Services} from '@/types/services';
import {createQueue} from '@/utils/async';

import {eachFile, type ImportControl} from './eachFile';
import {addCandidate, discardPrepared, preparePicked} from './importCandidate';
import {withStoredMatch} from './importReviewed';
import {mendFrom, openPicked} from './pickedPicture';
import {withSharedCommits} from './sharedCommits';
import {surveyBatch} from './surveyBatch';

export const NOTHING_IMPORTED: ImportOutcome = {
  added: [],
  mended: 0,
  held: [],
  unread: [],
  unreached: [],
  range: null,
  error: null,
};

/** Leaves out files that will be refused, and those that look already added. */
function spaceNeeded(files: PickedFile[], series: Photo[]): number {
  const stored = new Set(series.map(photo => photo.byteSize));
  return files
    .filter(({size}) => size <= FILE_MAX_BYTES && !stored.has(size))
    .reduce((sum, {size}) => sum + size + COPIES_BYTES, 0);
}

/**
 * Adds each photo that leaves nothing to decide, and holds the others for the
 * review. `earlier` is the same import so far, when the user adds more.
 */
export async function importPicked(
  services: Services,
  projectId: string,
  files: PickedFile[],
  control: ImportControl,
  earlier = NOTHING_IMPORTED,
): Promise<ImportOutcome> {
  const {clock, db, digests} = services;
  const series = await db.photos.series(projectId);
  await requireSpace(services, spaceNeeded(files, series));
  const survey = await surveyBatch(
    services,
    files,
    {series, held: earlier.held},
    control.signal,
  );
  const index = indexDuplicates(series);
  for (const candidate of earlier.held) index.add({candidate});

  const startedAt = clock.now();
  const items = files.map((file, position) => ({
    id: services.newId(),
    file,
    createdAt: startedAt + position,
  }));
  const held = new Map(earlier.held.map(each => [each.id, each]));
  const stored = new Map<string, Photo>();
  const storing = withSharedCommits(services);
  const inOrder = createQueue();
  let {mended} = earlier;

  /** Null for a file that went to mend the photo that it was imported as. */
  const examine = async (item: (typeof items)[number]) => {
    const opened = await openPicked(item.file);
    const sha256 = await digests.sha256(opened.bytes);
    const madeGood = await mendFrom(
      services,
      index.claimStored(sha256),
      item.file,
      opened,
    );
    mended += madeGood;
    if (madeGood > 0) return null;
    const ready = index.hasFile(sha256)
      ? null
      : await preparePicked(services, item, opened);
    const candidate: Candidate = {
      ...item,
      sha256,
      date: survey.dateOf(opened.tags, item.file),
      prepared: ready?.prepared ?? null,
    };
    return {candidate, bytes: ready?.bytes};
  };

  /** Whether the photo can go straight in. */
  const sort = (candidate: Candidate): boolean => {
    const {date} = candidate;
    const duplicate = index.find(candidate);
    const stray = survey.strayOf(date);
    const twin =
      duplicate?.kind === 'sameFile' && 'candidate' in duplicate.match
        ? held.get(duplicate.match.candidate.id)
        : undefined;
    // The same file again under its true name, as from Files, only brings its date.
    if (twin?.date.origin === 'now' && date.origin !== 'now') {
      held.set(twin.id, {
        ...twin,
        date,
        doubt: doubtOf(date, twin.duplicate, stray) ?? twin.doubt,
      });
      void discardPrepared(services, candidate);
      return false;
    }
    index.add({candidate});
    const doubt = doubtOf(date, duplicate, stray);
    if (!doubt) return true;
    held.set(candidate.id, {
      ...candidate,
      duplicate,
      doubt,
      keep: doubt !== 'sameFile',
    });
    control.onArrive?.(candidate.prepared ? {candidate} : duplicate!.match);
    return false;
  };

  const {unread, unreached, error} = await eachFile(
    services,
    items,
    control,
    async item => {
      const examined = examine(item);
      // Its failure is reported in its turn, below.
      examined.catch(() => {});
      // Of two alike, the one picked later is the duplicate, whichever decodes first.
      const sure = await inOrder(async () => {
        const found = await examined;
        return found && sort(found.candidate) ? found : null;
      });
      if (!sure) return;
      try {
        const photo = await addCandidate(
          storing,
          projectId,
          sure.candidate,
          sure.bytes,
        );
        stored.set(item.id, photo);
        control.onArrive?.({photo});
      } catch (failure) {
        await discardPrepared(services, sure.candidate);
        throw failure;
      }
    },
  );

  const waiting = new Set([...held.keys(), ...unreached.map(({id}) => id)]);
  for (const {id, file} of items) if (!waiting.has(id)) file.release();
  return {
    added: [...earlier.added, ...[...stored.values()].map(({id}) => id)],
    mended,
    held: [...held.values()].map(each => withStoredMatch(each, stored)),
    unread: [...earlier.unread, ...unread],
    unreached: unreached.map(({file}) => file),
    range: survey.range,
    error,
  };
}
