import {type RefObject, useEffect, useRef, useState} from 'react';

import {useJob} from '@/hooks/common/useJob';
import {captureEdit} from '@/rules/camera/capture';
import {zoomFor} from '@/rules/camera/ghost';
import {poseOf, type Tilt} from '@/rules/camera/tilt';
import {isLandscape} from '@/rules/photo/geometry';
import {shutterCue} from '@/services/camera/cues';
import {brightenScreen} from '@/services/camera/screenLight';
import {services} from '@/services/device';
import {addShot, dropShot} from '@/store/shotStore';
import {frameCapture} from '@/tasks/camera/shots';
import type {CameraSettings, Shot, ViewfinderHandle} from '@/types/camera';
import type {ProjectSummary} from '@/types/records';
import {withTimeout} from '@/utils/async';

import {type CameraSession, useCameraSession} from './useCameraSession';
import {useCameraSettings} from './useCameraSettings';
import {type Countdown, useCountdown} from './useCountdown';
import {type Ghost, useGhost} from './useGhost';
import {type Review, useReview} from './useReview';
import {useZoom, type Zoom} from './useZoom';

export type GhostCamera = {
  project: ProjectSummary;
  settings: CameraSettings;
  change(changes: Partial<CameraSettings>): void;
  ghost: Ghost;
  flipped: boolean;
  landscape: boolean;
  /** Counts only while there is no ghost to take the shape from. */
  setLandscape(landscape: boolean): void;
  zoom: Zoom;
  light: 'torch' | 'screen' | null;
  session: CameraSession;
  viewfinder: RefObject<ViewfinderHandle | null>;
  tilt: RefObject<Tilt | null>;
  countdown: Countdown;
  taking: {busy: boolean; error: string | null};
  shutter(): void;
  review: Review;
};

/** A camera that stops in the middle of a photo may never answer. */
const CAPTURE_LIMIT_MS = 20_000;

export function useGhostCamera(project: ProjectSummary): GhostCamera {
  const [settings, change] = useCameraSettings(project);
  const [chosenLandscape, setLandscape] = useState(false);
  const viewfinder = useRef<ViewfinderHandle>(null);
  const tilt = useRef<Tilt>(null);
  const taking = useJob<void>({name: 'shutter'});
  const review = useReview(project, settings.timerSeconds, taking);

  const {lens} = settings;
  const ghost = useGhost(project, settings);
  const flipped = ghost.photo !== null && settings.flipGhost[lens];
  const shape = review.shot ?? ghost.photo;
  const landscape = shape ? isLandscape(shape) : chosenLandscape;
  const zoom = useZoom(
    zoomFor(ghost.photo, project.latest, lens),
    `${ghost.photo?.id} ${lens}`,
  );
  const session = useCameraSession(lens, landscape);

  const lit = settings.light[lens] && session.key !== null && !review.shot;
  const lamp = lens === 'back' && session.hasTorch ? 'torch' : 'screen';
  const light = lit ? lamp : null;
  useEffect(() => (light === 'screen' ? brightenScreen() : undefined), [light]);

  const capture = (): void =>
    void taking.run(async ({signal}) => {
      if (!viewfinder.current) return;
      const now = services.clock.now();
      const pose = poseOf(tilt.current, zoom.live.get());
      shutterCue();
      const raw = await withTimeout(
        viewfinder.current.capture(),
        CAPTURE_LIMIT_MS,
      );
      const edit = captureEdit(raw, {
        landscape,
        flip: flipped,
        zoom: pose.zoom,
        turn: raw.turn,
      });
      const {uri, width, height} = await frameCapture(services, raw, edit);
      const shot: Shot = {
        id: services.newId(),
        projectId: project.id,
        uri,
        width,
        height,
        shotAt: now,
        takenAt: now,
        utcOffsetMin: services.clock.offsetAt(now),
        dateSource: 'camera',
        lens,
        pose,
      };
      await addShot(shot);
      if (signal.aborted) dropShot(shot);
    });
  const countdown = useCountdown(session.status === 'live', capture);

  return {
    project,
    settings,
    change,
    ghost,
    flipped,
    landscape,
    setLandscape,
    zoom,
    light,
    session,
    viewfinder,
    tilt,
    countdown,
    taking,
    shutter() {
      if (settings.timerSeconds) countdown.start(settings.timerSeconds);
      else capture();
    },
    review,
  };
}
