import {createHash} from 'node:crypto';

import {moveFingers, near, saveImage} from './support/compare.mjs';
import {
  colourGap,
  CORNERS,
  pixelsOf,
  solidJpeg,
  targetJpeg,
} from './support/pictures.mjs';
import {listFiles, seed} from './support/seed.mjs';
import {
  button,
  card,
  cells,
  download,
  expect,
  press,
  test,
} from './support/test.mjs';

async function openViewer(page, photos, index = 0) {
  const [project] = await seed(page, [{photos}], {
    shareFiles: true,
    copies: true,
  });
  await card(page, 'Beard').click();
  await cells(page).nth(index).click();
  await expect.poll(() => pictureBox(page)).not.toBeNull();
  return project;
}

/** Where the picture under the middle of the screen lies, and the most pixels that it is drawn from. */
const pictureBox = page =>
  page.getByTestId('pager').evaluate(pager => {
    const layers = document
      .elementsFromPoint(innerWidth / 2, innerHeight / 2)
      .filter(each => pager.contains(each) && each.naturalWidth);
    if (layers.length === 0) return null;
    const {x, width, height} = layers[0].getBoundingClientRect();
    return {
      x: Math.round(x),
      width: Math.round(width),
      height: Math.round(height),
      pixels: Math.max(...layers.map(each => each.naturalWidth)),
    };
  });

test('a double tap zooms to the original, and the zoom holds from photo to photo', async ({
  page,
}) => {
  const jpeg = await targetJpeg(2400, 3200);
  await openViewer(page, [{jpeg}, {jpeg}]);
  await page.mouse.dblclick(100, 400);
  await expect
    .poll(() => pictureBox(page))
    .toMatchObject({x: -200, width: 1170, pixels: 2400});
  await press(page, 'Next photo');
  await expect(page.getByText('2 of 2')).toBeVisible();
  await expect
    .poll(() => pictureBox(page))
    .toMatchObject({x: -200, width: 1170, pixels: 2400});
  await page.mouse.dblclick(100, 400);
  await expect.poll(() => pictureBox(page)).toMatchObject({width: 390});
});

test.describe('with fingers', () => {
  test.use({hasTouch: true});

  test('a pinch follows them, and does not turn the page', async ({page}) => {
    await openViewer(page, 3, 1);
    await moveFingers(
      page,
      ...[-1, 1].map(side =>
        [50, 125].map(reach => ({x: 195 + side * reach, y: 422})),
      ),
    );
    await expect
      .poll(async () => (await pictureBox(page)).width / 390)
      .toBeCloseTo(2.5, 1);
    await expect(page.getByText('2 of 3')).toBeVisible();
  });
});

test('scrubbing the filmstrip runs through the series with no blank frame', async ({
  page,
}) => {
  const jpegs = await Promise.all(
    Array.from({length: 12}, (_, n) => solidJpeg([n * 20, 90, 90])),
  );
  await openViewer(
    page,
    jpegs.map(jpeg => ({jpeg})),
  );
  await page.getByTestId('pager').evaluate(pager => {
    window.frames_ = {all: 0, blank: 0};
    const look = () => {
      window.frames_.all++;
      const drawn = document
        .elementsFromPoint(195, 422)
        .some(each => pager.contains(each) && each.naturalWidth);
      if (!drawn) window.frames_.blank++;
      requestAnimationFrame(look);
    };
    look();
  });
  const {y} = await page.getByRole('slider', {name: 'Filmstrip'}).boundingBox();
  await page.mouse.move(330, y + 20);
  await page.mouse.down();
  await page.mouse.move(40, y + 20, {steps: 12});
  await expect(page.getByText(/^[89] of 12$/)).toBeVisible();
  await page.mouse.up();
  await page.getByRole('slider', {name: 'Filmstrip'}).press('Home');
  await expect(page.getByText('1 of 12', {exact: true})).toBeVisible();
  await page.waitForTimeout(300);
  const {all, blank} = await page.evaluate(() => window.frames_);
  expect(all).toBeGreaterThan(5);
  expect(blank).toBe(0);
});

test('in landscape the photo fills the height, and a tap hides the controls', async ({
  page,
}) => {
  await page.setViewportSize({width: 844, height: 390});
  await openViewer(page, 2);
  expect((await pictureBox(page)).height).toBe(390);
  await page.mouse.click(422, 195);
  await expect(button(page, 'Delete')).toBeHidden();
  await page.mouse.click(422, 195);
  await expect(button(page, 'Delete')).toBeVisible();
});

test('Rotate turns the screen, the grid and the shared copy, and not the original', async ({
  page,
}) => {
  const jpeg = await targetJpeg();
  await openViewer(page, [{jpeg}]);
  await press(page, 'Rotate');
  await expect
    .poll(() => pictureBox(page))
    .toMatchObject({width: 390, height: 293, pixels: 800});
  // Clockwise, the top left corner goes to the top right.
  const shared = await pixelsOf((await download(page, 'Share')).bytes);
  expect(
    colourGap([...shared.data.subarray(795 * 3, 796 * 3)], CORNERS.topLeft),
  ).toBeLessThan(30);
  await page.mouse.dblclick(385, 280);
  await page.waitForTimeout(1000);
  const zoomed = await pixelsOf(
    await page.screenshot({clip: {x: 350, y: 80, width: 1, height: 1}}),
  );
  expect(colourGap([...zoomed.data], CORNERS.topLeft)).toBeLessThan(30);
  await press(page, 'Back');
  await expect
    .poll(() =>
      cells(page)
        .locator('img')
        .evaluate(image => image.naturalWidth),
    )
    .toBe(400);
  const [original] = await listFiles(page, 'photos/');
  expect(original.sha256).toBe(createHash('sha256').update(jpeg).digest('hex'));
});

test('the viewer runs in the grid’s order, and compares its photo with the latest', async ({
  page,
}) => {
  await seed(page, [{photos: 3}], {shareFiles: true});
  await card(page, 'Beard').click();
  await press(page, 'Oldest first');
  await expect(cells(page).first()).toHaveAccessibleName(/^Day 3, /);
  await cells(page).first().click();
  await press(page, 'Next photo');
  await expect(page.getByRole('heading', {name: 'Day 2'})).toBeVisible();
  await press(page, 'Compare with this');
  await expect(page.getByTestId('compare-stage')).toContainText(/Day 2.*Day 3/);
});

test('a turned photo is turned in a saved comparison', async ({page}) => {
  await openViewer(page, [
    {jpeg: await targetJpeg()},
    {jpeg: await solidJpeg([90, 90, 90], 800, 600)},
  ]);
  await press(page, 'Rotate');
  await expect.poll(() => pictureBox(page)).toMatchObject({height: 293});
  await press(page, 'Compare with this');
  const {pixels} = await saveImage(page);
  const [red, green] = [CORNERS.topLeft, CORNERS.topRight].map(colour =>
    pixels.boxOf(near(colour)),
  );
  expect(Math.abs(red.left - green.left)).toBeLessThan(4);
  expect(green.top).toBeGreaterThan(red.bottom);
});

test('a date that is being typed survives turning the phone', async ({
  page,
}) => {
  await openViewer(page, 2);
  await press(page, 'Edit date');
  await page.getByLabel('Date and time').fill('2020-02-03T04:05');
  await page.setViewportSize({width: 844, height: 390});
  await expect
    .poll(async () => (await page.getByLabel('Rotate').boundingBox()).x)
    .toBeGreaterThan(700);
  await expect(page.getByLabel('Date and time')).toHaveValue(
    '2020-02-03T04:05',
  );
});
