import type {Allowance} from '@/rules/paywall/tiers';
import {placeThrough, shrinkTo, windowOn} from '@/rules/photo/geometry';
import type {Placement, Rect, Size} from '@/types/geometry';
import type {Photo} from '@/types/records';
import type {
  ShapeCount,
  Still,
  TimelapseSettings,
  VideoAspect,
} from '@/types/video';

/** Within this ratio of its sides, a picture counts as square. */
const NEARLY_SQUARE = 1.15;
const LARGEST_DECODE_PX = 4096;

export function aspectOf({width, height}: Size): VideoAspect {
  if (width > height * NEARLY_SQUARE) return 'wide';
  return height > width * NEARLY_SQUARE ? 'portrait' : 'square';
}

export function videoSize(
  aspect: VideoAspect,
  {videoShortSidePx: short}: Allowance,
): Size {
  const long = (short * 16) / 9;
  return {
    width: aspect === 'wide' ? long : short,
    height: aspect === 'portrait' ? long : short,
  };
}

/** The sizes that have the commonest shape, or each of several that tie. */
function commonest(shapes: ShapeCount[]): Size[] {
  const shapeOf = ({width, height}: Size): number =>
    Math.round(100 * Math.log(width / height));
  const counts = new Map<number, number>();
  for (const each of shapes)
    counts.set(shapeOf(each), (counts.get(shapeOf(each)) ?? 0) + each.count);
  const most = Math.max(...counts.values());
  return shapes.filter(each => counts.get(shapeOf(each)) === most);
}

/** The user's choice, or the format that is nearest to most of the photos. */
export function timelapseAspect(
  {aspect}: TimelapseSettings,
  shapes: ShapeCount[],
): VideoAspect {
  return aspect ?? aspectOf(windowOn(commonest(shapes)));
}

/** The largest window of the frame's shape that each of these photos covers. */
function coveredWindow(photos: Size[], frame: Size): Rect {
  const unit = photos.reduce((least, photo) => {
    const {width, height} = windowOn([photo]);
    return Math.min(least, width / frame.width, height / frame.height);
  }, Infinity);
  const [width, height] = [frame.width * unit, frame.height * unit];
  return {x: -width / 2, y: -height / 2, width, height};
}

/** Places every photo of a timelapse at one scale, so that they stay in register. */
export function timelapsePlacer(
  fit: TimelapseSettings['fit'],
  shapes: ShapeCount[],
  frame: Size,
): (photo: Photo) => Placement {
  const shared =
    fit === 'fit' ? windowOn(shapes) : coveredWindow(commonest(shapes), frame);
  return photo => {
    const own = coveredWindow([photo], frame);
    const enlarged =
      fit === 'fill' && !photo.transform && own.width < shared.width;
    return placeThrough(photo, enlarged ? own : shared, frame);
  };
}

/** On whole pixels, where a photo that is not tilted is copied and not resampled. */
export function onPixels(place: Placement): Placement {
  const [x, y] = [Math.round(place.x), Math.round(place.y)];
  return {
    x,
    y,
    width: Math.max(1, Math.round(place.x + place.width) - x),
    height: Math.max(1, Math.round(place.y + place.height) - y),
    rotation: place.rotation,
  };
}

/** The size at which a still shows its photo, within what memory allows. */
export function decodeSize({place}: Still): Size {
  return shrinkTo(place, LARGEST_DECODE_PX);
}
