import {COPY_QUALITY, ORIGINAL_QUALITY} from '@/constants/limits';
import type {Size} from '@/types/geometry';
import type {Imaging} from '@/types/services';

import {fileAt, writeFile} from './browserFiles';

function drawJpeg(
  {width, height}: Size,
  quality: number,
  draw: (context: OffscreenCanvasRenderingContext2D) => void,
): Promise<Blob> {
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d', {alpha: false})!;
  context.imageSmoothingQuality = 'high';
  draw(context);
  return canvas.convertToBlob({type: 'image/jpeg', quality});
}

export const imaging: Imaging = {
  async makeCopies(original, copies) {
    const bitmap = await createImageBitmap(await fileAt(original.path));
    try {
      for (const copy of copies) {
        const jpeg = await drawJpeg(copy, COPY_QUALITY, context =>
          context.drawImage(bitmap, 0, 0, copy.width, copy.height),
        );
        await writeFile(copy.path, jpeg);
      }
    } finally {
      bitmap.close();
    }
  },
  // A browser's capture is never turned.
  async editCapture(capture, {crop, flip}) {
    const bitmap = await createImageBitmap(
      await (await fetch(capture.uri)).blob(),
    );
    const jpeg = await drawJpeg(crop, ORIGINAL_QUALITY, context => {
      if (flip) context.setTransform(-1, 0, 0, 1, crop.width, 0);
      context.drawImage(bitmap, -crop.x, -crop.y);
    });
    bitmap.close();
    return {
      uri: URL.createObjectURL(jpeg),
      width: crop.width,
      height: crop.height,
    };
  },
  readCapture: async capture =>
    new Uint8Array(await (await fetch(capture.uri)).arrayBuffer()),
  discardCapture: async capture => URL.revokeObjectURL(capture.uri),
};
