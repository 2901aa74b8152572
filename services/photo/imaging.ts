import {File, Paths} from 'expo-file-system';
import {Image} from 'expo-image';
import {
  FlipType,
  ImageManipulator,
  type ImageManipulatorContext,
  SaveFormat,
} from 'expo-image-manipulator';

import {COPY_QUALITY, ORIGINAL_QUALITY} from '@/constants/limits';
import {journalFile, placeFor} from '@/services/files/phoneFiles';
import type {Size} from '@/types/geometry';
import type {Capture, Imaging} from '@/types/imaging';

/** Saves to the cache, and frees the bitmaps without waiting for the collector. */
export async function savePicture(
  context: ImageManipulatorContext,
  compress: number,
  format = SaveFormat.JPEG,
): Promise<Capture> {
  try {
    const image = await context.renderAsync();
    return await image
      .saveAsync({format, compress})
      .finally(() => image.release());
  } finally {
    context.release();
  }
}

/** Writes upright copies of the picture at any file address. */
export async function copyPicture(
  from: string,
  copies: (Size & {path: string})[],
  quarterTurns = 0,
): Promise<void> {
  const edge = Math.max(...copies.flatMap(c => [c.width, c.height]));
  // The manipulator alone would decode the original at full size.
  const source = await Image.loadAsync(from, {maxWidth: edge, maxHeight: edge});
  try {
    for (const {path, width, height} of copies) {
      const context = ImageManipulator.manipulate(source);
      if (quarterTurns) context.rotate(quarterTurns * 90);
      const {uri} = await savePicture(
        context.resize({width, height}),
        COPY_QUALITY,
      );
      await new File(uri).move(placeFor(path), {overwrite: true});
    }
  } finally {
    source.release();
  }
}

// The iOS picker writes to the cache itself, beside the app's own assets.
const LEFTOVER =
  /^(Camera|ImageManipulator|ImagePicker|import-.+|(?!ExponentAsset).+\.(jpe?g|png|hei[cf]|webp|avif|dng|tiff?|gif|bmp))$/i;

export const imaging: Imaging = {
  async clearLeftovers() {
    for (const entry of Paths.cache.list()) {
      if (LEFTOVER.test(entry.name)) entry.delete();
    }
    await Image.clearDiskCache();
  },
  makeCopies: async (original, copies) =>
    copyPicture(journalFile(original.path).uri, copies, original.quarterTurns),
  editCapture(capture, {turn, crop, flip}) {
    const context = ImageManipulator.manipulate(capture.uri);
    const {x: originX, y: originY, width, height} = crop;
    if (turn) context.rotate(turn);
    context.crop({originX, originY, width, height});
    if (flip) context.flip(FlipType.Horizontal);
    return savePicture(context, ORIGINAL_QUALITY);
  },
  readCapture: capture => new File(capture.uri).bytes(),
  async discardCapture(capture) {
    const file = new File(capture.uri);
    if (file.exists) file.delete();
  },
};
