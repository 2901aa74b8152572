import {useState} from 'react';

import {goBack} from '@/hooks/common/navigation';
import {type Action, useAction} from '@/hooks/common/useAction';
import {type Read, useRead} from '@/hooks/common/useRead';
import {usePhotoAt} from '@/hooks/photo/usePhotoAt';
import {dayLabel} from '@/rules/photo/days';
import {services} from '@/services/device';
import {shareFile} from '@/services/export/sharing';
import {deleteWithUndo} from '@/store/deletions';
import {changeSeries} from '@/store/journalStore';
import {announce} from '@/store/toastStore';
import {redatePhoto} from '@/tasks/photo/editPhoto';
import {copyForSharing} from '@/tasks/photo/sharePhoto';
import {changeProject} from '@/tasks/project/projects';
import type {Photo, ProjectSummary} from '@/types/records';
import type {WallTime} from '@/types/time';
import {clamp} from '@/utils/numbers';

async function placeOf(photoId: string): Promise<number | null> {
  const photo = await services.db.photos.get(photoId);
  return photo && services.db.photos.position(photo);
}

/** Null when the photo is gone. */
export function usePhotoPlace(photoId: string): Read<number | null> {
  return useRead(['once', 'place', photoId], () => placeOf(photoId));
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
        await changeSeries([project.id], s =>
          changeProject(s, project.id, {coverPhotoId}),
        );
        announce(coverPhotoId ? 'Cover set' : 'The latest photo is the cover');
      }),
    redate: ({id}, time, done) =>
      action.run(async () => {
        await changeSeries([project.id], s => redatePhoto(s, id, time));
        show((await placeOf(id)) ?? index);
        done();
      }),
    share: photo =>
      action.run(async () =>
        shareFile(await copyForSharing(services, project, photo), 'image/jpeg'),
      ),
    remove: photo =>
      action.run(async () => {
        await deleteWithUndo(photo, dayLabel(photo, project.first ?? photo));
        if (project.photoCount === 1) goBack(`/project/${project.id}`);
      }),
  };
}
