import {readFileSync} from 'node:fs';

import {exported} from './exported.mjs';
import {expect, test} from '../support/test.mjs';

for (const platform of ['ios', 'android']) {
  test(`the ${platform} bundle holds no demo store and no browser twin`, () => {
    const [map] = exported(new RegExp(`js/${platform}/index.*\\.map$`));
    const {sources} = JSON.parse(readFileSync(map, 'utf8'));
    const own = sources.filter(path => !path.includes('node_modules'));
    expect(own).toContainEqual(
      expect.stringMatching(/services\/paywall\/billing\.ts$/),
    );
    expect(
      own.filter(path => /\.web\.|services\/(memory|browser)/.test(path)),
    ).toEqual([]);
    expect(
      sources.filter(path =>
        /node_modules\/(libheif-js|canvaskit-wasm|mediabunny)\//.test(path),
      ),
    ).toEqual([]);
  });
}
