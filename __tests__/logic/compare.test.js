import fc from 'fast-check';

import {
  MAX_ZOOM,
  NO_ZOOM,
  stageLayout,
  zoomedBy,
} from '@/rules/compare/compareStage';
import {
  comparisonFileName,
  pairLabels,
  photoLabel,
  picked,
  stepped,
  timeBetween,
} from '@/rules/compare/comparison';
import {
  findSpans,
  keepComparison,
  keepPair,
  movedTo,
  openComparison,
} from '@/tasks/compare/comparisons';

import {anyPair, holds, inside, sizes} from '../support/shapes';
import {createTestDevice} from '../support/testDevice';

const at = (time, utcOffsetMin = 0) => ({
  takenAt: Date.parse(time),
  utcOffsetMin,
});

describe('wording', () => {
  test('check 6: two weeks across a clock change are Week 1 and Week 3', () => {
    const a = at('2026-03-01T09:00-05:00', -300);
    const b = at('2026-03-15T09:00-04:00', -240);
    expect(photoLabel(a, a, 'weeks')).toBe('Week 1');
    expect(photoLabel(b, a, 'weeks')).toBe('Week 3');
    expect(photoLabel(b, a, 'days')).toBe('Day 15');
  });

  test.each([
    ['01T09:00', 'days', 'Moments'],
    ['01T09:20', 'days', '20 minutes'],
    ['01T14:00', 'weeks', '5 hours'],
    ['02T01:00', 'weeks', '1 day'],
    ['15T08:00', 'days', '14 days'],
    ['15T08:00', 'weeks', '2 weeks'],
    ['09T09:00', 'weeks', '1 week, 1 day'],
  ])('the time until March %s in %s is "%s"', (time, style, text) => {
    const [a, b] = [at('2026-03-01T09:00Z'), at(`2026-03-${time}Z`)];
    expect(timeBetween({a, b}, style)).toBe(text);
    expect(timeBetween({a: b, b: a}, style)).toBe(text);
  });

  test('photos of one day are told apart by their time', () => {
    const [a, b, c] = ['01T09:00', '01T11:30', '02T09:00'].map(time =>
      at(`2026-03-${time}Z`),
    );
    expect(pairLabels({a, b}, a, 'days')).toEqual({
      a: expect.stringMatching(/^Day 1, 0?9:00/),
      b: expect.stringMatching(/^Day 1, 11:30/),
    });
    expect(pairLabels({a, b: c}, a, 'days')).toEqual({a: 'Day 1', b: 'Day 2'});
  });

  test('any project name gives a safe file name', () => {
    const [a, b] = [at('2026-03-01T09:00Z'), at('2026-03-15T09:00Z')];
    const name = project => comparisonFileName(project, {a, b}, a);
    expect(name('../My: plant?')).toBe('My-plant-day-1-to-day-15.png');
    holds(fc.string({unit: 'grapheme', maxLength: 60}), project => {
      expect(name(project)).toMatch(/^[^./\\:*?"<>|\s]+-to-day-15\.png$/u);
      expect(Buffer.byteLength(name(project))).toBeLessThan(255);
    });
  });
});

describe('picking', () => {
  test('a step passes over the other side and stops at the ends', () => {
    expect(stepped({a: 1, b: 2}, 'a', 1, 4)).toEqual({a: 3, b: 2});
    expect(stepped({a: 1, b: 2}, 'a', 1, 3)).toBeNull();
    expect(stepped({a: 0, b: 2}, 'a', -1, 3)).toBeNull();
  });

  test("picking the other side's photo swaps them", () => {
    expect(picked({a: 0, b: 5}, 'a', 5)).toEqual({a: 5, b: 0});
    expect(picked({a: 0, b: 5}, 'b', 2)).toEqual({a: 0, b: 2});
  });
});

describe('the pair', () => {
  async function series(...ages) {
    const device = await createTestDevice();
    const {services} = device;
    const id = await device.addProject();
    const add = daysAgo => device.addPhoto(id, {daysAgo});
    for (const age of ages) await add(age);
    const open = async link =>
      openComparison(
        services,
        (await services.db.projects.summaries([id]))[0],
        link,
      );
    const pick = async places =>
      keepPair(services, await movedTo(services, await open(), places));
    const places = async link => Object.values((await open(link)).places);
    const photos = await services.db.photos.series(id);
    return {device, services, id, add, open, pick, places, photos};
  }

  test('needs two photos', async () => {
    expect(await (await series(9)).open()).toBeNull();
  });

  test('follows both ends after a change of mode', async () => {
    const {services, id, add, open} = await series(9, 6);
    await keepComparison(services, id, {mode: 'fade'});
    await add(0);
    await add(20);
    expect(await open()).toMatchObject({places: {a: 0, b: 3}, mode: 'fade'});
  });

  test('each side follows until another photo is picked for it', async () => {
    const {add, pick, places} = await series(9, 7, 6, 5);
    await pick({a: 1, b: 3});
    await add(4);
    expect(await places()).toEqual([1, 4]);
    await pick({a: 0, b: 2});
    await add(3);
    await add(20);
    expect(await places()).toEqual([0, 3]);
    await pick({a: 0, b: 6});
    await add(1);
    expect(await places()).toEqual([0, 7]);
  });

  test('a deleted photo takes only its own side, and Undo brings it back', async () => {
    const {device, services, id, open, pick, places, photos} = await series(
      9,
      6,
      3,
      0,
    );
    const style = {mode: 'fade', labelStyle: 'weeks'};
    await keepComparison(services, id, style);
    await pick({a: 2, b: 1});
    await services.db.photos.setDeleted(photos[2].id, device.now);
    expect(await open()).toMatchObject({places: {a: 0, b: 1}, ...style});
    await services.db.photos.setDeleted(photos[2].id, null);
    expect(await places()).toEqual([2, 1]);
  });

  test.each([
    [{a: 1}, [1, 3]],
    [{b: 1}, [1, 3]],
    [{a: 3}, [0, 3]],
    [{a: 2, b: 0}, [0, 2]],
    [{a: 1, b: 1}, [1, 3]],
    [{a: 9, b: 2}, [2, 3]],
    [{a: 9}, [1, 2]],
  ])('a link to %j opens %j', async (link, expected) => {
    const {pick, places, photos} = await series(9, 6, 3, 0);
    await pick({a: 1, b: 2});
    const ids = Object.entries(link).map(([side, place]) => [
      side,
      photos[place]?.id ?? 'gone',
    ]);
    expect(await places(Object.fromEntries(ids))).toEqual(expected);
  });

  test("a link to another project's photo is ignored", async () => {
    const {device, services, places} = await series(9, 6, 3);
    const other = await device.addProject();
    await device.addPhoto(other, {daysAgo: 5});
    const [stranger] = await services.db.photos.series(other);
    expect(await places({a: stranger.id})).toEqual([0, 2]);
  });

  test.each([
    [[400, 364, 33, 20, 8, 7, 6, 0], {week: 5, month: 2, year: 1}],
    [[60, 30, 0], {month: 1}],
    [[200, 3, 0], {}],
  ])('photos %j days old have the spans %j', async (ages, expected) => {
    const {services, photos} = await series(...ages);
    const spans = await findSpans(services, photos.at(-1));
    expect(
      Object.fromEntries(spans.map(({name, place}) => [name, place])),
    ).toEqual(expected);
  });
});

describe('the stage', () => {
  test('it fits its room in every mode', () =>
    holds(
      anyPair,
      fc.constantFrom('slider', 'sideBySide', 'fade'),
      fc.record(sizes(100, 1400)),
      (pair, mode, room) =>
        inside({x: 0, y: 0, ...stageLayout(pair, mode, room).size}, room),
    ));

  test('side by side trims portraits to fill a phone, or shows them whole', () => {
    const photo = {width: 3000, height: 4000};
    const layout = whole =>
      stageLayout(
        {a: photo, b: photo},
        'sideBySide',
        {width: 390, height: 500},
        whole,
      );
    expect(layout(false)).toMatchObject({
      pane: {width: 193, height: 360},
      picture: {width: 270},
    });
    expect(layout(true)).toMatchObject({
      pane: {width: 193, height: 257},
      picture: {width: 193},
    });
  });

  test('a zoom keeps the point under the fingers, in either pane', () => {
    const pane = {width: 200, height: 400};
    const layout = {pane, picture: pane, offset: {x: 204, y: 0}};
    const pinch = (from, scale, x, y) =>
      zoomedBy(from, {from: {x, y}, to: {x, y}, scale}, layout);
    const zoom = {scale: 2, x: 0.25, y: 0};
    expect(pinch(NO_ZOOM, 2, 50, 200)).toEqual(zoom);
    expect(pinch(NO_ZOOM, 2, 254, 200)).toEqual(zoom);
    expect(pinch(zoom, 99, 0, 0).scale).toBe(MAX_ZOOM);
    const out = pinch(zoom, 0.1, 0, 0);
    expect([out.scale, Math.abs(out.x), Math.abs(out.y)]).toEqual([1, 0, 0]);
  });
});
