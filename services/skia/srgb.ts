import {
  type ImageInfo,
  type SkCanvas,
  Skia,
  type SkImage,
} from '@shopify/react-native-skia';

import {JournalError} from '@/utils/errors';

import {decodeImage, makeSurface} from './skiaImages';

const TILE_PX = 512;

let tileFormat: ImageInfo | undefined;

/**
 * On phones a format written in JavaScript cannot name a colour space, but one
 * that Skia hands out keeps its own, and a PNG without a profile decodes as sRGB.
 */
function srgbTileFormat(): ImageInfo {
  const surface = makeSurface({width: TILE_PX, height: TILE_PX});
  const blank = surface.makeImageSnapshot();
  const decoded = decodeImage(blank.encodeToBytes());
  const format = decoded.getImageInfo();
  [decoded, blank, surface].forEach(item => item.dispose());
  return format;
}

/**
 * A phone's surfaces have no colour space, so drawing converts nothing and a
 * Display P3 picture would come out dull. Reading its pixels does convert them.
 */
export function drawInSrgb(canvas: SkCanvas, image: SkImage): void {
  const format = (tileFormat ??= srgbTileFormat());
  // Or a large picture would be decoded again for each tile.
  const decoded = image.makeNonTextureImage();
  if (!decoded) throw new JournalError('photoUnreadable');
  try {
    for (let y = 0; y < decoded.height(); y += TILE_PX) {
      for (let x = 0; x < decoded.width(); x += TILE_PX) {
        const data = Skia.Data.fromBytes(
          decoded.readPixels(x, y, format) as Uint8Array,
        );
        const tile = Skia.Image.MakeImage(format, data, TILE_PX * 4)!;
        canvas.drawImage(tile, x, y);
        [tile, data].forEach(item => item.dispose());
      }
    }
  } finally {
    decoded.dispose();
  }
}

export function decodeInSrgb(bytes: Uint8Array): SkImage {
  const image = decodeImage(bytes);
  const surface = makeSurface({width: image.width(), height: image.height()});
  try {
    drawInSrgb(surface.getCanvas(), image);
    return surface.makeImageSnapshot();
  } finally {
    [image, surface].forEach(item => item.dispose());
  }
}
