import type {ReactElement, RefObject} from 'react';
import {View} from 'react-native';
import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';

import PhotoTag from '@/components/photo/PhotoTag';
import {useTilt} from '@/hooks/camera/useTilt';
import type {Tilt} from '@/rules/camera/tilt';
import type {Lens} from '@/types/camera';

type Props = {
  held: RefObject<Tilt | null>;
  /** The ghost's tilt. Without one, this is a plain level. */
  aim: Tilt | null;
  lens: Lens;
};

const PT_PER_DEGREE = 5;
const REACH_PT = 60;
const GLIDE = {duration: 120};
const LINE = 'h-1 rounded-full border border-black/50';

/** A bar that lies where the phone should point. Tip towards it until it joins its two ends. */
export default function TiltMark({
  held,
  aim,
  lens,
}: Props): ReactElement | null {
  const {state, error} = useTilt(held, aim, lens);
  const moved = useAnimatedStyle(() => {
    const {right, down, clockwise} = error.get();
    const distance = Math.hypot(right, down) * PT_PER_DEGREE;
    const scale = PT_PER_DEGREE * Math.min(1, REACH_PT / distance);
    return {
      transform: [
        {translateX: withTiming(right * scale, GLIDE)},
        {translateY: withTiming(down * scale, GLIDE)},
        {rotate: withTiming(`${clockwise.toFixed(2)}deg`, GLIDE)},
      ],
    };
  });
  if (!state) return null;

  const settled = state === 'settled';
  const line = `${LINE} ${settled ? 'bg-accent' : 'bg-white'}`;
  const words = aim
    ? ['Tilt differs from the ghost', 'Tilt matched']
    : ['Not level', 'Level'];
  return (
    <View className="pointer-events-none absolute inset-0 items-center justify-center">
      <View
        accessible
        role="img"
        aria-label={words[Number(settled)]}
        className="flex-row"
      >
        <View className={`w-4 ${line}`} />
        <Animated.View testID="tilt-mark" style={moved}>
          <View className={`w-[72px] ${line}`} />
        </Animated.View>
        <View className={`w-4 ${line}`} />
      </View>
      {aim && settled && (
        <PhotoTag text="Tilt matched" className="absolute right-2 top-2" />
      )}
    </View>
  );
}
