import {COPY_EDGE_PX} from '@/constants/limits';
import {
  isLandscape,
  type Placeable,
  placeThrough,
  wholeWindowOn,
  windowOn,
} from '@/rules/photo/geometry';
import type {ImageShape, ImageStyle, Pair} from '@/types/compare';
import type {Rect, Size} from '@/types/geometry';
import {clamp} from '@/utils/numbers';

import {eachSide, SIDES} from './comparison';

export type ImageCell = {
  /** The part of the series' plane that `photo` shows. */
  window: Rect;
  photo: Rect;
  caption: Rect;
};

/** A label over its date under the photo, both on one line under it, or beside it. */
export type CaptionPlace = 'under' | 'line' | 'beside';

/** In pixels of the saved image. */
export type ImageLayout = Size & {
  title: Rect;
  cells: Pair<ImageCell>;
  captions: CaptionPlace;
  /** Joins captions that are beside their photos, where there is room. */
  rail: Rect | null;
  footer: Rect;
  /** Text sizes are multiplied by this, to read alike at any size. */
  unit: number;
};

type Options = Pick<ImageStyle, 'shape' | 'dates' | 'name'>;

/** The photos and their captions, from a top left corner of their own. */
type Block = Size & {
  photos: Pair<Rect>;
  captions: Pair<Rect>;
  place: CaptionPlace;
};

// Every image is designed at this width, so its text is as large on any phone.
const WIDTH = 1080;
const HEIGHTS: Record<ImageShape, number | null> = {
  original: null,
  story: 1920,
  post: 1350,
  square: 1080,
};
const TALLEST = 2400;
const MARGIN = 36;
const INNER = WIDTH - 2 * MARGIN;
const GAP = 12;
/** The least width that holds the footer's words, and a caption beside a photo. */
const TEXT_WIDTH = {block: 660, caption: 340};
const TEXT_HEIGHT = {title: 108, label: 92, date: 40, footer: 60};
/** Text grows into room that the photos cannot use. */
const TEXT_SCALES = [1.3, 1.15, 1];

const SHORT_SIDE_PX = 1080;
/** Keeps the image within what a phone can hold as one bitmap. */
export const MAX_IMAGE = {edgePx: 8000, pixels: 12_000_000};

const aspectOf = ({width, height}: Size): number => width / height;
const areaOf = ({photos: {a, b}}: Block): number =>
  a.width * a.height + b.width * b.height;

/** One window for both keeps them in register, which a portrait and a landscape need not be. */
function windowsFor({a, b}: Pair<Placeable>): Pair<Rect> {
  const crossed = (aspectOf(a) - 1) * (aspectOf(b) - 1) < 0;
  if (crossed && !a.transform && !b.transform)
    return {a: windowOn([a]), b: windowOn([b])};
  const window = wholeWindowOn([a, b]);
  return {a: window, b: window};
}

function sideBySide(
  {a, b}: Pair<number>,
  room: number,
  caption: number,
): Block {
  const height = Math.min((INNER - GAP) / (a + b), room - caption);
  const across = height * (a + b) + GAP;
  const width = Math.max(across, TEXT_WIDTH.block);
  const x = (width - across) / 2;
  const second = x + height * a + GAP;
  const split = clamp(second, width * 0.33, width * 0.67);
  return {
    width,
    height: height + caption,
    place: 'under',
    photos: {
      a: {x, y: 0, width: height * a, height},
      b: {x: second, y: 0, width: height * b, height},
    },
    captions: {
      a: {x: 0, y: height, width: split - GAP, height: caption},
      b: {x: split, y: height, width: width - split, height: caption},
    },
  };
}

/** With a `line` of no height, the captions go beside the photos. */
function stacked(aspects: Pair<number>, room: number, line: number): Block {
  const column = line ? 0 : TEXT_WIDTH.caption;
  const across = Math.min(
    INNER - column,
    (room - 2 * line - GAP) / (1 / aspects.a + 1 / aspects.b),
  );
  const width = Math.max(across + column, TEXT_WIDTH.block);
  const photos = eachSide(side => ({
    x: (width - column - across) / 2,
    y: side === 'a' ? 0 : across / aspects.a + line + GAP,
    width: across,
    height: across / aspects[side],
  }));
  return {
    width,
    height: photos.b.y + photos.b.height + line,
    place: line ? 'line' : 'beside',
    photos,
    captions: eachSide(side => {
      const {y, height} = photos[side];
      return line
        ? {x: 0, y: y + height, width, height: line}
        : {x: width - column + 28, y, width: column - 28, height};
    }),
  };
}

/** Portraits side by side and landscapes stacked, unless a shape holds them larger another way. */
function arrange(
  photos: Pair<Size>,
  windows: Pair<Size>,
  {shape, dates, name}: Options,
  text: number,
): Block {
  const {title, label, date, footer} = TEXT_HEIGHT;
  const room =
    (HEIGHTS[shape] ?? TALLEST) -
    2 * MARGIN -
    ((name ? title : 0) + footer) * text;
  const aspects = eachSide(side => aspectOf(windows[side]));
  const row = sideBySide(aspects, room, (label + (dates ? date : 0)) * text);
  const column = stacked(aspects, room, label * text);
  const wide = isLandscape(photos.a) && isLandscape(photos.b);
  const usual = wide ? column : row;
  if (!HEIGHTS[shape]) return usual;
  return [row, column, stacked(aspects, room, 0)]
    .filter(
      ({captions: {a, b}, place}) =>
        place !== 'beside' || Math.min(a.height, b.height) >= 2 * label * text,
    )
    .reduce(
      (best, each) => (areaOf(each) > areaOf(best) * 1.02 ? each : best),
      usual,
    );
}

function railOf({place, captions: {a, b}}: Block, text: number): Rect | null {
  const clearance = TEXT_HEIGHT.label * text;
  const y = a.y + a.height / 2 + clearance;
  const height = b.y + b.height / 2 - clearance - y;
  return place === 'beside' && height >= 1.5 * clearance
    ? {...a, y, height}
    : null;
}

/** How many pixels to a unit of the design give each photo its short side, without inventing detail. */
function originalScale(
  photos: Pair<Placeable>,
  windows: Pair<Rect>,
  block: Block,
  design: Size,
): number {
  const wanted = SIDES.map(side => {
    const {width, height} = photos[side];
    const drawn = placeThrough(photos[side], windows[side], block.photos[side]);
    return (
      Math.min(SHORT_SIDE_PX, width, height) /
      Math.min(drawn.width, drawn.height)
    );
  });
  return clamp(
    Math.max(...wanted),
    1,
    Math.min(
      MAX_IMAGE.edgePx / Math.max(design.width, design.height),
      Math.sqrt(MAX_IMAGE.pixels / (design.width * design.height)),
    ),
  );
}

/** Whole points at the usual screen densities, so a capture is not resampled. */
const wholePoints = (pixels: number): number => Math.ceil(pixels / 6) * 6;

export function imageLayout(
  photos: Pair<Placeable>,
  options: Options,
): ImageLayout {
  const windows = windowsFor(photos);
  const fixed = HEIGHTS[options.shape];
  const blockAt = (text: number): Block =>
    arrange(photos, windows, options, text);
  const text = fixed
    ? TEXT_SCALES.find(each => areaOf(blockAt(each)) >= areaOf(blockAt(1)))!
    : 1;
  const block = blockAt(text);
  const title = options.name ? TEXT_HEIGHT.title * text : 0;
  const footer = TEXT_HEIGHT.footer * text;
  const content = title + block.height + footer;
  const design = fixed
    ? {width: WIDTH, height: fixed}
    : {width: block.width + 2 * MARGIN, height: content + 2 * MARGIN};
  const scale = fixed ? 1 : originalScale(photos, windows, block, design);

  const rail = railOf(block, text);
  const left = (design.width - block.width) / 2;
  const top = (design.height - content) / 2 + title;
  const inPixels = ({x, y, width, height}: Rect): Rect => ({
    x: Math.round((left + x) * scale),
    y: Math.round((top + y) * scale),
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  });
  return {
    width: wholePoints(design.width * scale),
    height: wholePoints(design.height * scale),
    title: inPixels({x: 0, y: -title, width: block.width, height: title}),
    cells: eachSide(side => ({
      window: windows[side],
      photo: inPixels(block.photos[side]),
      caption: inPixels(block.captions[side]),
    })),
    captions: block.place,
    rail: rail && inPixels(rail),
    footer: inPixels({
      x: 0,
      y: block.height,
      width: block.width,
      height: footer,
    }),
    unit: text * scale,
  };
}

/** The screen copy decodes far sooner, and is enough for all but long photos. */
export function sourceFor(
  photo: Placeable,
  cell: ImageCell,
): 'screen' | 'original' {
  const {width, height} = placeThrough(photo, cell.window, cell.photo);
  const edge = Math.min(
    Math.max(width, height),
    Math.max(photo.width, photo.height),
  );
  return edge > COPY_EDGE_PX.screen + 4 ? 'original' : 'screen';
}
