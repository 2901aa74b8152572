import {useFocusEffect} from 'expo-router';
import {type RefObject, useCallback, useRef, useState} from 'react';
import {
  type NativeScrollEvent,
  type NativeSyntheticEvent,
  VirtualizedList,
} from 'react-native';

import {useRead} from '@/hooks/common/useRead';
import {
  type GridLayout,
  type GridSection,
  rowOfPlace,
  sectionAt,
  stuckSection,
} from '@/rules/project/gridLayout';
import {services} from '@/services/device';
import {pointAt, usePhotoInView} from '@/store/photoInView';
import type {ProjectSummary} from '@/types/records';

type GridScroll = {
  list: RefObject<VirtualizedList<number> | null>;
  /** The section whose heading has scrolled out of sight. */
  stuck?: GridSection;
  onScroll(event: NativeSyntheticEvent<NativeScrollEvent>): void;
  onContentSizeChange(): void;
};

/** `headHeight` is null until what stands above the grid is measured. */
export function useGridScroll(
  project: ProjectSummary,
  layout: GridLayout,
  headHeight: number | null,
  viewHeight: number,
): GridScroll {
  const list = useRef<VirtualizedList<number>>(null);
  const [stuckTop, setStuckTop] = useState(-1);
  const wanted = useRef<number | null>(null);
  const pointed = usePhotoInView(({photo}) =>
    photo?.projectId === project.id ? photo : null,
  );
  const place = useRead(
    pointed && ['project', project.id, 'place', pointed.id],
    () => services.db.photos.position(pointed!),
  ).value;
  const current =
    layout.sections.reduce((sum, {count}) => sum + count, 0) ===
    project.photoCount;

  useFocusEffect(
    useCallback(() => {
      if (!current || place === undefined || headHeight === null) return;
      const row = rowOfPlace(layout, place);
      pointAt(null);
      if (!row) return;
      const bottom = headHeight + row.top + row.height;
      wanted.current =
        bottom <= viewHeight ? 0 : bottom - (viewHeight + row.height) / 2;
      list.current?.scrollToOffset({offset: wanted.current, animated: false});
      // The list's length may still be catching up.
      setTimeout(() => (wanted.current = null), 1000);
    }, [current, place, layout, headHeight, viewHeight]),
  );

  return {
    list,
    stuck: sectionAt(layout, 'top', stuckTop),
    onScroll({nativeEvent}) {
      const top = nativeEvent.contentOffset.y - (headHeight ?? 0);
      setStuckTop(stuckSection(layout, top)?.top ?? -1);
    },
    onContentSizeChange() {
      if (wanted.current !== null)
        list.current?.scrollToOffset({offset: wanted.current, animated: false});
    },
  };
}
