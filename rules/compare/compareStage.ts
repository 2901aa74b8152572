import {isLandscape, placePhoto} from '@/rules/photo/geometry';
import type {CompareMode, Pair, Zoom} from '@/types/compare';
import type {Point, Size} from '@/types/geometry';
import {clamp} from '@/utils/numbers';

export type StageLayout = {
  size: Size;
  /** The frame that both photos are placed in, which keeps them in register. */
  pane: Size;
  /** Where the second pane lies: on the first, but for side by side. */
  offset: Point;
};

export const NO_ZOOM: Zoom = {scale: 1, x: 0, y: 0};
export const MAX_ZOOM = 6;

const GAP_PT = 4;

/** The smallest frame in which both photos are as large as the room allows. */
function paneIn(room: Size, {a, b}: Pair<Size>): Size {
  const fitted = [a, b].map(({width, height}) =>
    placePhoto({width, height}, room),
  );
  return {
    width: Math.round(Math.max(1, ...fitted.map(each => each.width))),
    height: Math.round(Math.max(1, ...fitted.map(each => each.height))),
  };
}

export function stageLayout(
  photos: Pair<Size>,
  mode: CompareMode,
  room: Size,
): StageLayout {
  const layout = (pane: Size, x: number, y: number): StageLayout => ({
    size: {width: pane.width + x, height: pane.height + y},
    pane,
    offset: {x, y},
  });
  if (mode !== 'sideBySide') return layout(paneIn(room, photos), 0, 0);
  const half = (length: number): number => Math.floor((length - GAP_PT) / 2);
  const beside = paneIn({...room, width: half(room.width)}, photos);
  const above = paneIn({...room, height: half(room.height)}, photos);
  return isLandscape(above) && above.width > beside.width
    ? layout(above, 0, above.height + GAP_PT)
    : layout(beside, beside.width + GAP_PT, 0);
}

/** Moves a zoomed picture by fractions of its pane, but never off an edge. */
export function panned({scale, x, y}: Zoom, dx: number, dy: number): Zoom {
  'worklet';
  const slack = (scale - 1) / 2;
  return {
    scale,
    x: clamp(x + dx, -slack, slack),
    y: clamp(y + dy, -slack, slack),
  };
}

/** Zooms by `factor`, keeping still what lies under a point of the stage. */
export function zoomedAt(
  zoom: Zoom,
  factor: number,
  point: Point,
  {pane, offset}: StageLayout,
): Zoom {
  'worklet';
  const scale = clamp(zoom.scale * factor, 1, MAX_ZOOM);
  const growth = scale / zoom.scale - 1;
  const x = (point.x - (point.x >= offset.x ? offset.x : 0)) / pane.width;
  const y = (point.y - (point.y >= offset.y ? offset.y : 0)) / pane.height;
  return panned(
    {scale, x: zoom.x, y: zoom.y},
    (zoom.x + 0.5 - x) * growth,
    (zoom.y + 0.5 - y) * growth,
  );
}
