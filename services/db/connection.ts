import AsyncStorage from '@react-native-async-storage/async-storage';
import {deleteDatabaseAsync, openDatabaseAsync} from 'expo-sqlite';

import type {Connector} from '@/types/database';

import {claimJournal} from './claimJournal';

/** Release 1.0.0 went on in a numbered database after restoring over a damaged one. */
async function databaseName(): Promise<string> {
  const number = Number(await AsyncStorage.getItem('databaseGeneration'));
  return number ? `journal-${number}.db` : 'journal.db';
}

export const connector: Connector = {
  async connect() {
    await claimJournal();
    const db = await openDatabaseAsync(await databaseName());
    return {
      script: source => db.execAsync(source),
      run: async (source, values = []) =>
        void (await db.runAsync(source, values)),
      all: (source, values = []) => db.getAllAsync(source, values),
      close: () => db.closeAsync(),
    };
  },
  erase: async () => deleteDatabaseAsync(await databaseName()),
};
