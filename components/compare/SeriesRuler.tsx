import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';

import {adjustableProps} from '@/components/common/adjustable';
import {useSize} from '@/hooks/common/useSize';
import {clamp} from '@/utils/numbers';

type Props = {
  count: number;
  place: number;
  /** The other side's place. */
  other: number;
  /** The place under the finger during a drag, then null. */
  onPass(place: number | null): void;
  onPick(place: number): void;
};

const TICKS = Array.from({length: 41}, (_, tick) => tick);

/** Crosses a whole series in one drag. It is a ruler so as not to be taken for the fade. */
export default function SeriesRuler({
  count,
  place,
  other,
  onPass,
  onPick,
}: Props): ReactElement {
  const [size, measure] = useSize();
  const placeAt = (x: number): number =>
    Math.round(clamp(x / (size?.width ?? 1), 0, 1) * (count - 1));
  const gesture = Gesture.Race(
    Gesture.Pan()
      .runOnJS(true)
      .activeOffsetX([-3, 3])
      .onUpdate(({x}) => onPass(placeAt(x)))
      .onEnd(({x}) => onPick(placeAt(x)))
      .onFinalize(() => onPass(null)),
    Gesture.Tap()
      .runOnJS(true)
      .onEnd(({x}) => onPick(placeAt(x))),
  );
  const at = (each: number): {left: `${number}%`} => ({
    left: `${(100 * each) / (count - 1)}%`,
  });
  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        {...adjustableProps(
          'Place in the series',
          place + 1,
          {min: 1, max: count, step: 1},
          value => onPick(value - 1),
        )}
        collapsable={false}
        onLayout={measure}
        className="mx-7 h-11 flex-row items-center justify-between"
      >
        {TICKS.map(tick => (
          <View
            key={tick}
            className={`w-px bg-quiet opacity-50 ${tick % 5 ? 'h-2' : 'h-4'}`}
          />
        ))}
        <View
          className="absolute -ml-px h-5 w-0.5 bg-quiet"
          style={at(other)}
        />
        <View
          className="absolute -ml-[3px] h-7 w-1.5 rounded-full bg-link"
          style={at(place)}
        />
      </View>
    </GestureDetector>
  );
}
