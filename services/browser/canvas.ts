import {ORIGINAL_QUALITY} from '@/constants/limits';
import {orientedSize} from '@/rules/formats/jpegFacts';
import {uprightMatrix} from '@/rules/formats/orientation';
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

/** Fills the canvas with the picture, upright, and frees the picture. */
export function drawUpright(
  canvas: Canvas,
  image: ImageBitmap | OffscreenCanvas,
  orientation = 1,
): Canvas {
  const {width, height} = orientedSize(canvas.canvas, orientation);
  // Plain interpolation skips pixels, and so shimmers, beyond a halving.
  canvas.imageSmoothingQuality = image.width > width * 2 ? 'medium' : 'low';
  canvas.setTransform(...uprightMatrix(orientation, canvas.canvas));
  canvas.drawImage(image, 0, 0, width, height);
  if ('close' in image) image.close();
  return canvas;
}

export function jpegOnWhite(
  image: ImageBitmap,
  orientation: number,
): Promise<Blob> {
  const size = orientedSize(image, orientation);
  const canvas = canvasOf(size);
  canvas.fillStyle = 'white';
  canvas.fillRect(0, 0, size.width, size.height);
  return jpegOf(drawUpright(canvas, image, orientation), ORIGINAL_QUALITY);
}
