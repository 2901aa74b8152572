import fc from 'fast-check';

import {DEFAULT_DRAFT, DEFAULT_SETTINGS} from '@/constants/defaults';
import {DAY_MS} from '@/constants/limits';
import {KEEP_GOING} from '@/constants/reminders';
import {epochDayOf} from '@/rules/photo/days';
import {addPeriods} from '@/rules/project/due';
import {planReminders} from '@/rules/reminders/reminderPlan';
import {nextReminderText} from '@/rules/reminders/reminderText';
import {
  localDay,
  momentOf,
  photoCadence,
  reminderSlots,
} from '@/rules/reminders/reminderTimes';

import {START} from '../support/testDevice';
import {wallText, zonedClock} from '../support/zonedClock';

const momentIn = (zone, now = START) => momentOf(zonedClock({zone, now}));

function projectOf({daysAgo = 0, ...fields} = {}, index = 0) {
  const photo =
    daysAgo === null
      ? null
      : {takenAt: START - daysAgo * DAY_MS, utcOffsetMin: 0};
  return {
    ...DEFAULT_DRAFT,
    id: `p${index}`,
    name: `Secret ${index}`,
    status: 'active',
    reminderOn: true,
    createdAt: START - 10 * DAY_MS,
    first: photo,
    latest: photo,
    latestPast: photo,
    ...fields,
  };
}

const plan = (projects, settings, extras = true, moment = momentIn('UTC')) =>
  planReminders({
    projects,
    settings: {...DEFAULT_SETTINGS, ...settings},
    extras,
    armed: {},
    moment,
  });

const projectsIn = ({payload: {subject, others = []}}) => [subject, ...others];

const journals = (count, overrides) =>
  fc.record({
    projects: fc
      .array(
        fc.record({
          frequency: fc.constantFrom(
            'daily',
            'everyNDays',
            'weekly',
            'monthly',
          ),
          frequencyDays: fc.integer({min: 2, max: 30}),
          reminderTime: fc.constantFrom('00:00', '02:30', '12:00', '23:59'),
          daysAgo: fc.option(fc.oneof(fc.nat(3), fc.nat(2000))),
          ...overrides,
        }),
        {...count, size: 'max'},
      )
      .map(all => all.map(projectOf)),
    settings: fc.record({
      appLock: fc.boolean(),
      summaryOn: fc.boolean(),
      backupReminderDays: fc.constantFrom(null, 7, 14, 30),
      lastBackupAt: fc.constantFrom(null, START),
    }),
    extras: fc.boolean(),
    armed: fc.constant({}),
    moment: fc
      .tuple(
        fc.constantFrom(
          'America/New_York',
          'Europe/Berlin',
          'Australia/Lord_Howe',
          'Asia/Kolkata',
        ),
        fc.oneof(fc.nat(48), fc.nat(9000)),
      )
      .map(([zone, hours]) => momentIn(zone, START + hours * 3_600_000)),
  });

const always = (arbitrary, check) =>
  fc.assert(
    fc.property(arbitrary, inputs => void check(planReminders(inputs), inputs)),
    {seed: 7, numRuns: 150},
  );

test('no plan holds the past, a finished project, a period already shot, or over 60', () => {
  const mixed = journals(
    {maxLength: 120},
    {
      status: fc.constantFrom('active', 'active', 'active', 'memory'),
      reminderOn: fc.constantFrom(true, true, true, false),
    },
  );
  always(mixed, (reminders, {projects, settings, extras, moment}) => {
    expect(reminders.length).toBeLessThanOrEqual(60);
    expect(new Set(reminders.map(each => each.id)).size).toBe(reminders.length);
    const wrong = reminders.filter(({when, payload}) => {
      if (when <= moment.now) return true;
      if (payload.kind !== 'photo') return !extras;
      if (payload.title.includes('Secret') === settings.appLock) return true;
      const named = new Set(projectsIn({payload}));
      return projects.some(
        project =>
          named.has(project.id) &&
          (project.status !== 'active' ||
            !project.reminderOn ||
            (project.latest &&
              localDay(when, moment) <
                addPeriods(epochDayOf(project.latest), project))),
      );
    });
    expect(wrong).toEqual([]);
    expect(reminders.some(each => each.payload.kind === 'summary')).toBe(
      extras && settings.summaryOn,
    );
  });
});

test('30 projects each have their next, and a warning comes before any is left out', () => {
  always(journals({minLength: 30, maxLength: 30}), (reminders, inputs) => {
    const warnings = reminders.filter(each =>
      each.payload.body.endsWith(KEEP_GOING),
    );
    expect(warnings.at(-1)).toBe(reminders.at(-1));
    expect(warnings.length).toBeLessThanOrEqual(2);
    for (const project of inputs.projects) {
      const own = reminders
        .filter(each => projectsIn(each).includes(project.id))
        .filter(({when}, index) => index === 0 || when <= warnings[0].when);
      const slots = reminderSlots(
        photoCadence(project, inputs.moment),
        {},
        inputs.moment,
      );
      expect(own.length).toBeGreaterThan(0);
      expect(own.map(each => each.when)).toEqual(
        own.map(() => slots.next().value.when),
      );
      expect(slots.next().value.when).toBeGreaterThanOrEqual(warnings[0].when);
    }
  });
});

const firstOf = (reminders, kind, count) =>
  reminders
    .filter(({payload}) => payload.kind === kind)
    .slice(0, count)
    .map(({when, payload}) =>
      `${wallText(when, 'UTC')} ${payload.subject}`.trim(),
    );

test('the summary comes on the 1st, for the month that ended', () => {
  const december = momentIn('UTC', Date.parse('2026-12-01T09:00Z'));
  expect(
    firstOf(plan([], {summaryOn: true}, true, december), 'summary', 2),
  ).toEqual(['2026-12-01 10:00 2026-11', '2027-01-01 10:00 2026-12']);
});

test('the backup reminder counts from the last backup, else the oldest project, and repeats', () => {
  const projects = [projectOf({createdAt: START}), projectOf({}, 1)];
  const backups = lastBackupAt =>
    firstOf(plan(projects, {backupReminderDays: 7, lastBackupAt}), 'backup', 2);
  expect(backups(null)).toEqual(['2026-06-01 18:00', '2026-06-05 18:00']);
  expect(backups(START + 400 * DAY_MS)).toEqual([
    '2026-06-01 18:00',
    '2026-06-08 18:00',
  ]);
  expect(backups(START)).toEqual(['2026-06-08 18:00', '2026-06-15 18:00']);
  expect(plan([], {backupReminderDays: 7})).toEqual([]);
});

test.each([
  [2, 'Secret 0 and Secret 1'],
  [3, 'Secret 0, Secret 1 and Secret 2'],
  [5, 'Secret 0, Secret 1 and 3 more'],
])('%i projects at one minute are one notification, "%s"', (count, title) => {
  const projects = Array.from({length: count}, (_, i) => projectOf({}, i));
  const [first, second] = plan([...projects].reverse());
  expect(first.payload).toMatchObject({
    title,
    body: `Time for ${count} photos.`,
  });
  expect(projectsIn(first)).toEqual(projects.map(({id}) => id));
  expect(second.when - first.when).toBe(DAY_MS);
});

test.each([
  [{reminderTime: '20:00'}, undefined, /today at (20|8):00/],
  [{frequency: 'weekly'}, undefined, /tomorrow at 0?9:00/],
  [{frequency: 'weekly'}, projectOf(), /on Mon.*8.* at 0?9:00/],
  [{frequency: 'monthly'}, projectOf({daysAgo: 40}), /tomorrow at 0?9:00/],
  [{}, projectOf({status: 'memory'}), /Memories/],
  [{frequency: 'none'}, undefined, /Choose how often/],
  [{frequency: 'everyNDays', frequencyDays: 0}, undefined, /Enter the days/],
  [{reminderTime: ''}, undefined, /Choose a time/],
])('the editor words %j', (changes, project, words) => {
  const draft = {...DEFAULT_DRAFT, reminderOn: true, ...changes};
  expect(nextReminderText(draft, project, momentIn('UTC'))).toMatch(words);
});
