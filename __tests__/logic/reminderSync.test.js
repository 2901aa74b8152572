import {DAY_MS, MINUTE_MS} from '@/constants/limits';
import {createLocalNotifier} from '@/services/memory/localNotifier';
import {deleteProject, setProjectStatus} from '@/tasks/project/projects';
import {syncReminders} from '@/tasks/reminders/syncReminders';
import {sendTestReminder} from '@/tasks/reminders/testReminder';
import {changeSettings} from '@/tasks/settings/storedValues';

import {createTestDevice, START} from '../support/testDevice';

const TONIGHT = START + 8 * 60 * MINUTE_MS;
let device, notifier, beard, fern;

const sync = () => syncReminders(device.services);
const subjects = async () => [
  ...new Set((await notifier.pending()).map(each => each.payload.subject)),
];

beforeEach(async () => {
  notifier = createLocalNotifier();
  await notifier.requestPermission();
  device = await createTestDevice({notifier});
  beard = await device.addProject({reminderOn: true, reminderTime: '20:00'});
  fern = await device.addProject({name: 'Fern', reminderOn: true});
  await device.addPhoto(beard, {daysAgo: 1});
});

test('a second run changes nothing', async () => {
  await sync();
  const calls = ['schedule', 'cancel'].map(name => jest.spyOn(notifier, name));
  await sync();
  calls.forEach(call => expect(call).not.toHaveBeenCalled());
  expect(await subjects()).toEqual([beard, fern]);
});

test('overlapping runs leave no strays and never pass 60', async () => {
  const {schedule} = notifier;
  let most = 0;
  const midway = new Promise(resolve => {
    notifier.schedule = async (...args) => {
      resolve();
      await new Promise(setImmediate);
      await schedule(...args);
      most = Math.max(most, (await notifier.pending()).length);
    };
  });
  const first = sync();
  await midway;
  await deleteProject(device.services, beard);
  await Promise.all([first, sync(), sync()]);
  expect(await subjects()).toEqual([fern]);
  expect(most).toBe(60);
});

test('one refusal is reported, spares the rest, and heals on the next run', async () => {
  jest.spyOn(notifier, 'schedule').mockRejectedValueOnce(new Error('No room'));
  await expect(sync()).rejects.toThrow('No room');
  expect(await notifier.pending()).toHaveLength(59);
  await sync();
  expect(await notifier.pending()).toHaveLength(60);
});

test('a journal that cannot be read cancels nothing', async () => {
  await sync();
  await device.services.db.close();
  await expect(sync()).rejects.toThrow();
  expect(await notifier.pending()).toHaveLength(60);
});

test('without permission, stale reminders go and true ones wait for its return', async () => {
  await sync();
  notifier.state.permission = 'denied';
  await setProjectStatus(device.services, fern, 'memory');
  await sync();
  expect(await subjects()).toEqual([beard]);
});

test('a reminder that the system is late with survives, until the photo is taken', async () => {
  await sync();
  device.now = TONIGHT + 5 * MINUTE_MS;
  await sync();
  expect((await notifier.pending())[0].when).toBe(TONIGHT);
  await device.addPhoto(beard);
  await sync();
  expect(notifier.deliver(device.now)).toEqual([]);
});

test('one on show is taken down by its photo, or by the lock', async () => {
  await sync();
  notifier.deliver((device.now += DAY_MS));
  await device.addPhoto(beard);
  await sync();
  expect(await notifier.delivered()).toMatchObject([
    {payload: {title: 'Fern'}},
  ]);
  await changeSettings(device.services, {appLock: true});
  await sync();
  expect(await notifier.delivered()).toEqual([]);
});

test('a test reminder outlasts a new plan, and is cleared away later', async () => {
  await sendTestReminder(device.services);
  await sendTestReminder(device.services);
  await sync();
  expect(notifier.deliver((device.now += 5000))).toMatchObject([
    {payload: {title: 'Test reminder'}},
  ]);
  await sync();
  expect(await notifier.delivered()).toHaveLength(1);
  device.now += 120 * MINUTE_MS;
  await sync();
  expect(await notifier.delivered()).toEqual([]);
});

test.each(['{"armed":{"', '{"armed":null}'])(
  'reminders go on when what was kept of them reads %s',
  async stored => {
    device.values.set('remindersArmed', stored);
    await sync();
    expect(await subjects()).toEqual([beard, fern]);
  },
);
