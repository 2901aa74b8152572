import fc from 'fast-check';

import {imageLayout, MAX_IMAGE, sourceFor} from '@/rules/compare/compareImage';
import {SIDES} from '@/rules/compare/comparison';
import {fittedSize} from '@/rules/compare/textFit';
import {placeThrough, turnedBounds} from '@/rules/photo/geometry';

import {anyPair, holds, inside} from '../support/shapes';

const anyStyle = fc.record({
  shape: fc.constantFrom('original', 'story', 'post', 'square'),
  dates: fc.boolean(),
  name: fc.boolean(),
});
const TALL = {width: 3024, height: 4032};
const WIDE = {width: 4032, height: 3024};
const layoutOf = (a, b, shape) =>
  imageLayout({a, b}, {shape, dates: true, name: false});

/** By more than the pixel that rounding may take. */
const overlap = (p, q) =>
  p.x + 1 < q.x + q.width &&
  q.x + 1 < p.x + p.width &&
  p.y + 1 < q.y + q.height &&
  q.y + 1 < p.y + p.height;

test('each photo is whole in its box, and keeps its shape', () =>
  holds(anyPair, anyStyle, (pair, style) => {
    const {cells} = imageLayout(pair, style);
    for (const side of SIDES) {
      const {window, photo: box} = cells[side];
      const placed = placeThrough(pair[side], window, box);
      const bounds = turnedBounds(placed, placed.rotation);
      const x = box.x + placed.x + (placed.width - bounds.width) / 2;
      const y = box.y + placed.y + (placed.height - bounds.height) / 2;
      expect(inside({x, y, ...bounds}, box)).toBe(true);
      expect(
        (placed.width * pair[side].height) / (placed.height * pair[side].width),
      ).toBeCloseTo(1);
    }
  }));

test('photos and words are inside it, none covers another, and a phone can hold it', () =>
  holds(anyPair, anyStyle, (pair, style) => {
    const layout = imageLayout(pair, style);
    const {
      title,
      cells: {a, b},
      footer,
      width,
      height,
    } = layout;
    const parts = [title, a.photo, a.caption, b.photo, b.caption, footer];
    parts.forEach((part, index) => {
      expect(inside(part, layout)).toBe(true);
      expect(parts.slice(0, index).some(p => overlap(p, part))).toBe(false);
    });
    expect(Math.max(width, height)).toBeLessThan(MAX_IMAGE.edgePx + 7);
    expect(width * height).toBeLessThan(MAX_IMAGE.pixels * 1.01);
  }));

test.each([
  ['portraits', 'story', TALL, TALL, 'stacked', 0.56],
  ['portraits', 'post', TALL, TALL, 'beside', 0.45],
  ['portraits', 'square', TALL, TALL, 'beside', 0.56],
  ['landscapes', 'story', WIDE, WIDE, 'stacked', 0.73],
  ['landscapes', 'post', WIDE, WIDE, 'stacked', 0.47],
  ['landscapes', 'square', WIDE, WIDE, 'stacked', 0.49],
  ['one of each', 'story', TALL, WIDE, 'stacked', 0.58],
  ['one of each', 'original', WIDE, TALL, 'beside', 0.58],
])('%s in a %s', (_, shape, one, other, order, share) => {
  const {cells, width, height} = layoutOf(one, other, shape);
  const [a, b] = SIDES.map(side => cells[side].photo);
  expect(b.y > a.y ? 'stacked' : 'beside').toBe(order);
  expect(
    (a.width * a.height + b.width * b.height) / (width * height),
  ).toBeGreaterThan(share);
});

test.each([
  [3024, 4032, 'screen'],
  [3840, 2160, 'screen'],
  [1800, 300, 'screen'],
  [9000, 2000, 'original'],
])('a photo of %i x %i is drawn from its %s file', (width, height, source) => {
  const photo = {width, height};
  expect(sourceFor(photo, layoutOf(photo, photo, 'original').cells.a)).toBe(
    source,
  );
});

test('text shrinks only when it would not fit', () => {
  expect(fittedSize(['Day 1', 'Day 15'], 498, 60)).toBe(60);
  // A Japanese character is one em wide.
  expect(fittedSize(['Day 1', '庭'.repeat(20)], 498, 60) * 20).toBeLessThan(
    498,
  );
});
