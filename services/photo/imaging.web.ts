import {ORIGINAL_QUALITY} from '@/constants/limits';
import {canvasOf, jpegOf} from '@/services/browser/canvas';
import {inPictureWorker} from '@/services/browser/pictureWorkers';
import {fileAt} from '@/services/browser/privateFiles';
import type {Imaging} from '@/types/imaging';

export const imaging: Imaging = {
  // Captures and picked files never touch the disk here.
  async clearLeftovers() {},
  async makeCopies({path, quarterTurns}, copies) {
    await inPictureWorker({jpeg: await fileAt(path), copies, quarterTurns});
  },
  // A browser's capture is never turned.
  async editCapture(capture, {crop, flip}) {
    const bitmap = await createImageBitmap(
      await (await fetch(capture.uri)).blob(),
    );
    const context = canvasOf(crop);
    if (flip) context.setTransform(-1, 0, 0, 1, crop.width, 0);
    context.drawImage(bitmap, -crop.x, -crop.y);
    bitmap.close();
    const jpeg = await jpegOf(context, ORIGINAL_QUALITY);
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
