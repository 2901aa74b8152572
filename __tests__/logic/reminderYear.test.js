import {execFileSync} from 'node:child_process';

import {DAY_MS} from '@/constants/limits';
import {KEEP_GOING} from '@/constants/reminders';
import {createLocalNotifier} from '@/services/memory/localNotifier';
import {syncReminders} from '@/tasks/reminders/syncReminders';

import {createTestDevice} from '../support/testDevice';
import {wallText, wallTime, zonedClock} from '../support/zonedClock';

// Each zone's time falls inside its 2028 clock change, where it has one.
const ZONES = [
  ['America/New_York', '02:30', '2028-03-12', '2028-03-12T07:30Z', '03:30'],
  ['Europe/Berlin', '02:30', '2028-03-26', '2028-03-26T01:30Z', '03:30'],
  ['Australia/Lord_Howe', '02:15', '2028-10-01', '2028-09-30T15:45Z', '02:45'],
  ['Asia/Kolkata', '02:30', '2028-03-12', '2028-03-11T21:00Z', '02:30'],
];
const RHYTHMS = [
  ['daily', 1],
  ['everyNDays', 3],
  ['weekly', 7],
  ['monthly', null],
];
const FIRST = '2027-12-31';
const plus = (date, days) =>
  new Date(Date.parse(date) + days * DAY_MS).toISOString().slice(0, 10);
const YEAR = Array.from({length: 366}, (_, i) => plus(FIRST, i + 1));

/** Walks the calendar, so that it shares no arithmetic with the planner. */
function periodsAfter(date, days) {
  return YEAR.filter(each => each > date).filter((each, i) => {
    if (days) return (i + 1) % days === 0;
    if (each.slice(0, 7) === date.slice(0, 7)) return false;
    const endsMonth = plus(each, 1).endsWith('-01');
    const [day, wanted] = [each.slice(8), date.slice(8)];
    return day === wanted || (endsMonth && day < wanted);
  });
}

function remindersAfter(date, days) {
  const [due, ...later] = periodsAfter(date, days);
  return due ? [...new Set([due, plus(due, 1), ...later])] : [];
}

async function keeper(zone, draft, firstDay = FIRST) {
  const place = {zone};
  const clock = zonedClock(place);
  const notifier = createLocalNotifier();
  const got = [];
  const goTo = text => {
    place.now = clock.instantOf(wallTime(text));
    got.push(...notifier.deliver(place.now));
  };
  goTo(`${firstDay} 20:00`);
  await notifier.requestPermission();
  const device = await createTestDevice({clock, notifier});
  const id = await device.addProject({reminderOn: true, ...draft});
  const open = () => syncReminders(device.services);
  const shoot = async () => {
    const utcOffsetMin = clock.offsetAt(place.now);
    await device.addPhoto(id, {takenAt: place.now, utcOffsetMin});
    await open();
  };
  await shoot();
  const times = () => got.map(({when}) => wallText(when, place.zone));
  return {place, notifier, got, goTo, open, shoot, times};
}

describe.each(ZONES)('%s', (zone, reminderTime, gapDay, gapInstant, shown) => {
  const at = date => `${date} ${date === gapDay ? shown : reminderTime}`;

  describe.each(RHYTHMS)('%s', (frequency, days) => {
    const start = () =>
      keeper(zone, {frequency, frequencyDays: days, reminderTime});

    test.each([
      ['punctual', 0],
      ['late', 3],
    ])('a year of a %s user', async (_, daysLate) => {
      const user = await start();
      const expected = [];
      let coming = remindersAfter(FIRST, days);
      for (const date of YEAR) {
        if (coming.includes(date)) expected.push(at(date));
        user.goTo(`${date} 20:00`);
        if (!coming[0] || date !== plus(coming[0], daysLate)) continue;
        await user.shoot();
        coming = remindersAfter(date, days);
      }
      expect(expected.length).toBeGreaterThan(11);
      expect(user.times()).toEqual(expected);
    });

    test('a user who shoots before the reminder never gets one', async () => {
      const user = await start();
      for (let date = FIRST; ([date] = periodsAfter(date, days)), date;) {
        user.goTo(`${date} 00:30`);
        await user.shoot();
      }
      expect(user.got).toEqual([]);
    });

    test('an absent user who opens the app only when asked misses none', async () => {
      const user = await start();
      for (const date of YEAR) {
        user.goTo(`${date} 20:00`);
        const {body} = user.got.at(-1)?.payload ?? {};
        if (body?.endsWith(KEEP_GOING)) await user.open();
      }
      expect(user.times()).toEqual(remindersAfter(FIRST, days).map(at));
    });
  });

  test('with no frequency, a year brings nothing', async () => {
    const user = await keeper(zone, {frequency: 'none', reminderTime});
    user.goTo('2028-12-31 20:00');
    expect(user.got).toEqual([]);
  });

  test("a time inside the clock change comes just after it, as the device's Date has it", async () => {
    const user = await keeper(zone, {reminderTime}, plus(gapDay, -1));
    const [{when}] = await user.notifier.pending();
    expect(when).toBe(Date.parse(gapInstant));
    const script = `new Date('${gapDay}T${reminderTime}').getTime()`;
    const env = {TZ: zone};
    expect(Number(execFileSync(process.execPath, ['-p', script], {env}))).toBe(
      when,
    );
  });
});

test('a series on the 31st meets the leap day and returns to the 31st', async () => {
  const user = await keeper(
    'Europe/Berlin',
    {frequency: 'monthly'},
    '2028-01-31',
  );
  user.goTo('2028-05-01 12:00');
  expect(user.times()).toEqual(
    ['02-29', '03-01', '03-31', '04-30'].map(day => `2028-${day} 09:00`),
  );
  expect(user.got[0].payload).toMatchObject({
    title: 'Beard',
    body: 'Time for the Day 30 photo.',
  });
});

test('after a move, the next return puts reminders on the new clock', async () => {
  const user = await keeper('America/New_York', {frequency: 'weekly'});
  const next = async () => (await user.notifier.pending())[0].when;
  expect(await next()).toBe(Date.parse('2028-01-07T14:00Z'));
  user.place.zone = 'Asia/Kolkata';
  user.goTo('2028-01-03 12:00');
  await user.open();
  expect(await next()).toBe(Date.parse('2028-01-07T03:30Z'));
  expect(await user.notifier.pending()).toHaveLength(60);
});
