import {
  COPIES_BYTES,
  FILE_MAX_BYTES,
  HEAVY_FILE_BYTES,
} from '@/constants/importLimits';
import {importDate} from '@/rules/import/importDates';
import {indexDuplicates} from '@/rules/import/importDuplicates';
import {UnreadableFile} from '@/rules/import/importFiles';
import {requireSpace} from '@/tasks/shell/storage';
import type {
  Candidate,
  ImportOutcome,
  PickedFile,
  ReviewItem,
} from '@/types/import';
import type {Photo} from '@/types/records';
import type {JobControl, Services} from '@/types/services';
import {createQueue} from '@/utils/async';
import {describeError} from '@/utils/errors';

import {
  addCandidate,
  discardCandidates,
  openPicked,
  preparePicked,
} from './importCandidate';

export const NOTHING_IMPORTED: ImportOutcome = {
  added: 0,
  held: [],
  unread: [],
  error: null,
};

/**
 * Works through a batch a few at a time, starting them in order. A bad file is
 * noted; any other failure, like a cancel, lets those under way end and starts no more.
 */
async function eachFile<Item extends {file: PickedFile}>(
  {picker, log}: Services,
  items: Item[],
  {signal, onProgress}: JobControl,
  work: (item: Item) => Promise<void>,
): Promise<Pick<ImportOutcome, 'unread' | 'error'>> {
  const lanes = createQueue(picker.lanes);
  const heavy = createQueue();
  const unread: ImportOutcome['unread'] = [];
  let error: string | null = null;
  let done = 0;
  const attempt = async (item: Item): Promise<void> => {
    if (signal.aborted || error) return;
    const {name, size} = item.file;
    try {
      await (size > HEAVY_FILE_BYTES ? heavy(() => work(item)) : work(item));
    } catch (failure) {
      log.note('import', failure);
      if (failure instanceof UnreadableFile) {
        unread.push({name, cause: failure.message});
      } else {
        error ??= describeError(failure);
      }
    }
    onProgress(++done, items.length);
  };
  await Promise.all(items.map(item => lanes(() => attempt(item))));
  return {unread, error};
}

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
  control: JobControl,
  earlier = NOTHING_IMPORTED,
): Promise<ImportOutcome> {
  const {clock, db, digests} = services;
  const series = await db.photos.series(projectId);
  await requireSpace(services, spaceNeeded(files, series));
  const index = indexDuplicates(series);
  for (const candidate of earlier.held) index.add({candidate});

  const startedAt = clock.now();
  // One "now" for the batch, so that undated photos keep the order picked.
  const batchClock = {...clock, now: () => startedAt};
  const items = files.map((file, position) => ({
    id: services.newId(),
    file,
    createdAt: startedAt + position,
  }));
  const held: ReviewItem[] = [];
  const stored = new Map<string, Photo>();
  const inOrder = createQueue();

  const examine = async (item: (typeof items)[number]) => {
    const opened = await openPicked(item.file);
    const sha256 = await digests.sha256(opened.bytes);
    const ready = index.hasFile(sha256)
      ? null
      : await preparePicked(services, item, opened);
    const candidate: Candidate = {
      ...item,
      sha256,
      date: importDate(opened.tags, item.file, batchClock),
      prepared: ready?.prepared ?? null,
    };
    return {candidate, bytes: ready?.bytes};
  };

  const {unread, error} = await eachFile(
    services,
    items,
    control,
    async item => {
      const examined = examine(item);
      // Its failure is reported in its turn, below.
      examined.catch(() => {});
      // Of two alike, the one picked later is the duplicate, whichever decodes first.
      const sure = await inOrder(async () => {
        const {candidate} = await examined;
        const duplicate = index.find(candidate);
        index.add({candidate});
        if (!duplicate && candidate.date.origin === 'capture') return true;
        held.push({
          ...candidate,
          duplicate,
          keep: duplicate?.kind !== 'sameFile',
        });
        return false;
      });
      if (!sure) return;
      const {candidate, bytes} = await examined;
      stored.set(
        item.id,
        await addCandidate(services, projectId, candidate, bytes),
      );
    },
  );

  const waiting = new Set(held.map(({id}) => id));
  for (const {id, file} of items) if (!waiting.has(id)) file.release();
  return {
    added: earlier.added + stored.size,
    held: [...earlier.held, ...held.map(each => withStoredMatch(each, stored))],
    unread: [...earlier.unread, ...unread],
    error,
  };
}

/** A match that went in has taken its thumbnail with it. */
function withStoredMatch(
  held: ReviewItem,
  stored: Map<string, Photo>,
): ReviewItem {
  const {duplicate} = held;
  if (!duplicate || 'photo' in duplicate.match) return held;
  const photo = stored.get(duplicate.match.candidate.id);
  return photo ? {...held, duplicate: {...duplicate, match: {photo}}} : held;
}

/** Adds what the review kept. After a failure, the rest are still held. */
export async function importReviewed(
  services: Services,
  projectId: string,
  {added, held}: ImportOutcome,
  control: JobControl,
): Promise<ImportOutcome> {
  const stored = new Map<string, Photo>();
  const {unread, error} = await eachFile(
    services,
    held.filter(({keep}) => keep),
    control,
    async each =>
      void stored.set(each.id, await addCandidate(services, projectId, each)),
  );
  const rest = held.filter(({id}) => !stored.has(id));
  if (!error) await discardCandidates(services, rest);
  return {
    added: added + stored.size,
    held: error ? rest.map(each => withStoredMatch(each, stored)) : [],
    unread,
    error,
  };
}
