import {isRunningInExpoGo} from 'expo';
import {AndroidImportance} from 'expo-notifications';
import {router} from 'expo-router';
import {act, fireEvent, screen} from 'expo-router/testing-library';
import {Linking, Platform} from 'react-native';

import {services} from '@/services/device';
import {changeJournal} from '@/store/journalStore';
import {changePreferences} from '@/store/preferencesStore';
import {useReminderStore} from '@/store/reminderStore';
import {useToastStore} from '@/store/toastStore';
import {deleteProject} from '@/tasks/project/projects';
import {syncReminders} from '@/tasks/reminders/syncReminders';

import {store} from '../support/libraries/iap';
import {
  importWarnings,
  present,
  respond,
  system,
} from '../support/libraries/notifications';
import {
  launch,
  ownPremium,
  press,
  setAppState,
  settle,
  storeProject,
} from '../support/phoneApp';

const android = Platform.OS === 'android';
const requests = () => [...system.pending.values()];
const idOf = kind => [...system.pending.keys()].find(id => id.startsWith(kind));

beforeEach(() => {
  jest.useFakeTimers({now: new Date(2026, 5, 10, 12)});
  useReminderStore.setState(useReminderStore.getInitialState());
  useToastStore.setState({toasts: []});
});

function remindedProject() {
  system.status = 'granted';
  return storeProject({photos: 2, reminderOn: true, reminderTime: '20:00'});
}

async function tap(kind) {
  act(() => respond(present(idOf(kind))));
  await settle();
}

async function keepShot() {
  await press('Camera');
  fireEvent(screen.getByTestId('camera-view'), 'cameraReady');
  await press('Shutter');
  await press('Keep');
}

test('the switch asks, and saving sets date triggers with no push token', async () => {
  const id = await storeProject({photos: 2, reminderTime: '20:00'});
  await launch(`/project/${id}/edit`);
  expect(system.calls).toEqual([]);
  await press('Reminders', 'switch');
  expect(system.calls.slice(0, 2)).toEqual(
    android ? ['channel', 'ask'] : ['ask'],
  );
  expect(screen.getByText(/^Next reminder today at/)).toBeOnTheScreen();
  await press('Save');

  const when = new Date(2026, 5, 10, 20).getTime();
  expect(requests()).toHaveLength(60);
  expect(requests()[0]).toEqual({
    content: {
      title: 'Beard',
      body: 'Time for the Day 3 photo.',
      sound: true,
      data: {when, kind: 'photo', subject: id},
    },
    trigger: {type: 'date', timestamp: when, channelId: 'reminders'},
  });
  system.calls.length = 0;
  await setAppState('active');
  expect(system.calls.filter(call => call !== 'channel')).toEqual([]);
});

test('a refusal links to settings, and the reminder is saved as off', async () => {
  system.answer = 'denied';
  Linking.openSettings = jest.fn(async () => {});
  const id = await storeProject();
  await launch(`/project/${id}/edit`);
  await press('Reminders', 'switch');
  expect(screen.getByText(/so reminders stay off/)).toBeOnTheScreen();
  await press('Open settings');
  expect(Linking.openSettings).toHaveBeenCalled();
  await press('Save');
  expect((await services.db.projects.get(id)).reminderOn).toBe(false);
  expect(requests()).toEqual([]);
});

test('permission that is missing after a restore, or withdrawn, shows on the project', async () => {
  const id = await storeProject({photos: 1, reminderOn: true});
  await launch(`/project/${id}`);
  await press('Allow notifications');
  expect(screen.queryByText(/cannot reach you/)).toBeNull();
  expect(requests()).toHaveLength(60);

  if (android)
    system.channels.get('reminders').importance = AndroidImportance.NONE;
  else system.status = 'denied';
  await setAppState('active');
  expect(screen.getByText(/cannot reach you/)).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Open settings'})).toBeOnTheScreen();
});

test("keeping a photo cancels that day's reminder", async () => {
  await launch(`/project/${await remindedProject()}`);
  await keepShot();
  expect(Math.min(...requests().map(each => each.trigger.timestamp))).toBe(
    new Date(2026, 5, 11, 20).getTime(),
  );
});

test('a failure to schedule keeps the photo, is shown, and can be retried', async () => {
  const id = await remindedProject();
  await launch(`/project/${id}`);
  system.failure = 'Too many alarms';
  await keepShot();
  expect(await services.db.photos.series(id)).toHaveLength(3);
  expect(screen.getByText(/Your photos are safe/)).toBeOnTheScreen();
  expect(screen.getByText(/may not come/)).toBeOnTheScreen();
  expect(await services.log.text()).toMatch(/Too many alarms/);
  system.failure = null;
  await press('Try again');
  expect(screen.queryByText(/may not come/)).toBeNull();
  expect(requests()).toHaveLength(60);
});

test('a launch sets every reminder anew, since a force stop drops alarms', async () => {
  await remindedProject();
  await syncReminders(services);
  system.calls.length = 0;
  await launch();
  expect(system.calls.filter(call => call === 'schedule')).toHaveLength(60);
});

test.each(['a cold start', 'Home', 'the project', 'the camera'])(
  'a tap from %s opens the camera, with the project and Home behind it',
  async from => {
    const id = await remindedProject();
    await syncReminders(services);
    if (from === 'a cold start') {
      const response = present(idOf('photo'));
      respond(response);
      await launch();
      act(() => respond(response));
    } else {
      await launch(from === 'Home' ? '/' : `/project/${id}`);
      if (from === 'the camera') await press('Camera');
      await tap('photo');
    }
    await settle();
    expect(screen).toHavePathname(`/project/${id}/camera`);
    expect(system.lastResponse).toBeNull();
    await press('Back');
    expect(screen).toHavePathname(`/project/${id}`);
    await press('Back');
    expect(screen).toHavePathname('/');
  },
);

test('a tap for a project that is gone opens Home', async () => {
  const id = await remindedProject();
  await launch('/settings');
  const response = present(idOf('photo'));
  await act(() => changeJournal(device => deleteProject(device, id)));
  await settle();
  expect(system.pending.size + system.presented.size).toBe(0);
  act(() => respond(response));
  await settle();
  expect(screen).toHavePathname('/');
});

test('the lock, the summary and the backup reminder follow Settings and Premium', async () => {
  ownPremium();
  await remindedProject();
  await launch();
  await act(() => changePreferences({summaryOn: true, backupReminderDays: 7}));
  await settle();
  const navigate = jest.spyOn(router, 'navigate').mockImplementation(() => {});
  await tap('summary');
  await tap('backup');
  expect(navigate.mock.calls).toEqual([
    ['/summary?month=2026-06'],
    ['/settings/backup'],
  ]);
  navigate.mockRestore();

  store.owned.length = 0;
  await setAppState('active');
  expect(idOf('summary') ?? idOf('backup')).toBeUndefined();
  await act(() => changePreferences({appLock: true}));
  await settle();
  expect(requests()).toHaveLength(60);
  expect(JSON.stringify(requests())).not.toContain('Beard');
});

test('Expo Go can import the notifier, and no push token is asked for', async () => {
  expect(isRunningInExpoGo()).toBe(true);
  expect(importWarnings).toEqual([expect.stringContaining('Expo Go')]);
  expect(await services.notifier.requestPermission()).toBe('granted');
  expect(system.calls).not.toContain('push token');
});
