import {captureEdit, frameWithin, heldTurn} from '@/rules/camera/capture';
import {traceOutline} from '@/rules/camera/outline';

const upright = {landscape: false, flip: false, turn: 0, zoom: 1};

test('the frame is exactly 3:4 or 4:3 on whole points', () => {
  expect(frameWithin({width: 391, height: 700}, false)).toEqual({
    width: 390,
    height: 520,
  });
  expect(frameWithin({width: 391, height: 700}, true)).toEqual({
    width: 388,
    height: 291,
  });
});

test('a capture that matches the frame is kept byte for byte', () => {
  expect(captureEdit({width: 3072, height: 4080}, upright)).toBeNull();
  expect(
    captureEdit({width: 3024, height: 4032}, {...upright, flip: true}).flip,
  ).toBe(true);
});

test('a browser capture is cropped as its preview is', () => {
  expect(
    captureEdit({width: 1280, height: 720}, {...upright, turn: null}).crop,
  ).toEqual({x: 370, y: 0, width: 540, height: 720});
});

test('a misread sensor never crops a phone photo to the other shape', () => {
  expect(captureEdit({width: 4032, height: 3024}, upright)).toBeNull();
  expect(
    captureEdit({width: 3024, height: 4032}, {...upright, turn: 90}),
  ).toBeNull();
});

test('the held turn follows gravity, and is unknown when flat', () => {
  const readings = [
    [0, 1, 0],
    [-1, 0, 0],
    [0, -1, 0],
    [1, 0, 0],
    [0.2, 0.1, 1],
  ];
  expect(readings.map(([x, y, z]) => heldTurn({x, y, z}))).toEqual([
    0,
    90,
    180,
    270,
    null,
  ]);
});

describe('the outline', () => {
  const size = {width: 200, height: 200};

  /** A soft disc of radius 60 under seeded grain. */
  function disc(ground, lift, grain) {
    let seed = 7;
    return Uint8Array.from({length: 200 * 200 * 4}, (_, i) => {
      seed = (seed * 48271) % 2147483647;
      const distance = Math.hypot(
        ((i >> 2) % 200) - 99.5,
        Math.floor(i / 800) - 99.5,
      );
      return (
        ground +
        lift / (1 + Math.exp(distance - 60)) +
        (seed / 2147483647) * grain
      );
    });
  }

  test.each([
    ['clear', 40, 160, 2],
    ['dim and noisy', 8, 20, 3],
  ])('of a %s disc is its circle and nothing else', async (_, ...picture) => {
    const points = (await traceOutline(disc(...picture), size)).flat();
    expect(points.length).toBeGreaterThan(250);
    const strays = points.filter(
      ({x, y}) => Math.abs(Math.hypot(x - 0.5, y - 0.5) * 200 - 60) > 2,
    );
    expect(strays).toEqual([]);
  });

  test('of noise alone is empty', async () => {
    expect(await traceOutline(disc(100, 0, 12), size)).toEqual([]);
  });
});
