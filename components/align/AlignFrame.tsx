import type {ReactElement} from 'react';
import {View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';

import GhostLayers from '@/components/camera/GhostLayers';
import PhotoImage from '@/components/photo/PhotoImage';
import type {Alignment} from '@/hooks/align/useAlignment';
import {placePhoto} from '@/rules/photo/geometry';
import type {Size} from '@/types/geometry';
import type {Photo} from '@/types/records';

type Props = {
  photo: Photo;
  reference?: Photo;
  frame: Size;
  alignment: Alignment;
};

const GHOST_PERCENT = 45;

export default function AlignFrame({
  photo,
  reference,
  frame,
  alignment,
}: Props): ReactElement {
  const {scale, dx, dy, rotation} = alignment.live;
  const opacity = useSharedValue(GHOST_PERCENT);
  const moved = useAnimatedStyle(() => {
    const transform = {
      scale: scale.get(),
      dx: dx.get(),
      dy: dy.get(),
      rotation: rotation.get(),
    };
    const {x, y, width, height} = placePhoto({...frame, transform}, frame);
    return {
      transform: [
        {translateX: x + (width - frame.width) / 2},
        {translateY: y + (height - frame.height) / 2},
        {rotate: `${transform.rotation}deg`},
        {scale: width / frame.width},
      ],
    };
  });
  return (
    <GestureDetector gesture={alignment.gesture}>
      <View
        testID="align-frame"
        collapsable={false}
        className="overflow-hidden bg-black"
        style={frame}
      >
        <Animated.View style={[frame, moved]}>
          <PhotoImage photo={photo} size="screen" />
        </Animated.View>
        {reference && (
          <GhostLayers photo={reference} frame={frame} opacity={opacity} />
        )}
      </View>
    </GestureDetector>
  );
}
