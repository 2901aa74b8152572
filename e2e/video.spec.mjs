import {colourGap, solidJpeg} from './support/pictures.mjs';
import {listFiles, seed, subscribe} from './support/seed.mjs';
import {
  button,
  card,
  choice,
  download,
  expect,
  expectAccessible,
  press,
  test,
} from './support/test.mjs';
import {frameAt, probeVideo} from './support/video.mjs';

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

async function render(page) {
  await press(page, 'Render');
  await expect(button(page, 'Share')).toBeVisible({timeout: 90_000});
  return download(page, 'Save');
}

const framesOf = (path, count) =>
  Promise.all(
    Array.from({length: count}, (_, i) => frameAt(path, i * 0.5 + 0.15)),
  );

test('check 7: the free timelapse has photos 1–5 and 10–14, at 720p with a watermark', async ({
  page,
}) => {
  await openProject(page, 14);
  await press(page, 'Timelapse');
  await expect(page.getByText(/photos 1–5 and 10–14/)).toBeVisible();
  await expect(page.getByText('10 photos, 5 s, 720p')).toBeVisible();
  await expectAccessible(page);
  const {name, path} = await render(page);
  expect(name).toBe('Beard-timelapse.mp4');
  expect(probeVideo(path)).toMatchObject({
    codec: 'h264',
    width: 720,
    height: 1280,
    seconds: 5,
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
  expect(await listFiles(page, 'tmp/')).toEqual([]);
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

test('the slider video opens the Paywall, then sweeps left to right', async ({
  page,
}) => {
  await openProject(page, 9);
  await press(page, 'Compare', 'Slider video', /^Subscribe/);
  const {path} = await render(page);
  expect(probeVideo(path)).toMatchObject({
    width: 1080,
    height: 1920,
    seconds: 5,
  });
  const sides = async seconds => {
    const frame = await frameAt(path, seconds);
    return [0.2, 0.8].map(x => Math.round(frame.at(x, 0.5)[1] / 17));
  };
  expect([await sides(0.5), await sides(2.5), await sides(4.5)]).toEqual([
    [1, 1],
    [9, 1],
    [9, 9],
  ]);
});
