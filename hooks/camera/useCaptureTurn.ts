import type {CameraOrientation} from 'expo-camera';
import {useCallback, useEffect, useRef} from 'react';

import {layoutTurn, watchHeldTurn} from '@/services/camera/deviceTurn';

const IOS_TURNS: Record<CameraOrientation, number> = {
  portrait: 0,
  landscapeRight: 90,
  portraitUpsideDown: 180,
  landscapeLeft: 270,
};

type CaptureTurn = {
  onOrientation(event: {orientation: CameraOrientation}): void;
  /** The clockwise turn that takes a photo from gravity's upright to the layout's. */
  read(): Promise<number>;
};

export function useCaptureTurn(): CaptureTurn {
  const held = useRef<number | null>(null);
  useEffect(() => watchHeldTurn(turn => (held.current = turn)), []);
  return {
    onOrientation: useCallback(({orientation}) => {
      held.current = IOS_TURNS[orientation] ?? null;
    }, []),
    read: useCallback(async () => {
      const layout = await layoutTurn();
      return (layout - (held.current ?? layout) + 360) % 360;
    }, []),
  };
}
