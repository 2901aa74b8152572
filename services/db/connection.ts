import AsyncStorage from '@react-native-async-storage/async-storage';
import {openDatabaseAsync} from 'expo-sqlite';

import type {Connector} from '@/types/database';

import {claimJournal} from './claimJournal';

/** Counts the databases set aside. Each keeps its file; the next has a new name. */
const GENERATION_KEY = 'databaseGeneration';

async function generation(): Promise<number> {
  return Number(await AsyncStorage.getItem(GENERATION_KEY));
}

export const connector: Connector = {
  async connect(spare) {
    await claimJournal();
    const number = (await generation()) + Number(spare);
    const db = await openDatabaseAsync(
      number ? `journal-${number}.db` : 'journal.db',
    );
    return {
      script: source => db.execAsync(source),
      run: async (source, values = []) =>
        void (await db.runAsync(source, values)),
      all: (source, values = []) => db.getAllAsync(source, values),
      close: () => db.closeAsync(),
    };
  },
  adoptSpare: async () =>
    AsyncStorage.setItem(GENERATION_KEY, String((await generation()) + 1)),
};
