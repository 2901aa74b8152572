import {
  type RefObject,
  useCallback,
  useEffect,
  useId,
  useRef,
  useState,
} from 'react';
import type {View} from 'react-native';

import {type Read, useRead} from '@/hooks/common/useRead';
import {tempPath} from '@/rules/photo/paths';
import {captureView} from '@/services/compare/viewCapture';
import {services} from '@/services/device';
import {requireSpace} from '@/tasks/shell/storage';
import type {Side} from '@/types/compare';
import type {Size} from '@/types/geometry';
import {JournalError} from '@/utils/errors';

type Captured = {path: string; uri: string};

export type CaptureTarget = {
  view: RefObject<View | null>;
  onDrawn(side: Side): void;
  onFault(): void;
};

const DRAW_TIMEOUT_MS = 30_000;
const PNG_BYTES_PER_PIXEL = 3;

const release = ({uri}: Captured): void => services.files.releaseUri(uri);

/** Captures the target once, and only after both of its photos are drawn. */
export function useImageCapture(
  fileName: string,
  {width, height}: Size,
): [Read<Captured>, CaptureTarget] {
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

  const capture = async (): Promise<Captured> => {
    if (faulty) throw new JournalError('photoNotDrawn');
    await requireSpace(services, width * height * PNG_BYTES_PER_PIXEL);
    const path = tempPath(services.newId(), fileName);
    await captureView(view.current!, {width, height}, path);
    return {path, uri: await services.files.uri(path)};
  };

  const key = ['once', 'capture', useId(), faulty] as const;
  return [
    useRead(ready || faulty ? key : null, capture, {release}),
    {view, onDrawn, onFault},
  ];
}
