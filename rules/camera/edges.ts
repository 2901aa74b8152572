import type {Size} from '@/types/geometry';
import {pause} from '@/utils/async';

export type EdgeMap = Size & {
  /** How steeply the colour changes on the crest of each edge; 0 elsewhere. */
  crest: Float32Array;
  /** Where in its pixel each crest lies. */
  shiftX: Float32Array;
  shiftY: Float32Array;
  /** The slope of the picture's flat parts, which is its noise. */
  noise: number;
};

// Colour counts too, so that a leaf shows against soil that is just as bright.
const CHANNELS = [
  [0.299, 0.587, 0.114],
  [1, -1, 0],
  [0.5, 0.5, -1],
] as const;

type Slopes = {x: Float32Array; y: Float32Array; steep: Float32Array};

/** Sobel slopes, from whichever channel changes most at each pixel. */
async function slopesOf(
  rgba: Uint8Array,
  {width, height}: Size,
): Promise<Slopes> {
  const count = width * height;
  const plane = new Float32Array(count);
  const x = new Float32Array(count);
  const y = new Float32Array(count);
  const steep = new Float32Array(count);
  for (const [r, g, b] of CHANNELS) {
    for (let i = 0; i < count; i++) {
      plane[i] = r * rgba[i * 4]! + g * rgba[i * 4 + 1]! + b * rgba[i * 4 + 2]!;
    }
    for (let i = width + 1; i < count - width - 1; i++) {
      const falling = plane[i + width + 1]! - plane[i - width - 1]!;
      const rising = plane[i - width + 1]! - plane[i + width - 1]!;
      const across = falling + rising + 2 * (plane[i + 1]! - plane[i - 1]!);
      const down =
        falling - rising + 2 * (plane[i + width]! - plane[i - width]!);
      const slope = Math.sqrt(across * across + down * down);
      if (slope > steep[i]!) {
        x[i] = across;
        y[i] = down;
        steep[i] = slope;
      }
    }
    await pause(0);
  }
  return {x, y, steep};
}

/** Thins the slopes of a blurred picture to one-pixel crests. */
export async function findEdges(
  rgba: Uint8Array,
  size: Size,
): Promise<EdgeMap> {
  const {width, height} = size;
  const {x, y, steep} = await slopesOf(rgba, size);
  const crest = new Float32Array(steep.length);
  const shiftX = new Float32Array(steep.length);
  const shiftY = new Float32Array(steep.length);

  for (let row = 3; row < height - 3; row++) {
    for (let i = row * width + 3; i < (row + 1) * width - 3; i++) {
      const here = steep[i]!;
      const sideways = Math.abs(x[i]!) >= Math.abs(y[i]!);
      const step = sideways ? 1 : width;
      const before = steep[i - step]!;
      const after = steep[i + step]!;
      if (here <= before || here < after) continue;
      crest[i] = here;
      // The top of the parabola through the three slopes.
      const shift = (before - after) / (2 * (before - 2 * here + after));
      (sideways ? shiftX : shiftY)[i] = shift;
    }
  }

  const sample = steep.filter((_, i) => i % 37 === 0).sort();
  const noise = sample[Math.floor(sample.length * 0.3)] ?? 0;
  return {width, height, crest, shiftX, shiftY, noise};
}
