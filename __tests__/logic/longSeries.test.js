import fc from 'fast-check';

import {monthOfPhoto, weeksOf} from '@/rules/photo/months';
import {
  gridLayout,
  gridRow,
  rowOfPlace,
  stuckSection,
} from '@/rules/project/gridLayout';
import {
  deletePhotos,
  purgePhotos,
  undoDeletes,
} from '@/tasks/photo/deletePhoto';
import {movePhotos, redatePhotos, turnPhoto} from '@/tasks/photo/editPhoto';
import {changeProject, setProjectStatus} from '@/tasks/project/projects';

import {
  addSeries,
  deviceOn,
  journalOf,
  LIBRARIES,
  restoreZip,
  zipOf,
} from './backupSupport';
import {atEveryStep, createTestDevice} from '../support/testDevice';

const METRICS = {
  columns: 3,
  rowHeight: 100,
  headingHeight: 40,
  newestFirst: false,
};
const monthsOf = counts =>
  counts.map((count, index) => ({month: 2024 * 12 + index, count}));
const rowsOf = layout =>
  Array.from({length: layout.rows}, (_, row) => gridRow(layout, row));

test.each([
  [0, undefined],
  [1, 0],
  [200, 0],
  [201, undefined],
  [240, undefined],
  [241, 6],
])('scrolled by %i, the held heading covers no other', (scrolled, start) => {
  const layout = gridLayout(monthsOf([6, 6]), METRICS);
  expect(layout.sections[1].top).toBe(240);
  expect(stuckSection(layout, scrolled)?.start).toBe(start);
});

test('the grid shows every photo once, in order, in rows that abut', () => {
  fc.assert(
    fc.property(
      fc.array(fc.integer({min: 1, max: 9}), {maxLength: 30}),
      fc.integer({min: 3, max: 6}),
      fc.boolean(),
      (counts, columns, newestFirst) => {
        const layout = gridLayout(monthsOf(counts), {
          ...METRICS,
          columns,
          newestFirst,
        });
        const rows = rowsOf(layout);
        const places = [...Array(counts.reduce((a, b) => a + b, 0)).keys()];
        expect(rows.flatMap(row => row.places ?? [])).toEqual(
          newestFirst ? places.toReversed() : places,
        );
        rows
          .slice(1)
          .forEach((row, before) =>
            expect(row.top).toBe(rows[before].top + rows[before].height),
          );
        for (const place of places)
          expect(rowOfPlace(layout, place).places).toContain(place);
      },
    ),
    {seed: 19, numRuns: 60},
  );
});

test('a photo a month fills its rows, under a heading a year', () => {
  const rows = rowsOf(gridLayout(monthsOf(Array(18).fill(1)), METRICS));
  expect(rows.map(row => row.places?.length ?? 'heading')).toEqual([
    'heading',
    3,
    3,
    3,
    3,
    'heading',
    3,
    3,
  ]);
});

test('February 2024 starts on a Thursday and has 29 days', () => {
  const weeks = weeksOf(2024 * 12 + 1, 1);
  expect(weeks[0].map(day => day !== null)).toEqual([
    false,
    false,
    false,
    true,
    true,
    true,
    true,
  ]);
  expect(weeks.flat().filter(day => day !== null)).toHaveLength(29);
});

async function twoProjects() {
  const device = await createTestDevice();
  const projects = [
    await device.addProject(),
    await device.addProject({name: 'Fern'}),
  ];
  const ids = [];
  for (const daysAgo of [400, 70, 40, 31, 1, 0])
    ids.push(
      (await device.addPhoto(projects[0], {daysAgo, utcOffsetMin: -780})).id,
    );
  return {device, projects, ids};
}

test('counts and months stay true through any moves, dates and deletions', async () => {
  const step = fc.tuple(
    fc.nat(5),
    fc.subarray([0, 1, 2, 3, 4, 5], {minLength: 1}),
    fc.integer({min: -2e12, max: 1.6e12}),
  );
  await fc.assert(
    fc.asyncProperty(fc.array(step, {maxLength: 10}), async steps => {
      const {
        device: {services},
        projects,
        ids,
      } = await twoProjects();
      for (const [kind, picks, time] of steps) {
        const some = picks.map(pick => ids[pick]);
        if (kind < 2) await movePhotos(services, some, projects[kind]);
        else if (kind === 2)
          await redatePhotos(services, some, {kind: 'set', time});
        else
          await [deletePhotos, undoDeletes, purgePhotos][kind - 3](
            services,
            some,
          );
      }
      for (const {id, photoCount} of await services.db.projects.summaries()) {
        const series = await services.db.photos.series(id);
        const months = await services.db.photos.months(id);
        expect(photoCount).toBe(series.length);
        expect(
          months.flatMap(({month, count}) => Array(count).fill(month)),
        ).toEqual(series.map(monthOfPhoto));
      }
    }),
    {seed: 19, numRuns: 60},
  );
});

test('a moved photo stops being its old project’s cover and compared side', async () => {
  const {
    device: {services},
    projects: [from, to],
    ids,
  } = await twoProjects();
  await changeProject(services, from, {coverPhotoId: ids[1]});
  await services.db.comparisons.put({
    id: 'c',
    projectId: from,
    photoAId: ids[1],
    photoBId: ids[2],
    mode: 'fade',
    labelStyle: 'days',
    createdAt: 1,
  });
  await movePhotos(services, [ids[1]], to);
  expect((await services.db.projects.get(from)).coverPhotoId).toBeNull();
  expect(await services.db.comparisons.get(from)).toMatchObject({
    photoAId: null,
    photoBId: ids[2],
    mode: 'fade',
  });
  await setProjectStatus(services, to, 'memory');
  await expect(movePhotos(services, [ids[0]], to)).rejects.toMatchObject({
    code: 'projectInactive',
  });
});

test.each([
  [
    'moving',
    ({services}, {ids, projects}) => movePhotos(services, ids, projects[1]),
  ],
  [
    'shifting',
    ({services}, {ids}) =>
      redatePhotos(services, ids, {kind: 'shift', time: 1e12}),
  ],
])('%s several photos is all or nothing at any kill', async (_, act) => {
  const steps = await atEveryStep('kill', {
    prepare: twoProjects,
    act,
    async check({services}, {projects}) {
      const untouched = (await services.db.photos.series(projects[0])).filter(
        photo => photo.dateSource === 'camera',
      );
      expect([0, 6]).toContain(untouched.length);
    },
  });
  expect(steps).toBeGreaterThan(1);
});

test('a quarter turn swaps the size and carries a line-up along, and four undo it', async () => {
  const {
    device,
    ids: [id],
  } = await twoProjects();
  const {services} = device;
  await services.db.photos.update(id, {
    transform: {scale: 1.2, dx: 0.1, dy: 0.3, rotation: 4},
  });
  const before = await services.db.photos.get(id);
  await turnPhoto(services, id);
  expect(await services.db.photos.get(id)).toEqual({
    ...before,
    width: 800,
    height: 600,
    quarterTurns: 1,
    transform: {scale: 1.2, dx: -0.3, dy: 0.1, rotation: 4},
  });
  for (let turns = 1; turns < 4; turns++) await turnPhoto(services, id);
  expect(await services.db.photos.get(id)).toEqual(before);
  device.expectConsistent();
});

test('a photo that was moved and turned comes back from a backup as it was', async () => {
  const [device, other] = [
    await deviceOn(LIBRARIES[0][1]),
    await deviceOn(LIBRARIES[0][1]),
  ];
  const {
    photos: [{id}],
  } = await addSeries(device, 'Fern');
  const target = await device.addProject();
  await movePhotos(device.services, [id], target);
  await turnPhoto(device.services, id);
  await restoreZip(other, await zipOf(device));
  expect(await journalOf(other)).toEqual(await journalOf(device));
  expect(await other.services.db.photos.get(id)).toMatchObject({
    projectId: target,
    quarterTurns: 1,
  });
});
