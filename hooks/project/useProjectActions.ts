import {goHome} from '@/hooks/common/navigation';
import {type Action, useAction} from '@/hooks/common/useAction';
import {changeDetails, changeSeries} from '@/store/journalStore';
import {announce} from '@/store/toastStore';
import {
  changeProject,
  deleteProject,
  setProjectStatus,
} from '@/tasks/project/projects';
import type {Project} from '@/types/records';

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
      run(() =>
        changeDetails(id, s => changeProject(s, id, {pinned: !pinned})),
      ),
    moveToMemories: ({id}) =>
      run(async () => {
        await changeSeries([id], s => setProjectStatus(s, id, 'memory'));
        announce('Moved to Memories');
      }),
    restoreToActive: ({id}, then) =>
      run(async () => {
        await changeSeries([id], s => setProjectStatus(s, id, 'active'));
        announce('Restored to active');
        then?.();
      }),
    remove: ({id}) =>
      run(async () => {
        await changeSeries([id], async s => {
          await deleteProject(s, id);
          goHome();
        });
        announce('Project deleted');
      }),
  };
}
