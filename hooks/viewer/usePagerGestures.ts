import {type ComposedGesture, Gesture} from 'react-native-gesture-handler';
import {
  type SharedValue,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';

import {
  scaledAbout,
  shifted,
  UNZOOMED,
  type ViewZoom,
  type ZoomLimits,
} from '@/rules/viewer/zoom';
import type {Point} from '@/types/geometry';
import {clamp} from '@/utils/numbers';

type Options = {
  index: number;
  count: number;
  limits: ZoomLimits;
  onSwiped(index: number): void;
  onZoomed(zoomed: boolean): void;
  onTap(): void;
};

type PagerGestures = {
  gesture: ComposedGesture;
  /** The page in the middle of the screen, and between two during a swipe. */
  position: SharedValue<number>;
  zoom: SharedValue<ViewZoom>;
  toggleZoom(point?: Point): void;
};

const SLIDE = {duration: 180};
const DOUBLE_TAP_SCALE = 3;

/** One finger turns the page, or moves the picture while it is zoomed. */
export function usePagerGestures({
  index,
  count,
  limits,
  onSwiped,
  onZoomed,
  onTap,
}: Options): PagerGestures {
  const position = useSharedValue(index);
  const zoom = useSharedValue(UNZOOMED);
  const pinched = useSharedValue(false);
  const pinchFrom = useSharedValue({scale: 1, spread: 1});
  const {width, height} = limits.room;

  const toggleZoom = (point = {x: width / 2, y: height / 2}): void => {
    const zoomIn = zoom.get().scale === 1;
    zoom.set(
      withTiming(
        zoomIn
          ? scaledAbout(UNZOOMED, DOUBLE_TAP_SCALE, point, limits)
          : UNZOOMED,
        SLIDE,
      ),
    );
    onZoomed(zoomIn);
  };

  const pan = Gesture.Pan()
    .withTestId('swipe')
    .averageTouches(true)
    .minDistance(8)
    .onBegin(() => pinched.set(false))
    .onChange(({translationX, changeX, changeY}) => {
      if (zoom.get().scale > 1)
        zoom.set(shifted(zoom.get(), {x: changeX, y: changeY}, limits));
      else if (!pinched.get())
        position.set(clamp(index - translationX / width, -0.1, count - 0.9));
    })
    .onEnd(({translationX, velocityX}) => {
      if (pinched.get() || zoom.get().scale > 1) return;
      const push = (translationX + velocityX * 0.2) / width;
      const next = clamp(
        Math.abs(push) > 0.25 ? index - Math.sign(push) : index,
        0,
        count - 1,
      );
      position.set(withTiming(next, SLIDE));
      scheduleOnRN(onSwiped, next);
    });

  const pinch = Gesture.Pinch()
    .withTestId('pinch')
    .onStart(({scale}) => {
      pinched.set(true);
      position.set(index);
      pinchFrom.set({scale: zoom.get().scale, spread: scale});
    })
    .onUpdate(({scale, focalX, focalY}) => {
      const from = pinchFrom.get();
      zoom.set(
        scaledAbout(
          zoom.get(),
          (from.scale * scale) / from.spread,
          {x: focalX, y: focalY},
          limits,
        ),
      );
    })
    .onEnd(() => scheduleOnRN(onZoomed, zoom.get().scale > 1));

  const tap = (): ReturnType<typeof Gesture.Tap> =>
    Gesture.Tap().maxDistance(10).runOnJS(true);
  const taps = Gesture.Exclusive(
    tap()
      .numberOfTaps(2)
      .maxDelay(250)
      .onEnd(({x, y}) => toggleZoom({x, y})),
    tap().onEnd(() => onTap()),
  );

  return {
    gesture: Gesture.Race(Gesture.Simultaneous(pan, pinch), taps),
    position,
    zoom,
    toggleZoom,
  };
}
