import {type ReactElement, useEffect, useRef} from 'react';
import {View, VirtualizedList} from 'react-native';

import {useSize} from '@/hooks/common/useSize';
import type {Pair, Side} from '@/types/compare';
import type {Photo} from '@/types/records';

import StripCell, {STRIP_CELL_PT} from './StripCell';

type Props = {
  first: Photo;
  count: number;
  places: Pair<number>;
  side: Side;
  onPick(place: number): void;
};

/** Cells have one width and read their own photos, so length costs nothing. */
export default function PhotoStrip({
  first,
  count,
  places,
  side,
  onPick,
}: Props): ReactElement {
  const list = useRef<VirtualizedList<number>>(null);
  const [room, measure] = useSize();
  const current = places[side];
  const offset = Math.max(
    0,
    (current + 0.5) * STRIP_CELL_PT - (room?.width ?? 0) / 2,
  );
  useEffect(
    () => list.current?.scrollToOffset({offset, animated: false}),
    [offset],
  );

  return (
    <View onLayout={measure} className="flex-1">
      <VirtualizedList<number>
        ref={list}
        testID="photo-strip"
        horizontal
        showsHorizontalScrollIndicator={false}
        data={places}
        getItemCount={() => count}
        getItem={(_, place) => place}
        getItemLayout={(_, index) => ({
          index,
          length: STRIP_CELL_PT,
          offset: index * STRIP_CELL_PT,
        })}
        keyExtractor={String}
        initialNumToRender={5}
        windowSize={3}
        renderItem={({item: place}) => (
          <StripCell
            first={first}
            place={place}
            current={place === current}
            compared={place === places.a || place === places.b}
            onPress={() => onPick(place)}
          />
        )}
      />
    </View>
  );
}
