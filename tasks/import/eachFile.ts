import {HEAVY_FILE_BYTES} from '@/constants/importLimits';
import {UnreadableFile} from '@/rules/import/importFiles';
import type {Match, PickedFile, Unread} from '@/types/import';
import type {JobControl, Services} from '@/types/services';
import {createQueue} from '@/utils/async';
import {describeError} from '@/utils/errors';

export type ImportControl = JobControl & {
  /** Told of each photo as soon as there is a picture of it. */
  onArrive?(photo: Match): void;
};

type Ending<Item> = {unread: Unread[]; unreached: Item[]; error: string | null};

/**
 * Works through a batch a few at a time, starting them in order. A bad file is
 * noted; any other failure, like a cancel, lets those under way end and starts no more.
 */
export async function eachFile<Item extends {file: PickedFile}>(
  {picker, log}: Services,
  items: Item[],
  {signal, onProgress}: JobControl,
  work: (item: Item) => Promise<void>,
): Promise<Ending<Item>> {
  const lanes = createQueue(picker.lanes);
  const heavy = createQueue();
  const causes = new Map<Item, string>();
  const settled = new Set<Item>();
  let error: string | null = null;
  const attempt = async (item: Item): Promise<void> => {
    if (signal.aborted || error) return;
    try {
      await (item.file.size > HEAVY_FILE_BYTES
        ? heavy(() => work(item))
        : work(item));
    } catch (failure) {
      log.note('import', failure);
      if (!(failure instanceof UnreadableFile)) {
        error ??= describeError(failure);
        return;
      }
      causes.set(item, failure.message);
    }
    onProgress(settled.add(item).size, items.length);
  };
  onProgress(0, items.length);
  await Promise.all(items.map(item => lanes(() => attempt(item))));
  return {
    unread: items
      .filter(item => causes.has(item))
      .map(item => ({name: item.file.name, cause: causes.get(item)!})),
    unreached: items.filter(item => !settled.has(item)),
    error,
  };
}
