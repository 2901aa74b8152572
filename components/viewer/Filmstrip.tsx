import {type ReactElement, useEffect, useRef} from 'react';
import {View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import Animated, {
  cancelAnimation,
  useAnimatedReaction,
  useAnimatedStyle,
  useSharedValue,
  withDecay,
  withTiming,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';

import {adjustableProps} from '@/components/common/adjustable';
import {useSize} from '@/hooks/common/useSize';
import type {Viewer} from '@/hooks/viewer/useViewer';
import {tileShape} from '@/rules/photo/tiles';
import type {ProjectSummary} from '@/types/records';
import {clamp} from '@/utils/numbers';

import FilmFrame from './FilmFrame';

type Props = {project: ProjectSummary; viewer: Viewer};

const HEIGHT_PT = 44;
const GAP_PT = 2;
const TRACK = {position: 'absolute', left: '50%', height: HEIGHT_PT} as const;

/** Drag or fling it to run through the series. The photo on show is in its middle. */
export default function Filmstrip({
  project,
  viewer: {index, count, placeOf, show},
}: Props): ReactElement {
  const [room, measure] = useSize();
  const step = Math.round(HEIGHT_PT * tileShape(project)) + GAP_PT;
  const middle = (room?.width ?? 0) / 2;
  const position = useSharedValue(index);
  const scrubbing = useSharedValue(false);
  // Scrubbing runs ahead of React, so an index that it reported must not pull it back.
  const reported = useRef(index);
  const report = (next: number): void => {
    reported.current = next;
    show(next);
  };

  useEffect(() => {
    if (index === reported.current) return;
    reported.current = index;
    scrubbing.set(false);
    position.set(index);
  }, [index, position, scrubbing]);

  useAnimatedReaction(
    () => Math.round(position.get()),
    (now, before) => {
      if (scrubbing.get() && now !== before) scheduleOnRN(report, now);
    },
  );

  const gesture = Gesture.Race(
    Gesture.Pan()
      .withTestId('scrub')
      .activeOffsetX([-4, 4])
      .onBegin(() => cancelAnimation(position))
      .onStart(() => scrubbing.set(true))
      .onChange(({changeX}) =>
        position.set(clamp(position.get() - changeX / step, 0, count - 1)),
      )
      .onEnd(({velocityX}) =>
        position.set(
          withDecay(
            {velocity: -velocityX / step, clamp: [0, count - 1]},
            finished => {
              if (finished)
                position.set(withTiming(Math.round(position.get())));
            },
          ),
        ),
      ),
    Gesture.Tap().onEnd(({x}) =>
      scheduleOnRN(
        show,
        clamp(Math.round(position.get() + (x - middle) / step), 0, count - 1),
      ),
    ),
  );
  const moved = useAnimatedStyle(() => ({
    transform: [{translateX: -(position.get() + 0.5) * step}],
  }));

  const reach = Math.ceil(middle / step) + 2;
  const from = Math.max(0, index - reach);
  const pages = Array.from(
    {length: Math.min(count, index + reach + 1) - from},
    (_, offset) => from + offset,
  );

  return (
    <GestureDetector gesture={gesture}>
      <View
        {...adjustableProps(
          'Filmstrip',
          index + 1,
          {min: 1, max: count, step: 1},
          value => show(value - 1),
        )}
        collapsable={false}
        onLayout={measure}
        className="h-11 flex-1 overflow-hidden"
      >
        <Animated.View style={[TRACK, moved]}>
          {pages.map(page => (
            <FilmFrame
              key={page}
              projectId={project.id}
              place={placeOf(page)}
              left={page * step + GAP_PT / 2}
              width={step - GAP_PT}
              current={page === index}
            />
          ))}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}
