import {type ComposedGesture, Gesture} from 'react-native-gesture-handler';
import {
  type SharedValue,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';

import {useFingers} from '@/hooks/compare/useFingers';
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

  const pan = useFingers(({from, to, scale}, fingers) => {
    'worklet';
    if (fingers > 1) {
      pinched.set(true);
      position.set(index);
    }
    const grown = scaledAbout(
      zoom.get(),
      zoom.get().scale * scale,
      from,
      limits,
    );
    zoom.set(shifted(grown, {x: to.x - from.x, y: to.y - from.y}, limits));
  })
    .withTestId('swipe')
    .minDistance(8)
    .onBegin(() => {
      'worklet';
      pinched.set(false);
    })
    .onUpdate(({translationX}) => {
      'worklet';
      if (pinched.get() || zoom.get().scale > 1) return;
      position.set(clamp(index - translationX / width, -0.1, count - 0.9));
    })
    .onFinalize(({translationX, velocityX}, panned) => {
      'worklet';
      if (pinched.get()) return scheduleOnRN(onZoomed, zoom.get().scale > 1);
      if (zoom.get().scale > 1) return;
      const push = panned ? (translationX + velocityX * 0.2) / width : 0;
      const next = clamp(
        Math.abs(push) > 0.25 ? index - Math.sign(push) : index,
        0,
        count - 1,
      );
      position.set(withTiming(next, SLIDE));
      if (next !== index) scheduleOnRN(onSwiped, next);
    });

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
    gesture: Gesture.Race(pan, taps),
    position,
    zoom,
    toggleZoom,
  };
}
