import type {CameraOrientation} from 'expo-camera';
import {useCallback, useEffect, useRef} from 'react';

import {turnToLayout} from '@/rules/camera/capture';
import {layoutTurn, watchHeldTurn} from '@/services/camera/deviceTurn';
import type {Capture} from '@/types/imaging';

const IOS_TURNS: Record<CameraOrientation, number> = {
  portrait: 0,
  landscapeRight: 90,
  portraitUpsideDown: 180,
  landscapeLeft: 270,
};

type CaptureTurn = {
  onOrientation(event: {orientation: CameraOrientation}): void;
  /** Adds to a photo that is being taken the clockwise turn that makes it match the layout. */
  turned(taking: Promise<Capture>): Promise<Capture & {turn: number}>;
};

export function useCaptureTurn(): CaptureTurn {
  const held = useRef<number | null>(null);
  useEffect(() => watchHeldTurn(turn => (held.current = turn)), []);
  return {
    onOrientation: useCallback(({orientation}) => {
      held.current = IOS_TURNS[orientation] ?? null;
    }, []),
    async turned(taking) {
      const atShutter = held.current;
      const [layout, {uri, width, height}] = await Promise.all([
        layoutTurn(),
        taking,
      ]);
      const turn = turnToLayout({width, height}, layout, atShutter);
      return {uri, width, height, turn};
    },
  };
}
