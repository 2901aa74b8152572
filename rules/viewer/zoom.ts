import type {Point, Size} from '@/types/geometry';
import {clamp} from '@/utils/numbers';

/** Offsets are points from the centre of the screen. */
export type ViewZoom = {scale: number; x: number; y: number};

/** The picture's size before zooming, the room it has, and how far it may grow. */
export type ZoomLimits = {picture: Size; room: Size; maxScale: number};

export const UNZOOMED: ViewZoom = {scale: 1, x: 0, y: 0};
const LEAST_MAX_SCALE = 4;

/** As far as one point for each of the original's pixels. */
export function zoomLimits(photo: Size, picture: Size, room: Size): ZoomLimits {
  return {
    picture,
    room,
    maxScale: Math.max(LEAST_MAX_SCALE, photo.width / picture.width),
  };
}

/** Moves the picture, but never an edge of it inside the screen. */
export function shifted(
  {scale, x, y}: ViewZoom,
  by: Point,
  {picture, room}: ZoomLimits,
): ViewZoom {
  'worklet';
  const across = Math.max(0, (picture.width * scale - room.width) / 2);
  const down = Math.max(0, (picture.height * scale - room.height) / 2);
  return {
    scale,
    x: clamp(x + by.x, -across, across),
    y: clamp(y + by.y, -down, down),
  };
}

/** Zooms to `scale`, keeping still what lies under a point of the room. */
export function scaledAbout(
  zoom: ViewZoom,
  scale: number,
  point: Point,
  limits: ZoomLimits,
): ViewZoom {
  'worklet';
  const next = clamp(scale, 1, limits.maxScale);
  const growth = next / zoom.scale - 1;
  return shifted(
    {...zoom, scale: next},
    {
      x: (zoom.x + limits.room.width / 2 - point.x) * growth,
      y: (zoom.y + limits.room.height / 2 - point.y) * growth,
    },
    limits,
  );
}
