import sharp from 'sharp';

import {reviewSections, tallyOf} from '@/rules/import/importReview';
import {importPicked} from '@/tasks/import/importPhotos';
import {importReviewed} from '@/tasks/import/importReviewed';
import {readPictureTags} from '@/tasks/import/pictureTags';
import {pause} from '@/utils/async';

import {pictureWith, takenOn} from '../support/importFixtures';
import {atEveryStep, createTestDevice} from '../support/testDevice';

const control = {signal: new AbortController().signal, onProgress() {}};

async function prepare() {
  const toJpeg = async ({bytes}) =>
    fileOf(Uint8Array.from(await sharp(bytes).jpeg().toBuffer()));
  const device = await createTestDevice({picker: {lanes: 2, toJpeg}});
  const id = await device.addProject();
  const fileOf = (bytes, changes) => ({
    name: 'photo.jpg',
    size: bytes.length,
    modifiedAt: null,
    read: async () => bytes,
    readStart: async length => bytes.slice(0, length),
    async makeCopies(copies) {
      for (const {path} of copies)
        await device.services.files.write(path, bytes);
    },
    release() {},
    ...changes,
  });
  const pick = (files, job = control, earlier) =>
    importPicked(device.services, id, files, job, earlier);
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
  expect((await confirm(outcome)).added).toHaveLength(2);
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
  expect(added).toHaveLength(1);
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

const shot = time => pictureWith({DateTimeOriginal: time});
const doubts = ({held}) =>
  reviewSections(held).map(({doubt, items}) => [doubt, items.length]);

test('what needs a decision comes first, and exact copies last', async () => {
  const {fileOf, pick} = await prepare();
  const old = [];
  for (let day = 10; day < 20; day++) old.push(fileOf(await takenOn(day)));
  await pick(old);
  const outcome = await pick([
    ...old,
    fileOf(await pictureWith(), {name: 'IMG-20240321-WA0001.jpg'}),
    fileOf(await pictureWith(), {name: '03-04-2024.jpg'}),
    fileOf(await pictureWith()),
    fileOf(await takenOn(25)),
    fileOf(await takenOn(11)),
  ]);
  expect(doubts(outcome)).toEqual([
    ['sameMoment', 1],
    ['eitherWay', 1],
    ['undated', 1],
    ['guessed', 1],
    ['sameFile', 10],
  ]);
  expect(tallyOf(outcome)).toEqual({
    fresh: 5,
    waiting: 4,
    skipped: 0,
    copies: 10,
  });
});

test.each([true, false])(
  'a wrong clock renumbers nothing (series already in: %s)',
  async stored => {
    const {fileOf, pick, series} = await prepare();
    const right = [];
    const wrong = [];
    for (let day = 10; day < 18; day++) right.push(fileOf(await takenOn(day)));
    for (let day = 20; day < 26; day++)
      wrong.push(fileOf(await shot(`2018:03:${day} 09:00:00`)));
    if (stored) await pick(right);
    const outcome = await pick(stored ? wrong : [...wrong, ...right]);
    expect(doubts(outcome)).toEqual([['before', 6]]);
    expect(await series()).toHaveLength(8);
  },
);

test('a full disk leaves the rest for another try', async () => {
  const {device, fileOf, pick, series} = await prepare();
  const {files} = device.services;
  const {write} = files;
  let room = 3;
  files.write = async (path, bytes) => {
    if (path.startsWith('photos/') && room-- <= 0) throw new Error('ENOSPC');
    return write(path, bytes);
  };
  const released = [];
  const picked = [];
  for (let day = 10; day < 22; day++) {
    picked.push(
      fileOf(await takenOn(day), {release: () => released.push(day)}),
    );
  }
  const outcome = await pick(picked);
  expect(tallyOf(outcome)).toMatchObject({fresh: 12, waiting: 9});
  expect(new Set(released).size).toBe(3);
  device.expectConsistent();
  room = Infinity;
  expect((await pick(outcome.unreached, control, outcome)).added).toHaveLength(
    12,
  );
  expect(await series()).toHaveLength(12);
});

test('Cancel while the review is added keeps the rest in it', async () => {
  const {device, fileOf, pick, confirm, series} = await prepare();
  const files = [];
  for (let n = 0; n < 8; n++) files.push(fileOf(await pictureWith()));
  const stop = new AbortController();
  const [{id}] = await device.services.db.projects.summaries();
  const outcome = await importReviewed(device.services, id, await pick(files), {
    signal: stop.signal,
    onProgress: done => done && stop.abort(),
  });
  expect([outcome.added.length, outcome.held.length]).toEqual([2, 6]);
  await confirm(outcome);
  expect(await series()).toHaveLength(8);
  device.expectConsistent();
});

test.each([
  ['jpeg', 'missing'],
  ['jpeg', 'damaged'],
  ['png', 'damaged'],
])('the same %s again mends a %s original', async (format, harm) => {
  const {device, fileOf, pick, series} = await prepare();
  const file = fileOf(
    await pictureWith({DateTimeOriginal: '2024:03:11 09:00:00'}, format),
  );
  await pick([file]);
  const [photo] = await series();
  const good = device.disk.get(photo.fileUri);
  if (harm === 'missing') device.disk.delete(photo.fileUri);
  else device.disk.set(photo.fileUri, good.with(200, good[200] ^ 1));
  expect(await pick([file])).toMatchObject({mended: 1, added: [], held: []});
  expect(await series()).toMatchObject([{id: photo.id, sha256: photo.sha256}]);
  device.expectConsistent();
});

test('a converted photo carries its date', async () => {
  const {device, fileOf, pick, confirm, series} = await prepare();
  await confirm(
    await pick([
      fileOf(await pictureWith({}, 'png'), {name: '20240315_102233.png'}),
    ]),
  );
  const [photo] = await series();
  const {captured} = await readPictureTags(device.disk.get(photo.fileUri));
  expect(captured[0]).toEqual({text: '2024:03:15 10:22:33', offset: '+00:00'});
  device.expectConsistent();
});

test('a photo that was turned is still matched', async () => {
  const {device, fileOf, pick, series} = await prepare();
  await pick([fileOf(await takenOn(11))]);
  const [{id}] = await series();
  await device.services.db.photos.update(id, {
    quarterTurns: 1,
    width: 40,
    height: 30,
  });
  expect(doubts(await pick([fileOf(await takenOn(11))]))).toEqual([
    ['sameMoment', 1],
  ]);
});

test('photos that are stored together share a commit', async () => {
  const {device, fileOf, pick, series} = await prepare();
  device.services.picker.lanes = 12;
  const commits = jest.spyOn(device.services.db, 'transaction');
  const files = [];
  for (let day = 10; day < 22; day++) files.push(fileOf(await takenOn(day)));
  await pick(files);
  expect(await series()).toHaveLength(12);
  expect(commits.mock.calls.length).toBeLessThan(12);
  device.expectConsistent();
});
