import {fillDisk} from './support/fullDisk.mjs';
import {
  datedJpeg,
  fileOf,
  openEmptyProject,
  pick,
  storedPhotos,
  wallClockOf,
} from './support/importing.mjs';
import {targetJpeg} from './support/pictures.mjs';
import {listFiles} from './support/seed.mjs';
import {
  button,
  cells,
  expect,
  expectAccessible,
  press,
  test,
} from './support/test.mjs';

const two = number => String(number).padStart(2, '0');
const shade = number => `#30${two(number)}70`;
const each = (count, make) =>
  Promise.all(Array.from({length: count}, (_, n) => make(n + 1)));
const shots = (count, month, ground) =>
  each(count, async day =>
    fileOf(
      `IMG_${day}.jpg`,
      await datedJpeg(`${month}:${two(day)} 09:00:00`, ground),
    ),
  );
const named = (count, name) =>
  each(count, async n =>
    fileOf(name(n), await targetJpeg(300 + n, 400, shade(n))),
  );
const status = page => page.getByRole('status');
const walls = async page => (await storedPhotos(page)).map(wallClockOf);

test.beforeEach(({page}) => openEmptyProject(page));

test('saved copies come first, exact ones take a line, and nothing to add is Done', async ({
  page,
}) => {
  const old = await shots(28, '2024:03');
  await pick(page, old);
  await expect(status(page)).toHaveText('Added 28 photos');
  await pick(page, [
    ...old,
    ...(await shots(4, '2024:04')),
    ...(await shots(2, '2024:03', '#305070')),
  ]);
  await expect(page.getByText(/^Adding to /)).toBeVisible();
  await expect(page.getByText('Possible duplicates (2)')).toBeInViewport();
  await expect(button(page, '28 exact copies are skipped')).toBeVisible();
  await press(page, 'Skip all', 'Add photos');
  await expect(status(page)).toHaveText('Added 4 photos');

  await pick(page, old.slice(0, 2));
  await expect(button(page, 'Done')).toBeVisible();
  await expect(button(page, 'Add photos')).toHaveCount(0);
  await press(page, 'Done');
  await expect(status(page)).toHaveText('Nothing was added');
});

test('photos that found no room are counted, and the button adds them', async ({
  page,
}) => {
  await button(page, 'Import').waitFor();
  const freeDisk = await fillDisk(page, /^photos/, 3);
  await pick(page, await shots(12, '2024:03'));
  await expect(page.getByRole('alert')).toContainText(
    '9 photos were not added',
  );
  await freeDisk();
  await press(page, 'Add photos');
  await expect(status(page)).toHaveText('Added 12 photos');
  expect(await listFiles(page, 'tmp')).toEqual([]);
});

test('photos arrive on screen, and after Cancel they are in the review', async ({
  page,
}) => {
  await button(page, 'Import').waitFor();
  await page.evaluate(() => {
    const {arrayBuffer} = Blob.prototype;
    const gate = new Promise(resolve => (window.openGate = resolve));
    File.prototype.arrayBuffer = async function () {
      if (this.name > 'IMG-20240309') await gate;
      return arrayBuffer.call(this);
    };
  });
  await pick(page, await named(28, n => `IMG-202403${two(n)}-WA0001.jpg`));
  await expect(page.getByTestId('import-arrivals').locator('img')).toHaveCount(
    8,
  );
  await press(page, 'Cancel');
  await page.evaluate(() => window.openGate());
  const left = Number(
    (await page.getByText(/^You cancelled/).innerText()).match(/\d+/),
  );
  expect(28 - left).toBeGreaterThanOrEqual(8);
  await press(page, 'Add photos');
  await expect(status(page)).toHaveText(`Added ${28 - left} photos`);
});

test('a wrong clock is pointed out, and shifted in one step', async ({
  page,
}) => {
  await pick(page, await shots(3, '2024:03'));
  await expect(cells(page)).toHaveCount(3);
  await pick(page, await shots(6, '2018:04'));
  await expect(page.getByText('Long before the rest (6)')).toBeVisible();
  await expectAccessible(page);
  await press(page, 'Shift together', 'Save');
  await expect(page.getByText('Dated by you (6)')).toBeVisible();
  await press(page, 'Add photos');
  await expect(status(page)).toHaveText('Added 6 photos');
  expect((await walls(page)).slice(3)).toEqual(
    [1, 2, 3, 4, 5, 6].map(day => `2024-04-0${day}T09:00:00`),
  );
});

test('guesses are skipped, swapped and set several at once', async ({page}) => {
  const names = ['03-04-2024.jpg', 'a.jpg', 'b.jpg', 'c.jpg'];
  await pick(page, await named(4, n => names[n - 1]));
  await page.getByRole('button', {name: /^Or /}).click();
  const other = await page.getByRole('button', {name: /^Or /}).innerText();
  await press(page, 'Skip c.jpg', 'Select');
  for (const name of [/ a.jpg$/, / b.jpg$/])
    await page.getByRole('checkbox', {name}).click();
  await expectAccessible(page);
  await press(page, 'Change dates');
  await page.getByRole('radio', {name: 'Set one date'}).click();
  await page.getByLabel('Date and time').fill('2024-02-01T08:00');
  await press(page, 'Save', 'Add photos');
  await expect(status(page)).toHaveText('Added 3 photos');
  expect(await walls(page)).toEqual([
    '2024-02-01T08:00:00',
    '2024-02-01T08:00:00',
    other.includes('Apr') ? '2024-03-04T12:00:00' : '2024-04-03T12:00:00',
  ]);
});

test('Undo takes the whole import out, and can itself be undone', async ({
  page,
}) => {
  await pick(page, await shots(2, '2024:02'));
  await expect(cells(page)).toHaveCount(2);
  await pick(page, await shots(5, '2024:03'));
  await expect(status(page)).toHaveText('Added 5 photos');
  await press(page, 'Undo');
  await expect(status(page)).toHaveText('Took 5 photos back out');
  await expect(cells(page)).toHaveCount(2);
  await press(page, 'Undo');
  await expect(cells(page)).toHaveCount(7);
});
