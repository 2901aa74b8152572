import {
  ClipOp,
  FilterMode,
  MipmapMode,
  type SkCanvas,
  type SkFont,
  Skia,
  type SkImage,
} from '@shopify/react-native-skia';

import {OVER_PHOTO} from '@/constants/palette';
import {VIDEO_TAG} from '@/constants/video';
import type {Still, VideoPlan, VideoSpec, VideoTag} from '@/types/video';

function drawTag(
  canvas: SkCanvas,
  {area, ...frame}: VideoSpec,
  font: SkFont,
  {text, em, side, edge}: VideoTag,
): void {
  const margin = Math.round(
    Math.min(frame.width, frame.height) * VIDEO_TAG.margin,
  );
  font.setSize(em);
  const width =
    font
      .getGlyphWidths(font.getGlyphIDs(text))
      .reduce((sum, each) => sum + each, 0) +
    em * VIDEO_TAG.padding * 2;
  const height = em * VIDEO_TAG.height;
  const x = area.x + (side === 'left' ? margin : area.width - margin - width);
  const y = area.y + (edge === 'top' ? margin : area.height - margin - height);
  const paint = Skia.Paint();
  paint.setAntiAlias(true);
  paint.setColor(Skia.Color(OVER_PHOTO.edge));
  canvas.drawRRect(
    Skia.RRectXY(Skia.XYWHRect(x, y, width, height), height / 2, height / 2),
    paint,
  );
  paint.setColor(Skia.Color(OVER_PHOTO.line));
  canvas.drawText(text, x + em * VIDEO_TAG.padding, y + em * 1.21, paint, font);
  paint.dispose();
}

export function drawStill(
  canvas: SkCanvas,
  {spec, background}: VideoPlan,
  {place, tags}: Still,
  image: SkImage,
  font: SkFont,
): void {
  const {x, y, width, height, rotation} = place;
  const paint = Skia.Paint();
  paint.setAntiAlias(rotation !== 0);
  canvas.clear(Skia.Color(background));
  canvas.save();
  canvas.clipRect(spec.area, ClipOp.Intersect, false);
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
  for (const tag of tags) drawTag(canvas, spec, font, tag);
}
