import {ImageFormat, Skia} from '@shopify/react-native-skia';

import {ORIGINAL_QUALITY} from '@/constants/limits';
import {orientedSize} from '@/rules/formats/jpegFacts';
import {uprightMatrix} from '@/rules/formats/orientation';
import {drawInSrgb} from '@/services/skia/srgb';
import type {Conversion} from '@/types/import';

/** A PNG or WebP, upright on white and in sRGB. The phones' manipulator has no background. */
export function flattenToJpeg({bytes, orientation}: Conversion): Uint8Array {
  const held: {dispose(): void}[] = [];
  const hold = <T extends {dispose(): void}>(object: T | null): T => {
    if (!object) throw new Error('Skia could not draw the picture');
    held.unshift(object);
    return object;
  };
  try {
    const data = hold(Skia.Data.fromBytes(bytes));
    const image = hold(Skia.Image.MakeImageFromEncoded(data));
    const stored = {width: image.width(), height: image.height()};
    const size = orientedSize(stored, orientation);
    const surface = hold(Skia.Surface.Make(size.width, size.height));
    const canvas = surface.getCanvas();
    const [a, b, c, d, e, f] = uprightMatrix(orientation, size);
    canvas.clear(Skia.Color('white'));
    canvas.concat([a, c, e, b, d, f, 0, 0, 1]);
    drawInSrgb(canvas, image);
    return hold(surface.makeImageSnapshot()).encodeToBytes(
      ImageFormat.JPEG,
      ORIGINAL_QUALITY * 100,
    );
  } finally {
    held.forEach(object => object.dispose());
  }
}
