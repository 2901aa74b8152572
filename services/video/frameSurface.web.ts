import {
  AlphaType,
  ColorType,
  Skia,
  type SkImage,
} from '@shopify/react-native-skia';
import {JsiSkSurface} from '@shopify/react-native-skia/lib/module/skia/web/JsiSkSurface';

import {canvasOf} from '@/services/browser/canvas';
import type {Size} from '@/types/geometry';
import {createQueue} from '@/utils/async';
import {JournalError} from '@/utils/errors';

import type {FrameSurface} from './frameSurface';

/** CanvasKit draws BGRA many times more slowly than RGBA. */
function swapRedAndBlue(pixels: Int32Array): void {
  for (let i = 0; i < pixels.length; i++) {
    const pixel = pixels[i]!;
    pixels[i] =
      (pixel & 0xff00ff00) | ((pixel & 0xff) << 16) | ((pixel >> 16) & 0xff);
  }
}

/**
 * The browser decodes and scales several times faster than CanvasKit, and converts
 * to sRGB. Memory is reused, since fresh memory costs more than the drawing.
 */
function createDecoder(): FrameSurface['decode'] {
  let context = canvasOf({width: 1, height: 1});
  let pixels = new Uint8Array(4);
  const inTurn = createQueue();

  async function scale(
    bitmap: ImageBitmap,
    {width, height}: Size,
  ): Promise<SkImage> {
    if (context.canvas.width !== width || context.canvas.height !== height) {
      context.canvas.width = 0;
      context = canvasOf({width, height});
      pixels = new Uint8Array(width * height * 4);
    }
    // Plain interpolation skips pixels, and so shimmers, beyond a halving.
    context.imageSmoothingQuality = bitmap.width > width * 2 ? 'medium' : 'low';
    context.drawImage(bitmap, 0, 0, width, height);
    bitmap.close();
    const frame = new VideoFrame(context.canvas, {timestamp: 0});
    const blueFirst = frame.format?.startsWith('BGR');
    await frame.copyTo(pixels).finally(() => frame.close());
    if (blueFirst) swapRedAndBlue(new Int32Array(pixels.buffer));
    const image = Skia.Image.MakeImage(
      {
        width,
        height,
        alphaType: AlphaType.Opaque,
        colorType: ColorType.RGBA_8888,
      },
      Skia.Data.fromBytes(pixels),
      width * 4,
    );
    if (!image) throw new JournalError('outOfMemory');
    return image;
  }

  return async (jpeg, wanted) => {
    const bitmap = await createImageBitmap(new Blob([jpeg]));
    return inTurn(() => scale(bitmap, wanted));
  };
}

/** Draws into memory that the encoder reads in one copy, premultiplied for Skia's fast paths. */
export function openFrameSurface({width, height}: Size): FrameSurface {
  const memory = CanvasKit.Malloc(Uint8Array, width * height * 4);
  const info = {
    width,
    height,
    alphaType: CanvasKit.AlphaType.Premul,
    colorType: CanvasKit.ColorType.RGBA_8888,
    colorSpace: CanvasKit.ColorSpace.SRGB,
  };
  const surface = new JsiSkSurface(
    CanvasKit,
    CanvasKit.MakeRasterDirectSurface(info, memory, width * 4)!,
  );
  const made: VideoFrame[] = [];
  return {
    surface,
    decode: createDecoder(),
    pixels() {
      const frame = new VideoFrame(memory.toTypedArray(), {
        format: 'RGBX',
        codedWidth: width,
        codedHeight: height,
        timestamp: 0,
      });
      made.push(frame);
      return frame;
    },
    close() {
      // A render that stops leaves some that the encoder never took.
      made.forEach(frame => frame.close());
      surface.dispose();
      CanvasKit.Free(memory);
    },
  };
}
