import {type ReactElement, useLayoutEffect, useRef, useState} from 'react';
import {View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';

import {usePagerGestures} from '@/hooks/viewer/usePagerGestures';
import type {Viewer} from '@/hooks/viewer/useViewer';
import {placeThrough, windowOn} from '@/rules/photo/geometry';
import {zoomLimits} from '@/rules/viewer/zoom';
import type {Rect, Size} from '@/types/geometry';
import type {Photo} from '@/types/records';

import PagerPage from './PagerPage';

type Props = {
  projectId: string;
  viewer: Viewer;
  photo: Photo;
  room: Size;
  onTap(): void;
};

/** Holds a few pages, however long the series is. The zoom is shared by all of them. */
export default function Pager({
  projectId,
  viewer,
  photo,
  room,
  onTap,
}: Props): ReactElement {
  const {index, count, placeOf, show} = viewer;
  // While zoomed, every photo is seen through one window, so that a spot stays put.
  const [held, setHeld] = useState<Rect | null>(null);
  // It follows `index` once that page has a picture, so no frame is blank.
  const [shown, setShown] = useState(index);
  const drawn = useRef(new Set<number>());
  const window = held ?? windowOn([photo]);
  const {gesture, position, zoom, toggleZoom} = usePagerGestures({
    index,
    count,
    onTap,
    limits: zoomLimits(
      photo,
      placeThrough({...photo, transform: null}, window, room),
      room,
    ),
    onZoomed: zoomed => setHeld(zoomed ? window : null),
    onSwiped(next) {
      setShown(next);
      show(next);
    },
  });

  // A step cuts, where a swipe slides: change shows best between two still pictures.
  const cutTo = (page: number): void => {
    if (page !== index || page === shown) return;
    position.set(page);
    setShown(page);
  };
  useLayoutEffect(() => {
    if (drawn.current.has(index)) cutTo(index);
  });

  const pages = [...new Set([shown - 1, shown, shown + 1, index])]
    .filter(page => page >= 0 && (page < count || page === shown))
    .sort((a, b) => a - b);

  return (
    <GestureDetector gesture={gesture}>
      <View
        testID="pager"
        collapsable={false}
        accessible
        role="img"
        aria-label={held ? 'The photo, zoomed' : 'The photo'}
        accessibilityActions={[{name: 'activate', label: 'Zoom'}]}
        onAccessibilityAction={() => toggleZoom()}
        className="absolute inset-0 overflow-hidden"
      >
        {pages.map(page => (
          <PagerPage
            key={page}
            projectId={projectId}
            place={placeOf(page)}
            page={page}
            room={room}
            held={held}
            sharp={held !== null && page === shown}
            position={position}
            zoom={zoom}
            onDrawn={() => {
              drawn.current.add(page);
              cutTo(page);
            }}
            onGone={() => drawn.current.delete(page)}
          />
        ))}
      </View>
    </GestureDetector>
  );
}
