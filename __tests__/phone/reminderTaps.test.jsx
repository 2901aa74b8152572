import {File, Paths} from 'expo-file-system';
import {launchImageLibraryAsync} from 'expo-image-picker';
import {act, screen} from 'expo-router/testing-library';

import {services} from '@/services/device';
import {deleteWithUndo} from '@/store/deletions';
import {changeSeries} from '@/store/journalStore';
import {useReminderStore} from '@/store/reminderStore';
import {storePhoto} from '@/tasks/photo/storePhoto';

import {pictureWith} from '../support/importFixtures';
import {present, respond, system} from '../support/libraries/notifications';
import {
  launch,
  ownPremium,
  press,
  settle,
  storeProject,
} from '../support/phoneApp';

jest.mock('expo-image-picker', () => ({
  ...jest.requireActual('expo-image-picker'),
  launchImageLibraryAsync: jest.fn(),
}));

const REMINDED = {photos: 2, reminderOn: true, reminderTime: '20:00'};
const soonest = () =>
  [...system.pending].sort(
    ([, a], [, b]) => a.trigger.timestamp - b.trigger.timestamp,
  )[0];

beforeEach(() => {
  jest.useFakeTimers({now: new Date(2026, 5, 10, 12)});
  useReminderStore.setState(useReminderStore.getInitialState());
  system.status = 'granted';
});

async function tap(response = present(soonest()[0])) {
  act(() => respond(response));
  await settle(1000);
}

async function twoProjects(first = REMINDED) {
  const front = await storeProject({name: 'Front', ...first});
  jest.advanceTimersByTime(1000);
  return [front, await storeProject({name: 'Side', ...REMINDED})];
}

test('a reminder for two opens the first camera', async () => {
  const [front] = await twoProjects();
  await launch();
  expect(soonest()[1].content.title).toBe('Front and Side');
  await tap();
  expect(screen).toHavePathname(`/project/${front}/camera`);
});

test('a reminder for two passes over one that has been shot since', async () => {
  const [front, side] = await twoProjects();
  await launch();
  const response = present(soonest()[0]);
  const shot = {
    projectId: front,
    width: 3,
    height: 4,
    dateSource: 'camera',
    lens: 'back',
  };
  const now = {
    takenAt: Date.now(),
    utcOffsetMin: services.clock.offsetAt(Date.now()),
  };
  await act(() =>
    changeSeries([front], s =>
      storePhoto(s, {...shot, ...now}, Uint8Array.of(9)),
    ),
  );
  await settle();
  expect(system.presented.size).toBe(1);
  await tap(response);
  expect(screen).toHavePathname(`/project/${side}/camera`);
});

test('a tap closes an open sheet, which does not come back', async () => {
  const [front, side] = await twoProjects({photos: 1});
  await launch(`/project/${front}`);
  await press('Project menu');
  const pin = () => screen.queryByRole('button', {name: 'Pin', hidden: true});
  expect(pin()).toBeOnTheScreen();
  await tap();
  expect(screen).toHavePathname(`/project/${side}/camera`);
  expect(pin()).toBeNull();
  expect(screen.getByRole('button', {name: 'Shutter'})).toBeOnTheScreen();
  await press('Back');
  await press('Back');
  expect(screen).toHavePathname(`/project/${front}`);
  expect(pin()).toBeNull();
});

test('a review that a tap interrupts stays with its own project', async () => {
  const [front, side] = await twoProjects({photos: 0});
  const pictures = [await pictureWith(), await pictureWith()];
  const left = [...pictures];
  launchImageLibraryAsync.mockImplementation(async () => {
    const file = new File(Paths.cache, `picked-${left.length}.jpg`);
    file.write(left.shift());
    return {
      canceled: false,
      assets: [{uri: file.uri, type: 'image', fileName: null}],
    };
  });
  const imported = async id => {
    const photos = await services.db.photos.series(id);
    const own = photos.filter(photo => photo.lens === 'import');
    return Promise.all(
      own.map(async photo => [...(await services.files.read(photo.fileUri))]),
    );
  };

  await launch(`/project/${front}`);
  await press('Import');
  await screen.findByRole('button', {name: 'Add photos'});
  await tap();
  await press('Back');
  expect(screen).toHavePathname(`/project/${side}`);
  await press('Import');
  await press('Add photos');
  await settle(1000);
  expect(screen).toHavePathname(`/project/${side}`);
  expect(await imported(side)).toEqual([[...pictures[1]]]);
  expect(await imported(front)).toEqual([]);

  await press('Back');
  await press('Add photos');
  await settle(1000);
  expect(await imported(front)).toEqual([[...pictures[0]]]);
});

test('a test reminder is set like a real one, and its tap keeps the editor', async () => {
  const id = await storeProject(REMINDED);
  await launch(`/project/${id}/edit`);
  system.failure = 'Too many alarms';
  await press('Send a test reminder');
  expect(screen.getByRole('alert')).toBeOnTheScreen();
  system.failure = null;
  await press('Send a test reminder');
  expect(screen.getByText(/^It comes in a few seconds/)).toBeOnTheScreen();
  const [, {content, trigger}] = soonest();
  expect(content.title).toBe('Test reminder');
  expect(trigger.channelId).toBe('reminders');
  expect(trigger.timestamp - Date.now()).toBeLessThan(10_000);
  await tap();
  expect(screen).toHavePathname(`/project/${id}/edit`);
});

test('an open summary follows a deletion', async () => {
  ownPremium();
  const id = await storeProject({photos: 12});
  await launch('/summary');
  expect(
    await screen.findByText('3 of 3 due photos taken, on schedule'),
  ).toBeOnTheScreen();
  const [, second] = await services.db.photos.series(id);
  await act(() => deleteWithUndo(id, [second.id]));
  expect(
    await screen.findByText('2 of 3 due photos taken, off schedule'),
  ).toBeOnTheScreen();
});
