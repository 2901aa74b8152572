import {loadData, Skia, type SkImage} from '@shopify/react-native-skia';

import {FONTS} from '@/constants/fonts';
import {OVER_PHOTO} from '@/constants/palette';
import type {VideoPicture, VideoTools} from '@/types/video';
import {createQueue} from '@/utils/async';

import {decodePhoto, openFrameSurface} from './frameSurface';
import {drawStill} from './still';

/** Photos being read and decoded ahead of the one in hand. */
const READ_AHEAD = 3;
const DIVIDER_PX = 6;

/** Each still is drawn once. A transition only mixes two finished stills. */
export const openPainter: VideoTools['openPainter'] = async (plan, read) => {
  const typeface = await loadData(FONTS.Inter700, data =>
    Skia.Typeface.MakeFreeTypeFaceFromData(data),
  );
  const font = Skia.Font(typeface ?? undefined);
  const frame = openFrameSurface(plan.spec);
  const canvas = frame.surface.getCanvas();
  const paint = Skia.Paint();
  const photos = new Map<number, Promise<SkImage>>();
  const stills = new Map<number, SkImage>();
  // Closing waits for a picture in hand, whose memory it frees.
  const inTurn = createQueue();

  async function stillAt(index: number): Promise<SkImage> {
    if (stills.has(index)) return stills.get(index)!;
    plan.stills
      .slice(index, index + READ_AHEAD + 1)
      .forEach(({photo}, ahead) => {
        if (photos.has(index + ahead)) return;
        const decoding = read(photo).then(decodePhoto);
        // A failure is reported when that photo's turn comes.
        decoding.catch(() => {});
        photos.set(index + ahead, decoding);
      });
    const image = await photos.get(index)!;
    photos.delete(index);
    drawStill(canvas, plan, plan.stills[index]!, image, font);
    image.dispose();
    stills.set(index, frame.surface.makeImageSnapshot());
    return stills.get(index)!;
  }

  function mix(
    over: SkImage,
    {effect, amount}: NonNullable<VideoPicture['next']>,
  ): void {
    if (effect === 'fade') {
      paint.setAlphaf(amount);
      canvas.drawImage(over, 0, 0, paint);
      return;
    }
    const edge = Math.round(plan.spec.width * amount);
    const uncovered = Skia.XYWHRect(0, 0, edge, plan.spec.height);
    paint.setColor(Skia.Color(OVER_PHOTO.line));
    canvas.drawImageRect(over, uncovered, uncovered, paint);
    canvas.drawRect(
      Skia.XYWHRect(edge - DIVIDER_PX / 2, 0, DIVIDER_PX, plan.spec.height),
      paint,
    );
  }

  return {
    paint: ({still, next}) =>
      inTurn(async () => {
        stills.get(still - 1)?.dispose();
        stills.delete(still - 1);
        const under = await stillAt(still);
        const over = next && (await stillAt(still + 1));
        canvas.drawImage(under, 0, 0);
        if (over) mix(over, next);
        return frame.pixels();
      }),
    close: () =>
      inTurn(async () => {
        await Promise.allSettled(
          [...photos.values()].map(async image => (await image).dispose()),
        );
        [...stills.values(), paint, font, typeface].forEach(item =>
          item?.dispose(),
        );
        frame.close();
      }),
  };
};
