import {DAY_MS} from '@/constants/limits';
import {dueState, isPhotoDue} from '@/rules/project/due';

import {createTestDevice, START} from '../support/testDevice';
import {zonedClock} from '../support/zonedClock';

const day = date => Date.parse(date) / DAY_MS;

function shotOn(date, frequency, changes) {
  const latest = {takenAt: Date.parse(`${date}T12:00Z`), utcOffsetMin: 0};
  return {status: 'active', frequency, latest, latestPast: latest, ...changes};
}

test.each([
  ['daily', '2026-06-15', '2026-06-30', /^Overdue by 14 days$/],
  ['daily', '2026-06-14', '2026-06-30', /^Last photo Sun\D*14\D*$/],
  ['daily', '2020-06-11', '2026-06-30', /^Last photo .*11.* 2020$/],
  ['weekly', '2026-06-02', '2026-06-30', /^Overdue by 21 days$/],
  ['weekly', '2026-06-01', '2026-06-30', /^Last photo /],
  ['monthly', '2026-03-01', '2026-06-30', /^Overdue by 90 days$/],
  ['weekly', '2026-12-20', '2026-12-22', /^Next photo due Sun\D*27\D*$/],
  ['monthly', '2026-12-20', '2026-12-22', /^Next photo due .*20.* 2027$/],
])('%s, last shot on %s, reads on %s as %s', (frequency, last, today, text) => {
  expect(dueState(shotOn(last, frequency), day(today)).text).toMatch(text);
});

test.each([
  [true, shotOn('2026-06-29', 'daily')],
  [true, shotOn('2020-01-01', 'daily')],
  [true, shotOn('2026-06-30', 'daily', {latest: null})],
  [false, shotOn('2026-06-30', 'daily')],
  [false, shotOn('2026-06-01', 'none', {latest: null})],
  [false, shotOn('2026-06-01', 'daily', {status: 'memory'})],
])('a photo is due: %s (%#)', (due, project) => {
  expect(isPhotoDue(project, day('2026-06-30'))).toBe(due);
});

test('a photo in the future does not count, but one from further east does', async () => {
  const device = await createTestDevice();
  const id = await device.addProject();
  const line = async () => {
    const [project] = await device.services.db.projects.summaries([id], START);
    return dueState(project, day('2026-06-01'));
  };
  await device.addPhoto(id, {daysAgo: -400});
  expect((await line()).text).toBe('Next photo due today');
  await device.addPhoto(id, {daysAgo: 3});
  expect((await line()).text).toBe('Overdue by 2 days');
  await device.addPhoto(id, {utcOffsetMin: 13 * 60});
  expect((await line()).kind).toBe('upcoming');
});

test.each(['America/New_York', 'Asia/Tokyo'])(
  'in %s, Home lists first whatever happened last',
  async zone => {
    const place = {zone, now: START};
    const clock = zonedClock(place);
    const device = await createTestDevice({clock});
    await device.setPremium(true);
    const later = () => (place.now += 60_000);
    const names = async () =>
      (await device.services.db.projects.summaries()).map(({name}) => name);

    const beard = await device.addProject({name: 'Beard'});
    later();
    await device.addProject({name: 'Plant'});
    const takenAt = later();
    await device.addPhoto(beard, {
      takenAt,
      utcOffsetMin: clock.offsetAt(takenAt),
    });
    expect(await names()).toEqual(['Beard', 'Plant']);
    later();
    await device.addProject({name: 'Kitchen'});
    expect(await names()).toEqual(['Kitchen', 'Beard', 'Plant']);
  },
);
