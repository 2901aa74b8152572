import {isLandscape, placePhoto, windowOn} from '@/rules/photo/geometry';
import type {CompareMode, Pair, Zoom} from '@/types/compare';
import type {FingerStep, Point, Rect, Size} from '@/types/geometry';
import {clamp} from '@/utils/numbers';

export type StageLayout = {
  size: Size;
  /** The part of the series' plane that both photos are seen through. */
  window: Rect;
  /** That window's size before any zoom. It is centred in each pane, and may overflow it. */
  picture: Size;
  pane: Size;
  /** Where the second pane lies: on the first, but for side by side. */
  offset: Point;
};

export const NO_ZOOM: Zoom = {scale: 1, x: 0, y: 0};
export const MAX_ZOOM = 6;

const GAP_PT = 4;
/** Two whole portraits leave most of a phone empty, so their sides may run off the panes. */
const MAX_TRIM = 1.4;

function paneLayout(
  window: Rect,
  room: Size,
  trim: number,
): Pick<StageLayout, 'picture' | 'pane'> {
  const fitted = placePhoto(window, {...room, width: room.width * trim});
  const picture = {
    width: Math.max(1, Math.round(fitted.width)),
    height: Math.max(1, Math.round(fitted.height)),
  };
  return {
    picture,
    pane: {...picture, width: Math.min(picture.width, room.width)},
  };
}

/** `whole` gives up size to show all of both photos side by side. */
export function stageLayout(
  {a, b}: Pair<Size>,
  mode: CompareMode,
  space: Size,
  whole = false,
): StageLayout {
  const window = windowOn([a, b]);
  const room = {
    width: Math.floor(space.width),
    height: Math.floor(space.height),
  };
  const layout = (
    {picture, pane}: ReturnType<typeof paneLayout>,
    x: number,
    y: number,
  ): StageLayout => ({
    size: {width: pane.width + x, height: pane.height + y},
    window,
    picture,
    pane,
    offset: {x, y},
  });
  if (mode !== 'sideBySide') return layout(paneLayout(window, room, 1), 0, 0);

  const half = (length: number): number => Math.floor((length - GAP_PT) / 2);
  const trim = isLandscape(window) ? 1 : MAX_TRIM;
  const narrow = {...room, width: half(room.width)};
  const above = paneLayout(window, {...room, height: half(room.height)}, 1);
  const beside = paneLayout(window, narrow, whole ? 1 : trim);
  return above.picture.width > paneLayout(window, narrow, trim).picture.width
    ? layout(above, 0, above.pane.height + GAP_PT)
    : layout(beside, beside.pane.width + GAP_PT, 0);
}

/** The nearest zoom that leaves no edge of the picture inside its pane. */
export function keptInside(
  {scale, x, y}: Zoom,
  {picture, pane}: StageLayout,
): Zoom {
  'worklet';
  const across = (scale - pane.width / picture.width) / 2;
  const down = (scale - pane.height / picture.height) / 2;
  return {scale, x: clamp(x, -across, across), y: clamp(y, -down, down)};
}

/** Zooms and moves both pictures, keeping under the fingers what they hold in either pane. */
export function zoomedBy(
  zoom: Zoom,
  {from, to, scale: factor}: FingerStep,
  layout: StageLayout,
): Zoom {
  'worklet';
  const {picture, pane, offset} = layout;
  const scale = clamp(zoom.scale * factor, 1, MAX_ZOOM);
  const moved = (axis: 'x' | 'y', side: keyof Size): number => {
    const start = from[axis] >= offset[axis] ? offset[axis] : 0;
    const held = (from[axis] - start - pane[side] / 2) / picture[side];
    const shift = (to[axis] - from[axis]) / picture[side];
    return held + shift + ((zoom[axis] - held) * scale) / zoom.scale;
  };
  return keptInside(
    {scale, x: moved('x', 'width'), y: moved('y', 'height')},
    layout,
  );
}
