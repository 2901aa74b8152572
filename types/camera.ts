import type {Ref} from 'react';

import type {Lens} from './records';
import type {Capture} from './services';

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
