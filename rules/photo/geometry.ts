import type {Placement, Rect, Size} from '@/types/geometry';
import type {Transform} from '@/types/records';

type Placeable = Size & {transform?: Transform | null};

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
