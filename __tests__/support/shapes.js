import fc from 'fast-check';

export const holds = (...parts) =>
  fc.assert(fc.property(...parts), {seed: 5, numRuns: 500});
export const between = (min, max) => fc.double({min, max, noNaN: true});
export const sizes = (min, max) => ({
  width: fc.integer({min, max}),
  height: fc.integer({min, max}),
});
export const anyTransform = fc.record({
  scale: between(0.5, 3),
  dx: between(-1, 1),
  dy: between(-1, 1),
  rotation: between(-45, 45),
});
export const anyPhoto = fc.record({
  ...sizes(1, 20_000),
  transform: fc.option(anyTransform),
});
export const anyPair = fc.record({a: anyPhoto, b: anyPhoto});

export const inside = (inner, {x = 0, y = 0, width, height}) =>
  inner.x >= x - 1e-6 &&
  inner.y >= y - 1e-6 &&
  inner.x + inner.width <= x + width + 1e-6 &&
  inner.y + inner.height <= y + height + 1e-6;
