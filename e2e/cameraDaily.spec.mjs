import {colourGap, pixelsOf, solidJpeg} from './support/pictures.mjs';
import {listFiles, readFile, runSql, seed} from './support/seed.mjs';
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
const expectCentre = (page, colour) =>
  expect
    .poll(async () =>
      colourGap(
        (await pixelsOf(await frame(page).screenshot())).at(0.5, 0.5),
        colour,
      ),
    )
    .toBeLessThan(8);

async function openCamera(page, project) {
  const [{id}] = await seed(page, [project]);
  await page.goto(`/project/${id}/camera`);
  await expect(button(page, 'Shutter')).toBeEnabled();
}

test('a round: three taps, then the next camera with the timer as it was', async ({
  page,
}) => {
  const [, side] = await seed(page, [
    {name: 'Front', photos: 2, createdAt: 1, camera: {timerSeconds: 3}},
    {name: 'Side', photos: 1, createdAt: 2, note: 'Heels on the threshold'},
  ]);
  await press(page, 'Take photo: Front', 'Shutter', 'Keep and next');
  await expect(page.getByRole('status')).toHaveText('Day 3 kept in Front');
  await expect(page.getByText('Heels on the threshold').last()).toBeVisible();
  await press(page, 'Timer, 3 s', 'Timer, 10 s', 'Shutter');
  await expect(button(page, 'Keep')).toBeVisible();
  await expect(button(page, 'Keep and next')).toHaveCount(0);
  await press(page, 'Keep');
  await expect(page).toHaveURL(`/project/${side.id}`);
  await expect(page.getByRole('status')).toHaveText('Day 2 kept');
  await page
    .getByTestId('toast')
    .getByRole('button', {name: 'Compare'})
    .click();
  await expect(page.getByTestId('compare-stage')).toBeVisible();
  await press(page, 'Back', 'Back');
  await expect(card(page, 'Front')).toBeVisible();
});

test('the tilt is stored from the sensor, and the mark leads back to it', async ({
  page,
  context,
}) => {
  const session = await context.newCDPSession(page);
  const hold = beta =>
    session.send('DeviceOrientation.setDeviceOrientationOverride', {
      alpha: 0,
      beta,
      gamma: 0,
    });
  const mark = name => page.getByRole('img', {name, exact: true});
  const markAboveCentre = async () => {
    const [bar, whole] = [
      await page.getByTestId('tilt-mark').boundingBox(),
      await frame(page).boundingBox(),
    ];
    return Math.round(whole.y + whole.height / 2 - bar.y - bar.height / 2);
  };
  await openCamera(page, {});
  await expect(page.getByTestId('tilt-mark')).toHaveCount(0);
  await page.goto('/');
  await hold(70);
  await press(page, 'Take photo: Beard');
  await expect(mark('Level')).toBeVisible();
  await press(page, 'Shutter', 'Keep', 'Camera');
  await hold(64);
  await expect(mark('Tilt differs from the ghost')).toBeVisible();
  await expect.poll(markAboveCentre).toBe(30);
  await hold(70.7);
  await expect(mark('Tilt matched')).toBeVisible();
  await expect.poll(markAboveCentre).toBe(0);
});

test('two fingers zoom the preview', async ({page, context}) => {
  await openCamera(page, {photos: 1});
  const session = await context.newCDPSession(page);
  const touch = (type, apart) =>
    session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: apart
        ? [195 - apart, 195 + apart].map(x => ({x, y: 300}))
        : [],
    });
  await touch('touchStart', 20);
  for (let apart = 30; apart <= 180; apart += 10)
    await touch('touchMove', apart);
  await touch('touchEnd');
  await expect(button(page, 'Zoom, 3x')).toBeVisible();
  expect((await page.locator('video').boundingBox()).width).toBe(3 * 390);
  await press(page, 'Zoom, 3x');
  await expect(button(page, 'Zoom, 1x')).toBeVisible();
});

test('a chosen ghost is a third choice, until its photo goes', async ({
  page,
}) => {
  const id = '11111111-1111-4111-8111-111111111111';
  await openCamera(page, {
    photos: [
      {jpeg: await solidJpeg([250, 0, 0])},
      {id, jpeg: await solidJpeg([0, 0, 250])},
      {},
    ],
    camera: {ghost: 'chosen', ghostPhotoId: id, opacity: 100},
  });
  await expect(choice(page, 'Day 2')).toBeChecked();
  await expectCentre(page, [0, 0, 250]);
  await runSql(page, `DELETE FROM photos WHERE id = '${id}'`);
  await page.reload();
  await press(page, 'Take photo: Beard');
  await expectCentre(page, [250, 0, 0]);
  await expect(choice(page, 'First')).toBeChecked();
  await expect(choice(page, 'Day 2')).toHaveCount(0);
});

test('a review is opened again by the next launch, and a hold shows the ghost', async ({
  page,
  aimCamera,
}) => {
  await aimCamera(await solidJpeg([0, 200, 0], 640, 480));
  await openCamera(page, {photos: [{jpeg: await solidJpeg([250, 0, 0])}]});
  await press(page, 'Shutter');
  await button(page, 'Keep').waitFor();
  await aimCamera(await solidJpeg([0, 0, 0], 640, 480));
  await page.goto('/');
  await button(page, 'Keep').waitFor();
  await expectCentre(page, [0, 200, 0]);
  await frame(page).hover();
  await page.mouse.down();
  await expectCentre(page, [250, 0, 0]);
  await page.mouse.up();
  await expectCentre(page, [0, 200, 0]);
  await press(page, 'Keep');
  await expect(cells(page)).toHaveCount(2);
});

test('with the clock at 2001, the review says so and takes the true date', async ({
  page,
}) => {
  await page.clock.setSystemTime('2001-01-01T12:00Z');
  await openCamera(page, {photos: [{takenAt: '2026-03-01T09:00Z'}]});
  await press(page, 'Shutter');
  await expect(page.getByRole('alert')).toContainText('1 Jan 2001');
  await expectAccessible(page);
  await press(page, 'Set the date');
  await page.getByLabel('Date and time').fill('2026-03-05T08:30');
  await press(page, 'Save');
  await expect(page.getByText('will be dated 5 Mar 2026')).toBeVisible();
  await press(page, 'Keep');
  await expect(page.getByRole('status')).toHaveText('Day 5 kept');
  const originals = [];
  for (const {path} of await listFiles(page, 'photos/'))
    originals.push(await readFile(page, path));
  expect(Buffer.concat(originals).includes('2026:03:05 08:30:00')).toBe(true);
});

test('a stream that arrives after the camera has closed is stopped', async ({
  page,
}) => {
  await seed(page, [{}]);
  await page.evaluate(() => {
    const {mediaDevices} = navigator;
    const open = mediaDevices.getUserMedia.bind(mediaDevices);
    const allowed = new Promise(resolve => (window.allow = resolve));
    mediaDevices.getUserMedia = async wanted =>
      (window.stream = await allowed.then(() => open(wanted)));
  });
  await press(page, 'Take photo: Beard', 'Back');
  await expect(frame(page)).toHaveCount(0);
  await page.evaluate(() => window.allow());
  await expect
    .poll(() => page.evaluate(() => window.stream?.active))
    .toBe(false);
});

for (const [width, height] of [
  [320, 568],
  [390, 844],
  [568, 320],
  [844, 390],
]) {
  test(`at ${width} × ${height} a second tap on Shutter or Retake meets no control`, async ({
    page,
  }) => {
    const controlsOn = box =>
      page
        .locator('button, [role=radio], [role=switch], [role=slider]')
        .evaluateAll(
          (controls, {x, y, width: across, height: down}) =>
            controls
              .filter(control => {
                const {left, right, top, bottom} =
                  control.getBoundingClientRect();
                return (
                  left < x + across && right > x && top < y + down && bottom > y
                );
              })
              .map(control => control.ariaLabel),
          box,
        );
    await page.setViewportSize({width, height});
    const [{id}] = await seed(page, [{photos: 1}, {name: 'Side'}]);
    await page.goto(`/project/${id}/camera`);
    await expect(button(page, 'Shutter')).toBeEnabled();
    const shutter = await button(page, 'Shutter').boundingBox();
    if (width > height)
      expect(width - shutter.x - shutter.width).toBeLessThan(16);
    await press(page, 'Shutter');
    const retake = await button(page, 'Retake').boundingBox();
    expect(await controlsOn(shutter)).toEqual([]);
    await press(page, 'Retake');
    await expect(button(page, 'Shutter')).toBeVisible();
    expect(await controlsOn(retake)).toEqual([]);
  });
}
