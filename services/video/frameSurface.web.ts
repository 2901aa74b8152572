import {
  AlphaType,
  ColorType,
  Skia,
  type SkImage,
} from '@shopify/react-native-skia';
import {JsiSkSurface} from '@shopify/react-native-skia/lib/module/skia/web/JsiSkSurface';

import {canvasOf} from '@/services/browser/canvas';
import type {Size} from '@/types/geometry';
import type {Bytes} from '@/types/services';

import type {FrameSurface} from './frameSurface';

/** The browser decodes and shrinks several times faster than CanvasKit, and converts to sRGB. */
export async function decodePhoto(jpeg: Bytes, wanted: Size): Promise<SkImage> {
  const bitmap = await createImageBitmap(new Blob([jpeg]));
  const {width, height} = wanted;
  const context = canvasOf(wanted);
  // Plain interpolation skips pixels, and so shimmers, beyond a halving.
  context.imageSmoothingQuality = bitmap.width > width * 2 ? 'medium' : 'low';
  context.drawImage(bitmap, 0, 0, width, height);
  bitmap.close();
  const {buffer} = context.getImageData(0, 0, width, height).data;
  context.canvas.width = 0;
  return Skia.Image.MakeImage(
    {
      width,
      height,
      alphaType: AlphaType.Opaque,
      colorType: ColorType.RGBA_8888,
    },
    Skia.Data.fromBytes(new Uint8Array(buffer)),
    width * 4,
  )!;
}

/** Draws into memory that can be read in one copy, premultiplied for Skia's fast paths. */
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
  return {
    surface,
    pixels: () => memory.toTypedArray().slice() as Bytes,
    close() {
      surface.dispose();
      CanvasKit.Free(memory);
    },
  };
}
