import fc from 'fast-check';

import {backUp} from '@/tasks/backup/backUp';
import {previewRestore} from '@/tasks/backup/restorePreview';
import {deletePhotos, purgePhotos} from '@/tasks/photo/deletePhoto';
import {JournalError} from '@/utils/errors';

import {
  addJpeg,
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
import {atEveryStep} from '../support/testDevice';

const SEEDED = {seed: 20260601, numRuns: 25};
const activeNames = async device =>
  (await journalOf(device)).projects
    .filter(({status}) => status === 'active')
    .map(({name}) => name)
    .sort();

describe.each(LIBRARIES)('with %s', (_, library) => {
  let source, series, bytes, original;
  beforeEach(async () => {
    source = await deviceOn(library);
    series = await addSeries(source, 'Fern');
    bytes = await zipOf(source);
    original = await journalOf(source);
  });

  describe.each(['kill', 'full'])('%s at every step', kind => {
    test.each(['backup', 'merge', 'replace'])(
      'of %s leaves the old journal or the new',
      async job => {
        const seed = await deviceOn(library);
        await addSeries(seed, 'Kitchen');
        const seedZip = await zipOf(seed);
        const prepare = async () => {
          const device = await deviceOn(library);
          await restoreZip(device, seedZip);
          return {device};
        };
        const act = device =>
          job === 'backup'
            ? backUp(device.services, control())
            : restoreZip(device, bytes, job);
        const {device: unharmed} = await prepare();
        const before = await journalOf(unharmed);
        await act(unharmed);
        const after = await journalOf(unharmed);
        const steps = await atEveryStep(kind, {
          prepare,
          act,
          async check(device, _, failure) {
            expect(await journalOf(device)).toEqual(failure ? before : after);
            expect(await device.services.db.pending.removals()).toEqual([]);
            expect(await device.services.db.pending.values()).toEqual([]);
          },
        });
        expect(steps).toBeGreaterThan(3);
      },
    );
  });

  test('backup then Replace is the identity, and a second Merge is nothing', () =>
    fc.assert(
      fc.asyncProperty(
        fc.array(
          fc.record({
            name: fc
              .string({unit: 'grapheme', minLength: 1, maxLength: 9})
              .filter(text => text.trim()),
            note: fc.string({unit: 'grapheme'}),
            frequency: fc.constantFrom('none', 'everyNDays', 'monthly'),
            frequencyDays: fc.integer({min: 2, max: 30}),
            reminderOn: fc.boolean(),
            photos: fc.array(
              fc.record({
                takenAt: fc.integer({min: -1e12, max: 1.7e12}),
                utcOffsetMin: fc.integer({min: -720, max: 840}),
                lens: fc.constantFrom('front', 'back', 'import'),
              }),
              {maxLength: 3},
            ),
          }),
          {maxLength: 4},
        ),
        async drafts => {
          const device = await deviceOn(library);
          await device.setPremium(true);
          for (const {photos, ...draft} of drafts) {
            const id = await device.addProject(draft);
            for (const facts of photos) await addJpeg(device, id, facts);
          }
          const journal = await journalOf(device);
          const zip = await zipOf(device);
          await restoreZip(device, bytes, 'merge');
          const merged = await journalOf(device);
          await restoreZip(device, bytes, 'merge');
          expect(await journalOf(device)).toEqual(merged);
          await restoreZip(device, zip);
          expect(await journalOf(device)).toEqual(journal);
          device.expectConsistent();
        },
      ),
      SEEDED,
    ));

  async function refusedOrWhole(mutated, expectWhole) {
    const device = await deviceOn(library);
    const failure = await restoreZip(device, mutated).then(
      () => null,
      error => error,
    );
    device.expectConsistent();
    if (!failure) return expectWhole(await journalOf(device));
    expect(failure).toBeInstanceOf(JournalError);
    expect((await journalOf(device)).projects).toEqual([]);
  }

  test('a ZIP with a flipped bit is refused or restored whole', () =>
    fc.assert(
      fc.asyncProperty(
        fc.noBias(fc.nat(bytes.length - 1)),
        fc.nat(7),
        (at, bit) => {
          const mutated = bytes.slice();
          mutated[at] ^= 1 << bit;
          return refusedOrWhole(mutated, journal =>
            expect(journal).toEqual(original),
          );
        },
      ),
      {...SEEDED, numRuns: 200},
    ));

  test('a manifest with a changed field is refused or restored whole', () =>
    fc.assert(
      fc.asyncProperty(
        fc.constantFrom('projects', 'photos', 'comparisons'),
        fc.nat(),
        fc.option(fc.jsonValue({maxDepth: 1}), {nil: undefined}),
        async (list, field, value) =>
          refusedOrWhole(
            await withManifest(bytes, ({[list]: [record]}) => {
              const keys = Object.keys(record);
              record[keys[field % keys.length]] = value;
            }),
            ({photos}) =>
              expect(photos.map(each => each.fileUri)).toEqual(
                original.photos.map(each => each.fileUri),
              ),
          ),
      ),
      {...SEEDED, numRuns: 150},
    ));

  test.each(['merge', 'replace'])(
    '%s outlasts a photo’s pending Undo',
    async mode => {
      const {id} = series.photos[0];
      await deletePhotos(source.services, [id]);
      await restoreZip(source, bytes, mode);
      await purgePhotos(source.services, [id]);
      expect(await journalOf(source)).toEqual(original);
      source.expectConsistent();
    },
  );

  test('Merge adds a photo to a project that is here, and what is here wins', async () => {
    const {db} = source.services;
    await db.projects.update(series.id, {name: 'Renamed'});
    await deletePhotos(source.services, [series.photos[1].id]);
    await purgePhotos(source.services, [series.photos[1].id]);
    await addJpeg(source, series.id);
    expect(
      await previewRestore(source.services, await unpack(source, bytes)),
    ).toMatchObject({newProjects: 0, newPhotos: 1, lostPhotos: 1});
    await restoreZip(source, bytes, 'merge');
    expect(await db.projects.summaries()).toMatchObject([
      {name: 'Renamed', photoCount: 3},
    ]);
  });

  test('the free tier keeps pinned and recent projects, and moves none that is active', async () => {
    await source.setPremium(true);
    for (const [title, daysAgo] of [
      ['Old', 30],
      ['New', 0],
    ]) {
      await addJpeg(source, await source.addProject({name: title}), {daysAgo});
    }
    const three = await zipOf(source);
    const fresh = await deviceOn(library);
    expect((await restoreZip(fresh, three)).toMemories).toBe(1);
    expect(await activeNames(fresh)).toEqual(['Fern', 'New']);
    const busy = await deviceOn(library);
    await busy.addProject({name: 'Mine'});
    await restoreZip(busy, three, 'merge');
    expect(await activeNames(busy)).toEqual(['Fern', 'Mine']);
    await source.setPremium(false);
    await restoreZip(source, three);
    expect(await activeNames(source)).toEqual(['Fern', 'New', 'Old']);
  });
});
