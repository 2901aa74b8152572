import {DAY_MS} from '@/constants/limits';
import {tallyText} from '@/rules/summary/schedule';
import {summariseMonth} from '@/tasks/summary/monthlySummary';

import {createTestDevice, START} from '../support/testDevice';
import {wallTime, zonedClock} from '../support/zonedClock';

const january = (from, to) =>
  Array.from(
    {length: to - from + 1},
    (_, i) => `01-${String(from + i).padStart(2, '0')}`,
  );

/** A project made on one day of 2026, with a late-evening photo on each of `days`. */
async function summary(zone, {made = '01-01', days, month = '01', ...fields}) {
  const place = {zone};
  const clock = zonedClock(place);
  const evening = day => clock.instantOf(wallTime(`2026-${day} 23:30`));
  place.now = evening(made);
  const device = await createTestDevice({clock});
  const id = await device.addProject();
  for (const takenAt of days.map(evening)) {
    await device.addPhoto(id, {takenAt, utcOffsetMin: clock.offsetAt(takenAt)});
  }
  await device.services.db.projects.update(id, fields);
  place.now = START;
  return summariseMonth(
    device.services,
    Date.parse(`2026-${month}-01`) / DAY_MS,
  );
}

const daily = {frequency: 'daily'};
const weekly = {frequency: 'weekly'};
const monthly = {frequency: 'monthly'};
const thirty = {frequency: 'everyNDays', frequencyDays: 30};

describe.each(['America/New_York', 'Asia/Tokyo'])('%s', zone => {
  test.each([
    ['one photo on the 30th', '1 of 31', false, {...daily, days: ['01-30']}],
    ['the last two missed', '29 of 31', true, {...daily, days: january(1, 29)}],
    [
      'just over four in five',
      '25 of 31',
      true,
      {...daily, days: january(7, 31)},
    ],
    ['just under', '24 of 31', false, {...daily, days: january(8, 31)}],
    [
      'exactly four in five',
      '4 of 5',
      true,
      {...daily, made: '01-27', days: january(27, 30)},
    ],
    [
      'a burst on one day',
      '1 of 31',
      false,
      {...daily, days: Array(31).fill('01-09')},
    ],
    ['no photo at all', '0 of 31', false, {...daily, days: []}],
    [
      'imported later',
      '12 of 12',
      true,
      {...daily, made: '03-01', days: january(20, 31)},
    ],
    [
      'weekly, a day late each time',
      '4 of 4',
      true,
      {...weekly, days: ['01-05', '01-13', '01-21', '01-29']},
    ],
    [
      'weekly, with a gap',
      '2 of 4',
      false,
      {...weekly, days: ['01-01', '01-31']},
    ],
    [
      'monthly',
      '1 of 1',
      true,
      {...monthly, month: '02', days: ['01-31', '02-28']},
    ],
    [
      'monthly, missed',
      '0 of 1',
      false,
      {...monthly, month: '02', days: ['01-31', '03-01']},
    ],
    [
      'stepping over February',
      'No photo was due',
      true,
      {...thirty, month: '02', days: ['01-30', '03-01']},
    ],
  ])('%s: %s', async (_, count, onSchedule, project) => {
    const [{tally}] = await summary(zone, project);
    expect(tallyText(tally)).toMatch(new RegExp(`^${count}\\b`));
    expect(tally.onSchedule).toBe(onSchedule);
  });
});

test.each([
  ['begun after the month', {...daily, made: '02-03', days: ['02-03']}],
  ['with no frequency', {frequency: 'none', days: ['01-03']}],
  ['in Memories, and added to', {status: 'memory', days: ['01-03']}],
])('a project %s is listed, and not judged', async (_, project) => {
  expect(await summary('UTC', project)).toMatchObject([{tally: null}]);
});

test('a Memory with nothing new is left out', async () => {
  expect(
    await summary('UTC', {status: 'memory', month: '02', days: ['01-03']}),
  ).toEqual([]);
});
