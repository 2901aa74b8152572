import {create} from 'zustand';

import {services} from '@/services/device';
import {openJournal} from '@/tasks/openJournal';
import type {ProjectSummary} from '@/types/records';
import type {Services} from '@/types/services';
import {describeError} from '@/utils/errors';

type JournalState = {
  status: 'opening' | 'ready' | 'failed';
  error: string | null;
  /** In Home's order. */
  projects: ProjectSummary[];
  /** Goes up after every change, for views that read the database themselves. */
  revision: number;
};

export const useJournalStore = create<JournalState>(() => ({
  status: 'opening',
  error: null,
  projects: [],
  revision: 0,
}));

function fail(error: unknown): void {
  useJournalStore.setState({status: 'failed', error: describeError(error)});
}

/** A failed read closes the app's screens; it never becomes an empty journal. */
export function reloadJournal(): Promise<void> {
  return services.db.projects.summaries().then(
    projects =>
      useJournalStore.setState(({revision}) => ({
        status: 'ready',
        error: null,
        projects,
        revision: revision + 1,
      })),
    fail,
  );
}

export function startJournal(): Promise<void> {
  return openJournal(services).then(reloadJournal, fail);
}

/** Runs a task that writes, then shows what is stored, even if it failed midway. */
export async function changeJournal<T>(
  task: (services: Services) => Promise<T>,
): Promise<T> {
  try {
    return await task(services);
  } finally {
    await reloadJournal();
  }
}

export function selectActiveCount({projects}: JournalState): number {
  return projects.filter(project => project.status === 'active').length;
}
