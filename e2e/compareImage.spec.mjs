import {near, openCompare, saveImage, sides} from './support/compare.mjs';
import {fillDisk} from './support/fullDisk.mjs';
import {colourGap, CORNERS, pixelsOf, targetJpeg} from './support/pictures.mjs';
import {subscribe} from './support/seed.mjs';
import {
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
};

const photosOf = pair =>
  Promise.all(
    pair.map(async ({size}, index) => ({
      jpeg: await targetJpeg(...size, `rgb(${GROUNDS[index]})`),
    })),
  );

/** Checks a photo's shape and its four corners, and returns where it lies. */
function expectWhole({pixels}, index, {size}) {
  const box = pixels.boxOf(near(GROUNDS[index], 6));
  const [width, height] = [box.right - box.left + 1, box.bottom - box.top + 1];
  expect(Math.abs(height - (width * size[1]) / size[0])).toBeLessThan(4);
  const side = Math.min(width, height) / 8;
  Object.values(CORNERS).forEach((colour, corner) => {
    // Both ends of the square's diagonal: a crop would have moved the inner one.
    for (const inset of [side * 0.15, side * 0.85]) {
      const x = corner % 2 ? box.right - inset : box.left + inset;
      const y = corner >> 1 ? box.bottom - inset : box.top + inset;
      expect(
        colourGap(
          pixels.at(x / (pixels.width - 1), y / (pixels.height - 1)),
          colour,
        ),
      ).toBeLessThan(40);
    }
  });
  return {...box, width, height};
}

function expectPair(image, pair, stacked) {
  const [first, second] = pair.map((photo, index) =>
    expectWhole(image, index, photo),
  );
  if (stacked) expect(first.bottom).toBeLessThan(second.top);
  else expect(first.right).toBeLessThan(second.left);
  expect(image.pixels.boxOf(WATERMARK).top).toBeGreaterThan(
    Math.max(first.bottom, second.bottom),
  );
  return [first, second];
}

for (const [name, deviceScaleFactor] of [
  ['portrait', 3],
  ['landscape', 1],
  ['mixed', 2],
  ['panorama', 1],
]) {
  test.describe(`at device scale ${deviceScaleFactor}`, () => {
    test.use({deviceScaleFactor});

    test(`a ${name} pair is saved whole and true, earlier first`, async ({
      page,
    }) => {
      await openCompare(page, {photos: await photosOf(PAIRS[name])});
      await press(page, 'Swap photos');
      const stacked = name === 'landscape' || name === 'panorama';
      for (const {width, height} of expectPair(
        await saveImage(page),
        PAIRS[name],
        stacked,
      ))
        expect(Math.min(width, height)).toBeGreaterThan(
          name === 'panorama' ? 750 : 1075,
        );
    });
  });
}

test('each shape holds both photos whole, as the preview shows', async ({
  page,
}) => {
  await openCompare(page, {photos: await photosOf(PAIRS.portrait)});
  await press(page, 'Save image');
  for (const [shape, height, stacked] of [
    ['Story', 1920, true],
    ['Post', 1350, false],
    ['Square', 1080, false],
  ]) {
    await choice(page, shape).click();
    const {bytes} = await download(page, 'Save');
    const pixels = await pixelsOf(bytes);
    expect([pixels.width, pixels.height]).toEqual([1080, height]);
    const [, second] = expectPair({pixels}, PAIRS.portrait, stacked);
    const preview = await pixelsOf(
      await page.getByTestId('image-preview').screenshot(),
    );
    const shown = preview.boxOf(near(GROUNDS[1], 6));
    expect(
      Math.abs(shown.top / preview.height - second.top / height),
    ).toBeLessThan(0.01);
    expect(
      Math.abs(shown.right / preview.width - second.right / 1080),
    ).toBeLessThan(0.01);
  }
});

test('the style reaches the file, and is remembered', async ({page}) => {
  await openCompare(page, {photos: 2});
  await press(page, 'Save image');
  await choice(page, 'Square').click();
  await choice(page, 'Dark').click();
  for (const name of ['Dates', 'Name'])
    await page.getByRole('switch', {name}).click();
  await page.reload();
  const {pixels} = await saveImage(page);
  await expect(page.getByTestId('image-preview')).toHaveText(
    'BeardDay 1Day 21 day apartProgress Photo Journal',
  );
  expect([pixels.height, pixels.at(0, 0)]).toEqual([1080, [30, 30, 30]]);
  // The name is the only white above the photos.
  expect(pixels.boxOf(near([255, 255, 255], 4)).top).toBeLessThan(
    pixels.boxOf(near(CORNERS.topLeft)).top,
  );
});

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
      await expect(page.getByTestId('image-preview')).toHaveText(
        /^Week 11 Mar 2026Week 315 Mar 20262 weeks apart/,
      );
      const first = expectWhole(image, 0, PAIRS.portrait[0]);
      const second = expectWhole(image, 1, PAIRS.portrait[1]);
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
  const freeDisk = await fillDisk(page, /png$/);
  await press(page, 'Save image');
  await press(page, 'Save');
  await expect(page.getByRole('alert')).toContainText(/space|full/);
  await freeDisk();
  expect((await download(page, 'Retry')).name).toBe('Beard-day-1-to-day-2.png');
});
