import {router, useNavigation} from 'expo-router';
import {type RefObject, useRef} from 'react';

import {type Action, useAction} from '@/hooks/common/useAction';
import type {LeaveGuard} from '@/hooks/common/useLeaveGuard';
import {nextDue} from '@/rules/camera/review';
import {dayLabel} from '@/rules/photo/days';
import {services} from '@/services/device';
import {changeSeries, useJournalStore} from '@/store/journalStore';
import {pointAt} from '@/store/photoInView';
import {dropShot, useShotStore} from '@/store/shotStore';
import {showToast} from '@/store/toastStore';
import {useTodayStore} from '@/store/todayStore';
import {keepShot} from '@/tasks/camera/shots';
import {makeCopies} from '@/tasks/photo/copies';
import type {Shot} from '@/types/camera';
import type {Photo, ProjectSummary} from '@/types/records';

export type Review = {
  shot: Shot | null;
  /** Another project whose photo is due. */
  next: ProjectSummary | null;
  saving: Action;
  /** A shot is being made, or waits to be kept. */
  unkept: boolean;
  guard: RefObject<LeaveGuard | null>;
  discard(): void;
  keep(): void;
  keepAndNext(): void;
  retake(): void;
};

/** Over the next project's camera, it says whose photo that was. */
function announceKept(photo: Photo, onward: boolean): void {
  const {projects} = useJournalStore.getState();
  const project = projects.find(each => each.id === photo.projectId);
  const compare = {
    label: 'Compare',
    run: () => router.navigate(`/project/${photo.projectId}/compare`),
  };
  const comparable = !onward && (project?.photoCount ?? 0) > 1;
  const kept = `${dayLabel(photo, project?.first ?? photo)} kept`;
  showToast({
    role: 'status',
    text: onward && project ? `${kept} in ${project.name}` : kept,
    ...(comparable && {
      actions: [compare],
      onlyAt: `/project/${photo.projectId}`,
    }),
  });
}

/** What becomes of a shot, from the moment that `taking` begins it. */
export function useReview(
  project: ProjectSummary,
  timerSeconds: number,
  taking: {busy: boolean; cancel(): void},
): Review {
  const navigation = useNavigation();
  const shot = useShotStore(
    ({shots}) => shots.find(each => each.projectId === project.id) ?? null,
  );
  const today = useTodayStore(state => state.today);
  const next = useJournalStore(({projects}) =>
    nextDue(projects, project, today),
  );
  const saving = useAction();
  const guard = useRef<LeaveGuard>(null);

  const showProject = (): void => {
    const behind = navigation.getState()?.routes.at(-2);
    const {id} = (behind?.params ?? {}) as {id?: string};
    if (behind?.name === 'project/[id]/index' && id === project.id)
      router.back();
    else router.replace(`/project/${project.id}`);
  };

  const keep = (onward: ProjectSummary | null): void =>
    saving.run(async () => {
      // A second tap can come before the screen has been drawn again.
      if (!shot || !useShotStore.getState().shots.includes(shot)) return;
      const photo = await changeSeries([project.id], s => keepShot(s, shot));
      pointAt(photo);
      if (navigation.isFocused()) {
        guard.current?.release();
        if (onward)
          router.replace(`/project/${onward.id}/camera?timer=${timerSeconds}`);
        else showProject();
      }
      dropShot(shot);
      announceKept(photo, Boolean(onward));
      // A copy that fails here is made when it is next needed.
      makeCopies(services, photo).catch(services.log.catcher('copies'));
    });

  return {
    shot,
    next,
    saving,
    unkept: shot !== null || taking.busy,
    guard,
    discard() {
      taking.cancel();
      if (shot) dropShot(shot);
    },
    keep: () => keep(null),
    keepAndNext: () => keep(next),
    retake() {
      saving.clearError();
      if (shot) dropShot(shot);
    },
  };
}
