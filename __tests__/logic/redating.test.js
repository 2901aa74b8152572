import {wallTimeOf} from '@/rules/photo/days';
import {changedDates, chosenDate} from '@/rules/photo/redating';
import {redatePhotos, undoRedating} from '@/tasks/photo/editPhoto';

import {createTestDevice} from '../support/testDevice';
import {wallTime, zonedClock} from '../support/zonedClock';

const clock = zonedClock({
  now: Date.parse('2026-06-01T12:00Z'),
  zone: 'America/Los_Angeles',
});
const dated = (wall, utcOffsetMin) => ({
  takenAt: wallTime(wall) - utcOffsetMin * 60_000,
  utcOffsetMin,
});

test('a photo from further east takes its own date, and small changes to it', () => {
  const tokyo = dated('2026-06-01 20:00', 540);
  expect(chosenDate(clock, wallTimeOf(tokyo), tokyo)).toEqual(tokyo);
  expect(chosenDate(clock, wallTime('2026-06-01 20:30'), tokyo)).toEqual(
    dated('2026-06-01 20:30', 540),
  );
  expect(() => chosenDate(clock, wallTime('2026-06-01 21:30'), tokyo)).toThrow(
    'future',
  );
});

test('a photo from further west can be dated now', () => {
  const hawaii = dated('2026-05-01 10:00', -600);
  expect(chosenDate(clock, wallTime('2026-06-01 05:00'), hawaii)).toEqual(
    dated('2026-06-01 05:00', -420),
  );
});

const spring = [
  dated('2018-03-20 09:00:40', -420),
  dated('2018-01-05 08:00:10', -480),
];

test('a shift moves each wall clock alike, and keeps the seconds', () => {
  const time = wallTime('2024-07-05 08:00');
  expect(changedDates(spring, {kind: 'shift', time}, clock)).toEqual([
    dated('2024-09-17 09:00:40', -420),
    dated('2024-07-05 08:00:10', -420),
  ]);
});

test('one date keeps the order', () => {
  const time = wallTime('2024-07-05 08:00');
  expect(
    changedDates(spring, {kind: 'set', time}, clock).map(wallTimeOf),
  ).toEqual([time + 1, time]);
});

test('a change is whole or refused, and can be undone', async () => {
  const device = await createTestDevice();
  const {services} = device;
  const id = await device.addProject();
  const before = [];
  for (const date of spring) before.unshift(await device.addPhoto(id, date));
  const ids = before.map(photo => photo.id);
  const series = () => services.db.photos.series(id);
  const shift = time => redatePhotos(services, ids, {kind: 'shift', time});

  await expect(shift(device.now - 2 * 86_400_000)).rejects.toThrow('future');
  await expect(shift(NaN)).rejects.toMatchObject({code: 'dateIncomplete'});
  expect(await series()).toEqual(before);

  const earlier = await shift(wallTime('2024-07-05 08:00'));
  expect((await series()).map(photo => photo.dateSource)).toEqual([
    'manual',
    'manual',
  ]);
  await undoRedating(services, earlier);
  expect(await series()).toEqual(before);
});
