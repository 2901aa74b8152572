import sharp from 'sharp';

import {
  fileOf,
  openEmptyProject,
  pick,
  storedPhotos,
  wallClockOf,
} from './support/importing.mjs';
import {colourGap, CORNERS, pixelsOf, targetJpeg} from './support/pictures.mjs';
import {readFile} from './support/seed.mjs';
import {cells, expect, press, test} from './support/test.mjs';

// The fixture is targetJpeg(192, 256) with a date, encoded by heif-enc.
test('a HEIC becomes an upright JPEG on its date', async ({page}) => {
  await openEmptyProject(page);
  await pick(page, '__tests__/fixtures/corners.heic');
  await expect(cells(page)).toHaveCount(1);
  const [photo] = await storedPhotos(page);
  expect(photo).toMatchObject({width: 192, height: 256, dateSource: 'exif'});
  expect(wallClockOf(photo)).toBe('2024-03-15T10:22:33');
  const corner = await sharp(await readFile(page, photo.fileUri))
    .extract({left: 8, top: 8, width: 1, height: 1})
    .raw()
    .toBuffer();
  expect(colourGap([...corner], CORNERS.topLeft)).toBeLessThan(30);
});

// The fixture is flat (200, 90, 60), with primaries 12 in an nclx box and no profile.
test('a HEIC that only names Display P3 keeps its colours', async ({page}) => {
  await openEmptyProject(page);
  await pick(page, '__tests__/fixtures/named-p3.heic');
  await press(page, 'Add photos');
  await expect(cells(page)).toHaveCount(1);
  const [{fileUri}] = await storedPhotos(page);
  // color(display-p3 0.784 0.353 0.235) in sRGB, by CSS Color 4's matrices.
  const wanted = [215, 81, 49];
  for (const path of [fileUri, `copies/400/${fileUri}`]) {
    const shown = await pixelsOf(await readFile(page, path));
    expect(colourGap(shown.at(0.5, 0.5), wanted), path).toBeLessThan(5);
  }
});

test('an AVIF comes in upright, on white and on its date', async ({page}) => {
  const avif = await sharp(await targetJpeg(256, 192))
    .ensureAlpha()
    .withMetadata({orientation: 6})
    .withExifMerge({IFD2: {DateTimeOriginal: '2024:03:15 10:22:33'}})
    .extend({right: 64, bottom: 64, background: '#0000'})
    .avif({effort: 0})
    .toBuffer();
  await openEmptyProject(page);
  await pick(page, [fileOf('a.avif', avif, 'image/avif')]);
  await expect(cells(page)).toHaveCount(1);
  const [photo] = await storedPhotos(page);
  expect(photo).toMatchObject({width: 256, height: 320});
  expect(wallClockOf(photo)).toBe('2024-03-15T10:22:33');
  const got = await pixelsOf(await readFile(page, photo.fileUri));
  expect(colourGap(got.at(0.97, 0.03), CORNERS.topLeft)).toBeLessThan(30);
  expect(colourGap(got.at(0.05, 0.95), [255, 255, 255])).toBeLessThan(5);
});

test('a JPEG without its end marker comes in, and goes through a backup', async ({
  page,
}) => {
  const files = [];
  for (const [width, progressive] of [
    [600, false],
    [600, true],
    [4000, false],
    [4000, true],
  ]) {
    const jpeg = await sharp(await targetJpeg(width, width * 0.75))
      .withExif({IFD2: {DateTimeOriginal: `2024:03:1${files.length} 09:00:00`}})
      .jpeg({progressive})
      .toBuffer();
    files.push(fileOf(`${files.length}.jpg`, jpeg.subarray(0, -2)));
  }
  await openEmptyProject(page);
  await pick(page, files);
  await expect(page.getByRole('status')).toHaveText('Added 4 photos');
  await page.goto('/settings');
  await press(page, 'Back up');
  const [zip] = await Promise.all([
    page.waitForEvent('download'),
    press(page, 'Save'),
  ]);
  await page.goto('/settings');
  await pick(page, await zip.path(), 'Restore');
  await press(page, 'Replace', 'Replace everything');
  await expect(page.getByRole('status')).toContainText('Restored 1 project');
  for (const [index, {fileUri}] of (await storedPhotos(page)).entries()) {
    expect(
      Buffer.compare(await readFile(page, fileUri), files[index].buffer),
    ).toBe(0);
  }
});
