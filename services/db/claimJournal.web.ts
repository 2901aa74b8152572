import {JournalError} from '@/utils/errors';

/** Long enough for the page before a reload to let go. */
const WAIT_MS = 1500;

let claimed = false;

/** SQLite's files can be open in one tab only. Holds a lock for this tab's life. */
export async function claimJournal(): Promise<void> {
  if (claimed) return;
  claimed = await new Promise<boolean>(resolve => {
    navigator.locks
      .request('journal', {signal: AbortSignal.timeout(WAIT_MS)}, () => {
        resolve(true);
        return new Promise(() => {});
      })
      .catch(() => resolve(false));
  });
  if (!claimed) {
    throw new JournalError('openElsewhere');
  }
}
