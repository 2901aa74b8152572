import {openDatabaseAsync} from 'expo-sqlite';

import type {Connection} from '@/types/database';

import {claimJournal} from './claimJournal';

const DATABASE_NAME = 'journal.db';

export async function connect(): Promise<Connection> {
  await claimJournal();
  const db = await openDatabaseAsync(DATABASE_NAME);
  return {
    script: source => db.execAsync(source),
    run: async (source, values = []) =>
      void (await db.runAsync(source, values)),
    all: (source, values = []) => db.getAllAsync(source, values),
    close: () => db.closeAsync(),
  };
}
