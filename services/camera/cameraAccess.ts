import {Camera} from 'expo-camera';
import {lockAsync, OrientationLock, unlockAsync} from 'expo-screen-orientation';

import {log} from '@/services/shell/log';

/** Not known until the system has answered. */
export const ALLOWED_UNASKED: boolean | undefined = undefined;

export async function cameraAllowed(ask: boolean): Promise<boolean> {
  const current = await Camera.getCameraPermissionsAsync();
  if (current.granted || !ask || !current.canAskAgain) return current.granted;
  return (await Camera.requestCameraPermissionsAsync()).granted;
}

/** An app's own lock overrides the system's rotation lock. Returns the undo. */
export function holdOrientation(landscape: boolean): () => void {
  // Large Android screens refuse the lock; the frame then keeps its shape.
  const ignore = log.catcher('orientation');
  lockAsync(
    landscape ? OrientationLock.LANDSCAPE : OrientationLock.PORTRAIT_UP,
  ).catch(ignore);
  return () => void unlockAsync().catch(ignore);
}
