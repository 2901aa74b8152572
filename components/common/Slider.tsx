import {type ReactElement, useEffect, useState} from 'react';
import {Platform, View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import Animated, {
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';

import Txt from './Txt';
import {adjustableProps, PERCENT, type Range, snap} from './adjustable';

type Props = {
  label: string;
  value: number;
  /** Called when a drag ends, and on each key. */
  onChange(value: number): void;
  /** Follows the finger, for views that animate without rendering. */
  live?: SharedValue<number>;
  range?: Range;
  /** Shows the value beside the track, which renders the slider during a drag. */
  format?(value: number): string;
};

const THUMB_PT = 24;
const FILL = {position: 'absolute', top: 0, bottom: 0, left: 0} as const;

export default function Slider({
  label,
  value,
  onChange,
  live,
  range = PERCENT,
  format,
}: Props): ReactElement {
  const own = useSharedValue(value);
  const position = live ?? own;
  const travel = useSharedValue(1);
  const [dragged, setDragged] = useState<number | null>(null);
  const {min, max} = range;
  const showsValue = Boolean(format);

  useEffect(() => position.set(value), [position, value]);

  const finish = (end: number): void => {
    setDragged(null);
    onChange(end);
  };
  const follow = ({x}: {x: number}): void => {
    'worklet';
    const next = snap(
      min + ((x - THUMB_PT / 2) / travel.get()) * (max - min),
      range,
    );
    position.set(next);
    if (showsValue) scheduleOnRN(setDragged, next);
  };
  const end = (event: {x: number}): void => {
    'worklet';
    follow(event);
    scheduleOnRN(finish, position.get());
  };
  // Sideways only, so that a page can still be scrolled from a slider.
  const gesture = Gesture.Race(
    Gesture.Pan().activeOffsetX([-3, 3]).onUpdate(follow).onEnd(end),
    Gesture.Tap().maxDuration(10_000).onEnd(end),
  );

  const filled = useAnimatedStyle(() => ({
    width: THUMB_PT + ((position.get() - min) / (max - min)) * travel.get(),
  }));

  // Phones take only whole numbers here, so they get the value as text.
  const spoken = Platform.OS !== 'web' && {
    'aria-valuemin': undefined,
    'aria-valuemax': undefined,
    'aria-valuenow': undefined,
  };

  return (
    <View className="flex-row items-center gap-3">
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View
          {...adjustableProps(label, value, range, onChange)}
          {...(range.step < 1 && spoken)}
          aria-valuetext={format?.(value)}
          collapsable={false}
          onLayout={event =>
            travel.set(event.nativeEvent.layout.width - THUMB_PT)
          }
          className="h-11 flex-1 justify-center"
        >
          <View className="h-1 rounded-full bg-quiet opacity-40" />
          <Animated.View style={[FILL, filled]}>
            <View className="flex-1 flex-row items-center">
              <View className="h-1 flex-1 rounded-l-full bg-pill" />
              <View className="h-6 w-6 rounded-full bg-pill" />
            </View>
          </Animated.View>
        </View>
      </GestureDetector>
      {format && (
        <Txt
          kind="label"
          maxFontSizeMultiplier={1.4}
          aria-hidden
          className="min-w-11 text-right"
        >
          {format(dragged ?? value)}
        </Txt>
      )}
    </View>
  );
}
