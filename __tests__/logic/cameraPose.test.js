import {captureEdit, turnToLayout} from '@/rules/camera/capture';
import {tiltFor, zoomFor} from '@/rules/camera/ghost';
import {
  inLayout,
  poseOf,
  steadied,
  tiltError,
  tiltOf,
  upFromAngles,
} from '@/rules/camera/tilt';

const near = values =>
  Object.fromEntries(
    Object.entries(values).map(([key, value]) => [
      key,
      expect.closeTo(value, 1),
    ]),
  );
const PLUMB = {pitch: 0, roll: 0};

test('a browser’s angles give pitch and roll, upright and sideways', () => {
  expect(tiltOf(upFromAngles(90, 0))).toEqual(near(PLUMB));
  expect(tiltOf(upFromAngles(60, 0))).toEqual(near({pitch: 30, roll: 0}));
  // Turned anticlockwise, a phone's right edge is its top.
  expect(tiltOf(inLayout(upFromAngles(0, -70), 270))).toEqual(
    near({pitch: 20, roll: 0}),
  );
});

test.each([
  ['pointing too low, it is above', {pitch: 5, roll: 0}, 'back', {down: -5}],
  ['in the mirror, it is below', {pitch: 5, roll: 0}, 'front', {down: 5}],
  ['it stays with the horizon', {pitch: 0, roll: 4}, 'back', {clockwise: -4}],
  ['also in the mirror', {pitch: 0, roll: 4}, 'front', {clockwise: -4}],
])('the mark: %s', (_, held, lens, error) => {
  expect(tiltError(held, PLUMB, lens)).toMatchObject(
    near({right: 0, down: 0, clockwise: 0, ...error}),
  );
});

test('the plain level minds only roll, until the phone points straight down', () => {
  expect(tiltError({pitch: 40, roll: 0}, null, 'back').total).toBeCloseTo(0);
  const rightEdgeRaised = tiltOf(upFromAngles(0, -3));
  expect(tiltError(rightEdgeRaised, null, 'back')).toEqual(
    near({right: -3, down: 0, clockwise: 0, total: 3}),
  );
});

test('pointing straight down, a roll that means nothing does not count', () => {
  const error = tiltError(
    {pitch: 89.7, roll: 170},
    {pitch: 89.7, roll: -10},
    'back',
  );
  expect(error.total).toBeCloseTo(0.6);
});

test('a jolt is damped, and a lasting change is followed', () => {
  const [still, jolt] = [
    {x: 0, y: 1, z: 0},
    {x: 0.3, y: 1, z: 0},
  ];
  expect(steadied(still, jolt, 0.05).x).toBeLessThan(0.1);
  expect(steadied(still, jolt, 1).x).toBeCloseTo(0.3);
});

test('a pose counts only on its own lens, and an import takes the latest zoom', () => {
  const shot = {lens: 'back', quarterTurns: 0, pose: poseOf(PLUMB, 2)};
  const imported = {lens: 'import', pose: null};
  expect([tiltFor(shot, 'back'), zoomFor(shot, shot, 'back')]).toEqual([
    PLUMB,
    2,
  ]);
  expect([tiltFor(shot, 'front'), zoomFor(shot, shot, 'front')]).toEqual([
    null,
    1,
  ]);
  expect(tiltFor({...shot, quarterTurns: 1}, 'back')).toBeNull();
  expect(tiltFor({...shot, pose: poseOf(null, 2)}, 'back')).toBeNull();
  expect(zoomFor(imported, shot, 'back')).toBe(2);
  expect(zoomFor({...shot, pose: null}, shot, 'back')).toBe(1);
  expect(zoomFor({...shot, pose: {zoom: 500}}, shot, 'back')).toBe(3);
});

test('zoom crops about the centre, after the turn', () => {
  expect(
    captureEdit(
      {width: 4032, height: 3024},
      {landscape: false, flip: false, turn: 90, zoom: 2},
    ),
  ).toEqual({
    turn: 90,
    flip: false,
    crop: {x: 756, y: 1008, width: 1512, height: 2016},
  });
});

test('where gravity has said nothing, the photo’s shape gives its turn', () => {
  const [tall, wide] = [
    {width: 3, height: 4},
    {width: 4, height: 3},
  ];
  expect(turnToLayout(tall, 90, null)).toBe(90);
  expect(turnToLayout(wide, 90, null)).toBe(0);
  expect(turnToLayout(wide, 90, 270)).toBe(180);
  expect(turnToLayout(tall, 0, 90)).toBe(0);
});
