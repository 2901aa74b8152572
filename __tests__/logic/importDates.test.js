import {existsSync, readFileSync} from 'node:fs';
import {crc32} from 'node:zlib';

import fc from 'fast-check';

import {importDate} from '@/rules/import/importDates';
import {likelyShift, seriesRange, straySide} from '@/rules/import/strayDates';
import {provenOrders} from '@/rules/import/writtenDates';
import {epochDayOf, wallTimeOf} from '@/rules/photo/days';
import {readPictureTags} from '@/tasks/import/pictureTags';

import {pictureWith} from '../support/importFixtures';
import {wallTime, zonedClock} from '../support/zonedClock';

const NOW = Date.parse('2026-06-01T12:00:00Z');
const NAMES = '../shared/names.json';
const clock = zonedClock({now: NOW, zone: 'America/Los_Angeles'});
const NO_TAGS = {captured: [], modified: []};

const wall = date => new Date(wallTimeOf(date)).toISOString().slice(0, 19);
const dateOf = (name, {batch = [], device = 'dayFirst', tags = NO_TAGS} = {}) =>
  importDate(tags, {name, modifiedAt: null}, clock, {
    proven: provenOrders([name, ...batch]),
    device,
  });
function reading(name, options) {
  const date = dateOf(name, options);
  if (date.origin === 'now') return null;
  if (date.swapped) return 'ambiguous';
  return wall(date).slice(0, date.origin === 'nameDay' ? 10 : 19);
}

(existsSync(NAMES) ? test : test.skip)(
  'the sample names give their dates',
  () => {
    const {names} = JSON.parse(readFileSync(NAMES));
    const batch = names.map(({name}) => name);
    expect(batch.map(name => [name, reading(name, {batch})])).toEqual(
      names.map(({name, date}) => [name, date]),
    );
  },
);

test.each([
  ['PXL_20230705_031500999.PORTRAIT.jpg', '2023-07-04T20:15:00'],
  ['20230705_031500999_iOS.heic', '2023-07-04T20:15:00'],
  ['2023-07-05_03-15-00_UTC.jpg', '2023-07-04T20:15:00'],
  ['mmexport1688526900000.jpg', '2023-07-04T20:15:00'],
  ['front-1688526900000-2.jpg', '2023-07-04T20:15:00'],
  ['photo_3@04-07-2023_20-15-00.jpg', '2023-07-04T20:15:00'],
  ['IMG_25072023_201500.jpg', '2023-07-25T20:15:00'],
  ['Capture d’écran 2023-07-04 à 20.15.00.png', '2023-07-04T20:15:00'],
  [
    'Captura de pantalla 2023-07-04 a las 8.15.00 p.m..png',
    '2023-07-04T20:15:00',
  ],
  [
    '스크린샷 2023-07-04 오후 8.15.00.png'.normalize('NFD'),
    '2023-07-04T20:15:00',
  ],
  ['Photo Jul 04 2023, 8 15 00 PM.jpg', '2023-07-04T20:15:00'],
  ['WhatsApp Image 2023-07-04 at 12.15.00 AM (2).jpeg', '2023-07-04T00:15:00'],
  ['2023-07-04 20.15.jpg', '2023-07-04T20:15:00'],
  ['2023-07-04 weight 12.50.jpg', '2023-07-04'],
  ['IMG-20230704-WA123456.jpg', '2023-07-04'],
  ['4th of July 2023.jpg', '2023-07-04'],
  ['week 3 July 4th, 2023.jpg', '2023-07-04'],
  ['04jul2023.jpg', '2023-07-04'],
  ['2023-Jul-04.jpg', '2023-07-04'],
  ['4. März 2023.jpg', '2023-03-04'],
  ['4 de diciembre de 2023.jpg', '2023-12-04'],
  ['1er août 2023.jpg', '2023-08-01'],
  ['2023년 7월 4일.jpg', '2023-07-04'],
  ['2023. 7. 4..jpg', '2023-07-04'],
  ['7.7.2023.jpg', '2023-07-07'],
  ['5-12-2026.jpg', '2026-05-12'],
  ['received_1688526900000.jpeg', null],
  ['1688526900000_84512_n.jpg', null],
  ['84512399_1688526900000.jpg', null],
  ['1688526900.jpg', null],
  ['9988526900000.jpg', null],
  ['25072023.jpg', null],
  ['a20230704f00d41d8cd98f00b204e980.jpg', null],
  ['July 2023.jpg', null],
  ['3 beards 2023.jpg', null],
  ['31-04-2023.jpg', null],
])('%s reads as %s', (name, date) => expect(reading(name)).toBe(date));

test('no counter or random id is read as a date', () => {
  const id = fc.oneof(
    fc.nat(9_999_999).map(n => `IMG_${n}`),
    fc.uuid(),
    fc.integer({min: 1e9, max: 9e9}),
  );
  fc.assert(
    fc.property(id, name => reading(`${name}.jpg`) === null),
    {seed: 17, numRuns: 2000},
  );
});

test('the batch settles day and month, and else the device, with both readings', () => {
  const name = '03-04-2024.jpg';
  const device = 'monthFirst';
  expect(reading(name, {device, batch: ['25-04-2024.jpg']})).toBe('2024-04-03');
  expect(reading(name, {batch: ['4.25.2024.jpg']})).toBe('2024-03-04');
  expect(reading(name, {batch: ['4-25-2024.jpg', '25.4.2024.jpg']})).toBe(
    '2024-03-04',
  );
  const date = dateOf(name, {
    device,
    batch: ['4-25-2024.jpg', '25-4-2024.jpg'],
  });
  expect([wall(date), wall(date.swapped)]).toEqual([
    '2024-03-04T12:00:00',
    '2024-04-03T12:00:00',
  ]);
});

test('a time with no offset that is under a day ahead was taken further east', () => {
  const taken = (text, offset) =>
    dateOf('a.jpg', {tags: {captured: [{text, offset}], modified: []}});
  const london = taken('2026:06:01 10:00:00');
  expect([london.origin, wall(london)]).toEqual([
    'capture',
    '2026-06-01T10:00:00',
  ]);
  expect(london.takenAt).toBeLessThanOrEqual(NOW);
  expect(wall(taken('2026:06:02 01:30:00'))).toBe('2026-06-02T01:30:00');
  expect(taken('2026:06:02 05:00:00').origin).toBe('now');
  expect(taken('2026:06:01 10:00:00', '-07:00').origin).toBe('now');
});

test.each([
  ['Fri, 15 Mar 2024 10:22:33 +0100', 60],
  ['15 Mar 2024 10:22:33 GMT', 0],
  ['2024-03-15T10:22:33+05:30', 330],
  ['2024:03:15 10:22:33', -420],
  ['Fri 15 Mar 2024 10:22:33 AM PDT', -420],
  ['Fri Mar 15 10:22:33 2024', -420],
])('a PNG’s Creation Time of "%s" is read', async (text, utcOffsetMin) => {
  const png = await pictureWith({}, 'png');
  const body = Buffer.from(`tEXtCreation Time\0${text}`);
  const chunk = Buffer.concat([Buffer.alloc(4), body, Buffer.alloc(4)]);
  chunk.writeUInt32BE(body.length - 4);
  chunk.writeUInt32BE(crc32(body), body.length + 4);
  const tags = await readPictureTags(
    Uint8Array.from([...png.subarray(0, 33), ...chunk, ...png.subarray(33)]),
  );
  const date = dateOf('a.png', {tags});
  expect(date).toMatchObject({origin: 'capture', utcOffsetMin});
  expect(wall(date)).toBe('2024-03-15T10:22:33');
});

describe('dates far from a series', () => {
  const dated = text => ({takenAt: wallTime(`${text} 09:00`), utcOffsetMin: 0});
  const day = text => epochDayOf(dated(text));
  const today = day('2026-06-01');
  const every = (days, from, count) =>
    Array.from({length: count}, (_, n) => day(from) + n * days);
  const strays = (stored, picked) => {
    const range = seriesRange(stored, picked);
    return picked.map(each => straySide(each, range, today)).filter(Boolean);
  };

  test.each([
    [
      'years of history that lead up to it',
      [today],
      every(7, '2021-01-01', 270),
    ],
    ['a photo a year', [], every(365, '1990-01-01', 30)],
    ['one before and one after', [today], [day('2019-01-01')]],
    ['a series taken up again', every(1, '2021-01-01', 30), [today - 3]],
  ])('%s are not pointed out', (_, stored, picked) => {
    expect(strays(stored, picked)).toEqual([]);
  });

  test('a clock six years out is, on either side', () => {
    const weekly = every(7, '2023-06-01', 150);
    expect(strays(weekly, every(1, '2020-05-01', 6))).toEqual(
      Array(6).fill('before'),
    );
    expect(strays(every(7, '2018-01-01', 20), [day('2024-02-01')])).toEqual([
      'after',
    ]);
  });

  test('the suggested shift is in whole years, and never into the future', () => {
    const range = seriesRange(every(7, '2026-01-01', 20), []);
    const shifted = text => likelyShift([dated(text)], range, today).time;
    expect(shifted('2020-05-20')).toBe(wallTime('2026-05-20 09:00'));
    expect(shifted('2020-07-20')).toBe(wallTime('2025-07-20 09:00'));
  });
});
