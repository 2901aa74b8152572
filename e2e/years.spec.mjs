import JSZip from 'jszip';

import {listFiles, seed} from './support/seed.mjs';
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

const on = (...days) => days.map(day => ({takenAt: `${day}T09:00Z`}));
const SPRING = on(
  '2024-03-01',
  '2024-03-02',
  '2024-03-15',
  '2024-04-01',
  '2024-04-02',
  '2024-04-03',
);
const boxes = page => page.getByRole('checkbox');
const labels = page =>
  cells(page).evaluateAll(all => all.map(cell => cell.ariaLabel));

async function openSelect(page, others = []) {
  await seed(page, [{photos: SPRING}, ...others]);
  await card(page, 'Beard').click();
  await press(page, 'Select');
}

test('a card shows the first photo beside the cover, in the series’ shape, and opens the camera', async ({
  page,
}) => {
  await seed(page, [{photos: SPRING}], {shareFiles: true});
  const pictures = card(page, 'Beard').locator('img');
  await expect(pictures).toHaveCount(2);
  const {width, height} = await pictures.first().boundingBox();
  expect(width / height).toBeCloseTo(3 / 4, 1);
  expect(width).toBeGreaterThan(150);
  await expect(card(page, 'Beard')).toContainText('Last photo 3 Apr 2024');
  await press(page, 'Take photo: Beard', 'Shutter', 'Keep');
  await expect(cells(page)).toHaveCount(7);
});

test('a new photo is in view at the end of a long grid, under its month', async ({
  page,
}) => {
  await seed(page, [{photos: 400}], {shareFiles: true});
  await press(page, 'Take photo: Beard', 'Shutter', 'Keep');
  await expect(page.getByRole('button', {name: /^Day 401, /})).toBeInViewport();
  await expect(page.getByRole('heading', {name: 'Beard'})).toBeInViewport();
  await page.getByTestId('photo-grid').evaluate(grid => (grid.scrollTop = 200));
  const first = new Date(Date.now() - 400 * 86_400_000);
  await expect(page.getByTestId('stuck-month')).toContainText(
    first.toLocaleDateString('en-GB', {
      month: 'long',
      year: 'numeric',
      timeZone: 'UTC',
    }),
  );
});

test('any month of ten years is four taps away, and a day opens its photo', async ({
  page,
}) => {
  await seed(page, [{photos: on('2016-02-29', '2020-07-04', '2025-12-31')}], {
    shareFiles: true,
  });
  await card(page, 'Beard').click();
  await press(page, 'Calendar', 'December 2025, choose a month');
  await choice(page, '2016').click();
  await expectAccessible(page);
  await press(page, 'Feb 1 photo, 2016');
  await expect(button(page, 'Previous month')).toBeDisabled();
  await press(page, 'Day 1, 29 Feb 2016');
  await expect(page.getByText('1 of 3')).toBeVisible();
});

test('a month is deleted with one confirmation, and comes back with one Undo', async ({
  page,
}) => {
  await openSelect(page);
  await press(page, 'Select March 2024');
  await expect(page.getByRole('checkbox', {checked: true})).toHaveCount(3);
  await expectAccessible(page);
  await press(page, 'Delete', 'Delete 3 photos');
  await expect(cells(page)).toHaveCount(3);
  await press(page, 'Undo');
  await expect(cells(page)).toHaveCount(6);
  expect(await listFiles(page, 'photos/')).toHaveLength(6);
});

test('a long press selects, and Move takes photos that outlive their old project', async ({
  page,
}) => {
  await seed(page, [{photos: SPRING}, {name: 'Fern'}]);
  await card(page, 'Beard').click();
  await cells(page).first().click({delay: 900});
  await boxes(page).nth(4).click();
  await press(page, 'Move', 'Fern');
  await expect(page.getByRole('status')).toHaveText('Moved 2 photos to Fern');
  await expect(cells(page)).toHaveCount(4);
  await press(page, 'Project menu', 'Delete');
  await page.getByRole('textbox', {name: 'Project name'}).fill('Beard');
  await press(page, 'Delete project');
  await card(page, 'Fern').click();
  await expect
    .poll(() => labels(page))
    .toEqual(['Day 1, 1 Mar 2024', 'Day 33, 2 Apr 2024']);
  await expect
    .poll(() => listFiles(page, 'photos/').catch(() => []))
    .toHaveLength(2);
});

test('Change dates shifts a selection together, and can be undone', async ({
  page,
}) => {
  await openSelect(page);
  await press(page, 'Select April 2024', 'Change dates');
  await page
    .getByLabel('Date and time of the earliest')
    .fill('2023-04-01T09:00');
  await press(page, 'Save');
  await expect
    .poll(async () => (await labels(page)).slice(0, 3))
    .toEqual(['Day 1, 1 Apr 2023', 'Day 2, 2 Apr 2023', 'Day 3, 3 Apr 2023']);
  await press(page, 'Undo');
  await expect(cells(page).first()).toHaveAccessibleName('Day 1, 1 Mar 2024');
});

test('two chosen photos are saved as one ZIP, or compared', async ({page}) => {
  await openSelect(page);
  await boxes(page).nth(3).click();
  await expect(button(page, 'Compare')).toBeDisabled();
  await boxes(page).nth(2).click();
  await press(page, 'Save or share');
  const zip = await JSZip.loadAsync((await download(page, 'Save')).bytes);
  expect(Object.keys(zip.files).sort()).toEqual([
    'Beard-day-15.jpg',
    'Beard-day-32.jpg',
  ]);
  await press(page, 'Compare');
  await expect(page.getByTestId('compare-stage')).toContainText(
    /Day 15.*Day 32/,
  );
});
