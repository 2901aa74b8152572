import type {Clock, KeyValues, Log} from '@/types/services';
import {createQueue} from '@/utils/async';
import {Cancelled} from '@/utils/errors';
import {failureText} from '@/utils/logText';

const KEY = 'log';
const MAX_LINES = 200;

/** The newest lines, in the key-value store. A full disk loses none before the app closes. */
export function createLog(storage: KeyValues, clock: Pick<Clock, 'now'>): Log {
  const inTurn = createQueue();
  let unsaved: string[] = [];

  const withUnsaved = (stored: string | null): string =>
    [...(stored?.split('\n') ?? []), ...unsaved].slice(-MAX_LINES).join('\n');

  const save = async (): Promise<void> => {
    if (unsaved.length === 0) return;
    const stored = await storage.getItem(KEY);
    const saving = unsaved;
    await storage.setItem(KEY, withUnsaved(stored));
    unsaved = unsaved.slice(unsaved.lastIndexOf(saving.at(-1)!) + 1);
  };

  const note: Log['note'] = (where, error) => {
    if (error instanceof Cancelled) return;
    const line = `${new Date(clock.now()).toISOString()} ${where}: ${failureText(error)}`;
    unsaved = [...unsaved, line].slice(-MAX_LINES);
    // The log's own failure has nowhere to go.
    inTurn(save).catch(() => {});
  };

  return {
    note,
    catcher: where => error => {
      note(where, error);
      return null;
    },
    text: () =>
      inTurn(async () =>
        withUnsaved(await storage.getItem(KEY).catch(() => null)),
      ),
  };
}
