import {
  near,
  openCompare,
  sides,
  stage,
  stagePixels,
} from './support/compare.mjs';
import {
  colourGap,
  CORNERS,
  solidJpeg,
  targetJpeg,
} from './support/pictures.mjs';
import {
  button,
  cells,
  choice,
  expect,
  expectAccessible,
  press,
  test,
} from './support/test.mjs';

const RED = [220, 0, 0];
const BLUE = [0, 0, 220];
const MARCH = ['01', '02', '08', '15'].map(day => ({
  takenAt: `2026-03-${day}T09:00Z`,
}));

const redThenBlue = async () => ({
  photos: [{jpeg: await solidJpeg(RED)}, {jpeg: await solidJpeg(BLUE)}],
});
const slider = (page, name) => page.getByRole('slider', {name, exact: true});

const expectDays = (page, ...days) =>
  expect
    .poll(async () => (await sides(page)).map(text => text.split(',')[0]))
    .toEqual(days.map(day => `Day ${day}`));

const expectColour = (page, x, y, colour) =>
  expect
    .poll(async () => colourGap((await stagePixels(page)).at(x, y), colour))
    .toBeLessThan(8);

test('the divider follows a drag from anywhere, and the keyboard', async ({
  page,
}) => {
  await openCompare(page, await redThenBlue());
  const {x, y, width, height} = await stage(page).boundingBox();
  for (const share of [0.25, 0.75]) {
    await page.mouse.move(x + width * 0.9, y + height * 0.2);
    await page.mouse.down();
    await page.mouse.move(x + width * share, y + height * 0.3, {steps: 8});
    await expectColour(page, share - 0.02, 0.8, RED);
    await expectColour(page, share + 0.02, 0.8, BLUE);
    await page.mouse.up();
    await expect(stage(page)).toHaveAttribute(
      'aria-valuenow',
      `${share * 100}`,
    );
  }
  await slider(page, 'Divider').press('PageDown');
  await expect(stage(page)).toHaveAttribute('aria-valuenow', '65');
  await expectColour(page, 0.67, 0.8, BLUE);
  await expectAccessible(page);
});

test('the fade mixes the two at 0, 50 and 100', async ({page}) => {
  await openCompare(page, await redThenBlue());
  await choice(page, 'Fade').click();
  await expectColour(page, 0.3, 0.5, [110, 0, 110]);
  await slider(page, 'Fade').press('Home');
  await expectColour(page, 0.3, 0.5, RED);
  await slider(page, 'Fade').press('End');
  await expectColour(page, 0.3, 0.5, BLUE);
  await expectAccessible(page);

  await choice(page, 'Side by side').click();
  await press(page, 'Swap photos');
  await expectColour(page, 0.25, 0.5, BLUE);
  await expectColour(page, 0.75, 0.5, RED);
});

test('a photo of another shape is fitted, and a transform is applied', async ({
  page,
}) => {
  const transform = {scale: 0.5, dx: 0.1, dy: 0, rotation: 0};
  await openCompare(page, {
    photos: [{jpeg: await targetJpeg(1200, 600)}, {transform}],
  });
  await choice(page, 'Fade').click();
  const spread = async () => {
    const {boxOf} = await stagePixels(page);
    const right = boxOf(near(CORNERS.bottomRight));
    const left = boxOf(near(CORNERS.bottomLeft));
    const top = boxOf(near(CORNERS.topRight));
    if (!right || !left || !top) return {};
    const width = right.right - left.left + 1;
    return {left: left.left, width, shape: width / (left.bottom - top.top + 1)};
  };
  await slider(page, 'Fade').press('Home');
  await expect.poll(async () => (await spread()).shape).toBeCloseTo(2, 1);
  await slider(page, 'Fade').press('End');
  await expect.poll(async () => (await spread()).shape).toBeCloseTo(0.75, 1);
  const {width} = await stage(page).boundingBox();
  expect((await spread()).left / width).toBeCloseTo(0.35, 1);
});

test.describe('with fingers', () => {
  test.use({hasTouch: true});

  test('a pinch zooms both photos about the fingers', async ({page}) => {
    await openCompare(page, {photos: 2});
    await choice(page, 'Side by side').click();
    // The white square of each photo is centred here.
    const square = {x: 0.3125, y: 0.3125};
    await expectColour(page, square.x / 2, square.y, [255, 255, 255]);
    const {x, y, width, height} = await stage(page).boundingBox();
    const session = await page.context().newCDPSession(page);
    const touch = (type, gap) =>
      session.send('Input.dispatchTouchEvent', {
        type,
        touchPoints: (gap ? [-1, 1] : []).map((sign, id) => ({
          id,
          x: x + (square.x * width) / 2 + sign * gap,
          y: y + square.y * height,
        })),
      });
    await touch('touchStart', 8);
    for (let gap = 10; gap <= 70; gap += 2) await touch('touchMove', gap);
    await touch('touchEnd');
    await expect(button(page, 'Zoom out')).toBeVisible();
    for (const pane of [0, 0.505]) {
      for (const reach of [-0.045, 0.045]) {
        const across = pane + square.x / 2 + reach;
        await expectColour(page, across, square.y, [255, 255, 255]);
      }
    }
    await press(page, 'Zoom out');
    await expectColour(page, square.x / 2 + 0.045, square.y, [80, 80, 80]);
  });
});

test('the pair, mode and labels come back, until one of the photos is deleted', async ({
  page,
}) => {
  await openCompare(page, {photos: MARCH});
  await expectDays(page, 1, 15);
  await expect(button(page, 'Next photo')).toBeDisabled();
  await press(page, 'Previous photo');
  await page.getByRole('radio', {name: /^First photo/}).click();
  await press(page, 'Day 2, 2 Mar 2026');
  await expectDays(page, 2, 8);
  await expect(page.getByText('6 days', {exact: true})).toBeVisible();
  await choice(page, 'Fade').click();
  await choice(page, 'Weeks').click();
  const kept = ['Week 1, 2 Mar 2026', 'Week 2, 8 Mar 2026'];
  await expect.poll(() => sides(page)).toEqual(kept);
  await press(page, 'Back', 'Compare');
  await expect.poll(() => sides(page)).toEqual(kept);
  await page.reload();
  await expect.poll(() => sides(page)).toEqual(kept);
  await expect(choice(page, 'Fade')).toBeChecked();

  await page.goto(page.url().replace('/compare', ''));
  await cells(page).nth(1).click();
  await press(page, 'Delete', 'Delete photo', 'Back', 'Compare');
  await expectDays(page, 1, 15);
});

test('a series of 1,100 draws few cells, and any of it is a key away', async ({
  page,
}) => {
  await openCompare(page, {photos: 1100}, {shareFiles: true, copies: true});
  const strip = page.getByTestId('photo-strip');
  const cell = day => strip.getByRole('button', {name: `Day ${day},`});
  await expect(cell(1100)).toBeInViewport();
  expect(await strip.getByRole('button').count()).toBeLessThan(40);
  await slider(page, 'Place in the series').click();
  await cell(550).click();
  await expectDays(page, 1, 550);
  await slider(page, 'Place in the series').press('ArrowRight');
  await expectDays(page, 1, 551);
});

test('with one photo it says so, and offers Camera and Import', async ({
  page,
}) => {
  const {id} = await openCompare(page, {photos: 1});
  await expect(page.getByText('A comparison needs two photos')).toBeVisible();
  await expect(button(page, 'Import')).toBeVisible();
  await press(page, 'Camera');
  await expect(page).toHaveURL(`/project/${id}/camera`);
});

test('Slider video opens the Paywall on the free tier', async ({page}) => {
  await openCompare(page, {photos: 2});
  await press(page, 'Slider video');
  await expect(page).toHaveURL('/paywall?feature=sliderVideo');
});
