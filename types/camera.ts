import type {Ref} from 'react';

import type {Capture} from './imaging';

export type CameraFault = 'denied' | 'missing' | 'busy';

export type ViewfinderHandle = {
  /** As the preview shows it, mirrored on the front lens, but for `turn`. */
  capture(): Promise<Capture & {turn: number | null}>;
};

/** Mount a new viewfinder for each lens: iOS reports no readiness after a flip. */
export type ViewfinderProps = {
  ref: Ref<ViewfinderHandle>;
  lens: Lens;
  onReady(): void;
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
