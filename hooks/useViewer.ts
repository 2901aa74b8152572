import {useCallback, useState} from 'react';

import {dayLabel} from '@/rules/days';
import {services} from '@/services/device';
import {shareFile} from '@/services/sharing';
import {deleteWithUndo} from '@/store/deletions';
import {changeJournal} from '@/store/journalStore';
import {announce} from '@/store/toastStore';
import {redatePhoto} from '@/tasks/editPhoto';
import {changeProject} from '@/tasks/projects';
import {copyForSharing} from '@/tasks/sharePhoto';
import type {Photo, ProjectSummary, WallTime} from '@/types/records';
import {clamp} from '@/utils/numbers';

import {goBack} from './navigation';
import {type Action, useAction} from './useAction';
import {type Loaded, useLoaded} from './useLoaded';
import {usePhotoAt} from './usePhotoAt';

async function placeOf(photoId: string): Promise<number | null> {
  const photo = await services.db.photos.get(photoId);
  return photo && services.db.photos.position(photo);
}

/** Null when the photo is gone. */
export function usePhotoPlace(photoId: string): Loaded<number | null> {
  return useLoaded(useCallback(() => placeOf(photoId), [photoId]));
}

export type Viewer = {
  index: number;
  show(index: number): void;
  photo?: Photo;
  action: Action;
  toggleCover(photo: Photo): void;
  redate(photo: Photo, time: WallTime, done: () => void): void;
  share(photo: Photo): void;
  remove(photo: Photo): void;
};

export function useViewer(project: ProjectSummary, start: number): Viewer {
  const [wanted, show] = useState(start);
  const index = clamp(wanted, 0, Math.max(0, project.photoCount - 1));
  const action = useAction();
  return {
    index,
    show,
    photo: usePhotoAt(project.id, index),
    action,
    toggleCover: ({id}) =>
      action.run(async () => {
        const coverPhotoId = project.coverPhotoId === id ? null : id;
        await changeJournal(s => changeProject(s, project.id, {coverPhotoId}));
        announce(coverPhotoId ? 'Cover set' : 'The latest photo is the cover');
      }),
    redate: ({id}, time, done) =>
      action.run(async () => {
        await changeJournal(s => redatePhoto(s, id, time));
        show((await placeOf(id)) ?? index);
        done();
      }),
    share: photo =>
      action.run(async () =>
        shareFile(await copyForSharing(services, project, photo), 'image/jpeg'),
      ),
    remove: photo =>
      action.run(async () => {
        await deleteWithUndo(photo.id, dayLabel(photo, project.first ?? photo));
        if (project.photoCount === 1) goBack(`/project/${project.id}`);
      }),
  };
}
