import {type RefObject, useEffect, useRef, useState} from 'react';

import {goBack} from '@/hooks/common/navigation';
import {type Action, useAction} from '@/hooks/common/useAction';
import {type LeaveGuard, useLeaveGuard} from '@/hooks/common/useLeaveGuard';
import {captureEdit} from '@/rules/camera/capture';
import {isLandscape} from '@/rules/photo/geometry';
import {shutterCue} from '@/services/camera/cues';
import {services} from '@/services/device';
import {changeDetails, changeSeries} from '@/store/journalStore';
import {announceError} from '@/store/toastStore';
import {frameCapture, keepShot, type Shot} from '@/tasks/camera/shots';
import {makeCopies} from '@/tasks/photo/copies';
import {changeProject} from '@/tasks/project/projects';
import type {CameraSettings, ViewfinderHandle} from '@/types/camera';
import type {Photo, ProjectSummary} from '@/types/records';

import {type CameraSession, useCameraSession} from './useCameraSession';
import {type Countdown, useCountdown} from './useCountdown';

export type GhostCamera = {
  settings: CameraSettings;
  change(changes: Partial<CameraSettings>): void;
  ghost: Photo | null;
  flipped: boolean;
  landscape: boolean;
  /** Counts only while there is no ghost to take the shape from. */
  setLandscape(landscape: boolean): void;
  session: CameraSession;
  viewfinder: RefObject<ViewfinderHandle | null>;
  countdown: Countdown;
  shot: Shot | null;
  action: Action;
  guard: LeaveGuard;
  shutter(): void;
  keep(): void;
  retake(): void;
};

export function useGhostCamera(project: ProjectSummary): GhostCamera {
  const [settings, setSettings] = useState(project.camera);
  const [chosenLandscape, setLandscape] = useState(false);
  const [shot, setShot] = useState<Shot | null>(null);
  const viewfinder = useRef<ViewfinderHandle>(null);
  const open = useRef(true);
  const kept = useRef(false);
  const action = useAction();
  const guard = useLeaveGuard(shot !== null);

  const {lens} = settings;
  const ghost = settings.ghost === 'latest' ? project.latest : project.first;
  const flipped = ghost !== null && settings.flipGhost[lens];
  const landscape = ghost ? isLandscape(ghost) : chosenLandscape;
  const session = useCameraSession(lens, landscape);
  const live = session.status === 'live';

  useEffect(() => {
    open.current = true;
    return () => {
      open.current = false;
    };
  }, []);

  // However the review ends, its file goes. Keep has copied it by then.
  useEffect(() => {
    if (!shot) return;
    return () =>
      void services.imaging.discardCapture(shot).catch(announceError);
  }, [shot]);

  const capture = (): void =>
    action.run(async () => {
      if (!viewfinder.current) return;
      const takenAt = services.clock.now();
      shutterCue();
      const raw = await viewfinder.current.capture();
      const edit = captureEdit(raw, {landscape, flip: flipped, turn: raw.turn});
      const framed = await frameCapture(services, raw, edit);
      if (open.current) setShot({...framed, takenAt, lens});
      else await services.imaging.discardCapture(framed);
    });
  const countdown = useCountdown(live, capture);

  return {
    settings,
    change(changes) {
      const camera = {...settings, ...changes};
      setSettings(camera);
      changeDetails(project.id, s =>
        changeProject(s, project.id, {camera}),
      ).catch(announceError);
    },
    ghost,
    flipped,
    landscape,
    setLandscape,
    session,
    viewfinder,
    countdown,
    shot,
    action,
    guard,
    shutter() {
      if (settings.timerSeconds) countdown.start(settings.timerSeconds);
      else capture();
    },
    keep: () =>
      action.run(async () => {
        if (!shot || kept.current) return;
        const photo = await changeSeries([project.id], s =>
          keepShot(s, project.id, shot),
        );
        kept.current = true;
        guard.release();
        if (open.current) goBack(`/project/${project.id}`);
        // A copy that fails here is made when it is next needed.
        makeCopies(services, photo).catch(services.log.catcher('copies'));
      }),
    retake() {
      action.clearError();
      setShot(null);
    },
  };
}
