import type {ReactElement} from 'react';
import {PixelRatio, View} from 'react-native';
import Animated, {
  type SharedValue,
  useAnimatedStyle,
} from 'react-native-reanimated';

import PhotoImage from '@/components/photo/PhotoImage';
import Placed from '@/components/photo/Placed';
import type {Zoom} from '@/types/compare';
import type {Size} from '@/types/geometry';
import type {Photo} from '@/types/records';

type Props = {
  photo: Photo;
  frame: Size;
  zoom: SharedValue<Zoom>;
  /** Lays the original over the screen copy, for detail while zoomed. */
  sharp: boolean;
};

const SHARP_EDGE_PX = 3072;

export default function StagePane({
  photo,
  frame,
  zoom,
  sharp,
}: Props): ReactElement {
  const {width, height} = frame;
  const zoomed = useAnimatedStyle(() => {
    const {scale, x, y} = zoom.get();
    return {
      transform: [{translateX: x * width}, {translateY: y * height}, {scale}],
    };
  });
  // Phones decode a photo at its view's size, so the original gets a larger
  // view that is scaled back down. That also bounds the memory it takes.
  const larger = SHARP_EDGE_PX / (Math.max(width, height) * PixelRatio.get());
  return (
    <View className="overflow-hidden bg-folder" style={frame}>
      <Animated.View style={[frame, zoomed]}>
        <Placed photo={photo} frame={frame}>
          <PhotoImage photo={photo} size="screen" />
          {sharp && (
            <View
              className="absolute"
              style={{
                left: `${50 - 50 * larger}%`,
                top: `${50 - 50 * larger}%`,
                width: `${100 * larger}%`,
                height: `${100 * larger}%`,
                transform: [{scale: 1 / larger}],
              }}
            >
              <PhotoImage photo={photo} size="original" />
            </View>
          )}
        </Placed>
      </Animated.View>
    </View>
  );
}
