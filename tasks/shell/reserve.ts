import {MB} from '@/constants/limits';
import type {Services} from '@/types/services';

const RESERVE_PATH = 'reserve';
const RESERVE_BYTES = 4 * MB;

/** Holds a little room back, since SQLite needs some even to delete. */
export async function keepReserve({files}: Services): Promise<void> {
  if ((await files.size(RESERVE_PATH)) === RESERVE_BYTES) return;
  if (((await files.freeBytes()) ?? Infinity) < 2 * RESERVE_BYTES) return;
  await files.write(RESERVE_PATH, new Uint8Array(RESERVE_BYTES));
}

/** For work that frees space: if it fails, it gets the reserve and one more try. */
export async function withReserve<T>(
  {files, log}: Services,
  work: () => Promise<T>,
): Promise<T> {
  try {
    return await work();
  } catch (error) {
    // A browser's SQLite does not say that the disk is what failed it.
    if (!(await files.size(RESERVE_PATH))) throw error;
    log.note('reserve', error);
    await files.remove(RESERVE_PATH);
    return work();
  }
}
