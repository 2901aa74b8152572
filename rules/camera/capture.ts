import {centredCrop, isLandscape, placePhoto} from '@/rules/photo/geometry';
import type {Vector} from '@/types/camera';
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
export function heldTurn({x, y, z}: Vector): number | null {
  if ((x * x + y * y) * 4 < z * z) return null;
  return ((Math.round(Math.atan2(-x, y) / (Math.PI / 2)) + 4) % 4) * 90;
}

/**
 * The clockwise turn that takes a phone's photo from the way up that its camera
 * chose to the layout's. Until gravity has told a camera how it is held, some
 * follow the layout and iOS 17 shoots portrait; the photo's shape says which.
 */
export function turnToLayout(
  capture: Size,
  layout: number,
  held: number | null,
): number {
  const shotAs = [held ?? layout, layout, 0].find(
    turn => (turn % 180 !== 0) === isLandscape(capture),
  );
  return (layout - (shotAs ?? layout) + 360) % 360;
}

type Intent = {
  landscape: boolean;
  flip: boolean;
  zoom: number;
  /**
   * Phones turn a photo by gravity, not by the layout. This is the clockwise
   * turn that undoes it. Null in browsers, whose pictures match the preview.
   */
  turn: number | null;
};

/** What makes a capture match the frame. Null when it does already. */
export function captureEdit(capture: Size, intent: Intent): CaptureEdit | null {
  const {landscape, flip, zoom} = intent;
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

  const whole = centredCrop(size, shape);
  const width = Math.round(whole.width / zoom);
  const height = Math.round(whole.height / zoom);
  const crop = {
    x: Math.floor((size.width - width) / 2),
    y: Math.floor((size.height - height) / 2),
    width,
    height,
  };
  // Sensors such as 4080 × 3072 are within a pixel of 4:3 on screen.
  const fits = (width * height) / (size.width * size.height) > 0.995;
  return fits && !turn && !flip ? null : {turn, crop, flip};
}
