import {type ReactElement, useState} from 'react';
import {View} from 'react-native';
import Animated, {
  type SharedValue,
  useAnimatedStyle,
} from 'react-native-reanimated';

import Placed from '@/components/photo/Placed';
import SharpPhoto from '@/components/photo/SharpPhoto';
import {keptInside, type StageLayout} from '@/rules/compare/compareStage';
import {placeThrough} from '@/rules/photo/geometry';
import type {Zoom} from '@/types/compare';
import type {Photo} from '@/types/records';

import WatchedPhoto from './WatchedPhoto';

type Props = {
  photo: Photo;
  layout: StageLayout;
  zoom: SharedValue<Zoom>;
  /** Lays the original over the screen copy, for detail while zoomed. */
  sharp: boolean;
};

/** Two originals are in memory at once. */
const SHARP_EDGE_PX = 3072;

export default function StagePane({
  photo,
  layout,
  zoom,
  sharp,
}: Props): ReactElement {
  const {window, picture, pane} = layout;
  const zoomed = useAnimatedStyle(() => {
    const {scale, x, y} = keptInside(zoom.get(), layout);
    return {
      transform: [
        {translateX: x * picture.width},
        {translateY: y * picture.height},
        {scale},
      ],
    };
  });
  // The last photo stays under the next until that is drawn, so a step never blanks.
  const [drawn, setDrawn] = useState(photo);
  const layers = drawn.id === photo.id ? [photo] : [drawn, photo];
  const settle = (each: Photo): void => {
    if (each === photo) setDrawn(photo);
  };
  return (
    <View className="items-center overflow-hidden bg-folder" style={pane}>
      <Animated.View style={[picture, zoomed]}>
        {layers.map(each => (
          <Placed key={each.id} photo={each} frame={picture} window={window}>
            <WatchedPhoto
              photo={each}
              size="screen"
              onDrawn={() => settle(each)}
              onFault={() => settle(each)}
            />
            {sharp && each.id === drawn.id && (
              <SharpPhoto
                photo={each}
                box={placeThrough(each, window, picture)}
                maxEdgePx={SHARP_EDGE_PX}
              />
            )}
          </Placed>
        ))}
      </Animated.View>
    </View>
  );
}
