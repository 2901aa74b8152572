import type {ReactElement} from 'react';
import {useWindowDimensions, View, VirtualizedList} from 'react-native';

import {useSize} from '@/hooks/common/useSize';
import {usePreferencesStore} from '@/store/preferencesStore';
import type {ProjectSummary} from '@/types/records';

import GridCell from './GridCell';

type Props = {project: ProjectSummary; header: ReactElement};

const CELL_PT = 130;
const GUTTERS_PT = 42;

/** Rows have one height and read their own photos, so length costs nothing. */
export default function PhotoGrid({project, header}: Props): ReactElement {
  const {first, photoCount} = project;
  const newestFirst = usePreferencesStore(state => state.newestFirst);
  const screen = useWindowDimensions();
  const [top, measureTop] = useSize();
  const width = (top?.width ?? Math.min(screen.width, 720)) - GUTTERS_PT;
  const columns = Math.max(3, Math.round(width / CELL_PT));
  const height = Math.round(width / columns);

  const cell = (place: number): ReactElement => (
    <View key={place} className="flex-1 p-[3px]">
      {first && place < photoCount && (
        <GridCell
          first={first}
          index={newestFirst ? photoCount - 1 - place : place}
        />
      )}
    </View>
  );

  return (
    <VirtualizedList<number>
      testID="photo-grid"
      data={project}
      extraData={newestFirst}
      getItemCount={() => Math.ceil(photoCount / columns)}
      getItem={(_, row) => row}
      getItemLayout={(_, index) => ({
        index,
        length: height,
        offset: (top?.height ?? 0) + index * height,
      })}
      keyExtractor={String}
      initialNumToRender={4}
      windowSize={3}
      ListHeaderComponent={<View onLayout={measureTop}>{header}</View>}
      renderItem={({item: row}) => (
        <View className="flex-row px-[21px]" style={{height}}>
          {Array.from({length: columns}, (_, column) =>
            cell(row * columns + column),
          )}
        </View>
      )}
    />
  );
}
