import {
  ImageFormat,
  type SkImage,
  type SkSurface,
} from '@shopify/react-native-skia';

import {makeSurface} from '@/services/skia/skiaImages';
import {decodeInSrgb} from '@/services/skia/srgb';
import type {Size} from '@/types/geometry';
import type {Bytes} from '@/types/services';
import type {FramePixels} from '@/types/video';

export type FrameSurface = {
  surface: SkSurface;
  /** In sRGB. `wanted` is the size at which it will be drawn, which a decoder may give it. */
  decode(jpeg: Bytes, wanted: Size): Promise<SkImage>;
  pixels(): FramePixels;
  close(): void;
};

const FRAME_QUALITY = 95;

export function openFrameSurface(size: Size): FrameSurface {
  const surface = makeSurface(size);
  return {
    surface,
    decode: async jpeg => decodeInSrgb(jpeg),
    pixels() {
      const frame = surface.makeImageSnapshot();
      const jpeg = frame.encodeToBase64(ImageFormat.JPEG, FRAME_QUALITY);
      frame.dispose();
      return jpeg;
    },
    close: () => surface.dispose(),
  };
}
