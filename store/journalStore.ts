import {replaceEqualDeep} from '@tanstack/react-query';
import {create} from 'zustand';

import {byHomeOrder} from '@/rules/project/projects';
import {services} from '@/services/device';
import {openJournal} from '@/tasks/shell/openJournal';
import type {ProjectSummary} from '@/types/records';
import type {Services} from '@/types/services';
import {
  codeOf,
  describeError,
  type ErrorCode,
  JournalError,
} from '@/utils/errors';

import {outdate, reads} from './reads';
import {announceError} from './toastStore';
import {copySoon, startUpkeep, stopUpkeep} from './upkeep';

type JournalState = {
  status: 'opening' | 'ready' | 'failed';
  failure: {code: ErrorCode; text: string} | null;
  /** In Home's order. A project that has not changed keeps its identity. */
  projects: ProjectSummary[];
};

type Task<T> = (services: Services) => Promise<T>;

export const useJournalStore = create<JournalState>(() => ({
  status: 'opening',
  failure: null,
  projects: [],
}));

/** Closes the app's screens. A failed read never becomes an empty journal. */
export function failJournal(error: unknown): void {
  services.log.note('journal', error);
  stopUpkeep();
  useJournalStore.setState({
    status: 'failed',
    failure: {code: codeOf(error), text: describeError(error)},
  });
}

services.db.onDamage(failJournal);

/** Reads these projects again, or all of them. */
async function loadProjects(ids?: string[]): Promise<ProjectSummary[]> {
  const fresh = await services.db.projects.summaries(ids, services.clock.now());
  useJournalStore.setState(({projects}) => {
    const known = new Map(projects.map(project => [project.id, project]));
    return {
      projects: [
        ...fresh.map(each => replaceEqualDeep(known.get(each.id), each)),
        ...projects.filter(({id}) => ids && !ids.includes(id)),
      ].sort(byHomeOrder),
    };
  });
  return fresh;
}

export async function startJournal(): Promise<void> {
  stopUpkeep();
  reads.clear();
  try {
    const {interrupted, cleanedUp} = await openJournal(services);
    // After a failure, Home must not show for a moment and go again.
    if (useJournalStore.getState().failure)
      await services.db.verify('thorough');
    await loadProjects();
    useJournalStore.setState({status: 'ready', failure: null});
    startUpkeep(cleanedUp);
    if (interrupted) announceError(new JournalError('restoreInterrupted'));
  } catch (error) {
    failJournal(error);
  }
}

/** Runs a task that writes, then shows what is stored, even if it failed midway. */
async function change<T>(
  task: Task<T>,
  ids: string[] | undefined,
  outdated: unknown[][],
): Promise<T> {
  try {
    return await task(services);
  } finally {
    await loadProjects(ids).then(copySoon, failJournal);
    for (const key of outdated) void outdate(key);
  }
}

/** For a task that may touch anything, such as a restore. */
export function changeJournal<T>(task: Task<T>): Promise<T> {
  return change(task, undefined, [['project'], ['journal'], ['file']]);
}

/** For a task that touches only these projects and their photos. */
export function changeSeries<T>(ids: string[], task: Task<T>): Promise<T> {
  return change(task, ids, [...ids.map(id => ['project', id]), ['journal']]);
}

/** For a setting that only the project's own record holds, such as its camera's. */
export function changeDetails<T>(id: string, task: Task<T>): Promise<T> {
  return change(task, [id], []);
}

export function selectActiveCount({projects}: JournalState): number {
  return projects.filter(project => project.status === 'active').length;
}
