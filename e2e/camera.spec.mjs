import sharp from 'sharp';

import {fillDisk} from './support/fullDisk.mjs';
import {colourGap, pixelsOf, solidJpeg} from './support/pictures.mjs';
import {listFiles, readFile, seed} from './support/seed.mjs';
import {
  button,
  card,
  cells,
  choice,
  expect,
  expectAccessible,
  press,
  test,
} from './support/test.mjs';

const frame = page => page.getByTestId('camera-frame');
const framePixels = async page => pixelsOf(await frame(page).screenshot());
const opacity = page => page.getByRole('slider', {name: 'Ghost opacity'});
const whiteSquare = pixels =>
  pixels.boxOf((r, g, b) => Math.min(r, g, b) > 168);
const expectCentre = (page, colour) =>
  expect
    .poll(async () => colourGap((await framePixels(page)).at(0.5, 0.5), colour))
    .toBeLessThan(8);

/** Grey, with a white square that is off centre and still in the frame at 2x. */
const markedJpeg = async (width, height) =>
  sharp(await solidJpeg([80, 80, 80], width, height))
    .composite([
      {
        input: await solidJpeg([255, 255, 255], 60, 60),
        left: width / 2 - 120,
        top: height / 2 - 160,
      },
    ])
    .jpeg({quality: 95})
    .toBuffer();

async function openCamera(page) {
  await press(page, 'Camera');
  await expect(button(page, 'Shutter')).toBeEnabled();
}

async function openProjectCamera(page, project) {
  await seed(page, [project]);
  await card(page, 'Beard').click();
  await openCamera(page);
}

test('check 1, then a first project with two photos that survive a reload', async ({
  page,
}) => {
  await page.goto('/');
  await expect(button(page, 'Start your first project')).toBeVisible();
  await expect(page.getByText('0 of 2')).toBeVisible();
  await expectAccessible(page);
  await press(page, 'Start your first project');
  await page.getByRole('textbox', {name: 'Name'}).fill('Beard');
  await expectAccessible(page);
  await press(page, 'Save');

  await openCamera(page);
  await expect(page.getByText(/a light that you can repeat/)).toBeVisible();
  await expect(page.getByTestId('ghost')).toHaveCount(0);
  await press(page, 'Shutter', 'Keep');
  await expect(cells(page)).toHaveCount(1);

  await openCamera(page);
  await expect(opacity(page)).toHaveAttribute('aria-valuenow', '40');
  await expectAccessible(page);
  await press(page, 'Shutter');
  await button(page, 'Keep').dblclick();
  await expect(cells(page)).toHaveCount(2);

  await page.reload();
  await expect(cells(page)).toHaveCount(2);
  await expect(cells(page).locator('img')).toHaveCount(2);
  await expectAccessible(page);
  expect(await listFiles(page, 'photos/')).toHaveLength(2);
});

test('check 3: the ghost shows at 60% over the preview', async ({
  page,
  aimCamera,
}) => {
  await aimCamera(await solidJpeg([0, 0, 0], 640, 480));
  await openProjectCamera(page, {
    photos: [
      {jpeg: await solidJpeg([250, 100, 0])},
      {jpeg: await solidJpeg([0, 0, 250])},
    ],
  });
  await choice(page, 'First').click();
  await opacity(page).focus();
  for (let step = 0; step < 20; step++) await page.keyboard.press('ArrowRight');
  await expect(opacity(page)).toHaveAttribute('aria-valuenow', '60');
  await expectCentre(page, [150, 60, 0]);

  await choice(page, 'Latest').click();
  await expect(page.getByText('Day 2', {exact: true}).last()).toBeVisible();
  await expectCentre(page, [0, 0, 150]);

  await frame(page).hover();
  await page.mouse.down();
  await expectCentre(page, [0, 0, 0]);
  await page.mouse.up();
  await expectCentre(page, [0, 0, 150]);

  const track = await opacity(page).boundingBox();
  await opacity(page).hover();
  await page.mouse.down();
  await page.mouse.move(track.x + track.width, track.y + 20, {steps: 6});
  await expectCentre(page, [0, 0, 250]);
  await page.mouse.up();
  await expect(opacity(page)).toHaveAttribute('aria-valuenow', '100');
});

for (const [width, height, shapes, zoom] of [
  [1280, 960, ['Portrait'], 1],
  [1280, 720, ['Portrait', 'Landscape'], 1],
  [1280, 960, ['Landscape'], 2],
  [1280, 720, ['Portrait'], 2],
]) {
  for (const shape of shapes) {
    for (const lens of ['back', 'front']) {
      test(`the ghost lies on the preview: ${width}×${height}, ${shape}, ${lens}, ${zoom}x`, async ({
        page,
        aimCamera,
      }) => {
        await aimCamera(await markedJpeg(width, height));
        await openProjectCamera(page, {camera: {lens}});
        await choice(page, shape).click();
        if (zoom === 2) await press(page, 'Zoom, 1x');
        await press(page, 'Shutter');
        await expect(button(page, 'Keep')).toBeVisible();
        await press(page, 'Keep');
        await expect(cells(page)).toHaveCount(1);

        const [file] = await listFiles(page, 'photos/');
        const saved = await pixelsOf(await readFile(page, file.path));
        expect(saved.height).toBe(height / zoom);
        expect(saved.width / saved.height).toBeCloseTo(
          shape === 'Portrait' ? 3 / 4 : 4 / 3,
          2,
        );
        expect(whiteSquare(saved).left > saved.width / 2).toBe(
          lens === 'front',
        );

        await openCamera(page);
        await page.waitForFunction(
          h => document.querySelector('video').videoHeight === h,
          height,
        );
        await page.getByTestId('ghost').locator('img').waitFor();
        await expect(button(page, `Zoom, ${zoom}x`)).toBeVisible();
        await opacity(page).press('Home');
        const preview = whiteSquare(await framePixels(page));
        await opacity(page).press('End');
        await frame(page)
          .locator('video')
          .evaluate(video => (video.style.visibility = 'hidden'));
        const ghost = whiteSquare(await framePixels(page));
        for (const side of Object.keys(preview)) {
          expect(Math.abs(preview[side] - ghost[side])).toBeLessThanOrEqual(1);
        }
      });
    }
  }
}

test('Flip ghost mirrors the ghost and the saved photo, for its own lens only', async ({
  page,
}) => {
  await openProjectCamera(page, {photos: 1, camera: {opacity: 100}});
  const flip = page.getByRole('switch', {name: 'Flip ghost'});
  const squareIsRight = pixels => whiteSquare(pixels)?.left > pixels.width / 2;
  const [before] = await listFiles(page, 'photos/');
  await flip.click();
  await expect(page.getByText('Ghost flipped')).toBeVisible();
  await expect
    .poll(async () => squareIsRight(await framePixels(page)))
    .toBe(true);
  await press(page, 'Shutter', 'Keep');
  await expect(cells(page)).toHaveCount(2);
  const added = (await listFiles(page, 'photos/')).find(
    file => file.path !== before.path,
  );
  expect(squareIsRight(await pixelsOf(await readFile(page, added.path)))).toBe(
    true,
  );

  await openCamera(page);
  await expect(flip).toBeChecked();
  await press(page, 'Flip camera');
  await expect(flip).not.toBeChecked();
});

test('the outline traces the ghost at any opacity, and settings are remembered', async ({
  page,
  aimCamera,
}) => {
  await aimCamera(await solidJpeg([0, 0, 0], 640, 480));
  let loadSkia;
  const allowed = new Promise(resolve => (loadSkia = resolve));
  await page.route(/canvaskit.*wasm/, route =>
    allowed.then(() => route.continue()),
  );
  await openProjectCamera(page, {photos: 1});
  await opacity(page).press('Home');
  await choice(page, 'Outline').click();
  await expect(page.getByText('Drawing the outline…')).toBeVisible();
  loadSkia();
  await press(page, 'Timer, off');
  await page.getByTestId('guide-outline').locator('img').waitFor();
  // Opened anew, the camera shows only what is stored, so this waits for the write.
  await press(page, 'Back', 'Camera');
  await expect(button(page, 'Timer, 3 s')).toBeVisible();
  await page.reload();
  await expect(choice(page, 'Outline')).toBeChecked();
  await expect(button(page, 'Timer, 3 s')).toBeVisible();
  await expect(opacity(page)).toHaveAttribute('aria-valuenow', '0');

  // The target's white square spans 25% to 37.5% across, around 31% down.
  await expect
    .poll(async () => (await framePixels(page)).at(0.25, 0.31)[0])
    .toBeGreaterThan(180);
  expect((await framePixels(page)).at(0.31, 0.31)[0]).toBeLessThan(20);
  await choice(page, 'Grid').click();
  await expect(page.getByTestId('guide-grid')).toBeVisible();
  await expect(page.getByTestId('guide-outline')).toHaveCount(0);
});

test('the outline is drawn before it is chosen, and shows only then', async ({
  page,
}) => {
  await openProjectCamera(page, {photos: 1});
  await expect
    .poll(() => listFiles(page, 'copies/turned'))
    .toMatchObject([{path: expect.stringMatching(/png$/)}]);
  await expect(page.getByTestId('guide-outline')).toHaveCount(0);
  await choice(page, 'Outline').click();
  await expect(page.getByTestId('guide-outline').locator('img')).toBeVisible();
});

test('the timer can be cancelled, the review keeps the frame, and Retake leaves no file', async ({
  page,
}) => {
  await openProjectCamera(page, {photos: 1, camera: {timerSeconds: 3}});
  const live = await frame(page).boundingBox();
  await press(page, 'Shutter', 'Cancel timer');
  await page.waitForTimeout(3500);
  await expect(button(page, 'Keep')).toHaveCount(0);

  await press(page, 'Shutter');
  await expect(button(page, 'Cancel timer')).toContainText(/[321]/);
  expect(
    (await page.getByTestId('countdown').boundingBox()).y,
  ).toBeGreaterThanOrEqual(live.y + live.height);
  await expect(button(page, 'Keep')).toBeVisible();
  expect(await frame(page).boundingBox()).toEqual(live);
  await expectAccessible(page);
  await press(page, 'Back');
  await expect(
    page.getByText('Leave without keeping this photo?'),
  ).toBeVisible();
  await press(page, 'Cancel', 'Retake');
  await expect(button(page, 'Timer, 3 s')).toBeVisible();
  expect(await listFiles(page, 'photos/')).toHaveLength(1);
  await expect
    .poll(() => listFiles(page, 'review/').catch(() => null))
    .toEqual([]);
});

test('on a full disk the shot stays on screen, and Retry saves it', async ({
  page,
}) => {
  await openProjectCamera(page, {});
  await press(page, 'Shutter');
  await button(page, 'Keep').waitFor();
  const freeDisk = await fillDisk(page, /^photos/);
  await press(page, 'Keep');
  await expect(page.getByRole('alert')).toContainText('not enough free space');
  expect(await listFiles(page, 'photos/')).toEqual([]);
  await freeDisk();
  await press(page, 'Retry');
  await expect(cells(page)).toHaveCount(1);
});

for (const [name, words] of [
  ['NotFoundError', 'No camera was found'],
  ['NotReadableError', 'The camera did not start'],
]) {
  test(`${name} is explained, and Try again recovers`, async ({page}) => {
    await seed(page, [{}]);
    await page.evaluate(fault => {
      navigator.mediaDevices.getUserMedia = async () => {
        delete navigator.mediaDevices.getUserMedia;
        throw new DOMException('', fault);
      };
    }, name);
    await card(page, 'Beard').click();
    await press(page, 'Camera');
    await expect(page.getByRole('alert')).toHaveText(words);
    await press(page, 'Try again');
    await expect(button(page, 'Shutter')).toBeEnabled();
  });
}
