import {existsSync, readdirSync, readFileSync} from 'node:fs';

import sharp from 'sharp';

import {withCaptureDate} from '@/rules/formats/captureDate';
import {isWholeJpeg} from '@/rules/formats/jpegFacts';
import {replaceSegments} from '@/rules/formats/jpegRewrite';

const SAMPLES = '../shared/photos';
const pixels = Buffer.from(
  Array.from({length: 37 * 21 * 3}, (_, at) => (at * at) % 251),
);
const picture = () =>
  sharp(pixels, {raw: {width: 37, height: 21, channels: 3}});
const unended = jpeg => jpeg.subarray(0, -2);

describe.each([
  ['baseline', () => picture().jpeg()],
  [
    'full chroma',
    () => picture().jpeg({chromaSubsampling: '4:4:4', quality: 100}),
  ],
  ['grey', () => picture().toColourspace('b-w').jpeg()],
  ['progressive', () => picture().jpeg({progressive: true, quality: 95})],
  ['tuned progressive', () => picture().jpeg({mozjpeg: true})],
])('a %s JPEG without its end marker', (_, make) => {
  test('is whole, and with a byte less is not', async () => {
    const jpeg = await make().toBuffer();
    expect(isWholeJpeg(unended(jpeg))).toBe(true);
    expect(isWholeJpeg(jpeg.subarray(0, -1))).toBe(true);
    const accepted = [];
    for (let length = 2; length < jpeg.length - 2; length++) {
      if (isWholeJpeg(jpeg.subarray(0, length))) accepted.push(length);
    }
    expect(accepted).toEqual([]);
  });

  test('is not made whole by zeros', async () => {
    const jpeg = await make().toBuffer();
    const padded = Buffer.concat([jpeg.subarray(0, -40), Buffer.alloc(5000)]);
    expect(isWholeJpeg(padded)).toBe(false);
  });

  test('gains the marker when it is shared', async () => {
    const jpeg = await make().toBuffer();
    const shared = withCaptureDate(unended(jpeg), {
      takenAt: 1e12,
      utcOffsetMin: 0,
    });
    expect(await sharp(shared).raw().toBuffer()).toEqual(
      await sharp(jpeg).raw().toBuffer(),
    );
  });
});

(existsSync(SAMPLES) ? test : test.skip)(
  'real cameras’ JPEGs are told from cut ones',
  () => {
    const names = readdirSync(SAMPLES).filter(name => /jpg$/i.test(name));
    expect(names.length).toBeGreaterThan(15);
    for (const name of names) {
      const main = replaceSegments(readFileSync(`${SAMPLES}/${name}`), 0);
      expect([
        name,
        isWholeJpeg(unended(main)),
        isWholeJpeg(main.subarray(0, -600)),
      ]).toEqual([name, true, false]);
    }
  },
  60_000,
);
