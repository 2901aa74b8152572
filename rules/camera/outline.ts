import type {Point, Size} from '@/types/geometry';
import {pause} from '@/utils/async';

import {type EdgeMap, findEdges} from './edges';

/** Slopes below this are the steps between 8-bit levels, not edges. */
const MIN_SLOPE = 5;
/** The total length of line to draw, in multiples of width plus height. */
const INK_BUDGET = 8;
const MIN_LENGTH = 0.04;

type Contour = {pixels: number[]; slope: number};

/** Walks along a crest, taking each pixel out of the map as it goes. */
function follow(edges: EdgeMap, start: number, floor: number): Contour {
  const {crest, width: w} = edges;
  const around = [1, w + 1, w, w - 1, -1, -w - 1, -w, -w + 1];
  let total = crest[start]!;
  crest[start] = 0;

  const walk = (): number[] => {
    const path: number[] = [];
    let at = start;
    let heading = -1;
    for (;;) {
      // Straight on if possible, and never back on itself.
      const turns = heading < 0 ? [0, 2, 4, 6, 1, 3, 5, 7] : [0, 1, 7, 2, 6];
      const from = Math.max(heading, 0);
      const turn = turns.find(
        t => crest[at + around[(from + t) % 8]!]! > floor,
      );
      if (turn === undefined) return path;
      heading = (from + turn) % 8;
      at += around[heading]!;
      total += crest[at]!;
      crest[at] = 0;
      path.push(at);
    }
  };

  const pixels = [...walk().reverse(), start, ...walk()];
  return {pixels, slope: total / pixels.length};
}

function smoothLine(edges: EdgeMap, pixels: number[]): Point[] {
  const {width, height, shiftX, shiftY} = edges;
  return pixels.map((_, index) => {
    const reach = Math.min(3, index, pixels.length - 1 - index);
    const near = pixels.slice(index - reach, index + reach + 1);
    const mean = (of: (pixel: number) => number): number =>
      near.reduce((sum, pixel) => sum + of(pixel), 0) / near.length + 0.5;
    return {
      x: mean(i => (i % width) + shiftX[i]!) / width,
      y: mean(i => Math.floor(i / width) + shiftY[i]!) / height,
    };
  });
}

/**
 * The main contours of a blurred RGBA picture, as fractions of its size.
 * Thresholds follow the picture's own noise, and the longest, clearest lines
 * share a fixed amount of ink, so dim and busy photos both come out clean.
 */
export async function traceOutline(
  rgba: Uint8Array,
  size: Size,
): Promise<Point[][]> {
  const edges = await findEdges(rgba, size);
  await pause(0);
  const {crest} = edges;
  const floor = Math.max(MIN_SLOPE, edges.noise * 1.4);

  const seeds: number[] = [];
  crest.forEach((slope, i) => slope > floor * 2.5 && seeds.push(i));
  seeds.sort((a, b) => crest[b]! - crest[a]!);

  const minLength = MIN_LENGTH * Math.max(size.width, size.height);
  const contours: Contour[] = [];
  for (const seed of seeds) {
    if (!crest[seed]) continue;
    const contour = follow(edges, seed, Math.max(floor, crest[seed] * 0.15));
    if (contour.pixels.length >= minLength) contours.push(contour);
  }

  const clarity = ({pixels, slope}: Contour): number =>
    slope * Math.sqrt(pixels.length);
  contours.sort((a, b) => clarity(b) - clarity(a));

  let ink = INK_BUDGET * (size.width + size.height);
  const lines: Point[][] = [];
  for (const contour of contours) {
    if (ink <= 0 || clarity(contour) < clarity(contours[0]!) * 0.05) break;
    ink -= contour.pixels.length;
    lines.push(smoothLine(edges, contour.pixels));
  }
  return lines;
}
