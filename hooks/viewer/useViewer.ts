import {useState} from 'react';

import {chooseGhost, openCamera} from '@/hooks/camera/openCamera';
import {goBack} from '@/hooks/common/navigation';
import {type Action, useAction} from '@/hooks/common/useAction';
import {type Read, useRead} from '@/hooks/common/useRead';
import {usePhotoAt} from '@/hooks/photo/usePhotoAt';
import {dayLabel} from '@/rules/photo/days';
import {inOrder} from '@/rules/project/gridLayout';
import {services} from '@/services/device';
import {shareFile} from '@/services/export/sharing';
import {deleteWithUndo} from '@/store/deletions';
import {changeDetails, changeSeries} from '@/store/journalStore';
import {usePreferencesStore} from '@/store/preferencesStore';
import {announce, announceError, showToast} from '@/store/toastStore';
import {redatePhoto, turnPhoto} from '@/tasks/photo/editPhoto';
import {copyForSharing} from '@/tasks/photo/sharePhoto';
import {changeProject} from '@/tasks/project/projects';
import type {Photo, ProjectSummary} from '@/types/records';
import type {Services} from '@/types/services';
import type {WallTime} from '@/types/time';
import {clamp} from '@/utils/numbers';

async function readPlace(photoId: string): Promise<number | null> {
  const photo = await services.db.photos.get(photoId);
  return photo && services.db.photos.position(photo);
}

/** Null when the photo is gone. */
export function usePhotoPlace(photoId: string): Read<number | null> {
  return useRead(['once', 'place', photoId], () => readPlace(photoId));
}

export type Viewer = {
  /** Counted in the grid's order. `placeOf` gives the place in the series. */
  index: number;
  count: number;
  placeOf(index: number): number;
  show(index: number): void;
  /** The one at `index`, or the one before it while that is being read. */
  photo?: Photo;
  /** For the date sheet. Other failures are toasts. */
  action: Action;
  toggleCover(photo: Photo): void;
  makeGhost(photo: Photo): void;
  turn(photo: Photo): void;
  redate(photo: Photo, time: WallTime, done: () => void): void;
  share(photo: Photo): void;
  remove(photo: Photo): void;
};

export function useViewer(project: ProjectSummary, start: number): Viewer {
  const {id: projectId, photoCount: count} = project;
  const newestFirst = usePreferencesStore(state => state.newestFirst);
  const placeOf = (index: number): number =>
    Math.max(0, inOrder(index, count, newestFirst));
  const [wanted, show] = useState(placeOf(start));
  const index = clamp(wanted, 0, Math.max(0, count - 1));
  const read = usePhotoAt(projectId, placeOf(index));
  const [last, setLast] = useState(read);
  if (read && read !== last) setLast(read);

  const action = useAction();
  const change = (
    task: (services: Services) => Promise<unknown>,
  ): Promise<unknown> => changeSeries([projectId], task);
  const act = (work: () => Promise<unknown>): void =>
    action.run(() => work().catch(announceError));

  return {
    index,
    count,
    placeOf,
    show,
    action,
    photo: read ?? last,
    toggleCover: ({id}) =>
      act(async () => {
        const coverPhotoId = project.coverPhotoId === id ? null : id;
        await changeDetails(projectId, s =>
          changeProject(s, projectId, {coverPhotoId}),
        );
        announce(coverPhotoId ? 'Cover set' : 'The latest photo is the cover');
      }),
    makeGhost: photo =>
      act(async () => {
        await chooseGhost(photo);
        showToast({
          role: 'status',
          text: `${dayLabel(photo, project.first ?? photo)} is now the ghost`,
          actions: [{label: 'Camera', run: () => openCamera(project)}],
        });
      }),
    // Each of several quick taps is a turn.
    turn: ({id}) => void change(s => turnPhoto(s, id)).catch(announceError),
    redate: ({id}, time, done) =>
      action.run(async () => {
        await change(s => redatePhoto(s, id, time));
        const place = await readPlace(id);
        if (place !== null) show(placeOf(place));
        done();
      }),
    share: photo =>
      act(async () =>
        shareFile(await copyForSharing(services, project, photo), 'image/jpeg'),
      ),
    remove: photo =>
      act(async () => {
        await deleteWithUndo(
          projectId,
          [photo.id],
          dayLabel(photo, project.first ?? photo),
        );
        if (count === 1) goBack(`/project/${projectId}`);
      }),
  };
}
