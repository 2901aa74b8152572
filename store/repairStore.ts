import {rebuiltText} from '@/rules/backup/backupText';
import {services} from '@/services/device';
import {rebuild} from '@/tasks/repair/rebuild';

import {createJob} from './jobs';
import {changeJournal, startJournal, useJournalStore} from './journalStore';
import {announce} from './toastStore';

export const rebuildJob = createJob<void>({name: 'rebuild', long: true});

/** Runs a repair whether or not the journal is open, and shows the journal afterwards. */
export async function repairJournal<T>(task: () => Promise<T>): Promise<T> {
  const isOpen = (): boolean => useJournalStore.getState().status === 'ready';
  const result = await (isOpen() ? changeJournal(task) : task());
  if (!isOpen()) await startJournal();
  return result;
}

/** Resolves to whether the journal is rebuilt. */
export async function rebuildJournal(): Promise<boolean> {
  const ending = await rebuildJob.run(async control =>
    announce(
      rebuiltText(await repairJournal(() => rebuild(services, control))),
    ),
  );
  return ending?.phase === 'done';
}
