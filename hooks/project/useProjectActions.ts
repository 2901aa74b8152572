import {goHome} from '@/hooks/common/navigation';
import {type Action, useAction} from '@/hooks/common/useAction';
import {changeDetails, changeSeries} from '@/store/journalStore';
import {announce, offerUndo} from '@/store/toastStore';
import {moveToMemories, undoMoveToMemories} from '@/tasks/paywall/memories';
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
        const wereActive = await changeSeries([id], s => moveToMemories(s, id));
        offerUndo({
          kind: 'memories',
          count: 1,
          text: count =>
            count === 1
              ? 'Moved to Memories'
              : `${count} projects moved to Memories`,
          undo: () =>
            changeSeries([id], s => undoMoveToMemories(s, id, wereActive)),
        });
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
