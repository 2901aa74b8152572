import {useIsFocused} from 'expo-router';
import {useCallback, useEffect, useRef, useState} from 'react';
import {AppState} from 'react-native';

import {
  ALLOWED_UNASKED,
  cameraAllowed,
  holdOrientation,
} from '@/services/camera/cameraAccess';
import {stayAwake} from '@/services/shell/keepAwake';
import {useLockStore} from '@/store/lockStore';
import type {CameraFault, Lens, ViewfinderProps} from '@/types/camera';

export type CameraSession = {
  status: 'asking' | 'starting' | 'live' | 'paused' | CameraFault;
  /** Set while a viewfinder should be mounted, and new for each start. */
  key: string | null;
  hasTorch: boolean;
  onReady: ViewfinderProps['onReady'];
  onFault(fault: CameraFault): void;
  retry(): void;
};

/** Runs the camera only while its screen is in front and the app is open. */
export function useCameraSession(
  lens: Lens,
  landscape: boolean,
): CameraSession {
  const focused = useIsFocused();
  const [away, setAway] = useState(false);
  const [attempt, setAttempt] = useState(0);
  const [allowed, setAllowed] = useState(ALLOWED_UNASKED);
  const [report, setReport] = useState<{
    key: string;
    status: 'live' | CameraFault;
    hasTorch?: boolean;
  }>();
  const asked = useRef(false);
  const retry = useCallback(() => setAttempt(count => count + 1), []);
  const locked = useLockStore(state => state.locked);
  const running = focused && !away && !locked;
  const key = `${lens}:${attempt}`;

  useEffect(() => {
    const subscription = AppState.addEventListener('change', state => {
      // iOS is "inactive" behind its own permission dialog.
      if (state !== 'inactive') setAway(state !== 'active');
    });
    return () => subscription.remove();
  }, []);

  useEffect(() => {
    if (!running) return;
    return () => setReport(undefined);
  }, [running, key]);

  // Android leaves the app to ask, so asking on every return would never end.
  useEffect(() => {
    if (!running) return;
    cameraAllowed(!asked.current).then(setAllowed, () => setAllowed(false));
    asked.current = true;
  }, [running, attempt]);

  useEffect(
    () => (focused ? holdOrientation(landscape) : undefined),
    [focused, landscape],
  );
  useEffect(() => (running ? stayAwake() : undefined), [running]);

  let status: CameraSession['status'] =
    report?.key === key ? report.status : 'starting';
  if (!allowed) status = allowed === undefined ? 'asking' : 'denied';
  if (!running) status = 'paused';

  return {
    status,
    key: status === 'starting' || status === 'live' ? key : null,
    hasTorch: report?.hasTorch ?? true,
    onReady: useCallback(
      facts => setReport({key, status: 'live', ...facts}),
      [key],
    ),
    onFault: useCallback(fault => setReport({key, status: fault}), [key]),
    retry,
  };
}
