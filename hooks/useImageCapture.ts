import {type RefObject, useCallback, useEffect, useRef, useState} from 'react';
import type {View} from 'react-native';

import {tempPath} from '@/rules/paths';
import {services} from '@/services/device';
import {captureView} from '@/services/viewCapture';
import {requireSpace} from '@/tasks/storage';
import type {Side} from '@/types/compare';
import type {Size} from '@/types/geometry';

import {type Loaded, useLoaded} from './useLoaded';

type Captured = {path: string; uri: string};

export type CaptureTarget = {
  view: RefObject<View | null>;
  onDrawn(side: Side): void;
  onFault(): void;
};

const DRAW_TIMEOUT_MS = 30_000;
const PNG_BYTES_PER_PIXEL = 3;
const NOT_DRAWN = 'One of the photos could not be drawn.';

const release = ({uri}: Captured): void => services.files.releaseUri(uri);

/** Captures the target once, and only after both of its photos are drawn. */
export function useImageCapture(
  fileName: string,
  {width, height}: Size,
): [Loaded<Captured>, CaptureTarget] {
  const view = useRef<View>(null);
  const [drawn, setDrawn] = useState({a: false, b: false});
  const [faulty, setFaulty] = useState(false);
  const ready = drawn.a && drawn.b;
  const onFault = useCallback(() => setFaulty(true), []);
  const onDrawn = (side: Side): void =>
    setDrawn(old => ({...old, [side]: true}));

  useEffect(() => {
    if (ready) return;
    const timer = setTimeout(onFault, DRAW_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [ready, onFault]);

  const capture = useCallback(async () => {
    await requireSpace(services, width * height * PNG_BYTES_PER_PIXEL);
    const path = tempPath(services.newId(), fileName);
    await captureView(view.current!, {width, height}, path);
    return {path, uri: await services.files.uri(path)};
  }, [fileName, width, height]);

  const result = useLoaded(ready && !faulty ? capture : null, release);
  return [faulty ? {error: NOT_DRAWN} : result, {view, onDrawn, onFault}];
}
