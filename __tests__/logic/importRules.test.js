import {existsSync, readFileSync} from 'node:fs';

import fc from 'fast-check';

import {jpegHeader} from '@/rules/formats/jpegFacts';
import {importDate} from '@/rules/import/importDates';
import {
  checkByteSize,
  checkPicture,
  UnreadableFile,
} from '@/rules/import/importFiles';
import {wallTimeOf} from '@/rules/photo/days';
import {readPictureTags} from '@/tasks/import/pictureTags';

import {pictureWith} from '../support/importFixtures';

const NOW = Date.parse('2026-06-01T12:00:00Z');
const SAMPLES = '../shared/photos';

describe.each([0, -480, 765])('%i minutes from UTC', offset => {
  const clock = {
    now: () => NOW,
    offsetAt: () => offset,
    instantOf: time => time - offset * 60_000,
  };
  const dateOf = ({name = 'a.jpg', modifiedAt = null, ...tags}) =>
    importDate(
      {captured: [], modified: [], ...tags},
      {name, modifiedAt},
      clock,
    );
  const wall = date => new Date(wallTimeOf(date)).toISOString().slice(0, 19);

  test.each([
    ['IMG-20240315-WA0007.jpg', '2024-03-15T12:00:00'],
    ['IMG_20240315_102233123.jpg', '2024-03-15T10:22:33'],
    ['Screenshot_2024-03-15-10-22-33.png', '2024-03-15T10:22:33'],
    ['Screenshot 2024-03-15 at 1.22.33\u202fPM.png', '2024-03-15T13:22:33'],
    ['IMG20240315102233.jpg', '2024-03-15T10:22:33'],
    ['20240315_0007.jpg', '2024-03-15T12:00:00'],
  ])('%s is dated by its name', (name, time) => {
    expect(wall(dateOf({name}))).toBe(time);
  });

  test.each([
    'IMG_5195.jpg',
    '20240231.jpg',
    '20990101.jpg',
    '1000020240315.jpg',
    '20240315-aaaa-4bbb-8ccc-0123456789ab.jpg',
  ])('%s holds no date', name => {
    expect(dateOf({name})).toMatchObject({origin: 'now', takenAt: NOW});
  });

  test('zeroed, blank and future dates give way to the next', () => {
    const captured = [
      {text: '0000:00:00 00:00:00'},
      {text: '    :  :     :  :  '},
      {text: '2027:01:01 10:00:00'},
      {text: '2020:05:06 23:30:00', offset: '+05:45'},
    ];
    expect(dateOf({captured, name: '20240315.jpg'})).toEqual({
      origin: 'capture',
      takenAt: Date.parse('2020-05-06T23:30:00+05:45'),
      utcOffsetMin: 345,
    });
  });

  test('the name comes before the metadata, and that before the file', () => {
    const modified = [{text: '2021-02-03T04:05:06Z'}];
    const modifiedAt = NOW - 1e9;
    expect(
      [
        {name: '20240315_102233.jpg', modified, modifiedAt},
        {modified, modifiedAt},
        {modifiedAt},
        {modifiedAt: NOW - 500},
      ].map(file => dateOf(file).origin),
    ).toEqual(['name', 'metadata', 'file', 'now']);
  });

  (existsSync(SAMPLES) ? test : test.skip)(
    'real files keep their time',
    async () => {
      for (const sample of JSON.parse(
        readFileSync(`${SAMPLES}/expected.json`),
      )) {
        const {file, width, height, captured} = sample;
        const bytes = new Uint8Array(readFileSync(`${SAMPLES}/${file}`));
        if (checkPicture(bytes) === 'jpeg') {
          expect(jpegHeader(bytes)).toMatchObject({width, height});
        }
        const date = dateOf(await readPictureTags(bytes));
        expect([file, date.origin === 'capture' ? wall(date) : null]).toEqual([
          file,
          captured,
        ]);
        if (sample.offset)
          expect(date.takenAt).toBe(Date.parse(captured + sample.offset));
      }
    },
  );
});

describe.each(['jpeg', 'png', 'webp', 'avif'])('a %s', format => {
  test('is refused wherever it is cut off', async () => {
    const file = await pictureWith({}, format);
    expect(checkPicture(file)).toBe(format);
    // Shorter, it has no signature. A JPEG's last two bytes hold no picture.
    const whole = file.length - (format === 'jpeg' ? 2 : 0);
    for (let length = format === 'avif' ? 32 : 12; length < whole; length++) {
      expect(() => checkPicture(file.subarray(0, length))).toThrow('cut off');
    }
  });

  test('with any byte changed is taken or refused, and breaks nothing', async () => {
    const file = await pictureWith(
      {DateTimeOriginal: '2024:03:01 09:00:00'},
      format,
    );
    await fc.assert(
      fc.asyncProperty(
        fc.nat(file.length - 1),
        fc.nat(255),
        async (at, value) => {
          const changed = file.with(at, value);
          try {
            checkPicture(changed);
            await readPictureTags(changed);
          } catch (error) {
            expect(error).toBeInstanceOf(UnreadableFile);
          }
        },
      ),
      {seed: 17, numRuns: 500},
    );
  });
});

test('a refusal names the limit', async () => {
  const jpeg = await pictureWith();
  const frame = Buffer.from(jpeg).indexOf(Buffer.of(0xff, 0xc0));
  expect(() => checkPicture(jpeg.fill(0x7f, frame + 5, frame + 9))).toThrow(
    '250 megapixels',
  );
  const png = await pictureWith({}, 'png');
  png[18] = png[22] = 0x20;
  expect(() => checkPicture(png)).toThrow('64 megapixels');
  expect(() => checkByteSize(200_000_001)).toThrow('200 MB');
});
