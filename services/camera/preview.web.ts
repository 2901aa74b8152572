import {CameraView} from 'expo-camera';
import {createElement, createRef, type RefObject} from 'react';
import {flushSync} from 'react-dom';
import {createRoot} from 'react-dom/client';

import type {CameraFault, Lens} from '@/types/camera';
import {pause} from '@/utils/async';

const FILL = {position: 'absolute', width: '100%', height: '100%'} as const;
const HEAD_START_MS = 40;
const UNCLAIMED_MS = 3000;

const FAULTS: Record<string, CameraFault> = {
  NotAllowedError: 'denied',
  SecurityError: 'denied',
  NotFoundError: 'missing',
  OverconstrainedError: 'missing',
};

export type Preview = {
  lens: Lens;
  element: HTMLElement;
  camera: RefObject<CameraView | null>;
  /** Null once there is a stream. */
  fault: Promise<CameraFault | null>;
  close(): void;
};

/**
 * expo-camera's view in a React root of its own. It can then ask for its stream
 * before the screen is drawn, and outlive the screen: it stops only a stream
 * that has arrived by the time that it is unmounted.
 */
function startPreview(lens: Lens): Preview {
  const element = document.createElement('div');
  const camera = createRef<CameraView>();
  const root = createRoot(element);
  const fault = new Promise<CameraFault | null>(resolve =>
    root.render(
      createElement(CameraView, {
        ref: camera,
        style: FILL,
        facing: lens,
        onCameraReady: () => resolve(null),
        onMountError: error => resolve(FAULTS[(error as Error).name] ?? 'busy'),
      }),
    ),
  );
  return {
    lens,
    element,
    camera,
    fault,
    close() {
      element.remove();
      void fault.then(() => root.unmount());
    },
  };
}

let warm: Preview | null = null;

/**
 * Starts the stream at the tap, then has the screen shown. The browser needs this
 * thread to open the camera, so drawing first would hold that up.
 */
export function warmCamera(lens: Lens, show: () => void): void {
  if (warm) return show();
  const started = (warm = flushSync(() => startPreview(lens)));
  const loading = new Promise(resolve =>
    started.element.addEventListener('loadstart', resolve, true),
  );
  void Promise.race([loading, pause(HEAD_START_MS)]).then(show);
  setTimeout(() => {
    if (warm !== started) return;
    warm = null;
    started.close();
  }, UNCLAIMED_MS);
}

export function claimPreview(lens: Lens): Preview {
  const waiting = warm;
  warm = null;
  if (waiting?.lens === lens) return waiting;
  waiting?.close();
  return startPreview(lens);
}
