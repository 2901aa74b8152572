// The phones' own Skia code, drawing real pixels on CanvasKit.
import sharp from 'sharp';

import {DEFAULT_TIMELAPSE} from '@/constants/video';
import {allowanceOf} from '@/rules/paywall/tiers';
import {planTimelapse} from '@/rules/video/videoPlan';

import {loadLibrary} from '../support/libraries/skia';

jest.mock('@/constants/fonts', () => ({
  FONTS: {
    Inter700:
      require.resolve('@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf'),
  },
}));

beforeAll(async () => {
  const library = await loadLibrary();
  jest.doMock('@shopify/react-native-skia', () => library);
});

const solid = (background, width, height) =>
  sharp({create: {width, height, channels: 4, background}});

/** Each channel to the nearest of 0, 128 and 255. */
async function colourAt(image, left, top) {
  const pixel = await sharp(image)
    .extract({left, top, width: 1, height: 1})
    .raw()
    .toBuffer();
  return [...pixel.subarray(0, 3)].map(
    value => [0, 128, 255][Math.round(value / 127.5)],
  );
}

test('a PNG becomes an upright JPEG, with its transparency on white', async () => {
  const {flattenToJpeg} = require('@/services/import/flattenToJpeg');
  const bytes = await solid('red', 40, 30)
    .extend({right: 40, background: '#0000'})
    .png()
    .toBuffer();
  const jpeg = flattenToJpeg({bytes, orientation: 6});
  expect(await sharp(jpeg).metadata()).toMatchObject({
    format: 'jpeg',
    width: 30,
    height: 80,
  });
  expect([await colourAt(jpeg, 15, 10), await colourAt(jpeg, 15, 70)]).toEqual([
    [255, 0, 0],
    [255, 255, 255],
  ]);
});

async function paintOne(jpeg, size, settings) {
  const {openPainter} = require('@/services/video/painter');
  const photo = {...size, takenAt: 0, utcOffsetMin: 0};
  const plan = planTimelapse(
    [photo],
    {first: photo, shapes: [{...size, count: 1}]},
    {...DEFAULT_TIMELAPSE, ...settings},
    allowanceOf(false),
  );
  const painter = await openPainter(plan);
  return Buffer.from(
    await painter.paint(plan.stills[0], jpeg).finally(painter.close),
    'base64',
  );
}

test('the painter hands over a still as a JPEG, and refuses what is no picture', async () => {
  const size = {width: 60, height: 80};
  const still = await paintOne(
    await solid('blue', 60, 80).jpeg().toBuffer(),
    size,
    {
      fit: 'fit',
      bgColor: '#FF0000',
    },
  );
  expect([
    await colourAt(still, 360, 640),
    await colourAt(still, 360, 140),
  ]).toEqual([
    [0, 0, 255],
    [255, 0, 0],
  ]);
  await expect(paintOne(Uint8Array.of(1, 2), size)).rejects.toMatchObject({
    code: 'photoUnreadable',
  });
});

describe('a Display P3 picture', () => {
  const VIVID = [240, 20, 30];
  // Larger than one of the tiles in which it is converted.
  const size = {width: 600, height: 1100};
  const inP3 = () => solid(`rgb(${VIVID})`, 600, 1100).withIccProfile('p3');

  /** How far the worst pixel is from the colour, as a colour-managed viewer shows it. */
  async function dullness(image, region) {
    const whole = sharp(image).removeAlpha();
    const pixels = await (region ? whole.extract(region) : whole)
      .raw()
      .toBuffer();
    return pixels.reduce(
      (worst, value, i) => Math.max(worst, Math.abs(value - VIVID[i % 3])),
      0,
    );
  }

  test('is dulled by plain drawing, as on a phone', async () => {
    const {decodeImage, makeSurface} = require('@/services/skia/skiaImages');
    const surface = makeSurface(size);
    surface
      .getCanvas()
      .drawImage(decodeImage(await inP3().png().toBuffer()), 0, 0);
    expect(
      await dullness(surface.makeImageSnapshot().encodeToBytes()),
    ).toBeGreaterThan(25);
  });

  test.each(['png', 'webp'])(
    'keeps its colour when a %s is imported',
    async format => {
      const {flattenToJpeg} = require('@/services/import/flattenToJpeg');
      const bytes = await inP3().toFormat(format, {lossless: true}).toBuffer();
      expect(
        await dullness(flattenToJpeg({bytes, orientation: 6})),
      ).toBeLessThan(8);
    },
  );

  test('keeps its colour in a video', async () => {
    const still = await paintOne(
      await inP3().jpeg({quality: 100}).toBuffer(),
      size,
    );
    expect(
      await dullness(still, {left: 0, top: 200, width: 720, height: 900}),
    ).toBeLessThan(8);
  });
});
