import type {ReactElement} from 'react';
import {View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';

import PhotoImage from '@/components/photo/PhotoImage';
import Placed from '@/components/photo/Placed';
import {type Alignment, useAlignGesture} from '@/hooks/align/useAlignment';
import {placePhoto, placeThrough, windowOn} from '@/rules/photo/geometry';
import type {Size} from '@/types/geometry';
import type {Photo} from '@/types/records';

type Props = {
  photo: Photo;
  reference?: Photo;
  room: Size;
  alignment: Alignment;
  /** Shown, but not moved by fingers. */
  locked: boolean;
};

/** The photo under a ghost of its reference, both seen through one window on their plane. */
export default function AlignFrame({
  photo,
  reference,
  room,
  alignment,
  locked,
}: Props): ReactElement {
  const window = windowOn(reference ? [photo, reference] : [photo]);
  const {width, height} = placePhoto(window, room);
  const frame = {width, height};
  const rest = placeThrough({...photo, transform: null}, window, frame);
  const gesture = useAlignGesture(alignment, rest).enabled(!locked);
  const {scale, dx, dy, rotation} = alignment.live;
  const moved = useAnimatedStyle(() => ({
    transform: [
      {translateX: dx.get() * rest.width},
      {translateY: dy.get() * rest.height},
      {rotate: `${rotation.get()}deg`},
      {scale: scale.get()},
    ],
  }));
  return (
    <GestureDetector gesture={gesture}>
      <View
        testID="align-frame"
        collapsable={false}
        className="overflow-hidden bg-black"
        style={frame}
      >
        <Placed
          photo={{...photo, transform: null}}
          frame={frame}
          window={window}
        >
          <Animated.View style={[{flex: 1}, moved]}>
            <PhotoImage photo={photo} size="screen" />
          </Animated.View>
        </Placed>
        {reference && (
          <Placed photo={reference} frame={frame} window={window}>
            <View testID="ghost" className="flex-1 opacity-45">
              <PhotoImage photo={reference} size="screen" />
            </View>
          </Placed>
        )}
      </View>
    </GestureDetector>
  );
}
