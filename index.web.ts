import {claimJournal} from '@/services/db/claimJournal';
import {db} from '@/services/db/journal';
import {log} from '@/services/shell/log';
import {pause} from '@/utils/async';

/** A worker can start only while this thread is idle. */
const WORKER_START_MS = 8;

// SQLite's worker is the slowest part of a start, so it opens the journal while
// the app's modules run. The app opens it again, and reports any failure.
async function openEarly(): Promise<void> {
  await claimJournal();
  db.open().catch(log.catcher('early open'));
  await pause(WORKER_START_MS);
}

void openEarly()
  .catch(log.catcher('early claim'))
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- import() would be a second download
  .then(() => require('expo-router/entry'));
