import sharp from 'sharp';

import {
  datedJpeg,
  fileOf,
  openEmptyProject,
  pick,
  storedPhotos,
  wallClockOf,
} from './support/importing.mjs';
import {colourGap, pixelsOf, targetJpeg} from './support/pictures.mjs';
import {listFiles, readFile} from './support/seed.mjs';
import {
  button,
  cells,
  choice,
  expect,
  expectAccessible,
  press,
  test,
} from './support/test.mjs';

const march = async (day, ground) =>
  fileOf(`${day}.jpg`, await datedJpeg(`2024:03:${day} 09:00:00`, ground));

test.beforeEach(({page}) => openEmptyProject(page));

test('check 5: three dated photos go straight in, sorted by their dates', async ({
  page,
}) => {
  await pick(page, [await march(25), await march(11), await march(12)]);
  await expect(page.getByRole('status')).toHaveText('Added 3 photos');
  await expect(cells(page)).toHaveText(['Day 1', 'Day 2', 'Day 15']);
  await pick(page, [await march(10)], 'Add more');
  await expect(page.getByRole('status')).toHaveText('Added 1 photo');
  await expect(cells(page)).toHaveCount(4);
  expect(await listFiles(page, 'tmp')).toEqual([]);
  expect(await listFiles(page, 'copies')).toHaveLength(8);
  await press(page, 'Back');
  await expect(page.getByText('Add more')).toHaveCount(0, {timeout: 2000});
  const photos = await storedPhotos(page);
  expect(photos.map(photo => photo.dateSource)).toEqual(Array(4).fill('exif'));
});

test('one review settles duplicates, guessed dates and bad files', async ({
  page,
}) => {
  const first = await march(11);
  await pick(page, [first]);
  await expect(cells(page)).toHaveCount(1);
  await pick(page, [
    first,
    {...(await march(11, '#305070')), name: 'burst.jpg'},
    fileOf('empty.jpg', Buffer.alloc(0)),
    fileOf('notes.txt', Buffer.from('Water on Fridays'), 'text/plain'),
    fileOf('cut.jpg', first.buffer.subarray(0, 2000)),
    fileOf('IMG-20240315-WA0007.jpg', await targetJpeg(300, 400)),
    fileOf('scan.jpg', await targetJpeg(400, 300)),
    await march(20),
  ]);
  await expect(page.getByRole('alert')).toHaveText([
    'empty.jpg: It is empty.',
    'notes.txt: It is not a photo that this device can read.',
    'cut.jpg: It is cut off or damaged.',
  ]);
  await expect(button(page, '1 exact copy is skipped')).toBeVisible();
  await expect(choice(page, 'Keep')).toBeChecked();
  await expectAccessible(page);

  await page.getByRole('button', {name: /^Set date.*dated now, scan/}).click();
  await page.getByLabel('Date and time').fill('2999-01-01T08:00');
  await press(page, 'Save');
  await expect(page.getByText('cannot be dated in the future')).toBeVisible();
  await page.getByLabel('Date and time').fill('2024-03-01T08:00');
  await press(page, 'Save', 'Back', 'Carry on', 'Add photos');
  await expect(page.getByRole('status')).toHaveText('Added 4 photos');
  await expect(cells(page)).toHaveCount(5);
  const photos = await storedPhotos(page);
  expect(photos.map(each => `${wallClockOf(each)} ${each.dateSource}`)).toEqual(
    [
      '2024-03-01T08:00:00 manual',
      '2024-03-11T09:00:00 exif',
      '2024-03-11T09:00:00 exif',
      '2024-03-15T12:00:00 file',
      '2024-03-20T09:00:00 exif',
    ],
  );
});

test('leaving a review adds nothing that waited in it', async ({page}) => {
  await pick(page, [await march(11), fileOf('scan.jpg', await targetJpeg())]);
  await button(page, 'Add photos').waitFor();
  await press(page, 'Back', 'Stop import');
  await expect(page.getByRole('status')).toHaveText('Added 1 photo');
  await expect(cells(page)).toHaveCount(1);
  await expect.poll(() => listFiles(page, 'tmp')).toEqual([]);
});

for (const [format, width] of [
  ['jpeg', 4001],
  ['jpeg', 400],
  ['png', 400],
  ['webp', 400],
]) {
  test(`all eight orientations of a ${format} ${width} wide come out upright`, async ({
    page,
  }) => {
    const stored = await targetJpeg(width, Math.round(width * 0.75));
    const files = [];
    for (let orientation = 1; orientation <= 8; orientation++) {
      const buffer = await sharp(stored)
        .withMetadata({orientation})
        .withExifMerge({
          IFD2: {DateTimeOriginal: `2024:03:0${orientation} 09:00:00`},
        })
        .toFormat(format)
        .toBuffer();
      files.push(fileOf(`${orientation}.jpg`, buffer));
    }
    await pick(page, files);
    await expect(page.getByRole('status')).toHaveText('Added 8 photos');
    for (const [index, photo] of (await storedPhotos(page)).entries()) {
      const wanted = await pixelsOf(files[index].buffer);
      expect([photo.width, photo.height]).toEqual([
        wanted.width,
        wanted.height,
      ]);
      const got = await pixelsOf(
        await readFile(page, `copies/400/${photo.fileUri}`),
      );
      for (const x of [0.03, 0.97]) {
        expect(colourGap(got.at(x, 0.03), wanted.at(x, 0.03))).toBeLessThan(16);
      }
    }
  });
}

test('after Cancel, picking the same photos adds only the missing ones', async ({
  page,
}) => {
  const files = [];
  for (let year = 1940; year < 2020; year++) {
    files.push(
      fileOf(`${year}.jpg`, await datedJpeg(`${year}:03:01 09:00:00`)),
    );
  }
  const cancelled = page.waitForFunction(() => {
    const bar = document.querySelector('[role=progressbar]');
    if (!(bar?.ariaValueNow > 0)) return false;
    document.querySelector('[aria-label=Cancel]').click();
    return true;
  });
  await pick(page, files);
  await cancelled;
  const added = Number(
    (await page.getByRole('status').innerText()).match(/\d+/),
  );
  expect(added).toBeGreaterThan(0);
  expect(added).toBeLessThan(80);
  expect(await listFiles(page, 'photos')).toHaveLength(added);
  await pick(page, files);
  await press(page, 'Add photos');
  await expect(page.getByRole('status')).toContainText(
    `Added ${80 - added} photo`,
  );
  expect(await storedPhotos(page)).toHaveLength(80);
});
