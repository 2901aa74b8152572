// The app's side of the bridge, run in Node, against the page that phones load.
import {writeFileSync} from 'node:fs';
import {pathToFileURL} from 'node:url';

import {build} from 'esbuild';
import sharp from 'sharp';

import {exported} from './exported.mjs';
import {colourGap} from '../support/pictures.mjs';
import {expect, test} from '../support/test.mjs';
import {frameAt, probeVideo} from '../support/video.mjs';

const COLOURS = [
  [240, 0, 0],
  [0, 200, 0],
  [0, 0, 240],
];
const PHOTOS = COLOURS.map((colour, day) => ({
  colour,
  fileUri: `photos/${day}.jpg`,
  width: 900,
  height: 1200,
  takenAt: day * 86_400_000,
  utcOffsetMin: 0,
}));

let app;
test.beforeAll(async () => {
  const outfile = test.info().outputPath('app.mjs');
  const contents = [
    'constants/video',
    'rules/paywall/tiers',
    'rules/video/videoPlan',
    'services/video/encoder',
    'tasks/video/stills',
  ]
    .map(path => `export * from './${path}';`)
    .join('');
  await build({
    stdin: {contents, resolveDir: '.'},
    bundle: true,
    format: 'esm',
    outfile,
  });
  app = await import(pathToFileURL(outfile));
});

/** Speaks Expo's DOM component protocol, as the native web view does. */
function installBridge(initialProps) {
  const reply = data =>
    dispatchEvent(
      new CustomEvent('$$dom_event', {
        detail: {type: '$$native_action_result', data},
      }),
    );
  window.ReactNativeWebView = {
    injectedObjectJson: () =>
      JSON.stringify({EXPO_DOM_HOST_OS: 'android', initialProps}),
    async postMessage(message) {
      const {type, data} = JSON.parse(message);
      if (type !== '$$native_action') return;
      const {uid, actionId, args} = data;
      reply(JSON.parse(await window.callNative(uid, actionId, args)));
    },
  };
}

/** Skia is native, so a flat JPEG stands in for each still. */
const servicesFor = ({width, height}) => ({
  files: {size: async () => 1, read: async () => new Uint8Array(1)},
  video: {
    openPainter: async () => ({
      async paint({photo}) {
        const background = `rgb(${photo.colour})`;
        const still = sharp({create: {width, height, channels: 3, background}});
        return (await still.jpeg({quality: 95}).toBuffer()).toString('base64');
      },
      close() {},
    }),
  },
});

/** Gives the video's path, and how many bytes were sent into the page for it. */
async function encodeInPage(context, plan, name) {
  let file = Buffer.alloc(0);
  let sentBytes = 0;
  const stills = app.openStills(servicesFor(plan.spec), plan, 'job');
  const encoding = app.encode(
    {
      spec: plan.spec,
      nextStill: stills.next,
      async reached() {},
      async write(chunk, position) {
        const length = Math.max(file.length, position + chunk.length);
        file = Buffer.concat([file], length);
        file.set(chunk, position);
      },
    },
    new AbortController().signal,
  );
  const {job} = app.useEncoderJob.getState();
  const page = await context.newPage();
  await page.exposeFunction('callNative', async (uid, actionId, args) => {
    const result = await job[actionId](...args);
    const message = JSON.stringify({uid, actionId, result});
    sentBytes += message.length;
    return message;
  });
  await page.addInitScript(installBridge, {
    names: Object.keys(job).filter(name => job[name] instanceof Function),
    props: {spec: job.spec},
  });
  await page.goto(pathToFileURL(exported(/www\.bundle.*\.html$/)[0]).href);
  expect(await encoding).toBe('mp4');
  const path = test.info().outputPath(`${name}.mp4`);
  writeFileSync(path, file);
  return {path, sentBytes};
}

const expectColour = async (path, seconds, x, colour) =>
  expect(
    colourGap((await frameAt(path, seconds)).at(x, 0.5), colour),
  ).toBeLessThan(12);

test('the exported page makes a cut and a crossfade from nearly the same bytes', async ({
  context,
}) => {
  const made = {};
  for (const transition of ['cut', 'crossfade']) {
    const plan = app.planTimelapse(
      PHOTOS,
      {first: PHOTOS[0], shapes: [{...PHOTOS[0], count: 3}]},
      {...app.DEFAULT_TIMELAPSE, transition},
      app.allowanceOf(true),
    );
    const {path} = (made[transition] = await encodeInPage(
      context,
      plan,
      transition,
    ));
    expect(probeVideo(path)).toMatchObject({
      codec: 'h264',
      width: 1080,
      height: 1920,
      seconds: 1.5,
    });
    for (const [index, colour] of COLOURS.entries())
      await expectColour(path, index * 0.5 + 0.05, 0.5, colour);
  }
  await expectColour(made.crossfade.path, 0.36, 0.5, [120, 100, 0]);
  expect(made.crossfade.sentBytes / made.cut.sentBytes).toBeLessThanOrEqual(
    1.2,
  );
});

test('the exported page sweeps between two stills', async ({context}) => {
  const [earlier, later] = PHOTOS;
  const plan = app.planSliderVideo(
    [earlier, later],
    earlier,
    'days',
    app.allowanceOf(true),
  );
  const {path} = await encodeInPage(context, plan, 'slider');
  await expectColour(path, 2.5, 0.25, earlier.colour);
  await expectColour(path, 2.5, 0.75, later.colour);
});
