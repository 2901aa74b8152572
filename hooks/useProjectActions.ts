import {changeJournal} from '@/store/journalStore';
import {announce} from '@/store/toastStore';
import {changeProject, deleteProject, setProjectStatus} from '@/tasks/projects';
import type {Project} from '@/types/records';

import {goHome} from './navigation';
import {type Action, useAction} from './useAction';

export type ProjectActions = Pick<Action, 'busy' | 'error'> & {
  togglePin(project: Project): void;
  moveToMemories(project: Project): void;
  restoreToActive(project: Project, then?: () => void): void;
  remove(project: Project): void;
};

export function useProjectActions(): ProjectActions {
  const {run, busy, error} = useAction();
  return {
    busy,
    error,
    togglePin: ({id, pinned}) =>
      run(() => changeJournal(s => changeProject(s, id, {pinned: !pinned}))),
    moveToMemories: ({id}) =>
      run(async () => {
        await changeJournal(s => setProjectStatus(s, id, 'memory'));
        announce('Moved to Memories');
      }),
    restoreToActive: ({id}, then) =>
      run(async () => {
        await changeJournal(s => setProjectStatus(s, id, 'active'));
        announce('Restored to active');
        then?.();
      }),
    remove: ({id}) =>
      run(async () => {
        await changeJournal(async s => {
          await deleteProject(s, id);
          goHome();
        });
        announce('Project deleted');
      }),
  };
}
