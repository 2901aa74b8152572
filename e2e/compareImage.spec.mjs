import sharp from 'sharp';

import {near, openCompare, saveImage, sides} from './support/compare.mjs';
import {CORNERS, pixelsOf, targetJpeg} from './support/pictures.mjs';
import {subscribe} from './support/seed.mjs';
import {
  button,
  choice,
  download,
  expect,
  expectAccessible,
  press,
  test,
} from './support/test.mjs';

const GROUNDS = [
  [150, 60, 150],
  [200, 120, 60],
];
const WATERMARK = near([0x2a, 0x6b, 0x80], 4);
const LABEL = near([0x19, 0x1f, 0x28], 4);

const PAIRS = {
  portrait: [{size: [1512, 2016]}, {size: [1512, 2016]}],
  landscape: [{size: [2016, 1512]}, {size: [2400, 1350]}],
  mixed: [{size: [1512, 2016]}, {size: [2016, 1512]}],
  panorama: [{size: [4400, 1100]}, {size: [3600, 1200]}],
  transformed: [
    {size: [1512, 2016], transform: {scale: 3, dx: 0.4, dy: 0, rotation: 20}},
    {size: [1512, 2016], transform: {scale: 1, dx: 0, dy: 0.2, rotation: -45}},
  ],
};

const photosOf = pair =>
  Promise.all(
    pair.map(async ({size, transform = null}, index) => ({
      jpeg: await targetJpeg(...size, `rgb(${GROUNDS[index]})`),
      transform,
    })),
  );

/** The part of the image that one photo's ground spans, with room for its corners. */
async function regionOf({bytes, pixels}, index, turned) {
  const box = pixels.boxOf(near(GROUNDS[index], 6));
  // A turned photo's corners reach past its ground; this stops short of the other's.
  const spare = turned ? 100 : 2;
  const left = Math.max(0, box.left - spare);
  const top = Math.max(0, box.top - spare);
  const width = Math.min(pixels.width, box.right + spare) - left;
  const height = Math.min(pixels.height, box.bottom + spare) - top;
  const part = sharp(bytes).extract({left, top, width, height});
  return {
    box,
    ...(await pixelsOf(await part.png({compressionLevel: 0}).toBuffer())),
  };
}

async function expectWhole(image, index, {size, transform}) {
  const region = await regionOf(image, index, Boolean(transform));
  const [topLeft, topRight, bottomLeft, bottomRight] = Object.values(
    CORNERS,
  ).map(colour => {
    const {left, right, top, bottom} = region.boxOf(near(colour));
    return {x: (left + right) / 2, y: (top + bottom) / 2};
  });
  const scale = 1080 / Math.min(...size);
  // The squares are 135 px wide, so their centres are that much closer together.
  const expectSide = (from, to, length) =>
    expect(
      Math.abs(Math.hypot(to.x - from.x, to.y - from.y) + 135 - length * scale),
    ).toBeLessThan(5);
  expectSide(topLeft, topRight, size[0]);
  expectSide(bottomLeft, bottomRight, size[0]);
  expectSide(topLeft, bottomLeft, size[1]);
  expectSide(topRight, bottomRight, size[1]);
  const turn = Math.atan2(topRight.y - topLeft.y, topRight.x - topLeft.x);
  expect((turn * 180) / Math.PI).toBeCloseTo(transform?.rotation ?? 0, 0);
  if (!transform) expect(region.boxOf(LABEL)).toBeNull();
  return region.box;
}

for (const deviceScaleFactor of [1, 3]) {
  test.describe(`at device scale ${deviceScaleFactor}`, () => {
    test.use({deviceScaleFactor});

    for (const [name, pair] of Object.entries(PAIRS)) {
      test(`a ${name} pair is saved whole and true, earlier first`, async ({
        page,
      }) => {
        await openCompare(page, {photos: await photosOf(pair)});
        await press(page, 'Swap photos');
        const image = await saveImage(page);
        const first = await expectWhole(image, 0, pair[0]);
        const second = await expectWhole(image, 1, pair[1]);
        const stacked = name === 'landscape' || name === 'panorama';
        if (stacked) expect(first.bottom).toBeLessThan(second.top);
        else expect(first.right).toBeLessThan(second.left);
        expect(image.pixels.boxOf(WATERMARK).top).toBeGreaterThan(
          Math.max(first.bottom, second.bottom),
        );
      });
    }
  });
}

for (const [timezoneId, offsets] of [
  ['UTC', ['+00:00', '+00:00']],
  ['America/New_York', ['-05:00', '-04:00']],
]) {
  test.describe(timezoneId, () => {
    test.use({timezoneId});

    test('check 6: days 1 and 15 are saved as Week 1 and Week 3', async ({
      page,
    }) => {
      const photos = (await photosOf(PAIRS.portrait)).map((photo, index) => ({
        ...photo,
        takenAt: `2026-03-${['01', '15'][index]}T09:00${offsets[index]}`,
        utcOffsetMin: parseInt(offsets[index]) * 60,
      }));
      await openCompare(page, {photos});
      await choice(page, 'Weeks').click();
      const image = await saveImage(page);
      expect(image.name).toBe('Beard-day-1-to-day-15.png');
      await expect(page.getByTestId('comparison-canvas')).toHaveText(
        /^Week 11 Mar 2026Week 315 Mar 20262 weeks apart/,
      );
      const first = await expectWhole(image, 0, PAIRS.portrait[0]);
      const second = await expectWhole(image, 1, PAIRS.portrait[1]);
      const labels = image.pixels.boxOf(LABEL);
      expect(labels.top).toBeGreaterThan(first.bottom);
      expect(labels.left).toBeLessThan(first.right);
      expect(labels.right).toBeGreaterThan(second.left);
      await expectAccessible(page);
    });
  });
}

test('Premium has no watermark, and Share gives the same file', async ({
  page,
}) => {
  await subscribe(page);
  await openCompare(page, {photos: 2});
  const image = await saveImage(page);
  expect(image.pixels.boxOf(WATERMARK)).toBeNull();
  expect((await download(page, 'Share')).bytes.equals(image.bytes)).toBe(true);
});

test('a failed export keeps the choices and offers Retry', async ({page}) => {
  await openCompare(page, {photos: 3});
  await press(page, 'Previous photo');
  await expect.poll(async () => (await sides(page))[1]).toMatch(/^Day 2,/);
  await page.evaluate(() => {
    const {prototype} = FileSystemFileHandle;
    const {createWritable} = prototype;
    prototype.createWritable = function () {
      if (!this.name.endsWith('.png')) return createWritable.call(this);
      prototype.createWritable = createWritable;
      throw new DOMException('Full', 'QuotaExceededError');
    };
  });
  await press(page, 'Save image');
  await expect(page.getByRole('alert')).toContainText('The image was not made');
  await expect(button(page, 'Save')).toHaveCount(0);
  await press(page, 'Retry');
  expect((await download(page, 'Save')).name).toBe('Beard-day-1-to-day-2.png');
});
