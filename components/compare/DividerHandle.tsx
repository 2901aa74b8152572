import type {ReactElement} from 'react';
import {View} from 'react-native';
import Animated, {
  type SharedValue,
  useAnimatedStyle,
} from 'react-native-reanimated';

import Icon from '@/components/common/Icon';

type Props = {live: SharedValue<number>; width: number};

const COLUMN = {
  position: 'absolute',
  top: 0,
  bottom: 0,
  left: -20,
  width: 40,
  alignItems: 'center',
  justifyContent: 'center',
} as const;

export default function DividerHandle({live, width}: Props): ReactElement {
  const moved = useAnimatedStyle(() => ({
    transform: [{translateX: (live.get() / 100) * width}],
  }));
  return (
    <Animated.View style={[COLUMN, moved]}>
      <View className="absolute h-full w-1 border-x border-black/20 bg-white" />
      <View className="h-10 w-10 flex-row items-center justify-center rounded-full border border-black/20 bg-white">
        <Icon name="chevron-back" size={15} tone="on-accent" />
        <Icon name="chevron-forward" size={15} tone="on-accent" />
      </View>
    </Animated.View>
  );
}
