import {centredCrop, isLandscape, placePhoto} from '@/rules/photo/geometry';
import type {Size} from '@/types/geometry';
import type {CaptureEdit} from '@/types/imaging';

function frameShape(landscape: boolean): Size {
  return landscape ? {width: 4, height: 3} : {width: 3, height: 4};
}

/** The largest frame that fits, on whole points so that no layer rounds apart. */
export function frameWithin(space: Size, landscape: boolean): Size {
  const shape = frameShape(landscape);
  const unit = Math.floor(placePhoto(shape, space).width / shape.width);
  return {width: unit * shape.width, height: unit * shape.height};
}

/**
 * How far a phone is turned clockwise, from Android's accelerometer axes.
 * Null while it lies too flat to tell, by the threshold Android itself uses.
 */
export function heldTurn({
  x,
  y,
  z,
}: Record<'x' | 'y' | 'z', number>): number | null {
  if ((x * x + y * y) * 4 < z * z) return null;
  return ((Math.round(Math.atan2(-x, y) / (Math.PI / 2)) + 4) % 4) * 90;
}

type Intent = {
  landscape: boolean;
  flip: boolean;
  /**
   * Phones turn a photo by gravity, not by the layout. This is the clockwise
   * turn that undoes it. Null in browsers, whose pictures match the preview.
   */
  turn: number | null;
};

/** What makes a capture match the frame. Null when it does already. */
export function captureEdit(capture: Size, intent: Intent): CaptureEdit | null {
  const {landscape, flip} = intent;
  let turn = intent.turn ?? 0;
  let size: Size =
    turn % 180 ? {width: capture.height, height: capture.width} : capture;
  let shape = frameShape(landscape);

  // The shape proves that the sensor was misread: keep the whole picture.
  if (intent.turn !== null && isLandscape(size) !== landscape) {
    turn = 0;
    size = capture;
    shape = frameShape(isLandscape(capture));
  }

  const crop = centredCrop(size, shape);
  // Sensors such as 4080 × 3072 are within a pixel of 4:3 on screen.
  const fits = (crop.width * crop.height) / (size.width * size.height) > 0.995;
  return fits && !turn && !flip ? null : {turn, crop, flip};
}
