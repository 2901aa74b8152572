import {act, screen} from 'expo-router/testing-library';
import {shareAsync} from 'expo-sharing';

import {ENCODER_PATIENCE_S} from '@/constants/video';
import {services} from '@/services/device';

import {launch, press, settle, storeProject} from '../support/phoneApp';

const mockPainting = {slow: null};
afterEach(() => (mockPainting.slow = null));

// The painter and the encoder's page run for real in Chromium; this is the bridge.
jest.mock('@/services/skia/skiaTools', () => ({
  openPainter: async () => ({
    async paint({tags}) {
      await mockPainting.slow;
      return tags[0].text;
    },
    close() {},
  }),
}));

async function startRender() {
  await launch(`/project/${await storeProject({photos: 2})}/timelapse`);
  await press('Render');
  return screen.getByTestId('encoder-page', {hidden: true}).props;
}

test('the page pulls stills, and its chunks land by position in the shared file', async () => {
  const page = await startRender();
  expect(page.spec).toMatchObject({width: 720, height: 1280, frameRate: 10});
  await act(async () => {
    expect([
      await page.nextStill(),
      await page.nextStill(),
      await page.nextStill(),
    ]).toEqual([
      {pixels: 'Day 1', ticks: 15},
      {pixels: 'Day 2', ticks: 15},
      null,
    ]);
    await page.write(btoa('....body'), 0);
    await page.write(btoa('head'), 0);
    await page.finish('mp4');
  });
  await settle();
  await press('Share');
  const [path] = await services.files.list('tmp');
  expect(Buffer.from(await services.files.read(path)).toString()).toBe(
    'headbody',
  );
  expect(shareAsync).toHaveBeenCalledWith(
    expect.stringMatching(/Beard-timelapse\.mp4$/),
    expect.objectContaining({mimeType: 'video/mp4'}),
  );
});

test('a web view that dies fails the render, and Cancel needs no answer from it', async () => {
  (await startRender()).dom.onRenderProcessGone();
  await settle();
  expect(screen.getByText(/stopped the video encoder/)).toBeOnTheScreen();
  await press('Retry');
  await press('Cancel');
  expect(screen.getByRole('button', {name: 'Render'})).toBeOnTheScreen();
  expect(await services.files.list('tmp')).toEqual([]);
});

const PATIENCE_MS = ENCODER_PATIENCE_S * 1000;
const silence = () => screen.queryByText(/encoder did not answer/);

test('a page that never loads fails the render, and Retry starts a new one', async () => {
  await startRender();
  await settle(PATIENCE_MS);
  expect(silence()).toBeOnTheScreen();
  expect(await services.files.list('tmp')).toEqual([]);
  await press('Retry');
  expect(screen.getByTestId('encoder-page', {hidden: true})).toBeTruthy();
});

test('a page is given time while it works or waits for the app, but not for ever', async () => {
  const page = await startRender();
  let paint;
  mockPainting.slow = new Promise(resolve => (paint = resolve));
  const still = page.nextStill();
  await settle(2 * PATIENCE_MS);
  paint();
  await act(() => still);
  await settle(PATIENCE_MS - 2000);
  await act(() => page.reached(15));
  await settle(PATIENCE_MS - 2000);
  expect(screen.getByText('50%')).toBeOnTheScreen();
  await settle(2000);
  expect(silence()).toBeOnTheScreen();
});
