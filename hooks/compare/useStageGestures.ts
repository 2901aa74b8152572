import {useEffect, useState} from 'react';
import {type ComposedGesture, Gesture} from 'react-native-gesture-handler';
import {type SharedValue, useSharedValue} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';

import {
  NO_ZOOM,
  type StageLayout,
  zoomedBy,
} from '@/rules/compare/compareStage';
import type {Zoom} from '@/types/compare';
import {clamp} from '@/utils/numbers';

import {useFingers} from './useFingers';

/** A value from 0 to 100. `live` follows a finger, and `value` catches up when it lifts. */
export type Dial = {
  value: number;
  live: SharedValue<number>;
  onChange(value: number): void;
};

/** How the picture is being looked at. It outlasts a change of photo, mode or screen. */
export type StageState = {
  divider: Dial;
  /** The second photo's strength. */
  fade: Dial;
  zoom: SharedValue<Zoom>;
  zoomed: boolean;
  setZoomed(zoomed: boolean): void;
  whole: boolean;
  setWhole(whole: boolean): void;
};

function useDial(): Dial {
  const [value, onChange] = useState(50);
  const live = useSharedValue(value);
  useEffect(() => live.set(value), [live, value]);
  return {value, live, onChange};
}

export function useStageState(): StageState {
  const [zoomed, setZoomed] = useState(false);
  const [whole, setWhole] = useState(false);
  const zoom = useSharedValue(NO_ZOOM);
  return {
    divider: useDial(),
    fade: useDial(),
    zoom,
    zoomed,
    setZoomed,
    whole,
    setWhole,
  };
}

/**
 * One finger moves the divider, or the picture where there is none. Two fingers
 * zoom and move it. React hears only of a gesture's end.
 */
export function useStageGestures(
  layout: StageLayout,
  {divider: {live, onChange}, zoom, setZoomed}: StageState,
  sliding: boolean,
): ComposedGesture {
  // The first and last finger of a pinch must not drag the divider away.
  const pinched = useSharedValue(false);
  const dividerWas = useSharedValue(0);
  const {width} = layout.pane;

  const follow = (x: number): void => {
    'worklet';
    if (sliding && !pinched.get()) live.set(clamp((x / width) * 100, 0, 100));
  };
  const settle = (): void => {
    'worklet';
    scheduleOnRN(onChange, Math.round(live.get()));
    scheduleOnRN(setZoomed, zoom.get().scale > 1);
  };

  const fingers = useFingers((step, count) => {
    'worklet';
    if (count > 1 && !pinched.get()) {
      pinched.set(true);
      live.set(dividerWas.get());
    }
    if (sliding && !pinched.get()) follow(step.to.x);
    else zoom.set(zoomedBy(zoom.get(), step, layout));
  })
    .onBegin(() => {
      'worklet';
      pinched.set(false);
      dividerWas.set(live.get());
    })
    .onFinalize(settle);

  const tap = Gesture.Tap()
    .maxDistance(10)
    .onEnd(({x}) => {
      follow(x);
      settle();
    });

  return Gesture.Simultaneous(fingers, tap);
}
