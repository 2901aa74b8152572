import {createHash} from 'node:crypto';
import {readFileSync} from 'node:fs';
import {join} from 'node:path';

import sharp from 'sharp';

import {
  fileOf,
  openEmptyProject,
  pick,
  storedPhotos,
  wallClockOf,
} from './support/importing.mjs';
import {readFile} from './support/seed.mjs';
import {expect, hasShared, press, SHARED, test} from './support/test.mjs';

test.skip(!hasShared, 'The sample photos are absent.');

const pathOf = name => join(SHARED, 'photos', name);
const sha256 = bytes => createHash('sha256').update(bytes).digest('hex');

/** The mean difference between two pictures' sRGB values, at a small size. */
async function difference(...pictures) {
  const [a, b] = await Promise.all(
    pictures.map(picture =>
      sharp(picture)
        .rotate()
        .flatten({background: 'white'})
        .resize(24, 24, {fit: 'fill', fastShrinkOnLoad: false})
        .toColourspace('srgb')
        .raw()
        .toBuffer(),
    ),
  );
  return (
    a.reduce((sum, value, i) => sum + Math.abs(value - b[i]), 0) / a.length
  );
}

test.describe('far from UTC', () => {
  test.use({timezoneId: 'Pacific/Auckland'});

  test('every sample has its size, its time and its colours', async ({
    page,
  }) => {
    test.slow();
    const samples = JSON.parse(readFileSync(pathOf('expected.json')));
    await openEmptyProject(page);
    await pick(
      page,
      samples.map(({file}) => pathOf(file)),
    );
    await press(page, 'Add photos');
    await expect(page.getByRole('status')).toHaveText(
      `Added ${samples.length} photos`,
    );
    const photos = await storedPhotos(page);
    for (const {file, width, height, captured} of samples) {
      const source = readFileSync(pathOf(file));
      const photo = photos.find(each => each.sourceSha256 === sha256(source));
      expect.soft(photo, file).toMatchObject({width, height});
      expect
        .soft(photo.dateSource === 'exif' ? wallClockOf(photo) : null, file)
        .toBe(captured);
      if (/jpg$/i.test(file)) expect(photo.sha256).toBe(photo.sourceSha256);
      // sharp has no HEIC decoder, so those copies are held to the stored JPEG.
      const reference = /heic$/i.test(file)
        ? await readFile(page, photo.fileUri)
        : source;
      const thumb = await readFile(page, `copies/400/${photo.fileUri}`);
      // CMYK without a profile has no one true conversion.
      expect
        .soft(await difference(thumb, reference), file)
        .toBeLessThan(/cmyk/.test(file) ? 20 : 4);
    }
  });
});

test('a wide-gamut HEIC under a .jpeg name keeps its date and its profile', async ({
  page,
}) => {
  await openEmptyProject(page);
  await pick(page, [fileOf('1.jpeg', readFileSync(pathOf('IMG_5195.HEIC')))]);
  await expect(page.getByRole('status')).toHaveText('Added 1 photo', {
    timeout: 60_000,
  });
  const [photo] = await storedPhotos(page);
  expect(photo).toMatchObject({
    takenAt: Date.parse('2021-04-11T15:47:53-05:00'),
    utcOffsetMin: -300,
  });
  const {format, icc} = await sharp(
    await readFile(page, photo.fileUri),
  ).metadata();
  expect(format).toBe('jpeg');
  expect(icc.toString('latin1').replaceAll('\0', '')).toContain('Display P3');
});
