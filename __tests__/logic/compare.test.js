import fc from 'fast-check';

import {
  imageLayout,
  MAX_PHOTO_EDGE_PX,
  sourceFor,
} from '@/rules/compare/compareImage';
import {
  MAX_ZOOM,
  NO_ZOOM,
  stageLayout,
  zoomedAt,
} from '@/rules/compare/compareStage';
import {
  comparisonFileName,
  photoLabel,
  picked,
  SIDES,
  stepped,
  timeBetween,
} from '@/rules/compare/comparison';
import {placePhoto, turnedBounds} from '@/rules/photo/geometry';
import {
  keepComparison,
  movedTo,
  openComparison,
} from '@/tasks/compare/comparisons';

import {createTestDevice} from '../support/testDevice';

const at = (time, utcOffsetMin = 0) => ({
  takenAt: Date.parse(time),
  utcOffsetMin,
});
const holds = (...parts) =>
  fc.assert(fc.property(...parts), {seed: 5, numRuns: 1000});
const between = (min, max) => fc.double({min, max, noNaN: true});
const sizes = (min, max) => ({
  width: fc.integer({min, max}),
  height: fc.integer({min, max}),
});
const anyPhoto = fc.record({
  ...sizes(1, 20_000),
  transform: fc.option(
    fc.record({
      scale: between(0.5, 3),
      dx: between(-1, 1),
      dy: between(-1, 1),
      rotation: between(-45, 45),
    }),
  ),
});
const anyPair = fc.record({a: anyPhoto, b: anyPhoto});

const inside = (inner, {x = 0, y = 0, width, height}) =>
  inner.x >= x - 1e-6 &&
  inner.y >= y - 1e-6 &&
  inner.x + inner.width <= x + width + 1e-6 &&
  inner.y + inner.height <= y + height + 1e-6;
const overlap = (p, q) =>
  p.x < q.x + q.width &&
  q.x < p.x + p.width &&
  p.y < q.y + q.height &&
  q.y < p.y + p.height;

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

  test('a kept pair follows its photos, and Undo brings it back', async () => {
    const device = await createTestDevice();
    const {services} = device;
    const id = await device.addProject();
    const open = async () =>
      openComparison(services, (await services.db.projects.summaries())[0]);
    await device.addPhoto(id, {daysAgo: 9});
    expect(await open()).toBeNull();
    for (const daysAgo of [6, 3, 0]) await device.addPhoto(id, {daysAgo});
    const choice = await movedTo(services, await open(), {a: 2, b: 1});
    await keepComparison(services, {...choice, mode: 'fade'});

    await device.addPhoto(id, {daysAgo: 20});
    const kept = {photos: choice.photos, places: {a: 3, b: 2}, mode: 'fade'};
    expect(await open()).toMatchObject(kept);
    await services.db.photos.setDeleted([choice.photos.a.id], device.now);
    expect(await open()).toMatchObject({places: {a: 0, b: 2}, mode: 'fade'});
    await services.db.photos.setDeleted([choice.photos.a.id], null);
    expect(await open()).toMatchObject(kept);
  });
});

describe('the saved image', () => {
  test('a fitted photo keeps its shape and size, and never leaves its box', () =>
    holds(anyPair, pair => {
      const {cells} = imageLayout(pair);
      for (const side of SIDES) {
        const [photo, box] = [pair[side], cells[side].photo];
        const placed = placePhoto(photo, box, 'whole');
        const bounds = turnedBounds(placed, placed.rotation);
        const x = placed.x + (placed.width - bounds.width) / 2;
        const y = placed.y + (placed.height - bounds.height) / 2;
        const {width, height} = box;
        expect(inside({x, y, ...bounds}, {width, height})).toBe(true);
        expect(placed.width / photo.width).toBeCloseTo(
          placed.height / photo.height,
        );
        if (Math.max(width, height) >= MAX_PHOTO_EDGE_PX) continue;
        expect(Math.min(placed.width, placed.height) + 1e-3).toBeGreaterThan(
          Math.min(1080, photo.width, photo.height),
        );
      }
    }));

  test('photos, labels and the footer are inside it, and none covers another', () =>
    holds(anyPair, pair => {
      const layout = imageLayout(pair);
      const {a, b} = layout.cells;
      const parts = [a.photo, a.caption, b.photo, b.caption, layout.footer];
      parts.forEach((part, index) => {
        expect(inside(part, layout)).toBe(true);
        expect(parts.slice(0, index).some(p => overlap(p, part))).toBe(false);
      });
    }));

  test.each([
    [3024, 4032, 'screen'],
    [3840, 2160, 'screen'],
    [1800, 300, 'screen'],
    [9000, 2000, 'original'],
  ])(
    'a photo of %i x %i is drawn from its %s file',
    (width, height, source) => {
      const photo = {width, height, transform: null};
      const {cells} = imageLayout({a: photo, b: photo});
      expect(sourceFor(photo, cells.a.photo)).toBe(source);
    },
  );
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

  test('a zoom keeps the point under the fingers, in either pane', () => {
    const layout = {pane: {width: 200, height: 400}, offset: {x: 204, y: 0}};
    const zoom = {scale: 2, x: 0.25, y: 0};
    expect(zoomedAt(NO_ZOOM, 2, {x: 50, y: 200}, layout)).toEqual(zoom);
    expect(zoomedAt(NO_ZOOM, 2, {x: 254, y: 200}, layout)).toEqual(zoom);
    expect(zoomedAt(zoom, 99, {x: 0, y: 0}, layout).scale).toBe(MAX_ZOOM);
    const out = zoomedAt(zoom, 0.1, {x: 0, y: 0}, layout);
    expect([out.scale, Math.abs(out.x), Math.abs(out.y)]).toEqual([1, 0, 0]);
  });
});
