import {existsSync, readFileSync} from 'node:fs';

import fc from 'fast-check';

import {DEFAULT_CAMERA} from '@/constants/camera';
import {DEFAULT_DRAFT} from '@/constants/defaults';
import {readManifest} from '@/rules/backup/manifestReader';
import {unpackBackup} from '@/tasks/backup/unpackBackup';
import {
  deletePhotos,
  purgePhotos,
  undoDeletes,
} from '@/tasks/photo/deletePhoto';
import {alignPhoto, redatePhoto} from '@/tasks/photo/editPhoto';
import {
  changeProject,
  deleteProject,
  editProject,
  setProjectStatus,
} from '@/tasks/project/projects';
import {rebuild} from '@/tasks/repair/rebuild';
import {JournalError} from '@/utils/errors';

import {
  addJpeg,
  addSeries,
  control,
  copyAllRecords,
  deviceOn,
  journalOf,
  LIBRARIES,
  restoreZip,
  unpack,
  withManifest,
  zipOf,
} from './backupSupport';
import {openSqlite} from '../support/sqlite';
import {zonedClock} from '../support/zonedClock';

const FAULTS = '../shared/faults';
const sampleTest = existsSync(FAULTS) ? test : test.skip;

const time = fc.oneof(
  fc.integer({min: -2.3e12, max: 1.8e12}),
  fc.constantFrom(
    ...[
      '0024-03-05',
      '1899-12-31',
      '1900-01-01',
      '1970-01-01',
      '2026-03-08T02:30Z',
      '2038-01-20',
      '9998-12-31',
    ].map(Date.parse),
  ),
);
const text = fc.oneof(
  fc.string({unit: 'binary', maxLength: 8}),
  fc.constantFrom(
    'new',
    '../..',
    '__proto__',
    '{"[\\',
    '🧔'.repeat(60),
    'x'.repeat(2000),
  ),
);
const number = fc.double({min: -99, max: 99, noNaN: true}).map(n => n + 0);
const draft = fc
  .record({
    name: text,
    note: text,
    frequency: fc.constantFrom('none', 'everyNDays', 'monthly'),
    frequencyDays: fc.nat(31),
    reminderOn: fc.boolean(),
  })
  .map(fields => ({...DEFAULT_DRAFT, ...fields}));

const TASKS = {
  create: ({device, draft}) => device.addProject(draft),
  edit: ({services, id, draft}) => editProject(services, id, draft),
  shoot: ({device, id, number}) =>
    addJpeg(device, id, {
      utcOffsetMin: device.services.clock.offsetAt(device.now),
      pose: {pitch: number, roll: null, zoom: 1},
    }),
  setClock: async ({device, time}) => (device.now = time),
  redate: ({services, photo, time}) => redatePhoto(services, photo.id, time),
  align: ({services, photo, number}) =>
    alignPhoto(services, photo.id, {
      scale: number,
      dx: number,
      dy: 0,
      rotation: number,
    }),
  turn: ({services, photo}) =>
    services.db.photos.update(photo.id, {
      quarterTurns: (photo.quarterTurns + 1) % 4,
      width: photo.height,
      height: photo.width,
    }),
  cover: ({services, photo}) =>
    changeProject(services, photo.projectId, {
      coverPhotoId: photo.id,
      pinned: true,
    }),
  move: ({services, photo, id}) =>
    services.db.photos.update(photo.id, {projectId: id}),
  finish: ({services, id}) => setProjectStatus(services, id, 'memory'),
  undo: ({services, photo}) =>
    deletePhotos(services, [photo.id]).then(() =>
      undoDeletes(services, [photo.id]),
    ),
  remove: ({services, photo}) =>
    deletePhotos(services, [photo.id]).then(() =>
      purgePhotos(services, [photo.id]),
    ),
  drop: async ({services, id}) => (await deleteProject(services, id)).cleanedUp,
};
const step = fc.record({
  task: fc.constantFrom(...Object.keys(TASKS), 'shoot', 'redate'),
  pick: fc.nat(),
  draft,
  time,
  number,
});

test('whatever the app’s tasks leave, a restore and a rebuild give it back', () =>
  fc.assert(
    fc.asyncProperty(
      fc.constantFrom(
        'UTC',
        'America/New_York',
        'Asia/Kathmandu',
        'Pacific/Kiritimati',
      ),
      fc.constantFrom(...LIBRARIES),
      fc.array(step, {maxLength: 20, size: 'max'}),
      async (zone, [, library], steps) => {
        const device = await deviceOn(library);
        const {services} = device;
        services.clock = zonedClock(Object.assign(device, {zone}));
        await device.setPremium(true);
        await addSeries(device, 'Fern');
        for (const {task, pick, ...values} of steps) {
          const {projects, photos} = await journalOf(device);
          const [project, photo] = [projects, photos].map(
            list => list[pick % list.length],
          );
          if (!photo) await addSeries(device, 'Again');
          else {
            await TASKS[task]({
              ...values,
              device,
              services,
              id: project.id,
              photo,
            }).catch(error => {
              if (!(error instanceof JournalError)) throw error;
            });
          }
        }
        const journal = await journalOf(device);
        const target = await deviceOn(library);
        await target.setPremium(true);
        await restoreZip(target, await zipOf(device));
        expect(await journalOf(target)).toEqual(journal);

        await copyAllRecords(device);
        device.sqlite = openSqlite();
        await device.restart().catch(() => rebuild(device.services, control()));
        expect(await journalOf(device)).toEqual(journal);
      },
    ),
    {seed: 20260601, numRuns: 60},
  ));

describe.each(LIBRARIES)('with %s', (_, library) => {
  let device, bytes;
  beforeEach(async () => {
    device = await deviceOn(library);
    await addSeries(device, 'Fern');
    bytes = await zipOf(device);
  });
  const restored = async change => {
    await restoreZip(device, await withManifest(bytes, change));
    return journalOf(device);
  };

  test('a year that the first release took as two digits lands in this century', async () => {
    const {photos} = await restored(({photos: [photo]}) =>
      Object.assign(photo, {
        takenAt: '1924-03-05T09:00:00.000Z',
        utcOffsetMin:
          (Date.parse('0024-03-05T09:00Z') - Date.parse('1924-03-05T09:00Z')) /
          60_000,
      }),
    );
    expect(photos[0]).toMatchObject({
      takenAt: Date.parse('2024-03-05T09:00Z'),
      utcOffsetMin: 0,
    });
  });

  sampleTest('the sample faults do as their list says', async () => {
    await expect(
      unpack(device, readFileSync(`${FAULTS}/million-projects.zip`)),
    ).rejects.toThrow(/10,000 projects/);
    await restoreZip(device, readFileSync(`${FAULTS}/two-digit-year.zip`));
    const years = (await journalOf(device)).photos.map(each =>
      new Date(each.takenAt).getUTCFullYear(),
    );
    expect(years.sort()).toEqual([2024, ...Array(16).fill(2026)]);
  });

  test.each(['0000-01-01T00:00:00+14:00', '9999-12-31T23:59:59-12:00'])(
    '%s restores, and is backed up again',
    async date => {
      const journal = await restored(
        m =>
          (m.photos[0].takenAt = m.projects[0].createdAt = m.exportedAt = date),
      );
      await restoreZip(device, await zipOf(device));
      expect(await journalOf(device)).toEqual(journal);
    },
  );

  test('each optional field that cannot be read falls back by itself', async () => {
    const {projects, photos} = await restored(m => {
      const spoil = (record, keys) =>
        keys.split(' ').forEach(key => (record[key] = {odd: true}));
      spoil(
        m.photos[1],
        'utcOffsetMin transform quarterTurns pose byteSize sha256 crc32 sourceSha256',
      );
      spoil(m.projects[0], 'note coverPhotoId reminderTime frequencyDays');
      spoil(m.projects[0].timelapse, 'bgColor');
      m.projects[0].camera = {opacity: 70, guide: 'spiral'};
      m.settings = m.comparisons = 7;
    });
    expect(photos[1]).toMatchObject({
      utcOffsetMin: 0,
      transform: null,
      quarterTurns: 0,
      pose: null,
    });
    expect(projects[0]).toMatchObject({
      note: '',
      reminderTime: '09:00',
      camera: {...DEFAULT_CAMERA, opacity: 70},
      timelapse: {aspect: 'square', bgColor: '#000000'},
    });
  });

  test('a project whose id is "new" gets one that can be opened, the same each time', async () => {
    const zip = await withManifest(bytes, m => {
      m.projects[0].id = 'new';
      for (const each of [...m.photos, ...m.comparisons])
        each.projectId = 'new';
    });
    await restoreZip(device, zip);
    await restoreZip(device, zip, 'merge');
    expect(await device.services.db.projects.summaries()).toMatchObject([
      {id: 'new-1', photoCount: 2},
    ]);
  });

  test('a backup whose manifest would not restore is not offered', async () => {
    device.sqlite.exec(`UPDATE photos SET lens = 'side'`);
    await expect(zipOf(device)).rejects.toThrow(/did not read back/);
  });

  test('a compression method that is not read is not called damage', async () => {
    const zip = Buffer.from(bytes);
    zip.writeUInt16LE(12, 8);
    zip.writeUInt16LE(12, zip.indexOf('PK\x01\x02') + 10);
    await expect(unpack(device, zip)).rejects.toThrow(/compression method/);
  });

  test('nor is a read that fails', async () => {
    const read = async (at, length) => {
      if (at < 100 && length > 2) throw new Error('OutOfMemoryError');
      return bytes.slice(at, at + length);
    };
    await expect(
      unpackBackup(device.services, {size: bytes.length, read}, control()),
    ).rejects.toThrow(/could not be read from where/);
  });
});

test.each([10_001, 700_000])(
  'a manifest of %d projects is refused for its limit',
  count => {
    const manifest = `{"version":1,"exportedAt":"2026-01-01T00:00:00Z","photos":[],"projects":[{}${',{}'.repeat(count - 1)}]}`;
    const parse = jest.spyOn(JSON, 'parse');
    expect(() => readManifest(Buffer.from(manifest), () => 0)).toThrow(
      /10,000 projects/,
    );
    expect(parse).toHaveBeenCalledTimes(count > 1e5 ? 0 : 1);
    parse.mockRestore();
  },
);

test('a journal in which the first release stored the year 24 is mended as it opens', async () => {
  const sqlite = openSqlite(readFileSync('__tests__/fixtures/journal-v1.db'));
  const [stored, typed] = ['1924-03-05T14:00Z', '0024-03-05T09:00Z'].map(
    Date.parse,
  );
  sqlite
    .prepare('UPDATE photos SET takenAt = ?, utcOffsetMin = ? WHERE rowid = 1')
    .run(stored, (typed - stored) / 60_000);
  const {services} = await deviceOn(LIBRARIES[0][1], sqlite);
  expect(await services.db.projects.summaries()).toMatchObject([
    {
      photoCount: 2,
      first: {takenAt: Date.parse('2024-03-05T14:00Z'), utcOffsetMin: -300},
    },
  ]);
});

test('a project that 1.0.0 stored as "new" gets an address of its own, and keeps everything', async () => {
  const sqlite = openSqlite(readFileSync('__tests__/fixtures/journal-v1.db'));
  sqlite.exec(`PRAGMA foreign_keys = OFF;
    UPDATE projects SET id = 'new';
    UPDATE photos SET projectId = 'new';
    UPDATE comparisons SET projectId = 'new';`);
  const [project] = sqlite
    .prepare('SELECT name, coverPhotoId FROM projects')
    .all();
  const [sides] = sqlite
    .prepare('SELECT photoAId, photoBId FROM comparisons')
    .all();
  const {db} = (await deviceOn(LIBRARIES[0][1], sqlite)).services;
  expect(await db.projects.summaries()).toMatchObject([
    {...project, id: 'new-1', photoCount: 2},
  ]);
  expect(await db.comparisons.get('new-1')).toMatchObject(sides);
  expect(
    (await db.photos.months('new-1')).reduce((sum, {count}) => sum + count, 0),
  ).toBe(2);
});
