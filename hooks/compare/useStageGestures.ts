import {useState} from 'react';
import {Platform} from 'react-native';
import {type ComposedGesture, Gesture} from 'react-native-gesture-handler';
import {type SharedValue, useSharedValue} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';

import {
  NO_ZOOM,
  panned,
  type StageLayout,
  zoomedAt,
} from '@/rules/compare/compareStage';
import type {Zoom} from '@/types/compare';
import {clamp} from '@/utils/numbers';

type Divider = {live: SharedValue<number>; onChange(value: number): void};

type StageGestures = {
  gesture: ComposedGesture;
  zoom: SharedValue<Zoom>;
  zoomed: boolean;
  toggleZoom(): void;
};

const BUTTON_ZOOM: Zoom = {scale: 2.5, x: 0, y: 0};
// A browser measures a pinch's centre from the page, and phones from the view.
const FOCUS_IS_ABSOLUTE = Platform.OS === 'web';

/**
 * One finger moves the divider, or the zoomed picture where there is none. Two
 * fingers zoom and move it. React hears only of a gesture's end.
 */
export function useStageGestures(
  layout: StageLayout,
  divider: Divider | null,
): StageGestures {
  const zoom = useSharedValue(NO_ZOOM);
  const pinched = useSharedValue(false);
  const origin = useSharedValue({x: 0, y: 0});
  const [zoomed, setZoomed] = useState(false);
  const {width, height} = layout.pane;
  const live = divider?.live;
  const report = (value: number): void => divider?.onChange(value);

  const follow = (x: number): void => {
    'worklet';
    live?.set(clamp((x / width) * 100, 0, 100));
  };
  const settle = (): void => {
    'worklet';
    if (live) scheduleOnRN(report, Math.round(live.get()));
  };

  const pan = Gesture.Pan()
    .averageTouches(true)
    .onBegin(({x, y, absoluteX, absoluteY}) => {
      pinched.set(false);
      if (FOCUS_IS_ABSOLUTE) origin.set({x: absoluteX - x, y: absoluteY - y});
    })
    .onChange(({x, changeX, changeY, numberOfPointers}) => {
      // The last finger of a pinch must not drag the divider away.
      if (live && numberOfPointers === 1 && !pinched.get()) follow(x);
      else zoom.set(panned(zoom.get(), changeX / width, changeY / height));
    })
    .onEnd(settle);
  // Sideways only until zoomed, so that a small screen can still be scrolled.
  if (zoomed) pan.minDistance(3);
  else pan.activeOffsetX([-3, 3]);

  const pinch = Gesture.Pinch()
    .onStart(() => pinched.set(true))
    .onChange(({scaleChange, focalX, focalY}) => {
      const focus = {x: focalX - origin.get().x, y: focalY - origin.get().y};
      zoom.set(zoomedAt(zoom.get(), scaleChange, focus, layout));
    })
    .onEnd(() => scheduleOnRN(setZoomed, zoom.get().scale > 1));

  const tap = Gesture.Tap()
    .maxDistance(10)
    .onEnd(({x}) => {
      follow(x);
      settle();
    });

  return {
    gesture: Gesture.Race(Gesture.Simultaneous(pan, pinch), tap),
    zoom,
    zoomed,
    toggleZoom() {
      zoom.set(zoomed ? NO_ZOOM : BUTTON_ZOOM);
      setZoomed(!zoomed);
    },
  };
}
