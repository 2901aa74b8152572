import {Skia, type SkImage, type SkSurface} from '@shopify/react-native-skia';

import type {Size} from '@/types/geometry';
import {JournalError} from '@/utils/errors';

export function decodeImage(bytes: Uint8Array): SkImage {
  const data = Skia.Data.fromBytes(bytes);
  const image = Skia.Image.MakeImageFromEncoded(data);
  if (!image) throw new JournalError('photoUnreadable');
  return image;
}

/** In memory, so that it works the same on any thread and without a GPU. */
export function makeSurface({width, height}: Size): SkSurface {
  const surface = Skia.Surface.Make(width, height);
  if (!surface) throw new JournalError('outOfMemory');
  return surface;
}
