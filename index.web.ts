import {db} from '@/services/db/journal';
import {log} from '@/services/shell/log';

/** A worker can start only while this thread is idle. */
const WORKER_START_MS = 12;

// SQLite's worker is the slowest part of a start, so it opens the journal while
// the app's modules run. The app opens it again, and reports any failure.
db.open().catch(log.catcher('early open'));
// eslint-disable-next-line @typescript-eslint/no-require-imports -- import() would be a second download
setTimeout(() => require('expo-router/entry'), WORKER_START_MS);
