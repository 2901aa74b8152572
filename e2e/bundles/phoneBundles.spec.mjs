import {readdirSync, readFileSync, writeFileSync} from 'node:fs';
import {resolve} from 'node:path';
import {pathToFileURL} from 'node:url';

import {colourGap, solidJpeg} from '../support/pictures.mjs';
import {expect, test} from '../support/test.mjs';
import {frameAt, probeVideo} from '../support/video.mjs';

const exported = pattern =>
  readdirSync('dist-phones', {recursive: true})
    .filter(path => pattern.test(path))
    .map(path => resolve('dist-phones', path));

for (const platform of ['ios', 'android']) {
  test(`the ${platform} bundle holds no demo store and no browser twin`, () => {
    const [map] = exported(new RegExp(`js/${platform}/entry.*\\.map$`));
    const {sources} = JSON.parse(readFileSync(map, 'utf8'));
    const own = sources.filter(path => !path.includes('node_modules'));
    expect(own).toContainEqual(expect.stringMatching(/services\/billing\.ts$/));
    expect(
      own.filter(path => /\.web\.|services\/(memory|browser)/.test(path)),
    ).toEqual([]);
    expect(
      sources.filter(path =>
        /node_modules\/(heic-to|canvaskit-wasm|mediabunny)\//.test(path),
      ),
    ).toEqual([]);
  });
}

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
      if (type === '$$native_action')
        reply({
          ...data,
          result: await window.callNative(data.actionId, data.args),
        });
    },
  };
}

test('the exported encoder page makes a valid video from file://', async ({
  page,
}) => {
  const colours = [
    [255, 0, 0],
    [0, 200, 0],
    [0, 0, 255],
  ];
  const frames = await Promise.all(
    colours.map(async colour => ({
      pixels: (await solidJpeg(colour, 1080, 1920)).toString('base64'),
      ticks: 15,
    })),
  );
  let file = Buffer.alloc(0);
  let outcome;
  const actions = {
    nextFrame: () => frames.shift() ?? null,
    write(base64, position) {
      const chunk = Buffer.from(base64, 'base64');
      file = Buffer.concat(
        [file],
        Math.max(file.length, position + chunk.length),
      );
      chunk.copy(file, position);
    },
    finish: format => void (outcome = format),
    fail: message => void (outcome = message),
  };
  await page.exposeFunction('callNative', (name, args) =>
    actions[name](...args),
  );
  await page.addInitScript(installBridge, {
    names: Object.keys(actions),
    props: {
      spec: {width: 1080, height: 1920, frameRate: 10, bitrate: 10_000_000},
    },
  });
  await page.goto(pathToFileURL(exported(/\.html$/)[0]).href);
  await expect.poll(() => outcome).toBe('mp4');

  const path = test.info().outputPath('video.mp4');
  writeFileSync(path, file);
  expect(probeVideo(path)).toMatchObject({
    codec: 'h264',
    width: 1080,
    height: 1920,
    seconds: 1.5,
  });
  for (const [index, colour] of colours.entries()) {
    expect(
      colourGap((await frameAt(path, index * 0.5 + 0.2)).at(0.5, 0.5), colour),
    ).toBeLessThan(12);
  }
});
