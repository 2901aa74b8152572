// The phones' own Skia code, drawing real pixels on CanvasKit.
import {readFileSync} from 'node:fs';

import initCanvasKit from 'canvaskit-wasm/bin/full/canvaskit';
import sharp from 'sharp';

import {DEFAULT_TIMELAPSE} from '@/constants/video';
import {allowanceOf} from '@/rules/paywall/tiers';
import {planTimelapse} from '@/rules/video/videoPlan';

jest.mock('@/constants/fonts', () => ({
  FONTS: {
    Inter700:
      require.resolve('@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf'),
  },
}));

beforeAll(async () => {
  const {
    JsiSkApi,
  } = require('@shopify/react-native-skia/lib/commonjs/skia/web');
  const Skia = JsiSkApi((global.CanvasKit = await initCanvasKit({})));
  jest.doMock('@shopify/react-native-skia', () => ({
    ...require('@shopify/react-native-skia/lib/commonjs/skia/types'),
    Skia,
    loadData: async (path, make) =>
      make(Skia.Data.fromBytes(readFileSync(path))),
  }));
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

test('the painter hands over JPEG frames: a still, half a crossfade, the next still', async () => {
  const {openPainter} = require('@/services/video/painter');
  const photos = ['red', 'blue'].map(id => ({
    id,
    width: 60,
    height: 80,
    takenAt: 0,
    utcOffsetMin: 0,
  }));
  const plan = planTimelapse(
    photos,
    {...DEFAULT_TIMELAPSE, transition: 'crossfade'},
    allowanceOf(false),
  );
  const painter = await openPainter(plan, ({id}) =>
    solid(id, 60, 80).jpeg().toBuffer(),
  );
  const colours = [];
  for (const index of [0, 4, 8]) {
    colours.push(
      await colourAt(
        Buffer.from(await painter.paint(plan.pictures[index]), 'base64'),
        360,
        640,
      ),
    );
  }
  await painter.close();
  expect(colours).toEqual([
    [255, 0, 0],
    [128, 0, 128],
    [0, 0, 255],
  ]);
});
