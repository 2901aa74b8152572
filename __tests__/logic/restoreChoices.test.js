import {restoredText} from '@/rules/backup/backupText';
import {inMemoryZip} from '@/services/backup/inMemoryZip';
import {backUp} from '@/tasks/backup/backUp';
import {noteBackedUp, photosAtRisk} from '@/tasks/backup/coverage';
import {restore} from '@/tasks/backup/restore';
import {deletePhotos, purgePhotos} from '@/tasks/photo/deletePhoto';
import {changeSettings, readSettings} from '@/tasks/settings/storedValues';

import {
  addJpeg,
  addSeries,
  control,
  deviceOn,
  journalOf,
  restoreZip,
  unpack,
  withManifest,
  zipOf,
} from './backupSupport';
import {atEveryStep} from '../support/testDevice';

const DAY_MS = 86_400_000;
const newDevice = () => deviceOn(inMemoryZip);

let device, series, bytes, before;
beforeEach(async () => {
  device = await newDevice();
  series = await addSeries(device, 'Fern');
  bytes = await zipOf(device);
  before = await journalOf(device);
});

async function erase({id}) {
  await deletePhotos(device.services, [id]);
  await purgePhotos(device.services, [id]);
}

describe('a backup with bad photos', () => {
  let spoiled;
  const rescue = async target =>
    restore(
      target.services,
      await unpack(target, spoiled, control(), true),
      'merge',
    );
  beforeEach(async () => {
    await addJpeg(device, series.id, {daysAgo: 1});
    spoiled = await withManifest(await zipOf(device), ({photos}, zip) => {
      zip.file(photos[0].fileUri, 'not this photo');
      zip.remove(photos[2].fileUri);
    });
  });

  test('is refused with each one named, and the rest can be rescued', async () => {
    const target = await newDevice();
    await addSeries(target, 'Mine');
    const disk = [...target.disk.keys()];
    await expect(unpack(target, spoiled)).rejects.toMatchObject({
      message: expect.stringMatching(
        /\(Fern, .*31.*\) is missing.*\(Fern, .*23.*\) is damaged/,
      ),
      intact: 1,
    });
    expect([...target.disk.keys()]).toEqual(disk);
    expect(restoredText(await rescue(target))).toMatch(
      /^Restored 1 project\. Left out 2 photos/,
    );
    expect((await journalOf(target)).photos).toHaveLength(3);
    expect((await readSettings(target.services)).lastBackupAt).toBeNull();
    target.expectConsistent();
  });

  test.each(['kill', 'full'])(
    'is rescued whole or not at all, with a %s at every step',
    kind =>
      atEveryStep(kind, {
        prepare: async () => ({device: await newDevice()}),
        act: rescue,
        check: async (target, _, failure) =>
          expect((await journalOf(target)).photos).toHaveLength(
            failure ? 0 : 1,
          ),
      }),
  );
});

test.each([
  ['cut off', (disk, path) => disk.set(path, disk.get(path).slice(0, 90))],
  ['missing', (disk, path) => disk.delete(path)],
  ['changed in one bit', (disk, path) => (disk.get(path)[200] ^= 1)],
])('Merge mends an original that is %s, and says so', async (_, spoil) => {
  spoil(device.disk, series.photos[0].fileUri);
  expect(restoredText(await restoreZip(device, bytes, 'merge'))).toBe(
    'Restored 1 project. Mended 1 photo.',
  );
  expect(await journalOf(device)).toEqual(before);
  device.expectConsistent();
});

test('Merge brings a cover back as the cover, but not one that was given up', async () => {
  await erase(series.photos[0]);
  await restoreZip(device, bytes, 'merge');
  expect((await journalOf(device)).projects).toEqual(before.projects);
  await device.services.db.projects.update(series.id, {coverPhotoId: null});
  await restoreZip(device, bytes, 'merge');
  expect((await journalOf(device)).projects[0].coverPhotoId).toBeNull();
});

test('Merge does not double a photo that was deleted and imported again', async () => {
  const jpeg = device.disk.get(series.photos[0].fileUri);
  await erase(series.photos[0]);
  const again = await device.addPhoto(series.id, {jpeg});
  expect((await restoreZip(device, bytes, 'merge')).addedPhotos).toBe(0);
  expect(await device.services.db.projects.summaries()).toMatchObject([
    {photoCount: 2, coverPhotoId: again.id},
  ]);
  device.expectConsistent();
});

test('the user chooses which projects stay active, and no more than fit', async () => {
  await device.setPremium(true);
  const ids = [
    series.id,
    await device.addProject({name: 'B'}),
    await device.addProject({name: 'C'}),
  ];
  const three = await zipOf(device);
  for (const [keepActive, count] of [
    [ids.slice(1), 2],
    [ids, 2],
    [[ids[2]], 1],
  ]) {
    const target = await newDevice();
    await restore(target.services, await unpack(target, three), 'replace', {
      keepActive,
    });
    const active = (await journalOf(target)).projects.filter(
      each => each.status === 'active',
    );
    expect(active).toHaveLength(count);
    expect(keepActive).toEqual(
      expect.arrayContaining(active.map(each => each.id)),
    );
  }
});

test('the switches come back, the lock does not, and Last backup only moves on', async () => {
  await changeSettings(device.services, {
    appLock: true,
    summaryOn: true,
    newestFirst: true,
    backupReminderDays: 14,
  });
  const zip = await zipOf(device);
  const target = await newDevice();
  target.now += 9 * DAY_MS;
  await changeSettings(target.services, {backupReminderDays: 7});
  await restoreZip(target, zip, 'merge');
  expect(await readSettings(target.services)).toMatchObject({
    appLock: false,
    summaryOn: true,
    newestFirst: true,
    backupReminderDays: 7,
    lastBackupAt: device.now,
  });
  await changeSettings(target.services, {lastBackupAt: target.now});
  await restoreZip(
    target,
    await withManifest(zip, m => (m.settings.appLock = true)),
  );
  expect(await readSettings(target.services)).toMatchObject({
    appLock: false,
    backupReminderDays: 14,
    lastBackupAt: target.now,
  });
});

test('photos count as at risk until a backup holds them', async () => {
  const {services} = device;
  expect(await photosAtRisk(services)).toBe(2);
  await noteBackedUp(services, device.now);
  device.now += DAY_MS;
  await addJpeg(device, series.id);
  expect(await photosAtRisk(services)).toBe(1);

  // A later backup of other photos does not hold that one.
  const other = await newDevice();
  other.now = device.now += DAY_MS;
  await addSeries(other, 'Other');
  other.now = device.now += DAY_MS;
  const later = await zipOf(other);
  for (const zip of [later, later, bytes]) {
    await restoreZip(device, zip, 'merge');
    expect(await photosAtRisk(services)).toBe(1);
  }
  device.now += DAY_MS;
  await addJpeg(device, series.id, {daysAgo: 1});
  expect(await photosAtRisk(services)).toBe(2);
  await restoreZip(device, later);
  expect(await photosAtRisk(services)).toBe(0);
});

test('a launch tells of a restore that a kill cut short, and only of that', async () => {
  const told = new Set();
  let interrupted;
  await atEveryStep('kill', {
    async prepare() {
      const target = await newDevice();
      return {device: target, backup: await unpack(target, bytes)};
    },
    act: ({services}, {backup}) => restore(services, backup, 'replace'),
    relaunch: async target => ({interrupted} = await target.restart()),
    async check(target) {
      told.add(`${interrupted} ${(await journalOf(target)).photos.length}`);
      expect((await target.restart()).interrupted).toBe(false);
    },
  });
  expect([...told]).toEqual(['false 0', 'true 0', 'false 2']);
});

test('one finished backup waits in tmp/, however many were made', async () => {
  await backUp(device.services, control());
  const {path} = await backUp(device.services, control());
  expect(await device.services.files.list('tmp')).toEqual([path]);
});
