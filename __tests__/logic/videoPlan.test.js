import fc from 'fast-check';

import {DEFAULT_TIMELAPSE} from '@/constants/video';
import {allowanceOf} from '@/rules/paywall/tiers';
import {onPlane} from '@/rules/photo/geometry';
import {timelapseAspect, timelapsePlacer} from '@/rules/video/videoFrame';
import {lengthText, planTicks, planTimelapse} from '@/rules/video/videoPlan';
import {readTimelapseSettings} from '@/tasks/settings/storedValues';

const SEEDED = {seed: 16, numRuns: 300};
const SLACK = 1e-6;

const between = (min, max) => fc.double({min, max, noNaN: true});
const side = fc.integer({min: 300, max: 4000});
const transform = fc.record({
  scale: between(0.5, 3),
  dx: between(-1, 1),
  dy: between(-1, 1),
  rotation: between(-45, 45),
});
const series = fc.array(
  fc.record({
    width: side,
    height: side,
    count: fc.integer({min: 1, max: 3}),
    transform: fc.option(transform, {freq: 2}),
  }),
  {minLength: 1, maxLength: 6},
);
const frame = fc.constantFrom(
  {width: 1080, height: 1920},
  {width: 1080, height: 1080},
  {width: 1920, height: 1080},
);
const shape = (width, height, count = 1) => ({width, height, count});
const scaleOf = (place, photo) => place(photo).width / onPlane(photo).width;
const margins = ({x, y}) => [x, y];

test('Fit has one scale: the largest at which every photo is whole', () => {
  fc.assert(
    fc.property(series, frame, (photos, size) => {
      const place = timelapsePlacer('fit', photos, size);
      for (const photo of photos)
        expect(scaleOf(place, photo)).toBeCloseTo(scaleOf(place, photos[0]));
      const gaps = photos.flatMap(photo =>
        margins(place({...photo, transform: null})),
      );
      expect(Math.min(...gaps)).toBeCloseTo(0);
    }),
    SEEDED,
  );
});

test('Fill has one scale, but for a photo that was not lined up and would leave an edge', () => {
  fc.assert(
    fc.property(series, side, side, frame, (others, width, height, size) => {
      const common = shape(width, height, 100);
      const place = timelapsePlacer('fill', [...others, common], size);
      const scale = scaleOf(place, common);
      // A shape within 1% of the commonest counts as the same.
      expect(Math.max(...margins(place(common)))).toBeGreaterThan(-20);
      for (const photo of [...others, common]) {
        const gap = Math.max(...margins(place(photo)));
        if (!photo.transform) expect(gap).toBeLessThan(SLACK);
        if (photo.transform || gap < -SLACK)
          expect(scaleOf(place, photo)).toBeCloseTo(scale);
      }
    }),
    SEEDED,
  );
});

test('in Fill, a photo lined up on its only partner stays on it, whichever is taller', () => {
  const lined = {scale: 1, dx: 0, dy: 0, rotation: 0};
  const sizes = [shape(900, 1200), shape(900, 1600)];
  for (const [reference, other] of [sizes, sizes.toReversed()]) {
    const place = timelapsePlacer('fill', sizes, {width: 1080, height: 1080});
    expect(scaleOf(place, {...other, transform: lined})).toBeCloseTo(
      scaleOf(place, reference),
    );
  }
});

test.each([
  ['wide', [shape(4032, 3024, 2), shape(4000, 3000, 2), shape(900, 1600, 3)]],
  ['portrait', [shape(3024, 4032, 2), shape(4032, 3024)]],
  ['square', [shape(1000, 1040)]],
  ['square', [shape(3024, 4032), shape(4032, 3024)]],
])('the default format is %s for %j', (aspect, shapes) => {
  expect(timelapseAspect(DEFAULT_TIMELAPSE, shapes)).toBe(aspect);
});

test('a format that 1.0.0 stored is still the choice', async () => {
  const stored = JSON.stringify({...DEFAULT_TIMELAPSE, aspect: 'portrait'});
  const settings = await readTimelapseSettings(
    {keyValues: {getItem: async () => stored}},
    'id',
  );
  expect(timelapseAspect(settings, [shape(4032, 3024)])).toBe('portrait');
});

test('a timelapse lasts photos × seconds, with or without a crossfade', () => {
  const photo = {...shape(3, 4), takenAt: 0, utcOffsetMin: 0};
  for (const transition of ['cut', 'crossfade']) {
    for (let tenths = 1; tenths <= 20; tenths++) {
      const plan = planTimelapse(
        Array(7).fill(photo),
        {first: photo, shapes: [photo]},
        {...DEFAULT_TIMELAPSE, transition, secondsPerPhoto: tenths / 10},
        allowanceOf(true),
      );
      expect(planTicks(plan)).toBe(7 * tenths * 3);
    }
  }
});

test('a length reads as on a player', () => {
  expect([0.2, 5, 59.7, 221, 3725].map(lengthText)).toEqual([
    '0:01',
    '0:05',
    '1:00',
    '3:41',
    '1:02:05',
  ]);
});
