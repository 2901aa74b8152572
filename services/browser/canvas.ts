import type {Size} from '@/types/geometry';

export type Canvas = OffscreenCanvasRenderingContext2D;

/** Kept off the GPU, since its pixels go straight to the encoder. */
export function canvasOf({width, height}: Size): Canvas {
  return new OffscreenCanvas(width, height).getContext('2d', {
    alpha: false,
    willReadFrequently: true,
  })!;
}

/** Frees the canvas's pixels without waiting for the collector. */
export async function jpegOf({canvas}: Canvas, quality: number): Promise<Blob> {
  const jpeg = await canvas.convertToBlob({type: 'image/jpeg', quality});
  canvas.width = 0;
  return jpeg;
}
