import {
  FilterMode,
  MipmapMode,
  type SkCanvas,
  type SkFont,
  Skia,
  type SkImage,
} from '@shopify/react-native-skia';

import {OVER_PHOTO} from '@/constants/palette';
import {WATERMARK_TEXT} from '@/constants/watermark';
import {placePhoto} from '@/rules/photo/geometry';
import type {Size} from '@/types/geometry';
import type {Still, VideoPlan} from '@/types/video';

/** Text on a dark pill, in a corner. Sizes are fractions of the short side. */
function drawTag(
  canvas: SkCanvas,
  frame: Size,
  font: SkFont,
  text: string,
  size: number,
  corner: 'top-left' | 'bottom-right',
): void {
  const unit = Math.min(frame.width, frame.height);
  const em = Math.round(unit * size);
  const margin = Math.round(unit * 0.04);
  font.setSize(em);
  const width =
    font
      .getGlyphWidths(font.getGlyphIDs(text))
      .reduce((sum, each) => sum + each, 0) +
    em * 1.2;
  const height = em * 1.7;
  const x = corner === 'top-left' ? margin : frame.width - margin - width;
  const y = corner === 'top-left' ? margin : frame.height - margin - height;
  const paint = Skia.Paint();
  paint.setAntiAlias(true);
  paint.setColor(Skia.Color(OVER_PHOTO.edge));
  canvas.drawRRect(
    Skia.RRectXY(Skia.XYWHRect(x, y, width, height), height / 2, height / 2),
    paint,
  );
  paint.setColor(Skia.Color(OVER_PHOTO.line));
  canvas.drawText(text, x + em * 0.6, y + em * 1.21, paint, font);
  paint.dispose();
}

export function drawStill(
  canvas: SkCanvas,
  plan: VideoPlan,
  {photo, label}: Still,
  image: SkImage,
  font: SkFont,
): void {
  const {x, y, width, height, rotation} = placePhoto(
    photo,
    plan.spec,
    plan.framing,
  );
  const paint = Skia.Paint();
  paint.setAntiAlias(rotation !== 0);
  canvas.clear(Skia.Color(plan.background));
  canvas.save();
  canvas.rotate(rotation, x + width / 2, y + height / 2);
  canvas.drawImageRectOptions(
    image,
    Skia.XYWHRect(0, 0, image.width(), image.height()),
    Skia.XYWHRect(x, y, width, height),
    FilterMode.Linear,
    // Mipmaps blur, and only pay off below half size.
    width * 2 < image.width() ? MipmapMode.Linear : MipmapMode.None,
    paint,
  );
  canvas.restore();
  paint.dispose();
  if (label) drawTag(canvas, plan.spec, font, label, 0.05, 'top-left');
  if (plan.watermark)
    drawTag(canvas, plan.spec, font, WATERMARK_TEXT, 0.03, 'bottom-right');
}
