import {
  moveFingers,
  openCompare,
  sides,
  stage,
  stagePixels,
} from './support/compare.mjs';
import {colourGap, solidJpeg} from './support/pictures.mjs';
import {runSql} from './support/seed.mjs';
import {
  button,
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

test('the divider and the fade are apart, and a tag goes with its photo', async ({
  page,
}) => {
  await openCompare(page, await redThenBlue());
  const expectTags = async (a, b) => {
    await expect(page.getByTestId('tag-a')).toHaveCSS('opacity', a);
    await expect(page.getByTestId('tag-b')).toHaveCSS('opacity', b);
  };
  await expectTags('1', '1');
  await slider(page, 'Divider').press('End');
  await expectColour(page, 0.8, 0.3, RED);
  await expectTags('1', '0');
  await choice(page, 'Fade').click();
  await expect(slider(page, 'Fade')).toHaveAttribute('aria-valuenow', '50');
  await expectTags('1', '1');
  await slider(page, 'Fade').press('End');
  await expectTags('0', '1');
});

test('the picture gets the screen, and the footer keeps to one line', async ({
  page,
}) => {
  await openCompare(page, {photos: 40}, {shareFiles: true});
  const share = async () => {
    const {width, height} = await stage(page).boundingBox();
    return (
      (width * height) /
      (page.viewportSize().width * page.viewportSize().height)
    );
  };
  const middle = async control => {
    const {y, height} = await control.boundingBox();
    return Math.round(y + height / 2);
  };
  for (const [width, height, mode, least] of [
    [360, 640, 'Slider', 0.55],
    [320, 568, 'Slider', 0.45],
    [430, 932, 'Side by side', 0.4],
    [640, 360, 'Slider', 0.4],
  ]) {
    await page.setViewportSize({width, height});
    await choice(page, mode).click();
    await expect.poll(share).toBeGreaterThan(least);
    for (const control of [
      stage(page),
      choice(page, '1 week'),
      button(page, 'Save image'),
    ])
      await expect(control).toBeInViewport({ratio: 0.99});
    expect(await middle(button(page, 'Save image'))).toBe(
      await middle(choice(page, 'Days')),
    );
  }

  await page.setViewportSize({width: 360, height: 640});
  await slider(page, 'Divider').press('PageUp');
  await press(page, 'Full screen');
  await expect
    .poll(async () => (await stage(page).boundingBox()).width)
    .toBe(360);
  await expect(stage(page)).toHaveAttribute('aria-valuenow', '60');
  await expectAccessible(page);
  await press(page, 'Leave full screen');
  await page.getByRole('radio', {name: /^Second photo/}).click();
  await press(page, 'Previous photo');
  await expectDays(page, 1, 39);
});

test.describe('with fingers', () => {
  test.use({hasTouch: true});

  test('a pinch zooms both photos about the fingers', async ({page}) => {
    await openCompare(page, {photos: 2});
    await choice(page, 'Side by side').click();
    await press(page, 'Show whole photos');
    // The white square of each photo is centred here.
    const square = {x: 0.3125, y: 0.3125};
    await expectColour(page, square.x / 2, square.y, [255, 255, 255]);
    const {x, y, width, height} = await stage(page).boundingBox();
    const at = gap => ({
      x: x + (square.x * width) / 2 + gap,
      y: y + square.y * height,
    });
    await moveFingers(page, [at(-15), at(-55)], [at(15), at(55)]);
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

test('the pair, mode and labels come back, and a deleted photo takes only its side', async ({
  page,
}) => {
  const {photos} = await openCompare(page, {photos: MARCH});
  await expectDays(page, 1, 15);
  await expect(button(page, 'Next photo')).toBeDisabled();
  await press(page, 'Previous photo');
  await page.getByRole('radio', {name: /^First photo/}).click();
  await press(page, 'Day 2, 2 Mar 2026');
  await expectDays(page, 2, 8);
  await expect(page.getByText('6 days apart', {exact: true})).toBeVisible();
  await choice(page, 'Fade').click();
  await choice(page, 'Weeks').click();
  const kept = ['Week 1, 2 Mar 2026, 9:00', 'Week 2, 8 Mar 2026, 9:00'];
  await expect.poll(() => sides(page)).toEqual(kept);
  await expect(button(page, 'Week 3, 15 Mar 2026')).toBeVisible();
  await press(page, 'Back', 'Compare');
  await expect.poll(() => sides(page)).toEqual(kept);
  await page.reload();
  await expect.poll(() => sides(page)).toEqual(kept);
  await expect(choice(page, 'Fade')).toBeChecked();

  const here = page.url();
  await runSql(page, `DELETE FROM photos WHERE id = '${photos[1].id}'`);
  await page.goto(here);
  await expect
    .poll(() => sides(page))
    .toEqual(['Week 1, 1 Mar 2026, 9:00', kept[1]]);
  await expect(choice(page, 'Fade')).toBeChecked();
});

test('it follows the latest photo, and spans and links pick others', async ({
  page,
}) => {
  const {id, photos} = await openCompare(page, {photos: MARCH});
  await choice(page, 'Fade').click();
  await expect(slider(page, 'Fade')).toBeVisible();
  await page.goto(`/project/${id}/compare?a=${photos[2].id}&b=${photos[1].id}`);
  await expectDays(page, 2, 8);

  await runSql(
    page,
    `UPDATE photos SET takenAt = ${Date.parse('2026-03-22T09:00Z')} WHERE id = '${photos[1].id}'`,
  );
  await page.goto(`/project/${id}/compare`);
  await expectDays(page, 1, 22);
  await expect(choice(page, '1 month')).toHaveCount(0);
  await choice(page, '1 week').click();
  await expectDays(page, 15, 22);
  await expect(choice(page, '1 week')).toBeChecked();
  await choice(page, 'First and latest').click();
  await expectDays(page, 1, 22);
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

test('a photo whose file has gone is named, and another can be picked', async ({
  page,
}) => {
  await openCompare(page, {photos: [{}, {}, {fileUri: 'photos/gone.jpg'}]});
  await expect(page.getByRole('alert')).toContainText(
    'The photo of Day 3 cannot be shown. This photo’s file is damaged or missing.',
  );
  await press(page, 'Previous photo');
  await expectColour(page, 0.8, 0.3, [80, 80, 80]);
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
