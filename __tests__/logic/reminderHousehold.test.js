// Simulated years of whole journals. reminderYear.test.js has one project's.
import {DAY_MS} from '@/constants/limits';
import {KEEP_GOING} from '@/constants/reminders';
import {createLocalNotifier} from '@/services/memory/localNotifier';
import {syncReminders} from '@/tasks/reminders/syncReminders';
import {changeSettings} from '@/tasks/settings/storedValues';

import {createTestDevice} from '../support/testDevice';
import {wallText, wallTime, zonedClock} from '../support/zonedClock';

const plus = (date, days) =>
  new Date(Date.parse(date) + days * DAY_MS).toISOString().slice(0, 10);
const datesFrom = (date, length) =>
  Array.from({length}, (_, i) => plus(date, i));
const projectsIn = ({payload: {subject, others = []}}) => [subject, ...others];

async function household(zone, start) {
  const place = {zone};
  const clock = zonedClock(place);
  const notifier = createLocalNotifier();
  const got = [];
  const goTo = text => {
    place.now = clock.instantOf(wallTime(text));
    const came = notifier.deliver(place.now);
    got.push(...came);
    return came;
  };
  goTo(start);
  await notifier.requestPermission();
  const device = await createTestDevice({clock, notifier});
  const renewPremium = () => {
    device.now = place.now;
    return device.setPremium(true);
  };
  await renewPremium();
  const open = () => renewPremium().then(() => syncReminders(device.services));
  return {
    device,
    notifier,
    got,
    goTo,
    open,
    now: clock.now,
    times: () => got.map(({when}) => wallText(when, zone)),
    add(draft) {
      place.now += 1;
      return device.addProject({reminderOn: true, ...draft});
    },
    shoot(id, daysAhead = 0) {
      const takenAt = place.now + daysAhead * DAY_MS;
      return device.addPhoto(id, {
        takenAt,
        utcOffsetMin: clock.offsetAt(takenAt),
      });
    },
    async openDaily(from, days) {
      for (const date of datesFrom(from, days)) {
        goTo(`${date} 21:00`);
        await open();
      }
    },
  };
}

describe.each(['America/Los_Angeles', 'Pacific/Auckland'])('%s', zone => {
  test('an overdue backup reminder comes that evening, then each period', async () => {
    const home = await household(zone, '2027-02-08 12:00');
    const {services} = home.device;
    await home.add({reminderOn: false});
    await changeSettings(services, {lastBackupAt: home.now()});
    home.goTo('2027-03-11 12:00');
    await changeSettings(services, {backupReminderDays: 30});
    await home.open();
    await home.openDaily('2027-03-11', 61);
    expect(home.times()).toEqual(
      ['03-11', '04-09', '05-09'].map(day => `2027-${day} 18:00`),
    );
    expect(home.got[0].payload.body).toBe('Your last backup was 31 days ago.');
  });

  test.each([
    ['08:00', ['02-14', '02-15']],
    ['12:00', ['02-15', '02-16']],
  ])(
    'a monthly project nine days overdue, turned on at %s, is reminded at once and not nagged',
    async (time, firstTwo) => {
      const home = await household(zone, '2027-01-05 20:00');
      const id = await home.add({frequency: 'monthly', reminderOn: false});
      await home.shoot(id);
      await home.open();
      home.goTo(`2027-02-14 ${time}`);
      await home.device.services.db.projects.update(id, {reminderOn: true});
      await home.open();
      await home.openDaily('2027-02-14', 320);
      const fifths = datesFrom('2027-03-01', 300).filter(d =>
        d.endsWith('-05'),
      );
      expect(home.times()).toEqual(
        [...firstTwo.map(day => `2027-${day}`), ...fifths].map(
          d => `${d} 09:00`,
        ),
      );
    },
  );

  test('permission that comes late, as after a restore, catches up too', async () => {
    const home = await household(zone, '2027-01-05 20:00');
    home.notifier.state.permission = 'askable';
    await home.shoot(await home.add({frequency: 'monthly'}));
    await home.open();
    home.goTo('2027-02-14 08:00');
    await home.notifier.requestPermission();
    await home.open();
    home.goTo('2027-02-14 10:00');
    expect(home.times()).toEqual(['2027-02-14 09:00']);
  });

  test('a photo dated 400 days ahead silences nothing', async () => {
    const home = await household(zone, '2027-01-01 20:00');
    const id = await home.add();
    await home.shoot(id);
    await home.shoot(id, 400);
    await home.open();
    const year = datesFrom('2027-01-02', 365);
    const shotEarly = (_, index) => index % 10 === 0;
    for (const [index, date] of year.entries()) {
      home.goTo(`${date} ${shotEarly(date, index) ? '08:00' : '20:00'}`);
      await home.shoot(id);
      await home.open();
    }
    expect(home.times()).toEqual(
      year.filter((...at) => !shotEarly(...at)).map(date => `${date} 09:00`),
    );
  });

  test('front, side and back are one reminder, without what is already shot', async () => {
    const home = await household(zone, '2027-01-01 20:00');
    const ids = [];
    for (const name of ['Front', 'Side', 'Back']) {
      ids.push(await home.add({name, frequency: 'weekly'}));
    }
    const [front, ...rest] = ids;
    for (let week = 0; week < 52; week++) {
      const date = plus('2027-01-01', week * 7);
      const frontEarly = week % 4 === 3;
      if (frontEarly) {
        home.goTo(`${date} 08:00`);
        await home.shoot(front);
        await home.open();
      }
      const came = home.goTo(`${date} 20:01`);
      if (week > 0) {
        expect(
          came.map(each => [each.payload.title, projectsIn(each)]),
        ).toEqual([
          frontEarly ? ['Side and Back', rest] : ['Front, Side and Back', ids],
        ]);
      }
      for (const id of frontEarly ? rest : ids) await home.shoot(id);
      await home.open();
    }
  });

  test('with 70 times of day, one who opens the app only when asked misses none', async () => {
    const home = await household(zone, '2027-01-01 20:00');
    const expected = [];
    for (let i = 0; i < 80; i++) {
      const minute = i % 70;
      const reminderTime = `${10 + (minute % 7)}:${10 + Math.floor(minute / 7)}`;
      const id = await home.add({frequency: 'monthly', reminderTime});
      await home.shoot(id);
      const firsts = datesFrom('2027-02-01', 334).filter(d =>
        d.endsWith('-01'),
      );
      for (const date of ['2027-02-02', ...firsts]) {
        expected.push(`${date} ${reminderTime} ${id}`);
      }
    }
    await home.open();
    for (;;) {
      const pending = await home.notifier.pending();
      expect(pending).toHaveLength(60);
      const asks = pending.find(each => each.payload.body.endsWith(KEEP_GOING));
      const at = wallText(asks.when, zone);
      if (at >= '2028') break;
      home.goTo(at);
      await home.open();
    }
    home.goTo('2027-12-31 23:00');
    const got = home.got.flatMap(each =>
      projectsIn(each).map(id => `${wallText(each.when, zone)} ${id}`),
    );
    expect(got.sort()).toEqual(expected.sort());
  });
});
