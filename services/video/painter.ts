import {loadData, Skia} from '@shopify/react-native-skia';

import {FONTS} from '@/constants/fonts';
import {decodeSize} from '@/rules/video/videoFrame';
import type {VideoTools} from '@/types/video';

import {openFrameSurface} from './frameSurface';
import {drawStill} from './still';

export const openPainter: VideoTools['openPainter'] = async plan => {
  const typeface = await loadData(FONTS.Inter700, data =>
    Skia.Typeface.MakeFreeTypeFaceFromData(data),
  );
  const font = Skia.Font(typeface ?? undefined);
  const frame = openFrameSurface(plan.spec);
  return {
    async paint(still, jpeg) {
      const image = await frame.decode(jpeg, decodeSize(still));
      try {
        drawStill(frame.surface.getCanvas(), plan, still, image, font);
      } finally {
        image.dispose();
      }
      return frame.pixels();
    },
    close() {
      font.dispose();
      typeface?.dispose();
      frame.close();
    },
  };
};
