import type {Size} from '@/types/geometry';

/** In a canvas's order: x' = ax + cy + e, and y' = bx + dy + f. */
type Affine = [number, number, number, number, number, number];

/** Maps stored pixels onto an upright picture of this size. */
export function uprightMatrix(
  orientation: number,
  {width, height}: Size,
): Affine {
  const matrices: Record<number, Affine> = {
    2: [-1, 0, 0, 1, width, 0],
    3: [-1, 0, 0, -1, width, height],
    4: [1, 0, 0, -1, 0, height],
    5: [0, 1, 1, 0, 0, 0],
    6: [0, 1, -1, 0, width, 0],
    7: [0, -1, -1, 0, width, height],
    8: [0, -1, 1, 0, 0, height],
  };
  return matrices[orientation] ?? [1, 0, 0, 1, 0, 0];
}

/** EXIF's orientations, each a quarter turn clockwise from the one before. */
const PLAIN = [1, 6, 3, 8];
const MIRRORED = [2, 7, 4, 5];

/** The orientation that shows the upright picture turned clockwise. */
export function turnedOrientation(
  orientation: number,
  quarterTurns: number,
): number {
  const cycle = MIRRORED.includes(orientation) ? MIRRORED : PLAIN;
  return cycle[(Math.max(cycle.indexOf(orientation), 0) + quarterTurns) % 4]!;
}

/** A size after these turns, or before them. */
export function turnedSize({width, height}: Size, quarterTurns: number): Size {
  return quarterTurns % 2 ? {width: height, height: width} : {width, height};
}
