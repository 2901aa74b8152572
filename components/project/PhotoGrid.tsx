import {type ReactElement, useMemo} from 'react';
import {useWindowDimensions, View, VirtualizedList} from 'react-native';

import ReadFailure from '@/components/common/ReadFailure';
import {useSize} from '@/hooks/common/useSize';
import {useFirstPage} from '@/hooks/photo/usePhotoAt';
import {useGridScroll} from '@/hooks/project/useGridScroll';
import {useMonths} from '@/hooks/project/useMonths';
import type {PhotoSelection} from '@/hooks/project/useSelection';
import {tileShape} from '@/rules/photo/tiles';
import {gridLayout, gridRow} from '@/rules/project/gridLayout';
import {usePreferencesStore} from '@/store/preferencesStore';
import type {Photo, ProjectSummary} from '@/types/records';

import GridCell from './GridCell';
import MonthHeading, {HEADING_PT} from './MonthHeading';

type Props = {
  project: ProjectSummary;
  first: Photo;
  selection: PhotoSelection;
  header: ReactElement;
};

const TILE_AREA_PT2 = 20_000;
const GUTTERS_PT = 28;

/** Rows have known heights and read their own photos, so length costs nothing. */
export default function PhotoGrid({
  project,
  first,
  selection,
  header,
}: Props): ReactElement {
  const newestFirst = usePreferencesStore(state => state.newestFirst);
  const months = useMonths(project.id);
  useFirstPage(project, newestFirst);
  const screen = useWindowDimensions();
  const [room, measureRoom] = useSize();
  const [head, measureHead] = useSize();

  const shape = tileShape(project);
  const width = (room?.width ?? Math.min(screen.width, 720)) - GUTTERS_PT;
  const columns = Math.max(
    3,
    Math.round(width / Math.sqrt(TILE_AREA_PT2 * shape)),
  );
  const rowHeight = Math.round(width / columns / shape);
  const layout = useMemo(
    () =>
      gridLayout(months.value ?? [], {
        columns,
        rowHeight,
        headingHeight: HEADING_PT,
        newestFirst,
      }),
    [months.value, columns, rowHeight, newestFirst],
  );
  const {list, stuck, ...scrolling} = useGridScroll(
    project,
    layout,
    head?.height ?? null,
    room?.height ?? screen.height,
  );

  const renderRow = ({item}: {item: number}): ReactElement => {
    const {section, places, height} = gridRow(layout, item);
    if (!places)
      return <MonthHeading section={section} selection={selection} />;
    return (
      <View className="flex-row px-[14px]" style={{height}}>
        {places.map(place => (
          <View
            key={place}
            className="p-0.5"
            style={{width: `${100 / columns}%`}}
          >
            <GridCell first={first} index={place} selection={selection} />
          </View>
        ))}
      </View>
    );
  };

  return (
    <View className="flex-1" onLayout={measureRoom}>
      <VirtualizedList<number>
        ref={list}
        testID="photo-grid"
        data={layout}
        getItemCount={() => layout.rows}
        getItem={(_, row) => row}
        getItemLayout={(_, index) => {
          const {top, height} = gridRow(layout, index);
          return {index, length: height, offset: (head?.height ?? 0) + top};
        }}
        keyExtractor={String}
        initialNumToRender={6}
        windowSize={3}
        scrollEventThrottle={16}
        ListHeaderComponent={
          <View onLayout={measureHead}>
            {header}
            <View className="px-4">
              <ReadFailure lead="The photos could not be read." read={months} />
            </View>
          </View>
        }
        renderItem={renderRow}
        {...scrolling}
      />
      {stuck && (
        <View testID="stuck-month" className="absolute inset-x-0 top-0">
          <MonthHeading section={stuck} selection={selection} echo />
        </View>
      )}
    </View>
  );
}
