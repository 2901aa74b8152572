import {act, screen} from 'expo-router/testing-library';
import {shareAsync} from 'expo-sharing';

import {services} from '@/services/device';

import {launch, press, settle, storeProject} from '../support/phoneApp';

// The painter and the encoder's page run for real in Chromium; this is the bridge.
jest.mock('@/services/skia/skiaTools', () => ({
  openPainter: async () => ({
    paint: async ({still}) => `still ${still}`,
    close: async () => {},
  }),
}));

async function startRender() {
  await launch(`/project/${await storeProject({photos: 2})}/timelapse`);
  await press('Render');
  return screen.getByTestId('encoder-page', {hidden: true}).props;
}

test('the page pulls frames, and its chunks land by position in the shared file', async () => {
  const page = await startRender();
  expect(page.spec).toMatchObject({width: 720, height: 1280, frameRate: 10});
  await act(async () => {
    expect([
      await page.nextFrame(),
      await page.nextFrame(),
      await page.nextFrame(),
    ]).toEqual([
      {pixels: 'still 0', ticks: 15},
      {pixels: 'still 1', ticks: 15},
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
