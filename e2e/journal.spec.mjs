import ExifReader from 'exifreader';
import sharp from 'sharp';

import {pixelsOf, targetJpeg} from './support/pictures.mjs';
import {listFiles, runSql, seed} from './support/seed.mjs';
import {
  button,
  card,
  cells,
  choice,
  download,
  expect,
  expectAccessible,
  press,
  test,
} from './support/test.mjs';

const MARCH = ['01', '02', '15'].map(day => ({
  takenAt: `2026-03-${day}T09:00Z`,
}));
const labels = page =>
  cells(page).evaluateAll(all => all.map(cell => cell.ariaLabel));
const heading = (page, name) => page.getByRole('heading', {name, exact: true});

async function openPhoto(page, index, photos = MARCH) {
  await seed(page, [{photos}]);
  await card(page, 'Beard').click();
  await cells(page).nth(index).click();
}

test('check 9: Undo brings a photo back with its date, also after leaving', async ({
  page,
}) => {
  await openPhoto(page, 1);
  await expectAccessible(page);
  await press(page, 'Delete', 'Delete photo', 'Back');
  await expect(cells(page)).toHaveCount(2);
  await press(page, 'Undo');
  await expect
    .poll(() => labels(page))
    .toEqual(['Day 1, 1 Mar 2026', 'Day 2, 2 Mar 2026', 'Day 15, 15 Mar 2026']);
  await page.waitForTimeout(5500);
  expect(await listFiles(page, 'photos/')).toHaveLength(3);
});

test('without Undo, the photo and its copies go after five seconds', async ({
  page,
}) => {
  await openPhoto(page, 0, MARCH.slice(0, 1));
  await press(page, 'Delete', 'Delete photo');
  await expect(button(page, 'Camera')).toBeVisible();
  expect(await listFiles(page, 'photos/')).toHaveLength(1);
  await expect(button(page, 'Undo')).toHaveCount(0);
  await expect.poll(() => listFiles(page).catch(() => 'changing')).toEqual([]);
});

test('swiping, and a new date that renumbers the series', async ({page}) => {
  await openPhoto(page, 1);
  await page.getByTestId('pager').hover();
  await page.mouse.down();
  await page.mouse.move(10, 400, {steps: 8});
  await page.mouse.up();
  await expect(heading(page, 'Day 15')).toBeVisible();

  await press(page, 'Edit date');
  await expectAccessible(page);
  await page.getByLabel('Date and time').fill('2099-01-01T10:00');
  await press(page, 'Save');
  await expect(page.getByRole('alert')).toContainText('future');
  await page.getByLabel('Date and time').fill('2026-02-27T23:30');
  await press(page, 'Save');
  await expect(page.getByText('1 of 3')).toBeVisible();
  await press(page, 'Back');
  await expect
    .poll(() => labels(page))
    .toEqual(['Day 1, 27 Feb 2026', 'Day 3, 1 Mar 2026', 'Day 4, 2 Mar 2026']);
});

test('a shared photo has its date and its pixels, and no location', async ({
  page,
}) => {
  const jpeg = await sharp(await targetJpeg())
    .withMetadata({orientation: 6})
    .withExifMerge({IFD3: {GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1'}})
    .toBuffer();
  expect(ExifReader.load(jpeg).GPSLatitude).toBeDefined();
  await openPhoto(page, 0, [
    {jpeg, takenAt: '2026-03-01T14:00Z', utcOffsetMin: -300},
  ]);
  const {name, bytes} = await download(page, 'Share');
  const tags = ExifReader.load(bytes);
  expect(name).toBe('Beard-day-1.jpg');
  expect(tags.GPSLatitude).toBeUndefined();
  expect(tags.DateTimeOriginal.description).toBe('2026:03:01 09:00:00');
  expect(tags.OffsetTimeOriginal.description).toBe('-05:00');
  expect((await pixelsOf(bytes)).data.equals((await pixelsOf(jpeg)).data)).toBe(
    true,
  );
});

test('pinning, editing and deleting a project', async ({page}) => {
  await seed(page, [{name: 'Fern', photos: 1}, {photos: MARCH}]);
  await expectAccessible(page);
  await card(page, 'Beard').click();
  await press(page, 'Project menu');
  await expectAccessible(page);
  await press(page, 'Pin', 'Project menu', 'Edit');
  await page.getByRole('textbox', {name: 'Name'}).fill('x'.repeat(61));
  await expect(page.getByRole('alert')).toContainText(
    '1 character over the limit',
  );
  await page.getByRole('textbox', {name: 'Name'}).fill(`<b>O'Hara</b>`);
  await choice(page, 'Every few days').click();
  await page.getByRole('textbox', {name: 'Days between photos'}).fill('31');
  await expect(page.getByRole('alert')).toContainText('from 2 to 30');
  await choice(page, 'None').click();
  await press(page, 'Back', 'Cancel', 'Save');
  await expect(heading(page, `<b>O'Hara</b>`)).toBeVisible();
  await press(page, 'Back');
  await page
    .getByRole('button', {name: /, \d+ photos?/})
    .first()
    .click();

  const link = page.url();
  await press(page, 'Project menu', 'Delete');
  await expect(button(page, 'Delete project')).toBeDisabled();
  await page.getByRole('textbox', {name: 'Project name'}).fill(`<b>O'Hara</b>`);
  await press(page, 'Delete project');
  await expect(page.getByText('1 of 2')).toBeVisible();
  expect(await listFiles(page, 'photos/')).toHaveLength(1);

  await page.goto(link);
  await press(page, 'Go home');
  await expect(card(page, 'Fern')).toBeVisible();
});

test('a long grid draws only what is near, and reaches its end', async ({
  page,
}) => {
  await seed(page, [{photos: 3000}], {shareFiles: true});
  await card(page, 'Beard').click();
  await expect(cells(page).first()).toHaveAccessibleName(/^Day 1, /);
  await expect(async () => {
    await page
      .getByTestId('photo-grid')
      .evaluate(grid => (grid.scrollTop = grid.scrollHeight));
    await expect(page.getByRole('button', {name: /^Day 3000, /})).toBeVisible({
      timeout: 1000,
    });
  }).toPass();
  expect(await cells(page).count()).toBeLessThan(100);
});

test('a second tab is told about the first, and opens once that closes', async ({
  page,
  context,
}) => {
  await seed(page, [{}]);
  const second = await context.newPage();
  await second.goto('/');
  await expect(second.getByRole('alert')).toContainText('another tab');
  await page.close();
  await second.waitForTimeout(500);
  await press(second, 'Retry');
  await expect(card(second, 'Beard')).toBeVisible();
});

test('a database that cannot be opened is reported and left alone', async ({
  page,
}) => {
  await seed(page, [{photos: 1}]);
  await runSql(page, 'PRAGMA user_version = 99');
  await page.reload();
  await press(page, 'Retry');
  await expect(page.getByRole('alert')).toContainText('newer version');
  await expectAccessible(page);
  expect(await listFiles(page, 'photos/')).toHaveLength(1);
});

test('Home needs no other screen’s script, and Retry fetches it after a failure', async ({
  page,
  watchdog,
}) => {
  await seed(page, [{photos: MARCH}]);
  await page.route(/\/screens-\w+\.js/, route => route.abort());
  await page.reload();
  await card(page, 'Beard').click();
  await expect(page.getByRole('alert')).toContainText('did not load');
  await page.unrouteAll();
  // The browser has reported the failed load.
  watchdog.length = 0;
  await press(page, 'Retry');
  await expect(cells(page)).toHaveCount(3);
});
