import {importPicked, importReviewed} from '@/tasks/import/importPhotos';
import {pause} from '@/utils/async';

import {pictureWith, takenOn} from '../support/importFixtures';
import {atEveryStep, createTestDevice} from '../support/testDevice';

const control = {signal: new AbortController().signal, onProgress() {}};

async function prepare() {
  const device = await createTestDevice({picker: {lanes: 2}});
  const id = await device.addProject();
  const fileOf = (bytes, changes) => ({
    name: 'photo.jpg',
    size: bytes.length,
    modifiedAt: null,
    read: async () => bytes,
    async makeCopies(copies) {
      for (const {path} of copies)
        await device.services.files.write(path, bytes);
    },
    release() {},
    ...changes,
  });
  const pick = (files, job = control) =>
    importPicked(device.services, id, files, job);
  const confirm = outcome =>
    importReviewed(device.services, id, outcome, control);
  const series = () => device.services.db.photos.series(id);
  return {device, fileOf, pick, confirm, series};
}

test('the later of two alike is the duplicate, and only the same file is skipped', async () => {
  const {fileOf, pick, confirm, series, device} = await prepare();
  const first = await takenOn(11);
  const outcome = await pick([
    fileOf(first, {read: () => pause(30).then(() => first)}),
    fileOf(await takenOn(11), {name: 'burst'}),
    fileOf(first, {name: 'again'}),
  ]);
  const [photo] = await series();
  expect(outcome.held).toMatchObject([
    {
      file: {name: 'burst'},
      keep: true,
      duplicate: {kind: 'sameMoment', match: {photo}},
    },
    {
      file: {name: 'again'},
      keep: false,
      duplicate: {kind: 'sameFile', match: {photo}},
    },
  ]);
  expect((await confirm(outcome)).added).toBe(2);
  device.expectConsistent();
});

test('a file that the project has can still be kept', async () => {
  const {fileOf, pick, confirm, series} = await prepare();
  const file = fileOf(await takenOn(11));
  await pick([file]);
  const outcome = await pick([file]);
  outcome.held[0].keep = true;
  await confirm(outcome);
  expect(await series()).toHaveLength(2);
});

test('undated photos are not duplicates, and keep the order picked', async () => {
  const {fileOf, pick, confirm, series} = await prepare();
  const pictures = [
    await pictureWith(),
    await pictureWith(),
    await pictureWith(),
  ];
  const outcome = await pick(pictures.map(bytes => fileOf(bytes)));
  expect(outcome.held.map(each => each.duplicate)).toEqual([null, null, null]);
  await confirm(outcome);
  expect(await series()).toMatchObject(
    outcome.held.map(({sha256}) => ({sha256, dateSource: 'manual'})),
  );
});

test('a file that cannot be opened or decoded stops no other', async () => {
  const {fileOf, pick} = await prepare();
  const fail = () => Promise.reject(new Error('No'));
  const {added, unread} = await pick([
    fileOf(await takenOn(11), {name: 'gone', read: fail}),
    fileOf(await takenOn(12), {name: 'garbled', makeCopies: fail}),
    fileOf(await takenOn(13)),
  ]);
  expect(added).toBe(1);
  expect(unread).toEqual([
    {name: 'gone', cause: 'It could not be opened.'},
    {name: 'garbled', cause: 'Its picture could not be decoded.'},
  ]);
});

test('no more photos are open at once than there are lanes', async () => {
  const {fileOf, pick} = await prepare();
  let [opened, finished, most] = [0, 0, 0];
  const files = [];
  for (let day = 10; day < 30; day++) {
    const bytes = await takenOn(day);
    const read = async () => {
      most = Math.max(most, ++opened - finished);
      return bytes;
    };
    files.push(fileOf(bytes, {read}));
  }
  await pick(files, {...control, onProgress: done => (finished = done)});
  expect([most, finished]).toEqual([2, 20]);
});

test('a batch that cannot fit is refused before it starts', async () => {
  const {device, fileOf, pick} = await prepare();
  device.services.files.freeBytes = async () => 1000;
  await expect(pick([fileOf(await takenOn(11))])).rejects.toThrow('free space');
});

test.each(['kill', 'full'])(
  'after %s at any step, the same pick adds only what is missing',
  async kind => {
    const pictures = [
      await takenOn(11),
      await takenOn(12),
      await pictureWith(),
    ];
    const importAll = async (_, {fileOf, pick, confirm}) =>
      confirm(await pick(pictures.map(bytes => fileOf(bytes))));
    const steps = await atEveryStep(kind, {
      prepare,
      act: importAll,
      async check(device, context) {
        await importAll(device, context);
        expect(await context.series()).toHaveLength(3);
        device.expectConsistent();
      },
    });
    expect(steps).toBeGreaterThan(20);
  },
);
