import type {Ref} from 'react';

import type {Capture} from './imaging';
import type {Instant} from './time';

export type CameraFault = 'denied' | 'missing' | 'busy';

export type ViewfinderHandle = {
  /** As the preview shows it at 1x, mirrored on the front lens, but for `turn`. */
  capture(): Promise<Capture & {turn: number | null}>;
};

/** Mount a new viewfinder for each lens: iOS reports no readiness after a flip. */
export type ViewfinderProps = {
  ref: Ref<ViewfinderHandle>;
  lens: Lens;
  torch: boolean;
  /** Only a browser can tell that its camera has no torch. */
  onReady(facts: {hasTorch: boolean}): void;
  onFault(fault: CameraFault): void;
};

export type Lens = 'front' | 'back';
export type Guide = 'none' | 'outline' | 'grid' | 'cross';

export type CameraSettings = {
  lens: Lens;
  ghost: 'first' | 'latest' | 'chosen';
  /** The third choice. Once it has left the project, the ghost is the first again. */
  ghostPhotoId: string | null;
  /** 0 to 100. */
  opacity: number;
  guide: Guide;
  timerSeconds: 0 | 3 | 10;
  flipGhost: Record<Lens, boolean>;
  /** The torch for the back lens, and a bright screen for the front. */
  light: Record<Lens, boolean>;
};

/** How the phone was held for a shot. Angles are degrees, and null without a sensor. */
export type Pose = {pitch: number | null; roll: number | null; zoom: number};

/** A direction, along the screen's right, its top, and out of its face. */
export type Vector = {x: number; y: number; z: number};

/** A picture under review: what Keep would save. */
export type Shot = Capture & {
  id: string;
  projectId: string;
  /** What the clock said at the shutter, whatever date is set afterwards. */
  shotAt: Instant;
  takenAt: Instant;
  utcOffsetMin: number;
  dateSource: 'camera' | 'manual';
  lens: Lens;
  pose: Pose;
};
