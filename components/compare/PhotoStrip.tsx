import {type ReactElement, useEffect, useRef} from 'react';
import {View, VirtualizedList} from 'react-native';

import {useSize} from '@/hooks/common/useSize';
import type {LabelStyle, Pair} from '@/types/compare';
import type {Photo} from '@/types/records';
import {clamp} from '@/utils/numbers';

import StripCell, {stripHeight} from './StripCell';

type Props = {
  first: Photo;
  count: number;
  /** Of a tile, as width over height. */
  shape: number;
  labelStyle: LabelStyle;
  places: Pair<number>;
  /** The place that is marked, and kept in the middle. */
  current: number;
  onPick(place: number): void;
};

/** Wide enough for "Week 1571". */
const LEAST_CELL_PT = {tall: 58, wide: 68};

/** Cells have one width and read their own photos, so length costs nothing. */
export default function PhotoStrip({
  count,
  places,
  current,
  onPick,
  ...series
}: Props): ReactElement {
  const list = useRef<VirtualizedList<number>>(null);
  const [room, measure] = useSize();
  // A whole number of cells is in view, so that no label is cut.
  const least = LEAST_CELL_PT[series.shape > 1 ? 'wide' : 'tall'];
  const across = room?.width ?? least;
  const inView = Math.max(1, Math.floor(across / least));
  const width = across / inView;
  const leftmost = clamp(
    current - Math.floor(inView / 2),
    0,
    Math.max(0, count - inView),
  );
  const offset = leftmost * width;
  useEffect(
    () => list.current?.scrollToOffset({offset, animated: false}),
    [offset],
  );

  return (
    <View
      onLayout={measure}
      className="flex-1"
      style={{height: stripHeight(series.shape)}}
    >
      {room && (
        <VirtualizedList<number>
          ref={list}
          testID="photo-strip"
          horizontal
          showsHorizontalScrollIndicator={false}
          snapToInterval={width}
          data={places}
          getItemCount={() => count}
          getItem={(_, place) => place}
          getItemLayout={(_, index) => ({
            index,
            length: width,
            offset: index * width,
          })}
          keyExtractor={String}
          initialScrollIndex={leftmost}
          initialNumToRender={inView}
          windowSize={3}
          renderItem={({item: place}) => (
            <StripCell
              {...series}
              place={place}
              width={width}
              current={place === current}
              compared={place === places.a || place === places.b}
              onPress={() => onPick(place)}
            />
          )}
        />
      )}
    </View>
  );
}
