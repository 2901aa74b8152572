import {router} from 'expo-router';

import {type Action, useAction} from '@/hooks/common/useAction';
import type {DateChange} from '@/rules/photo/redating';
import {deleteWithUndo} from '@/store/deletions';
import {changeSeries} from '@/store/journalStore';
import {announce, announceError, offerUndo} from '@/store/toastStore';
import {movePhotos, redatePhotos, undoRedating} from '@/tasks/photo/editPhoto';
import type {Photo, Project} from '@/types/records';
import {counted} from '@/utils/text';

type SelectionActions = {
  action: Action;
  remove(): void;
  moveTo(target: Project): void;
  redate(change: DateChange): void;
  compare(): void;
};

/** Each ends Select once it has worked. */
export function useSelectionActions(
  {id}: Project,
  photos: Photo[],
  end: () => void,
): SelectionActions {
  const action = useAction();
  const ids = photos.map(photo => photo.id);
  return {
    action,
    remove: () =>
      action.run(() => deleteWithUndo(id, ids).then(end, announceError)),
    moveTo: target =>
      action.run(async () => {
        await changeSeries([id, target.id], s => movePhotos(s, ids, target.id));
        end();
        announce(`Moved ${counted(ids.length, 'photo')} to ${target.name}`);
      }),
    redate: change =>
      action.run(async () => {
        const earlier = await changeSeries([id], s =>
          redatePhotos(s, ids, change),
        );
        end();
        offerUndo({
          kind: 'dates',
          count: earlier.length,
          text: count => `Changed ${counted(count, 'date')}`,
          undo: () => changeSeries([id], s => undoRedating(s, earlier)),
        });
      }),
    compare() {
      end();
      router.navigate(`/project/${id}/compare?a=${ids[0]}&b=${ids[1]}`);
    },
  };
}
