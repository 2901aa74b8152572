import type {ReactElement} from 'react';
import {View} from 'react-native';
import Animated, {
  type SharedValue,
  useAnimatedStyle,
} from 'react-native-reanimated';

import PhotoImage from '@/components/photo/PhotoImage';
import Placed from '@/components/photo/Placed';
import type {Size} from '@/types/geometry';
import type {Photo} from '@/types/records';

import GhostOutline from './GhostOutline';

type Props = {
  photo: Photo;
  frame: Size;
  /** 0 to 100. */
  opacity: SharedValue<number>;
  outline?: boolean;
  flipped?: boolean;
  hidden?: boolean;
};

const FILL = {flex: 1};

export default function GhostLayers({
  photo,
  frame,
  opacity,
  outline,
  flipped,
  hidden,
}: Props): ReactElement {
  const faded = useAnimatedStyle(() => ({opacity: opacity.get() / 100}));
  return (
    <View
      className="pointer-events-none absolute inset-0"
      style={{opacity: hidden ? 0 : 1, transform: [{scaleX: flipped ? -1 : 1}]}}
    >
      <Placed photo={photo} frame={frame}>
        <Animated.View testID="ghost" style={[FILL, faded]}>
          <PhotoImage photo={photo} size="screen" />
        </Animated.View>
        {outline && <GhostOutline photo={photo} />}
      </Placed>
    </View>
  );
}
