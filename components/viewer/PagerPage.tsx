import type {ReactElement} from 'react';
import {View} from 'react-native';
import Animated, {
  type SharedValue,
  useAnimatedStyle,
} from 'react-native-reanimated';

import PhotoImage from '@/components/photo/PhotoImage';
import Placed from '@/components/photo/Placed';
import {usePhotoAt} from '@/hooks/photo/usePhotoAt';
import {placePhoto} from '@/rules/photo/geometry';
import type {Size} from '@/types/geometry';

type Props = {
  projectId: string;
  index: number;
  size: Size;
  position: SharedValue<number>;
};

const PAGE = {
  position: 'absolute',
  alignItems: 'center',
  justifyContent: 'center',
} as const;

export default function PagerPage({
  projectId,
  index,
  size,
  position,
}: Props): ReactElement {
  const photo = usePhotoAt(projectId, index);
  const slid = useAnimatedStyle(() => ({
    transform: [{translateX: (index - position.get()) * size.width}],
  }));
  // The photo's own rectangle is its frame, as it is when lining up by hand.
  const frame = photo && placePhoto({...photo, transform: null}, size);
  return (
    <Animated.View style={[PAGE, size, slid]}>
      {photo && frame && (
        <View
          className="overflow-hidden"
          style={{width: frame.width, height: frame.height}}
        >
          <Placed photo={photo} frame={frame}>
            <PhotoImage photo={photo} size="screen" />
          </Placed>
        </View>
      )}
    </Animated.View>
  );
}
