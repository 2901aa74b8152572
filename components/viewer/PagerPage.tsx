import {type ReactElement, useEffect, useEffectEvent, useReducer} from 'react';
import {View} from 'react-native';
import Animated, {
  type SharedValue,
  useAnimatedStyle,
} from 'react-native-reanimated';

import PhotoImage from '@/components/photo/PhotoImage';
import Placed from '@/components/photo/Placed';
import SharpPhoto from '@/components/photo/SharpPhoto';
import {usePhotoAt} from '@/hooks/photo/usePhotoAt';
import {placeThrough, windowOn} from '@/rules/photo/geometry';
import type {ViewZoom} from '@/rules/viewer/zoom';
import type {Rect, Size} from '@/types/geometry';

type Props = {
  projectId: string;
  /** In the series, and in the pager. */
  place: number;
  page: number;
  room: Size;
  held: Rect | null;
  sharp: boolean;
  position: SharedValue<number>;
  zoom: SharedValue<ViewZoom>;
  onDrawn(): void;
  onGone(): void;
};

const PAGE = {position: 'absolute', overflow: 'hidden'} as const;
const GAP_PT = 16;
/** A photo that cannot be drawn must not hold up the step to it. */
const PATIENCE_MS = 700;

export default function PagerPage({
  projectId,
  place,
  page,
  room,
  held,
  sharp,
  position,
  zoom,
  onDrawn,
  onGone,
}: Props): ReactElement {
  const photo = usePhotoAt(projectId, place);
  const [displays, noteDisplay] = useReducer((count: number) => count + 1, 0);
  const slid = useAnimatedStyle(() => ({
    transform: [{translateX: (page - position.get()) * (room.width + GAP_PT)}],
  }));
  const zoomed = useAnimatedStyle(() => {
    const {scale, x, y} = zoom.get();
    return {transform: [{translateX: x}, {translateY: y}, {scale}]};
  });

  const drawn = useEffectEvent(onDrawn);
  const gone = useEffectEvent(onGone);
  useEffect(() => {
    if (displays > 0) return void drawn();
    const timer = setTimeout(noteDisplay, PATIENCE_MS);
    return () => clearTimeout(timer);
  }, [displays]);
  useEffect(() => () => void gone(), []);

  // The photo's own rectangle is its frame, as it is when lining up by hand.
  const box =
    photo &&
    placeThrough({...photo, transform: null}, held ?? windowOn([photo]), room);
  return (
    <Animated.View style={[PAGE, room, slid]}>
      <Animated.View style={[room, zoomed]}>
        {photo && box && (
          <View
            className="absolute overflow-hidden"
            style={{
              left: box.x,
              top: box.y,
              width: box.width,
              height: box.height,
            }}
          >
            <Placed photo={photo} frame={box}>
              <PhotoImage
                photo={photo}
                size="thumb"
                quiet
                onDisplay={noteDisplay}
              />
              <PhotoImage photo={photo} size="screen" />
              {sharp && <SharpPhoto photo={photo} box={box} />}
            </Placed>
          </View>
        )}
      </Animated.View>
    </Animated.View>
  );
}
