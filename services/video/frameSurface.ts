import {
  ImageFormat,
  type SkImage,
  type SkSurface,
} from '@shopify/react-native-skia';

import {decodeImage, makeSurface} from '@/services/skia/skiaImages';
import type {Size} from '@/types/geometry';
import type {Bytes} from '@/types/services';
import type {FramePixels} from '@/types/video';

export type FrameSurface = {
  surface: SkSurface;
  pixels(): FramePixels;
  close(): void;
};

const FRAME_QUALITY = 95;

export async function decodePhoto(jpeg: Bytes): Promise<SkImage> {
  return decodeImage(jpeg);
}

export function openFrameSurface(size: Size): FrameSurface {
  const surface = makeSurface(size);
  return {
    surface,
    pixels() {
      const frame = surface.makeImageSnapshot();
      const jpeg = frame.encodeToBase64(ImageFormat.JPEG, FRAME_QUALITY);
      frame.dispose();
      return jpeg;
    },
    close: () => surface.dispose(),
  };
}
