import fc from 'fast-check';

import {followFingers} from '@/rules/align/lineUp';
import {imageLayout} from '@/rules/compare/compareImage';
import {stageLayout} from '@/rules/compare/compareStage';
import {fingerStep} from '@/rules/compare/fingers';
import {
  NO_TRANSFORM,
  onPlane,
  placeThrough,
  windowOn,
} from '@/rules/photo/geometry';

import {anyPhoto, anyTransform, between, holds, sizes} from '../support/shapes';

const anyShot = fc.record({
  ...sizes(500, 4000),
  transform: fc.option(anyTransform),
});
const anySpot = fc.record({x: between(0, 1), y: between(0, 1)});
const anyRoom = fc.record(sizes(200, 1400));

const turned = (x, y, degrees) => {
  const [cos, sin] = [Math.cos, Math.sin].map(f =>
    f((degrees * Math.PI) / 180),
  );
  return {x: x * cos - y * sin, y: x * sin + y * cos};
};

/** Where a spot of a photo, in fractions of its size, lies in the frame. */
function pointOf(spot, {x, y, width, height, rotation}) {
  const arm = turned((spot.x - 0.5) * width, (spot.y - 0.5) * height, rotation);
  return {x: x + width / 2 + arm.x, y: y + height / 2 + arm.y};
}

function spotAt(point, {x, y, width, height, rotation}) {
  const arm = turned(
    point.x - x - width / 2,
    point.y - y - height / 2,
    -rotation,
  );
  return {x: arm.x / width + 0.5, y: arm.y / height + 0.5};
}

const gap = (p, q) => Math.hypot(p.x - q.x, p.y - q.y);

test.each([
  [900, 1200, 3, 4],
  [900, 1600, 2.25, 4],
  [1000, 1000, 3, 3],
  [1600, 900, 4, 2.25],
  [1250, 1000, 3.75, 3],
])('%i x %i lies on the plane as %d x %d', (width, height, across, down) => {
  const place = onPlane({width, height});
  expect(place.width).toBeCloseTo(across);
  expect(place.height).toBeCloseTo(down);
  expect(gap(pointOf({x: 0.5, y: 0.5}, place), {x: 0, y: 0})).toBeCloseTo(0);
});

test('in a series of one shape, a transform is in fractions of the fitted photo', () =>
  holds(anyPhoto, anyRoom, (photo, room) => {
    const {scale, dx, dy, rotation} = photo.transform ?? NO_TRANSFORM;
    const unit = Math.min(room.width / photo.width, room.height / photo.height);
    const placed = placeThrough(photo, windowOn([photo, photo]), room);
    const centre = {
      x: room.width / 2 + dx * photo.width * unit,
      y: room.height / 2 + dy * photo.height * unit,
    };
    expect(gap(pointOf({x: 0.5, y: 0.5}, placed), centre)).toBeCloseTo(0);
    expect(placed.width).toBeCloseTo(photo.width * unit * scale);
    expect(placed.rotation).toBe(rotation);
  }));

test('what coincides in Line up coincides in every mode and every saved image', () =>
  holds(
    anyShot,
    anyShot,
    anySpot,
    anyRoom,
    anyRoom,
    (a, b, spot, room, otherRoom) => {
      // A portrait and a landscape that were never lined up get a window each.
      fc.pre(
        a.transform || b.transform || a.width > a.height === b.width > b.height,
      );
      const lineUp = photo => placeThrough(photo, windowOn([b, a]), room);
      const twin = spotAt(pointOf(spot, lineUp(a)), lineUp(b));
      const expectTogether = (viewA, viewB) =>
        expect(
          gap(
            pointOf(spot, placeThrough(a, ...viewA)),
            pointOf(twin, placeThrough(b, ...viewB)),
          ),
        ).toBeLessThan(0.01);

      for (const mode of ['slider', 'sideBySide', 'fade']) {
        const {window, picture} = stageLayout({a, b}, mode, otherRoom);
        expectTogether([window, picture], [window, picture]);
      }
      for (const shape of ['original', 'story', 'post', 'square']) {
        const {cells} = imageLayout({a, b}, {shape, dates: true, name: true});
        expectTogether(
          [cells.a.window, cells.a.photo],
          [cells.b.window, cells.b.photo],
        );
      }
    },
  ));

test('in Line up, what two fingers hold stays under each of them', () => {
  const near = (x, y) =>
    fc.record({x: between(x - 15, x + 15), y: between(y - 15, y + 15)});
  const hand = fc.tuple(near(100, 200), near(220, 200));
  const frame = {width: 300, height: 400};
  const window = windowOn([frame]);
  const start = {scale: 1.2, dx: 0.1, dy: -0.05, rotation: 5};
  holds(fc.record(sizes(900, 1600)), hand, hand, (size, before, after) => {
    const place = transform =>
      placeThrough({...size, transform}, window, frame);
    const fingers = points => points.map((point, id) => ({...point, id}));
    const step = fingerStep(fingers(before), fingers(after).reverse());
    const moved = place(followFingers(start, step, place(null)));
    before.forEach((finger, id) =>
      expect(
        gap(pointOf(spotAt(finger, place(start)), moved), after[id]),
      ).toBeCloseTo(0),
    );
  });
});

test('a finger that lifts or lands moves nothing', () => {
  const [one, two] = [
    {id: 0, x: 10, y: 10},
    {id: 1, x: 90, y: 50},
  ];
  const still = {from: {x: 90, y: 50}, to: {x: 90, y: 50}, scale: 1, turn: 0};
  expect(fingerStep([one, two], [two])).toEqual(still);
  expect(fingerStep([two], [one, two])).toEqual(still);
  expect(fingerStep([one], [two])).toBeNull();
});
