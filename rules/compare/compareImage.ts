import {COPY_EDGE_PX} from '@/constants/limits';
import {isLandscape, placePhoto, turnedBounds} from '@/rules/photo/geometry';
import type {Pair} from '@/types/compare';
import type {Rect, Size} from '@/types/geometry';
import type {Photo} from '@/types/records';
import {clamp} from '@/utils/numbers';

type Shape = Pick<Photo, 'width' | 'height' | 'transform'>;

export type ImageCell = {photo: Rect; caption: Rect};

/** In pixels of the saved image. */
export type ImageLayout = Size & {
  cells: Pair<ImageCell>;
  footer: Rect;
  /** Margins and text are multiplied by this, to read alike at any size. */
  unit: number;
};

const SHORT_SIDE_PX = 1080;
/** Smaller photos are enlarged to this, or their labels could not be read. */
const MIN_SHORT_SIDE_PX = 540;
/** Keeps the image within what a phone can hold as one bitmap. */
export const MAX_PHOTO_EDGE_PX = 8000;

const MARGIN = 48;
const CAPTION = {width: 480, height: 156};
const FOOTER_HEIGHT = 60;

const shortSideOf = ({width, height}: Size): number => Math.min(width, height);
const longSideOf = ({width, height}: Size): number => Math.max(width, height);

/** The upright box that holds the whole turned photo. */
function boxOf(photo: Shape, shortSide: number): Size {
  const bounds = turnedBounds(photo, photo.transform?.rotation ?? 0);
  const scale = Math.min(
    shortSide / shortSideOf(photo),
    MAX_PHOTO_EDGE_PX / longSideOf(bounds),
  );
  const pixels = (length: number): number => Math.ceil(length * scale - 1e-6);
  return {width: pixels(bounds.width), height: pixels(bounds.height)};
}

/** Whole points at the usual screen densities, so a capture is not resampled. */
const wholePoints = (pixels: number): number => Math.ceil(pixels / 6) * 6;

function arrange(
  {a, b}: Pair<Size>,
  stacked: boolean,
  unit: number,
): ImageLayout {
  const margin = wholePoints(MARGIN * unit);
  const captionHeight = wholePoints(CAPTION.height * unit);
  const cell = (box: Size, x: number, y: number): ImageCell => {
    const width = wholePoints(
      Math.max(
        stacked ? Math.max(a.width, b.width) : box.width,
        CAPTION.width * unit,
      ),
    );
    const height = stacked ? box.height : Math.max(a.height, b.height);
    return {
      photo: {
        x: x + Math.floor((width - box.width) / 2),
        y: y + Math.floor((height - box.height) / 2),
        ...box,
      },
      caption: {x, y: y + wholePoints(height), width, height: captionHeight},
    };
  };
  const first = cell(a, margin, margin);
  const second = stacked
    ? cell(b, margin, first.caption.y + captionHeight + margin)
    : cell(b, first.caption.width + 2 * margin, margin);
  const footer = {
    x: margin,
    y: second.caption.y + captionHeight,
    width: second.caption.x + second.caption.width - margin,
    height: wholePoints(FOOTER_HEIGHT * unit),
  };
  return {
    width: footer.width + 2 * margin,
    height: footer.y + footer.height + wholePoints(margin / 2),
    cells: {a: first, b: second},
    footer,
    unit,
  };
}

/** Portraits side by side, landscapes stacked, and one of each as is squarer. */
export function imageLayout({a, b}: Pair<Shape>): ImageLayout {
  const shortSide = clamp(
    Math.max(shortSideOf(a), shortSideOf(b)),
    MIN_SHORT_SIDE_PX,
    SHORT_SIDE_PX,
  );
  const boxes = {a: boxOf(a, shortSide), b: boxOf(b, shortSide)};
  const longest = Math.max(longSideOf(boxes.a), longSideOf(boxes.b));
  const unit = Math.max(shortSide / SHORT_SIDE_PX, longest / 3000);
  const beside = arrange(boxes, false, unit);
  const stacked = arrange(boxes, true, unit);
  if (isLandscape(a) === isLandscape(b)) {
    return isLandscape(a) ? stacked : beside;
  }
  const stretch = (size: Size): number => longSideOf(size) / shortSideOf(size);
  return stretch(stacked) < stretch(beside) * 0.8 ? stacked : beside;
}

/** The screen copy decodes far sooner, and is enough for all but long photos. */
export function sourceFor(photo: Shape, box: Size): 'screen' | 'original' {
  const drawn = longSideOf(placePhoto(photo, box, 'whole'));
  return Math.min(drawn, longSideOf(photo)) > COPY_EDGE_PX.screen + 2
    ? 'original'
    : 'screen';
}
