import JSZip from 'jszip';
import sharp from 'sharp';

import {withCaptureDate} from '@/rules/formats/captureDate';
import {inMemoryZip} from '@/services/backup/inMemoryZip';
import {restore} from '@/tasks/backup/restore';
import {deletePhotos, purgePhotos} from '@/tasks/photo/deletePhoto';
import {mendPhoto, needsMending, readOriginal} from '@/tasks/photo/originals';
import {deleteProject, setProjectStatus} from '@/tasks/project/projects';
import {checkPhotos} from '@/tasks/repair/checkPhotos';
import {rebuild} from '@/tasks/repair/rebuild';
import {uncopiedProjects} from '@/tasks/repair/recordCopies';
import {countAside} from '@/tasks/repair/strays';
import {zipOriginals} from '@/tasks/repair/zipOriginals';
import {openJournal} from '@/tasks/shell/openJournal';
import {keepReserve} from '@/tasks/shell/reserve';

import {
  addJpeg,
  addSeries,
  control,
  copyAllRecords,
  deviceOn,
  journalOf,
  restoreZip,
  unpack,
  zipOf,
} from './backupSupport';
import {openSqlite, withPageZeroed} from '../support/sqlite';
import {atEveryStep} from '../support/testDevice';

const newDevice = () => deviceOn(inMemoryZip);
const rebuildOn = (device, backup) =>
  rebuild(device.services, control(), backup);
const hashesOf = ({photos}) => photos.map(each => each.fileUri).sort();
const dropCopies = device => device.services.files.remove('records');

const DAMAGE = {
  'is gone': () => openSqlite(),
  'is no database': () => openSqlite(Buffer.alloc(4096, 7)),
  'has a page of photos zeroed': sqlite => withPageZeroed(sqlite, 'photos'),
  'has its projects zeroed': sqlite => withPageZeroed(sqlite, 'projects'),
  'has an index zeroed': sqlite => withPageZeroed(sqlite, 'seriesOrder'),
};

/** Resolves to the code that a launch fails with, or null. */
const launch = device =>
  device
    .restart()
    .then(() => device.services.db.verify('quick'))
    .then(
      () => null,
      error => error.code,
    );

async function damage(device, how = 'is gone') {
  device.sqlite = DAMAGE[how](device.sqlite);
  expect(await launch(device)).toBe(
    how === 'is gone' ? 'journalLost' : 'journalDamaged',
  );
}

async function prepare() {
  const device = await newDevice();
  const series = await addSeries(device, 'Fern');
  await device.services.db.photos.update(series.photos[0].id, {
    quarterTurns: 1,
    width: 8,
    height: 6,
    pose: {pitch: 3, roll: null, zoom: 2},
  });
  await device.addProject({name: 'No photos yet'});
  await copyAllRecords(device);
  return {device, ...series, before: await journalOf(device)};
}

test.each(Object.keys(DAMAGE))(
  'a database that %s is rebuilt whole',
  async how => {
    const {device, before} = await prepare();
    await damage(device, how);
    expect(await rebuildOn(device)).toEqual({
      projects: 2,
      photos: 2,
      guessed: 0,
      toMemories: 0,
    });
    expect(await launch(device)).toBeNull();
    expect(await journalOf(device)).toEqual(before);
    device.expectConsistent();
  },
);

test('damage that a later read meets is reported, once', async () => {
  const device = await newDevice();
  const id = await device.addProject();
  for (let daysAgo = 40; daysAgo > 0; daysAgo--)
    await addJpeg(device, id, {daysAgo});
  const before = await journalOf(device);
  device.sqlite = withPageZeroed(device.sqlite, 'photos', 1);
  await device.restart();
  const {db} = device.services;
  const heard = jest.fn();
  db.onDamage(heard);
  expect(await db.projects.summaries()).toHaveLength(1);
  await expect(db.photos.series(id)).rejects.toMatchObject({
    code: 'journalDamaged',
  });
  await expect(copyAllRecords(device)).rejects.toThrow();
  expect(heard).toHaveBeenCalledTimes(1);

  // With no copy, only the rows of that page lose their records.
  const {guessed} = await rebuildOn(device);
  const after = await journalOf(device);
  expect(after.projects).toEqual(before.projects);
  expect(hashesOf(after)).toEqual(hashesOf(before));
  expect(guessed).toBeGreaterThan(0);
  expect(guessed).toBeLessThan(15);
  expect(after.photos.filter(each => each.lens === 'back')).toHaveLength(
    40 - guessed,
  );
});

test('a photo newer than the copy returns to its project, dated from its EXIF or its file', async () => {
  const {device, id} = await prepare();
  const dated = {
    takenAt: Date.parse('2026-05-30T07:15:00Z'),
    utcOffsetMin: 540,
  };
  const plain = await sharp({
    create: {width: 8, height: 6, channels: 3, background: 'red'},
  })
    .jpeg()
    .toBuffer();
  const tagged = await device.addPhoto(id, {
    jpeg: withCaptureDate(Uint8Array.from(plain), dated),
  });
  const bare = await addJpeg(device, id);
  device.disk.get(bare.fileUri).modifiedAt = Date.parse('2026-05-31T10:00:00Z');
  expect(await uncopiedProjects(device.services)).toEqual([id]);
  await damage(device);
  expect((await rebuildOn(device)).guessed).toBe(2);
  expect(await device.services.db.photos.series(id)).toEqual(
    expect.arrayContaining([
      expect.objectContaining({
        ...dated,
        id: tagged.id,
        dateSource: 'exif',
        width: 8,
        height: 6,
      }),
      expect.objectContaining({
        id: bare.id,
        dateSource: 'file',
        takenAt: Date.parse('2026-05-31T10:00:00Z'),
      }),
    ]),
  );
});

test('with no records at all, each series is Recovered apart, within the free limit', async () => {
  const source = await newDevice();
  await source.setPremium(true);
  for (const name of ['A', 'B', 'C']) await addSeries(source, name);
  const device = await newDevice();
  await restoreZip(device, await zipOf(source));
  await damage(device);
  expect(await rebuildOn(device)).toEqual({
    projects: 3,
    photos: 6,
    guessed: 6,
    toMemories: 1,
  });
  const projects = await device.services.db.projects.summaries();
  expect(
    projects.map(each => `${each.name} ${each.photoCount}`).sort(),
  ).toEqual(['Recovered 2', 'Recovered 2 2', 'Recovered 3 2']);
  expect(await device.services.db.projects.countActive()).toBe(2);
});

test('a rebuild brings back nothing that was deleted, and moves no project that was active', async () => {
  const {device, photos} = await prepare();
  await device.setPremium(true);
  const [gone] = [
    await addSeries(device, 'Gone'),
    await addSeries(device, 'Third'),
  ];
  await copyAllRecords(device);
  await (
    await deleteProject(device.services, gone.id)
  ).cleanedUp;
  await deletePhotos(device.services, [photos[1].id]);
  await purgePhotos(device.services, [photos[1].id]);
  await device.setPremium(false);
  const before = await journalOf(device);
  await damage(device);
  await rebuildOn(device);
  expect(await journalOf(device)).toEqual(before);
});

test('files that are no pictures never bring the repair screen back', async () => {
  const device = await newDevice();
  device.disk.set('photos/a/empty.jpg', new Uint8Array());
  device.disk.set('photos/a/noise.jpg', Uint8Array.of(1, 2, 3));
  device.disk.set('records/b/1-1.json', Uint8Array.of(123));
  await damage(device);
  await rebuildOn(device);
  expect(await launch(device)).toBeNull();
  expect((await checkPhotos(device.services, control())).damaged).toHaveLength(
    1,
  );
  await restoreZip(await newDevice(), await zipOf(device));
});

test('a journal from a newer version is never given up', async () => {
  const {device} = await prepare();
  const {sqlite} = device;
  sqlite.exec('PRAGMA user_version = 99');
  expect(await launch(device)).toBe('journalNewer');
  await expect(rebuildOn(device)).rejects.toMatchObject({code: 'journalNewer'});
  expect(device.sqlite).toBe(sqlite);
});

test('a restore over a lost journal keeps newer photos, twice running', async () => {
  const {device, id} = await prepare();
  const bytes = await zipOf(device);
  for (const expected of [3, 4]) {
    await addJpeg(device, id);
    const before = await journalOf(device);
    await dropCopies(device);
    await damage(device, 'is no database');
    const backup = await unpack(device, bytes);
    await rebuildOn(device, backup);
    await restore(device.services, backup, 'merge');
    await device.restart();
    const after = await journalOf(device);
    expect(after.photos).toHaveLength(expected);
    expect(hashesOf(after)).toEqual(hashesOf(before));
    expect(after.projects).toEqual(before.projects);
    device.expectConsistent();
  }
});

/** As release 1.0.0 left it: the backup restored, and every older original under aside/. */
async function withAside() {
  const {device: old, id} = await prepare();
  const bytes = await zipOf(old);
  await addJpeg(old, id);
  const device = await newDevice();
  await restoreZip(device, bytes);
  for (const path of await old.services.files.list('photos')) {
    device.disk.set(`aside/1/${path}`, old.disk.get(path));
  }
  return {device, before: await journalOf(old)};
}

test('photos set aside by the first release come back, each once', async () => {
  const {device, before} = await withAside();
  expect(await launch(device)).toBeNull();
  expect(await countAside(device.services)).toBe(3);
  await rebuildOn(device);
  const after = await journalOf(device);
  expect(after.projects).toEqual(before.projects);
  expect(hashesOf(after)).toEqual(hashesOf(before));
  device.expectConsistent();
});

describe.each(['kill', 'full'])('%s at every step', kind => {
  const relaunch = async device => {
    if ((await launch(device)) || (await countAside(device.services)))
      await rebuildOn(device);
    expect(await launch(device)).toBeNull();
  };
  const unchanged = async (device, {before}) =>
    expect(await journalOf(device)).toEqual(before);

  test.each(['is gone', 'has an index zeroed'])(
    'of rebuilding a database that %s loses nothing',
    async how => {
      const steps = await atEveryStep(kind, {
        async prepare() {
          const context = await prepare();
          await damage(context.device, how);
          return context;
        },
        act: device => rebuildOn(device),
        relaunch,
        check: unchanged,
      });
      expect(steps).toBeGreaterThan(5);
    },
  );

  test('of copying the records leaves a copy to rebuild from', () =>
    atEveryStep(kind, {
      async prepare() {
        const context = await prepare();
        await setProjectStatus(context.device.services, context.id, 'memory');
        return context;
      },
      act: copyAllRecords,
      async relaunch(device) {
        await damage(device);
        await relaunch(device);
      },
      check: async (device, {before}) =>
        expect((await journalOf(device)).photos).toEqual(before.photos),
    }));

  test('of bringing back what was set aside loses nothing', () =>
    atEveryStep(kind, {
      prepare: withAside,
      act: device => rebuildOn(device),
      relaunch,
      check: async (device, {before}) =>
        expect(hashesOf(await journalOf(device))).toEqual(hashesOf(before)),
    }));

  test('of a restore over a damaged journal loses nothing', () =>
    atEveryStep(kind, {
      async prepare() {
        const {device, id} = await prepare();
        const bytes = await zipOf(device);
        await addJpeg(device, id);
        const before = await journalOf(device);
        await damage(device, 'has an index zeroed');
        return {device, bytes, before};
      },
      async act(device, {bytes}) {
        const backup = await unpack(device, bytes);
        await rebuildOn(device, backup);
        await restore(device.services, backup, 'merge');
      },
      relaunch,
      check: unchanged,
    }));

  test('of mending leaves the photo its record', () =>
    atEveryStep(kind, {
      prepare,
      act: (device, {photos}) =>
        mendPhoto(
          device.services,
          photos[0],
          device.disk.get(photos[0].fileUri),
        ),
      check: unchanged,
    }));
});

test('Check my photos names what is wrong, and mending ends it', async () => {
  const {device, id, photos} = await prepare();
  const {services, disk} = device;
  const good = photos.map(({fileUri}) => disk.get(fileUri).slice());
  await addJpeg(device, id);
  disk.get(photos[0].fileUri)[200] ^= 1;
  disk.delete(photos[1].fileUri);
  disk.set('photos/other/stray.jpg', good[0]);
  expect(await checkPhotos(services, control())).toEqual({
    checked: 3,
    damaged: [expect.stringMatching(/^Fern, .*23/)],
    missing: [expect.stringMatching(/^Fern, .*30/)],
    strays: 1,
  });
  await expect(readOriginal(services, photos[0])).rejects.toMatchObject({
    code: 'photoDamaged',
  });
  for (const [index, photo] of photos.entries()) {
    expect(await needsMending(services, photo)).toBe(true);
    await mendPhoto(services, photo, good[index]);
  }
  await rebuildOn(device);
  expect(await checkPhotos(services, control())).toEqual({
    checked: 4,
    damaged: [],
    missing: [],
    strays: 0,
  });
  device.expectConsistent();
});

test('Save my photos names files by project and date where it can', async () => {
  const {device, id} = await prepare();
  await addJpeg(device, id, {daysAgo: 2});
  await copyAllRecords(device);
  const late = await addJpeg(device, id);
  await damage(device, 'is no database');
  const {files} = await JSZip.loadAsync(await zipOf(device, zipOriginals));
  expect(Object.keys(files)).toEqual([
    'Fern/Fern-2026-05-23-0700.jpg',
    'Fern/Fern-2026-05-30-1200.jpg',
    'Fern/Fern-2026-05-30-1200 (2).jpg',
    `Fern/${late.id}.jpg`,
  ]);
});

describe('deleting', () => {
  test.each(['photo', 'project'])(
    'a %s works on a full disk, from the reserve',
    async what => {
      const {device, id, photos} = await prepare();
      const {services, sqlite, disk} = device;
      await keepReserve(services);
      sqlite.function('full', () => {
        if (disk.has('reserve')) throw new Error('database or disk is full');
      });
      for (const verb of ['UPDATE', 'DELETE']) {
        sqlite.exec(
          `CREATE TEMP TRIGGER no${verb} BEFORE ${verb} ON photos BEGIN SELECT "full"(); END`,
        );
      }
      if (what === 'photo') await deletePhotos(services, [photos[0].id]);
      else await deleteProject(services, id);
      expect(await services.db.photos.get(photos[0].id)).toBeNull();
    },
  );

  test('a project takes its folder in one call, with its exports, and no launch waits', async () => {
    const {device, id, photos} = await prepare();
    const {services, disk} = device;
    disk.set(`tmp/${services.newId()}/Fern.mp4`, Uint8Array.of(1));
    const {remove} = services.files;
    const asked = [];
    services.files.remove = path => (
      asked.push(path),
      /^photos/.test(path) ? new Promise(() => {}) : remove(path)
    );
    await deleteProject(services, id);
    await openJournal(services);
    await new Promise(resolve => setTimeout(resolve));
    expect(new Set(asked.filter(path => /^photos/.test(path)))).toEqual(
      new Set([`photos/${id}`]),
    );
    expect(asked).toContainEqual(expect.stringMatching(/^tmp\/./));
    expect(disk.has(photos[0].fileUri)).toBe(true);
    await device.restart();
    expect([...disk.keys()].filter(path => path.includes(id))).toEqual([]);
  });

  test('a project spares a photo that was moved out of it, and a file that it does not know', async () => {
    const {device, id, photos} = await prepare();
    const {services, disk} = device;
    const other = (await services.db.projectIds()).find(each => each !== id);
    await services.db.photos.update(photos[0].id, {projectId: other});
    disk.set(`photos/${id}/unknown.jpg`, Uint8Array.of(1));
    await (
      await deleteProject(services, id)
    ).cleanedUp;
    expect(await services.files.list('photos')).toEqual([
      photos[0].fileUri,
      `photos/${id}/unknown.jpg`,
    ]);
  });
});
