import type {Records} from '@/types/database';
import type {Services} from '@/types/services';
import {createQueue} from '@/utils/async';

type Turns = ReturnType<typeof createQueue>;

/** Calls that come while earlier work runs are flushed together, and fail together. */
function gathering<Item>(
  turns: Turns,
  flush: (items: Item[]) => Promise<void>,
): (item: Item) => Promise<void> {
  let open: {items: Item[]; done: Promise<void>} | null = null;
  return item => {
    if (!open) {
      const items: Item[] = [];
      const done = turns(async () => {
        // An idle queue starts at once, before the group is on record.
        await Promise.resolve();
        open = null;
        await flush(items);
      });
      open = {items, done};
    }
    open.items.push(item);
    return open.done;
  };
}

/**
 * Services in which photos stored at the same time share their commits. Two
 * commits for each would keep the decoders waiting for the database.
 */
export function withSharedCommits(services: Services): Services {
  const {db} = services;
  const turns = createQueue();
  const addRemovals = gathering<string[]>(turns, lists =>
    db.pending.addRemovals(lists.flat()),
  );
  const join = gathering<(tx: Records) => Promise<unknown>>(turns, works =>
    db.transaction(async tx => {
      for (const work of works) await work(tx);
    }),
  );
  async function transaction<T>(work: (tx: Records) => Promise<T>): Promise<T> {
    let result!: T;
    await join(async tx => (result = await work(tx)));
    return result;
  }
  return {
    ...services,
    db: {...db, transaction, pending: {...db.pending, addRemovals}},
  };
}
