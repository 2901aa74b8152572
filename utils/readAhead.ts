import {MB} from '@/constants/limits';

import {pause} from './async';

const AHEAD_BYTES = 10 * MB;
const AHEAD_ITEMS = 8;
const BREATHE_AFTER_BYTES = 32 * MB;

/**
 * Uses each item in order while the next few load, within a memory budget.
 * Nothing is still loading when it settles, so the caller can clean up.
 */
export async function readAhead<Item extends {byteSize: number}, Loaded>(
  items: Item[],
  load: (item: Item) => Promise<Loaded>,
  consume: (loaded: Loaded, item: Item) => Promise<void> | void,
  aheadBytes = AHEAD_BYTES,
): Promise<void> {
  const loading: Promise<Loaded>[] = [];
  let started = 0;
  let heldBytes = 0;
  let sinceBreath = 0;
  const fits = (next: Item): boolean =>
    loading.length === 0 ||
    (loading.length < AHEAD_ITEMS && heldBytes + next.byteSize <= aheadBytes);
  try {
    for (const item of items) {
      for (let next; (next = items[started]) && fits(next); started++) {
        const work = load(next);
        work.catch(() => {});
        loading.push(work);
        heldBytes += next.byteSize;
      }
      await consume(await loading.shift()!, item);
      heldBytes -= item.byteSize;
      sinceBreath += item.byteSize;
      // A phone's file handles block, so nothing else would let it draw.
      if (sinceBreath > BREATHE_AFTER_BYTES) {
        sinceBreath = 0;
        await pause(0);
      }
    }
  } finally {
    await Promise.allSettled(loading);
  }
}
