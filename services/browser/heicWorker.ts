import libheif from 'libheif-js/wasm-bundle';

import {jpegOnWhite} from './canvas';
import {answerJobs} from './workerLink';

/** It frees a file when it is given the next. */
const decoder = new libheif.HeifDecoder();

async function decode(bytes: Uint8Array): Promise<ImageData> {
  const images = decoder.decode(bytes);
  try {
    const image = images.find(each => each.is_primary()) ?? images[0]!;
    const blank = new ImageData(image.get_width(), image.get_height());
    const pixels = await new Promise<ImageData | null>(resolve =>
      image.display(blank, resolve),
    );
    if (!pixels) throw new Error('the HEIC was not decoded');
    return pixels;
  } finally {
    images.forEach(each => each.free());
  }
}

answerJobs(async (_: null, bytes) =>
  jpegOnWhite(await createImageBitmap(await decode(bytes)), 1),
);
