import {
  colourGap,
  CORNERS,
  pixelsOf,
  solidJpeg,
  targetJpeg,
} from './support/pictures.mjs';
import {listFiles, putFile, seed, subscribe} from './support/seed.mjs';
import {
  button,
  card,
  choice,
  expect,
  expectAccessible,
  press,
  test,
} from './support/test.mjs';
import {frameAt, probeVideo, render} from './support/video.mjs';

const colourOf = number => [20, number * 17, 250 - number * 17];
const numberIn = frame => Math.round(frame.at(0.5, 0.5)[1] / 17);
const whiteText = (frame, test) => {
  const box = frame.boxOf((r, g, b) => Math.min(r, g, b) > 215);
  return box !== null && test(box);
};
const hasWatermark = frame =>
  whiteText(
    frame,
    box => box.bottom > frame.height * 0.9 && box.right > frame.width * 0.85,
  );
const hasLabel = frame => whiteText(frame, box => box.top < frame.height * 0.1);

async function openProject(page, count) {
  const photos = await Promise.all(
    Array.from({length: count}, async (_, i) => ({
      jpeg: await solidJpeg(colourOf(i + 1)),
    })),
  );
  await seed(page, [{photos}]);
  await card(page, 'Beard').click();
}

/** Tries again if a file goes while it is being listed. */
const expectNoFileLeft = page =>
  expect(async () => expect(await listFiles(page, 'tmp/')).toEqual([])).toPass({
    timeout: 20_000,
  });

const framesOf = (path, count) =>
  Promise.all(
    Array.from({length: count}, (_, i) => frameAt(path, i * 0.5 + 0.15)),
  );

test('check 7: the free timelapse has photos 1–5 and 10–14, at 720p with a watermark', async ({
  page,
}) => {
  await openProject(page, 14);
  await press(page, 'Timelapse');
  await expect(page.getByText(/photos 1 to 5 and 10 to 14/)).toBeVisible();
  await expect(page.getByText('10 photos, 0:05, 720p')).toBeVisible();
  await expectAccessible(page);
  const {name, path} = await render(page);
  expect(name).toBe('Beard-timelapse.mp4');
  expect(probeVideo(path)).toMatchObject({
    codec: 'h264',
    width: 720,
    height: 1280,
    seconds: 5,
    keyFrameSeconds: [0, 2, 4],
  });
  expect(probeVideo(path).longestFrame).toBeLessThan(0.101);
  const frames = await framesOf(path, 10);
  expect(frames.map(numberIn)).toEqual([1, 2, 3, 4, 5, 10, 11, 12, 13, 14]);
  expect(frames.every(hasWatermark) && frames.every(hasLabel)).toBe(true);
  await expect
    .poll(() => page.locator('video').evaluate(video => video.currentTime))
    .toBeGreaterThan(0);
  await expectAccessible(page);
});

test('check 8: Premium has all 14 photos at 1080×1080 on red, and keeps its settings', async ({
  page,
}) => {
  await subscribe(page);
  await openProject(page, 14);
  await press(page, 'Timelapse');
  for (const name of ['1:1', 'Fit', 'Red']) await choice(page, name).click();
  await page.reload();
  await expect(choice(page, 'Red')).toBeChecked();
  await expectAccessible(page);
  const {path} = await render(page);
  expect(probeVideo(path)).toMatchObject({
    width: 1080,
    height: 1080,
    seconds: 7,
  });
  const frames = await framesOf(path, 14);
  expect(frames.map(numberIn)).toEqual(frames.map((_, i) => i + 1));
  for (const frame of frames) {
    expect(colourGap(frame.at(0.05, 0.5), [255, 0, 0])).toBeLessThan(12);
    expect(colourGap(frame.at(0.95, 0.5), [255, 0, 0])).toBeLessThan(12);
    expect(hasWatermark(frame)).toBe(false);
  }
});

test('without H.264 it is WebM, and a crossfade fits inside the same length', async ({
  page,
}) => {
  await page.addInitScript(() => {
    const {isConfigSupported} = VideoEncoder;
    VideoEncoder.isConfigSupported = async config =>
      config.codec.startsWith('avc')
        ? {supported: false}
        : isConfigSupported.call(VideoEncoder, config);
  });
  await seed(page, [
    {
      photos: [
        {jpeg: await solidJpeg([0, 0, 0])},
        {jpeg: await solidJpeg([0, 240, 0])},
      ],
    },
  ]);
  await card(page, 'Beard').click();
  await press(page, 'Timelapse');
  await choice(page, 'Crossfade').click();
  const {name, path} = await render(page);
  const video = probeVideo(path);
  expect([name, video.codec]).toEqual(['Beard-timelapse.webm', 'vp9']);
  expect(video.seconds).toBeCloseTo(1, 1);
  // Each photo starts afresh, at full quality, after its fade.
  expect(video.keyFrameSeconds).toEqual([0, 0.5]);
  expect(video.shortestFrame).toBeCloseTo(1 / 30, 2);
  expect(
    colourGap((await frameAt(path, 0.36)).at(0.5, 0.5), [0, 120, 0]),
  ).toBeLessThan(12);
});

test('a failure keeps the settings and offers Retry; Cancel leaves no file', async ({
  page,
}) => {
  await subscribe(page);
  await seed(page, [{photos: 400}], {shareFiles: true});
  await card(page, 'Beard').click();
  await press(page, 'Timelapse');
  await choice(page, '16:9').click();
  await page.evaluate(() => {
    VideoEncoder.prototype.encode = new Proxy(VideoEncoder.prototype.encode, {
      apply(encode, ...call) {
        if (!window.mended) throw new Error('No encoder');
        return Reflect.apply(encode, ...call);
      },
    });
  });
  await press(page, 'Render');
  await expect(page.getByRole('alert')).toContainText('Something went wrong');
  await expect(choice(page, '16:9')).toBeChecked();
  await page.evaluate(() => (window.mended = true));
  await press(page, 'Retry');
  await expect(page.getByRole('progressbar')).toHaveAttribute(
    'aria-valuenow',
    /^[1-9]/,
  );
  await press(page, 'Cancel');
  await expect(button(page, 'Render')).toBeVisible();
  await expectNoFileLeft(page);
});

test('one photo cannot be rendered, and low storage is warned of', async ({
  page,
}) => {
  await openProject(page, 1);
  await page.evaluate(
    () => (navigator.storage.estimate = async () => ({quota: 150e6, usage: 0})),
  );
  await press(page, 'Timelapse');
  await expect(button(page, 'Render')).toBeDisabled();
  await expect(page.getByRole('alert')).toContainText('only 150 MB');
});

test('the format follows the photos until one is picked, and the still shows what Render makes', async ({
  page,
}) => {
  const jpeg = await targetJpeg(800, 600);
  const [{id}] = await seed(page, [{photos: [{jpeg}, {jpeg}]}]);
  await page.goto(`/project/${id}/timelapse`);
  await expect(choice(page, '16:9')).toBeChecked();
  await expect(page.getByText('The free plan adds a watermark.')).toBeVisible();
  await expect(page.getByText(/every photo/i)).toHaveCount(0);
  await expect(page.getByRole('heading', {name: 'Transition'})).toBeVisible();
  for (const name of ['Fit', 'Green']) await choice(page, name).click();
  const stored = () =>
    page.evaluate(
      key => JSON.parse(localStorage.getItem(key)),
      `timelapse:${id}`,
    );
  await expect.poll(stored).toMatchObject({fit: 'fit', aspect: null});
  await choice(page, '1:1').click();
  await expect.poll(stored).toMatchObject({aspect: 'square'});

  const marks = frame =>
    Object.values(CORNERS).flatMap(colour => {
      const box = frame.boxOf((...rgb) => colourGap(rgb, colour) < 40);
      return [box?.left / frame.width, box?.top / frame.height];
    });
  const still = page.getByTestId('video-still');
  await expect(still.locator('img')).toHaveJSProperty('naturalWidth', 800);
  const shown = await pixelsOf(await still.screenshot());
  const made = await frameAt((await render(page)).path, 0.1);
  expect(colourGap(marks(shown), marks(made))).toBeLessThan(0.01);
  expect(colourGap(shown.at(0.7, 0.05), made.at(0.7, 0.05))).toBeLessThan(12);
});

test('a damaged photo is named, and the video can go on without it', async ({
  page,
}) => {
  const photos = await Promise.all(
    [1, 2, 3, 4].map(async day => ({
      jpeg: await solidJpeg(colourOf(day)),
      takenAt: `2026-03-0${day}T09:00Z`,
    })),
  );
  const [project] = await seed(page, [{photos}], {copies: true});
  const damage = path => putFile(page, path, Buffer.from('not a picture'));
  const [, second, third] = project.photos.map(photo => photo.fileUri);
  // The third's copy alone is damaged, so its original still serves.
  for (const path of [second, `copies/1920/${second}`, `copies/1920/${third}`])
    await damage(path);
  await page.goto(`/project/${project.id}/timelapse`);
  await press(page, 'Render');
  await expect(page.getByRole('alert')).toHaveText(
    /^The photo of Day 2 \(2 Mar 2026, 0?9:00\) is damaged or missing/,
  );
  const {path} = await render(page, 'Go on without it');
  await expect(page.getByText('Made without 1 damaged photo.')).toBeVisible();
  expect(probeVideo(path).seconds).toBe(1.5);
  expect((await framesOf(path, 3)).map(numberIn)).toEqual([1, 3, 4]);
});

test('Cancel holds during the last flush, and leaves no file', async ({
  page,
}) => {
  await openProject(page, 2);
  await press(page, 'Timelapse');
  await page.evaluate(() => {
    const {flush} = VideoEncoder.prototype;
    VideoEncoder.prototype.flush = async function () {
      await new Promise(resolve => (window.endFlush = resolve));
      return flush.call(this);
    };
  });
  await press(page, 'Render');
  await page.waitForFunction(() => window.endFlush);
  await press(page, 'Cancel');
  await expect(button(page, 'Render')).toBeVisible();
  expect(await listFiles(page, 'tmp/')).toHaveLength(1);
  await page.evaluate(() => window.endFlush());
  await expectNoFileLeft(page);
  await expect(button(page, 'Render')).toBeVisible();
});

test('Retry works after CanvasKit has once failed to load', async ({
  page,
  watchdog,
}) => {
  await openProject(page, 2);
  await page.route(/canvaskit.*\.wasm/, route => route.abort());
  await press(page, 'Timelapse', 'Render');
  await expect(page.getByRole('alert')).toContainText('could not be loaded');
  await page.unrouteAll();
  // The browser and CanvasKit have each reported the failed load.
  watchdog.length = 0;
  expect(probeVideo((await render(page, 'Retry')).path).seconds).toBe(1);
});
