import type {Placement, Rect, Size} from '@/types/geometry';
import type {Transform} from '@/types/records';

export type Placeable = Size & {transform?: Transform | null};

export const NO_TRANSFORM: Transform = {scale: 1, dx: 0, dy: 0, rotation: 0};

/** The upright box around a rectangle that is turned by `degrees`. */
export function turnedBounds({width, height}: Size, degrees: number): Size {
  'worklet';
  const cos = Math.abs(Math.cos((degrees * Math.PI) / 180));
  const sin = Math.abs(Math.sin((degrees * Math.PI) / 180));
  return {
    width: width * cos + height * sin,
    height: width * sin + height * cos,
  };
}

/** The largest rectangle of this shape that the room holds, centred. */
export function placePhoto(shape: Size, room: Size): Rect {
  'worklet';
  const unit = Math.min(room.width / shape.width, room.height / shape.height);
  const width = shape.width * unit;
  const height = shape.height * unit;
  return {
    x: (room.width - width) / 2,
    y: (room.height - height) / 2,
    width,
    height,
  };
}

export function isLandscape({width, height}: Size): boolean {
  return width > height;
}

/** The same shape with its long side at most `edge`; never larger than it was. */
export function shrinkTo({width, height}: Size, edge: number): Size {
  const scale = Math.min(1, edge / Math.max(width, height));
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}

/** The largest centred part of a picture that has this shape, in whole pixels. */
export function centredCrop(picture: Size, shape: Size): Rect {
  const fitted = placePhoto(shape, picture);
  const width = Math.round(fitted.width);
  const height = Math.round(fitted.height);
  return {
    x: Math.floor((picture.width - width) / 2),
    y: Math.floor((picture.height - height) / 2),
    width,
    height,
  };
}

/** Where a photo lies, before its transform, on the plane that its series shares. */
function restingPlace({width, height}: Size): Size {
  'worklet';
  const unit = Math.min(
    4 / Math.max(width, height),
    3 / Math.min(width, height),
  );
  return {width: width * unit, height: height * unit};
}

/**
 * A photo's one place on the plane: centred on the origin, fitted in 3 × 4
 * (4 × 3 if it is wide), then transformed. Screens and exports are windows on
 * this plane, so what coincides in one of them coincides in all.
 */
export function onPlane(photo: Placeable): Placement {
  'worklet';
  const {scale, dx, dy, rotation} = photo.transform ?? NO_TRANSFORM;
  const {width, height} = restingPlace(photo);
  return {
    x: width * (dx - scale / 2),
    y: height * (dy - scale / 2),
    width: width * scale,
    height: height * scale,
    rotation,
  };
}

/** The smallest window that holds every photo before its transform. */
export function windowOn(photos: Size[]): Rect {
  let width = 0;
  let height = 0;
  for (const place of photos.map(restingPlace)) {
    width = Math.max(width, place.width);
    height = Math.max(height, place.height);
  }
  return {x: -width / 2, y: -height / 2, width, height};
}

/** The smallest window that holds every photo whole, as it was lined up. */
export function wholeWindowOn(photos: Placeable[]): Rect {
  const boxes = photos.map(photo => {
    const place = onPlane(photo);
    const {width, height} = turnedBounds(place, place.rotation);
    const x = place.x + (place.width - width) / 2;
    const y = place.y + (place.height - height) / 2;
    return {x, y, right: x + width, bottom: y + height};
  });
  const x = Math.min(...boxes.map(box => box.x));
  const y = Math.min(...boxes.map(box => box.y));
  return {
    x,
    y,
    width: Math.max(...boxes.map(box => box.right)) - x,
    height: Math.max(...boxes.map(box => box.bottom)) - y,
  };
}

/** Where a photo lies in a frame that shows all of `window`, centred. */
export function placeThrough(
  photo: Placeable,
  window: Rect,
  frame: Size,
): Placement {
  'worklet';
  const {x, y, width, height, rotation} = onPlane(photo);
  const unit = Math.min(
    frame.width / window.width,
    frame.height / window.height,
  );
  return {
    x: frame.width / 2 + (x - window.x - window.width / 2) * unit,
    y: frame.height / 2 + (y - window.y - window.height / 2) * unit,
    width: width * unit,
    height: height * unit,
    rotation,
  };
}
