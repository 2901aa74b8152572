import {pixelsOf} from './support/pictures.mjs';
import {listFiles, seed, subscribe} from './support/seed.mjs';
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
import {frameAt} from './support/video.mjs';

const slider = (page, name) => page.getByRole('slider', {name});
const squareLeft = pixels =>
  pixels.boxOf((r, g, b) => Math.min(r, g, b) > 230)?.left / pixels.width;

test('lining up moves the photo in the viewer and the video, never the original', async ({
  page,
}) => {
  await seed(page, [{photos: 3}]);
  const originals = await listFiles(page, 'photos/');
  await card(page, 'Beard').click();
  await cells(page).nth(2).click();
  await press(page, 'Line up by hand', /^Subscribe/);
  await page.getByTestId('align-frame').hover();
  await expectAccessible(page);
  await page.mouse.down();
  await page.mouse.move(250, 300, {steps: 5});
  await page.mouse.up();
  await expect(slider(page, 'Across')).toHaveAttribute(
    'aria-valuenow',
    /^0\.1/,
  );
  await press(page, 'Reset');
  await slider(page, 'Across').press('PageUp');
  await press(page, 'Save');

  // The target's square starts 25% across, and PageUp adds 20%.
  // This band holds the square and none of the viewer's white controls.
  const clip = {x: 0, y: 200, width: 390, height: 180};
  const inViewer = async () =>
    squareLeft(await pixelsOf(await page.screenshot({clip})));
  await expect.poll(inViewer).toBeCloseTo(0.45, 1);
  await press(page, 'Back', 'Timelapse');
  await page.getByRole('switch', {name: 'Day labels'}).click();
  await choice(page, 'Fit').click();
  await press(page, 'Render');
  const {path} = await download(page, 'Save');
  expect(squareLeft(await frameAt(path, 0.1))).toBeCloseTo(0.25, 2);
  expect(squareLeft(await frameAt(path, 1.1))).toBeCloseTo(0.45, 2);
  expect(await listFiles(page, 'photos/')).toEqual(originals);
});

test('each Premium switch opens the Paywall on the free tier', async ({
  page,
}) => {
  await page.goto('/settings');
  for (const name of ['App lock', 'Backup reminder', 'Monthly summary']) {
    await page.getByRole('switch', {name}).click();
    await expect(
      page.getByText(`The ${name.toLowerCase()} is part of Premium.`),
    ).toBeVisible();
    await press(page, 'Back');
    await expect(page.getByRole('switch', {name})).not.toBeChecked();
  }
  await page.goto('/summary');
  await expect(button(page, 'See Premium')).toBeVisible();
});

test('with no device security the lock stays off, and says so', async ({
  page,
}) => {
  await subscribe(page);
  await press(page, 'Settings');
  await page.getByRole('switch', {name: 'App lock'}).click();
  await expect(page.getByRole('alert')).toContainText('stays off');
  await expect(page.getByRole('switch', {name: 'App lock'})).not.toBeChecked();
});
