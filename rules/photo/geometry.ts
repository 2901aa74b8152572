import type {Placement, Rect, Size} from '@/types/geometry';
import type {Transform} from '@/types/records';

export type Placeable = Size & {transform?: Transform | null};

/**
 * `fit` shows the whole photo and `fill` covers the frame, both before the
 * transform, so that aligned photos stay in register. `whole` shrinks the
 * transformed photo until every corner is inside.
 */
export type Framing = 'fit' | 'fill' | 'whole';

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

/** Where a photo lies in a frame: for the ghost, viewer, comparison and video. */
export function placePhoto(
  photo: Placeable,
  frame: Size,
  framing: Framing = 'fit',
): Placement {
  'worklet';
  const {scale, dx, dy, rotation} = photo.transform ?? NO_TRANSFORM;
  const whole = framing === 'whole';
  const bounds = whole ? turnedBounds(photo, rotation) : photo;
  const across = frame.width / bounds.width;
  const down = frame.height / bounds.height;
  const unit =
    framing === 'fill' ? Math.max(across, down) : Math.min(across, down);
  const width = photo.width * unit * (whole ? 1 : scale);
  const height = photo.height * unit * (whole ? 1 : scale);
  const shift = whole ? 0 : unit;
  return {
    x: (frame.width - width) / 2 + dx * photo.width * shift,
    y: (frame.height - height) / 2 + dy * photo.height * shift,
    width,
    height,
    rotation,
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

/** Sensors differ by a few pixels, so near shapes count as one. Ties go to the earlier. */
export function commonestShape<T extends Size>(photos: T[]): T {
  const shapes = new Map<string, T[]>();
  for (const photo of photos) {
    const {width, height} = restingPlace(photo);
    const key = `${width.toFixed(1)} ${height.toFixed(1)}`;
    if (!shapes.get(key)?.push(photo)) shapes.set(key, [photo]);
  }
  return [...shapes.values()].reduce((most, each) =>
    each.length > most.length ? each : most,
  )[0]!;
}

/** The largest window of the frame's shape that the photo covers before its transform. */
function windowWithin(photo: Size, frame: Size): Rect {
  const place = restingPlace(photo);
  const unit = Math.min(place.width / frame.width, place.height / frame.height);
  const width = frame.width * unit;
  const height = frame.height * unit;
  return {x: -width / 2, y: -height / 2, width, height};
}

/**
 * Where each photo lies in a video's frame, at one scale. `fit` shows every
 * photo whole before its transform. `fill` covers the frame with the commonest
 * shape, and enlarges only a photo that was not lined up and would leave an edge.
 */
export function placeSeries(
  photos: Placeable[],
  frame: Size,
  fit: 'fit' | 'fill',
): Placement[] {
  if (!photos.length) return [];
  const shared =
    fit === 'fit'
      ? windowOn(photos)
      : windowWithin(commonestShape(photos), frame);
  return photos.map(photo => {
    const own =
      fit === 'fill' && !photo.transform ? windowWithin(photo, frame) : shared;
    return placeThrough(photo, own.width < shared.width ? own : shared, frame);
  });
}
