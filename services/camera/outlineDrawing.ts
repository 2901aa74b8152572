import {
  AlphaType,
  ColorType,
  FilterMode,
  MipmapMode,
  PaintStyle,
  Skia,
  StrokeCap,
  StrokeJoin,
  TileMode,
} from '@shopify/react-native-skia';

import {OVER_PHOTO} from '@/constants/palette';
import {traceOutline} from '@/rules/camera/outline';
import {placePhoto} from '@/rules/photo/geometry';
import {decodeImage, makeSurface} from '@/services/skia/skiaImages';
import type {Point, Size} from '@/types/geometry';
import type {Bytes} from '@/types/services';
import {pause} from '@/utils/async';

const TRACE_EDGE_PX = 448;
const BLUR_PX = 1.6;
const DRAW_EDGE_PX = 1280;
const STROKES = [
  {color: OVER_PHOTO.edge, width: 11},
  {color: OVER_PHOTO.line, width: 5},
];

function scaledTo(size: Size, edge: number): Size {
  const {width, height} = placePhoto(size, {width: edge, height: edge});
  return {width: Math.ceil(width), height: Math.ceil(height)};
}

function blurredPixels(jpeg: Uint8Array, size: Size): Uint8Array {
  const image = decodeImage(jpeg);
  const surface = makeSurface(size);
  const paint = Skia.Paint();
  const whole = Skia.XYWHRect(0, 0, size.width, size.height);
  // Clamped, or the border would fade and be traced as a line.
  paint.setImageFilter(
    Skia.ImageFilter.MakeBlur(BLUR_PX, BLUR_PX, TileMode.Clamp, null),
  );
  const canvas = surface.getCanvas();
  canvas.drawImageRectOptions(
    image,
    Skia.XYWHRect(0, 0, image.width(), image.height()),
    whole,
    FilterMode.Linear,
    MipmapMode.Linear,
  );
  const sharp = surface.makeImageSnapshot();
  canvas.drawImage(sharp, 0, 0, paint);
  const pixels = canvas.readPixels(0, 0, {
    ...size,
    colorType: ColorType.RGBA_8888,
    alphaType: AlphaType.Unpremul,
  }) as Uint8Array;
  [image, sharp, paint, surface].forEach(item => item.dispose());
  return pixels;
}

async function drawLines(lines: Point[][], size: Size): Promise<Bytes> {
  const builder = Skia.PathBuilder.Make();
  for (const line of lines) {
    builder.addPoly(
      line.map(({x, y}) => ({x: x * size.width, y: y * size.height})),
      false,
    );
  }
  const path = builder.build();
  const surface = makeSurface(size);
  const paint = Skia.Paint();
  paint.setAntiAlias(true);
  paint.setStyle(PaintStyle.Stroke);
  paint.setStrokeCap(StrokeCap.Round);
  paint.setStrokeJoin(StrokeJoin.Round);
  surface.getCanvas().clear(Skia.Color('transparent'));
  for (const {color, width} of STROKES) {
    paint.setColor(Skia.Color(color));
    paint.setStrokeWidth(width);
    surface.getCanvas().drawPath(path, paint);
    await pause(0);
  }
  const drawing = surface.makeImageSnapshot();
  const png = drawing.encodeToBytes() as Bytes;
  [builder, path, paint, drawing, surface].forEach(item => item.dispose());
  return png;
}

/**
 * A PNG of light lines with a dark edge on a clear ground, in the photo's own
 * shape. It is drawn while the camera runs, so taps get through between its steps.
 */
export async function drawOutline(
  jpeg: Uint8Array,
  shape: Size,
): Promise<Bytes> {
  const traced = scaledTo(shape, TRACE_EDGE_PX);
  const pixels = blurredPixels(jpeg, traced);
  await pause(0);
  const lines = await traceOutline(pixels, traced);
  await pause(0);
  return drawLines(lines, scaledTo(shape, DRAW_EDGE_PX));
}
