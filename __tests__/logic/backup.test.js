import {execFileSync} from 'node:child_process';
import {
  existsSync,
  mkdtempSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';

import {zipFor} from '@/services/backup/zipFor';
import {backUp} from '@/tasks/backup/backUp';
import {deletePhotos, purgePhotos} from '@/tasks/photo/deletePhoto';
import {Cancelled} from '@/utils/errors';

import {
  addSeries,
  control,
  deviceOn,
  journalOf,
  LIBRARIES,
  restoreZip,
  unpack,
  withManifest,
  zipOf,
} from './backupSupport';
import {openSqlite} from '../support/sqlite';

const SAMPLES = '../shared/backups';
const sampleTest = existsSync(SAMPLES) ? test : test.skip;
const SOUND = [
  'clean',
  'finder',
  'five-active',
  'odd-names',
  'streamed',
  'windows',
  'zip64',
];
const CAUSES = {
  'truncated.zip': /incomplete/,
  'flipped-bit.zip': /\((Beard|Kitchen), .*2026\) is damaged/,
  'missing-photo.zip': /is missing/,
  'not-a-photo.zip': /is damaged/,
  'newer-version.zip': /newer version/,
  'no-manifest.zip': /not a backup of this app/,
  'path-outside.zip': /leaves the photos folder/,
};

test('jszip serves up to 32 MB, and zip.js above', async () => {
  expect(await zipFor(32e6)).toBe(LIBRARIES[0][1]);
  expect(await zipFor(32e6 + 1)).toBe(LIBRARIES[1][1]);
});

describe.each(LIBRARIES)('with %s', (_, library) => {
  let device, series, before;
  beforeEach(async () => {
    device = await deviceOn(library);
    series = await addSeries(device, 'Fern');
    before = await journalOf(device);
  });

  async function expectRefused(bytes, cause) {
    await expect(restoreZip(device, bytes)).rejects.toThrow(cause);
    expect(await journalOf(device)).toEqual(before);
    device.expectConsistent();
  }

  sampleTest.each([
    ...SOUND.map(name => `${name}.zip`),
    ...Object.keys(CAUSES),
  ])('the sample %s does as its list says', async file => {
    const {restores, projects, photos} = JSON.parse(
      readFileSync(`${SAMPLES}/expected.json`, 'utf8'),
    ).find(each => each.file === file);
    const bytes = readFileSync(`${SAMPLES}/${file}`);
    if (!restores) return expectRefused(bytes, CAUSES[file]);
    await restoreZip(device, bytes);
    const journal = await journalOf(device);
    expect(journal.projects).toHaveLength(projects);
    expect(journal.photos).toHaveLength(photos);
    expect(await device.services.db.projects.countActive()).toBe(2);
    device.expectConsistent();
  });

  test.each(LIBRARIES)('%s and unzip read what it writes', async (_, other) => {
    const bytes = await zipOf(device);
    const target = await deviceOn(other);
    await restoreZip(target, bytes);
    expect(await journalOf(target)).toEqual(before);
    const folder = mkdtempSync(join(tmpdir(), 'backup-'));
    const path = join(folder, 'backup.zip');
    writeFileSync(path, bytes);
    const output = flag => String(execFileSync('unzip', [flag, path]));
    expect(output('-t')).toMatch('No errors');
    expect(output('-v').match(/Stored/g)).toHaveLength(3);
    // Tools that read a ZIP as a stream need each size before its photo.
    expect(output('-Zv').match(/extended local header: +no/g)).toHaveLength(3);
    rmSync(folder, {recursive: true});
  });

  test('a damaged photo is named, and the rest restore', async () => {
    device.disk.get(series.photos[0].fileUri)[200] ^= 1;
    const {path, damaged} = await backUp(device.services, control());
    expect(damaged).toEqual([expect.stringMatching(/^Fern, .*23.*2026$/)]);
    await restoreZip(device, device.disk.get(path));
    expect(await journalOf(device)).toEqual({
      projects: [{...before.projects[0], coverPhotoId: null}],
      photos: [before.photos[1]],
      comparisons: [{...before.comparisons[0], photoAId: null}],
    });
  });

  test('a photo deleted during the backup is left out quietly', async () => {
    const {services} = device;
    services.files.freeBytes = async () => {
      await deletePhotos(services, [series.photos[0].id]);
      await purgePhotos(services, [series.photos[0].id]);
      return null;
    };
    const {path, damaged} = await backUp(services, control());
    expect(damaged).toEqual([]);
    const target = await deviceOn(library);
    await restoreZip(target, device.disk.get(path));
    expect(await journalOf(target)).toEqual(await journalOf(device));
  });

  test('Cancel and lack of space leave nothing behind', async () => {
    const bytes = await zipOf(device);
    const cancelling = () => {
      const controller = new AbortController();
      return {signal: controller.signal, onProgress: () => controller.abort()};
    };
    await expect(backUp(device.services, cancelling())).rejects.toThrow(
      Cancelled,
    );
    await expect(unpack(device, bytes, cancelling())).rejects.toThrow(
      Cancelled,
    );
    device.services.files.freeBytes = async () => 100;
    await expect(zipOf(device)).rejects.toThrow(/free space/);
    await expectRefused(bytes, /free space/);
  });

  test('a ZIP that does not read back is discarded', async () => {
    const {files} = device.services;
    const {openReader} = files;
    files.openReader = path => {
      device.disk.set(path, device.disk.get(path).slice(0, -30));
      return openReader(path);
    };
    await expect(zipOf(device)).rejects.toThrow(/did not read back/);
    device.expectConsistent();
  });

  test('its own backup restores with no CRC loop over a photo', async () => {
    const bytes = await zipOf(device);
    const crc32 = jest.spyOn(device.services.digests, 'crc32');
    await restoreZip(device, bytes);
    expect(crc32).toHaveBeenCalledTimes(1);
  });

  test.each([
    [
      /photos\[0\]\.id is missing or not valid/,
      m => (m.photos[0].id = '../../x'),
    ],
    [/leaves the photos/, m => (m.photos[0].fileUri = 'photos\\..\\..\\x')],
    [/share an id/, m => m.photos.push(m.photos[0])],
    [/not listed/, m => (m.projects = [])],
    [/photos\[1\]\.takenAt/, m => (m.photos[1].takenAt = '01/02/2024')],
    [/100,000 photos/, m => (m.photos = Array(100_001).fill(0))],
  ])('a manifest is refused with %s', async (cause, change) =>
    expectRefused(await withManifest(await zipOf(device), change), cause),
  );

  test.each([
    [10, /manifest.json is damaged/],
    [65e6, /limit of 64 MB/],
  ])('a manifest that declares %d bytes is refused', async (size, cause) => {
    const bytes = Buffer.from(
      await withManifest(await zipOf(device), () => {}),
    );
    bytes.writeUInt32LE(size, bytes.lastIndexOf('manifest.json') - 22);
    bytes.writeUInt32LE(size, bytes.indexOf('manifest.json') - 8);
    await expectRefused(bytes, cause);
  });

  test('a time with a space and a short offset is the same time', async () => {
    const change = m => (m.photos[0].takenAt = '2026-05-23 14:00:00+0200');
    await restoreZip(device, await withManifest(await zipOf(device), change));
    expect(await journalOf(device)).toEqual(before);
  });

  test('a file that is no ZIP is refused', () =>
    expectRefused(Buffer.from('Dear diary, '.repeat(9)), /not a ZIP/));

  test('the first release’s backup and database still open', async () => {
    const fixture = name => readFileSync(`__tests__/fixtures/${name}`);
    const old = await deviceOn(library, openSqlite(fixture('journal-v1.db')));
    await restoreZip(device, fixture('backup-v1.zip'));
    const {projects, photos, comparisons} = await journalOf(device);
    const {id, timelapse, ...fields} = projects[0];
    const {db} = old.services;
    expect([fields.name, timelapse.aspect, photos.length]).toEqual([
      'Fern',
      'square',
      2,
    ]);
    expect(await db.projects.get(id)).toEqual({id, ...fields});
    expect([await db.comparisons.get(id)]).toEqual(comparisons);
    expect(
      (await db.photos.series(id)).map(each => ({
        ...each,
        fileUri: each.sha256,
      })),
    ).toEqual(photos);
  });
});
