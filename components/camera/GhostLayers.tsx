import type {ReactElement} from 'react';
import {View} from 'react-native';
import Animated, {
  type SharedValue,
  useAnimatedStyle,
} from 'react-native-reanimated';

import PhotoImage from '@/components/photo/PhotoImage';
import Picture from '@/components/photo/Picture';
import Placed from '@/components/photo/Placed';
import {useOutline} from '@/hooks/camera/useOutline';
import type {Size} from '@/types/geometry';
import type {Photo} from '@/types/records';

import OutlineStatus from './OutlineStatus';

type Props = {
  photo: Photo;
  frame: Size;
  /** 0 to 100. */
  opacity: SharedValue<number>;
  outline?: boolean;
  flipped?: boolean;
  hidden?: boolean;
  /** Shown in full, whatever the opacity. */
  solid?: boolean;
};

const FILL = {flex: 1};

export default function GhostLayers({
  photo,
  frame,
  opacity,
  outline,
  flipped,
  hidden,
  solid,
}: Props): ReactElement {
  const faded = useAnimatedStyle(() => ({
    opacity: solid ? 1 : opacity.get() / 100,
  }));
  const lines = useOutline(outline ? photo : null);
  return (
    <>
      <View
        className="pointer-events-none absolute inset-0"
        style={{
          opacity: hidden ? 0 : 1,
          transform: [{scaleX: flipped ? -1 : 1}],
        }}
      >
        <Placed photo={photo} frame={frame}>
          <Animated.View testID="ghost" style={[FILL, faded]}>
            <PhotoImage photo={photo} size="screen" />
          </Animated.View>
          {lines.value && (
            <View testID="guide-outline" className="absolute inset-0">
              <Picture uri={lines.value} />
            </View>
          )}
        </Placed>
      </View>
      {outline && !lines.value && <OutlineStatus outline={lines} />}
    </>
  );
}
