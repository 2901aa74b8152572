import {DAY_MS} from '@/constants/limits';
import {addMonths, dayNumber, weekNumber} from '@/rules/photo/days';
import {dueState} from '@/rules/project/due';
import {
  deletePhotos,
  purgePhotos,
  undoDeletes,
} from '@/tasks/photo/deletePhoto';
import {redatePhoto} from '@/tasks/photo/editPhoto';
import {changeProject} from '@/tasks/project/projects';
import {safeFileName} from '@/utils/text';

import {createTestDevice} from '../support/testDevice';

const at = (iso, utcOffsetMin = 0) => ({
  takenAt: Date.parse(iso),
  utcOffsetMin,
});
const day = iso => Date.parse(iso) / DAY_MS;

test('days go by the calendar where each photo was taken', () => {
  expect(dayNumber(at('2026-05-02T08:00Z'), at('2026-05-01T20:00Z'))).toBe(2);
  expect(
    weekNumber(
      at('2026-03-15T09:00-04:00', -240),
      at('2026-03-01T09:00-05:00', -300),
    ),
  ).toBe(3);
  expect(
    dayNumber(at('2026-05-02T01:00+09:00', 540), at('2026-05-01T12:00Z')),
  ).toBe(2);
});

test('a month after 31 January is the last day of February', () => {
  expect(addMonths(day('2027-01-31'), 1)).toBe(day('2027-02-28'));
  expect(addMonths(day('2028-01-31'), 1)).toBe(day('2028-02-29'));
});

test('due today is not overdue, and Memories and no frequency have no due date', () => {
  const weekly = {
    status: 'active',
    frequency: 'weekly',
    latest: at('2026-05-01T23:00Z'),
  };
  const kind = (changes, today) =>
    dueState({...weekly, ...changes}, day(today))?.kind;
  expect(['07', '08', '09'].map(d => kind({}, `2026-05-${d}`))).toEqual([
    'upcoming',
    'today',
    'overdue',
  ]);
  expect(kind({latest: null}, '2026-05-09')).toBe('first');
  expect(kind({status: 'memory'}, '2026-05-09')).toBeUndefined();
  expect(kind({frequency: 'none'}, '2026-05-09')).toBeUndefined();
});

test('a series is ordered by wall time, then creation, and positions agree', async () => {
  const device = await createTestDevice();
  const id = await device.addProject();
  const late = await device.addPhoto(id, at('2026-05-01T23:00+09:00', 540));
  const second = await device.addPhoto(id, {
    ...at('2026-05-01T18:00Z'),
    createdAt: 2,
  });
  const first = await device.addPhoto(id, {
    ...at('2026-05-01T18:00Z'),
    createdAt: 1,
  });
  const {photos} = device.services.db;
  expect(await photos.series(id)).toEqual([first, second, late]);
  expect(await Promise.all([first, second, late].map(photos.position))).toEqual(
    [0, 1, 2],
  );

  await expect(
    redatePhoto(
      device.services,
      late.id,
      device.now + (late.utcOffsetMin + 1) * 60_000,
    ),
  ).rejects.toThrow('future');
  await redatePhoto(device.services, late.id, Date.parse('2026-04-01T10:00Z'));
  expect((await photos.series(id))[0]).toMatchObject({
    id: late.id,
    dateSource: 'manual',
  });
});

test('Undo brings back the cover and the comparison; without it both fall back', async () => {
  const device = await createTestDevice();
  const {services} = device;
  const projectId = await device.addProject();
  const [old, latest] = [
    await device.addPhoto(projectId, {daysAgo: 3}),
    await device.addPhoto(projectId),
  ];
  const comparison = {
    id: 'c',
    projectId,
    photoAId: old.id,
    photoBId: latest.id,
    mode: 'fade',
    labelStyle: 'days',
    createdAt: 1,
  };
  await changeProject(services, projectId, {coverPhotoId: old.id});
  await services.db.comparisons.put(comparison);
  const shown = async () => [
    (await services.db.projects.summaries())[0].cover,
    await services.db.comparisons.get(projectId),
  ];

  await deletePhotos(services, [old.id]);
  expect(await shown()).toEqual([latest, {...comparison, photoAId: null}]);
  await undoDeletes(services, [old.id]);
  await purgePhotos(services, [old.id]);
  expect(await shown()).toEqual([old, comparison]);
  await deletePhotos(services, [old.id]);
  await purgePhotos(services, [old.id]);
  expect(await shown()).toEqual([latest, {...comparison, photoAId: null}]);
  expect((await services.db.projects.get(projectId)).coverPhotoId).toBeNull();
});

test('Home lists pinned projects first, then by last photo', async () => {
  const device = await createTestDevice();
  await device.setPremium(true);
  for (const [name, daysAgo] of [
    ['old', 9],
    ['new', 1],
    [`pinned'); DROP TABLE photos;--`, 30],
  ]) {
    const id = await device.addProject({name});
    await device.addPhoto(id, {daysAgo});
    await changeProject(device.services, id, {pinned: daysAgo === 30});
  }
  const summaries = await device.services.db.projects.summaries();
  expect(summaries.map(({name}) => name)).toEqual([
    `pinned'); DROP TABLE photos;--`,
    'new',
    'old',
  ]);
});

test.each([
  ['../../etc/passwd', 'etc-passwd-day-1.jpg'],
  ['100% #1?', '100-1-day-1.jpg'],
  ['...', 'Project-day-1.jpg'],
  ['수염 🧔', '수염-🧔-day-1.jpg'],
])('the project %s gives a safe file name', (name, expected) => {
  expect(safeFileName(name, 'day 1', 'jpg')).toBe(expected);
});
