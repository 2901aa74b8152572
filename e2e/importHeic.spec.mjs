import sharp from 'sharp';

import {
  openEmptyProject,
  pick,
  storedPhotos,
  wallClockOf,
} from './support/importing.mjs';
import {colourGap, CORNERS} from './support/pictures.mjs';
import {readFile} from './support/seed.mjs';
import {cells, expect, test} from './support/test.mjs';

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
