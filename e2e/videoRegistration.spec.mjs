import sharp from 'sharp';

import {colourGap, solidJpeg} from './support/pictures.mjs';
import {listFiles, seed, subscribe} from './support/seed.mjs';
import {
  card,
  choice,
  expect,
  expectAccessible,
  press,
  test,
} from './support/test.mjs';
import {frameAt, probeVideo, render} from './support/video.mjs';

/** A green square on grey, `side` wide and centred this far from the middle. */
const subject = (width, height, side, x, y) =>
  sharp({create: {width, height, channels: 3, background: '#606060'}})
    .composite([
      {
        input: {
          create: {
            width: side,
            height: side,
            channels: 3,
            background: '#00DC00',
          },
        },
        left: (width - side) / 2 + x,
        top: (height - side) / 2 + y,
      },
    ])
    .jpeg({quality: 95})
    .toBuffer();

/** One subject in four shapes, as it coincided in the camera or in Line up. */
const series = async () => [
  {jpeg: await subject(900, 1200, 240, -120, -180)},
  // Taller, so it lies on the plane at three quarters, and was enlarged to match.
  {
    jpeg: await subject(900, 1600, 240, -30, -260),
    transform: {scale: 4 / 3, dx: -0.4 / 3, dy: 0.2 / 3, rotation: 0},
  },
  // Square, and shot exactly on the first one's ghost.
  {
    jpeg: await subject(1200, 1200, 320, -160, -240),
    transform: {scale: 1, dx: 0, dy: 0, rotation: 0},
  },
  {jpeg: await subject(1500, 2000, 400, -200, -300)},
];

/** The subject's edges, as fractions of the frame. */
async function subjectAt(path, seconds) {
  const frame = await frameAt(path, seconds);
  const {left, top, right, bottom} = frame.boxOf(
    (r, g, b) => g > 160 && r + b < 100,
  );
  const {width, height} = frame;
  return [left / width, top / height, right / width, bottom / height];
}

for (const options of [
  ['9:16', 'Fill'],
  ['1:1', 'Fit'],
  ['16:9', 'Fit'],
]) {
  test(`photos of different shapes coincide in a ${options.join(' ')} timelapse`, async ({
    page,
  }) => {
    const [{id}] = await seed(page, [{photos: await series()}]);
    await page.goto(`/project/${id}/timelapse`);
    for (const name of options) await choice(page, name).click();
    const {path} = await render(page);
    const first = await subjectAt(path, 0.1);
    for (const seconds of [0.6, 1.1, 1.6])
      expect(colourGap(await subjectAt(path, seconds), first)).toBeLessThan(
        0.01,
      );
  });
}

test('a photo that was turned upright coincides with the rest in a timelapse', async ({
  page,
}) => {
  const upright = await subject(900, 1200, 240, -120, -180);
  const onItsSide = await sharp(upright).rotate(-90).toBuffer();
  const [{id, photos}] = await seed(
    page,
    [{photos: [{jpeg: upright}, {jpeg: onItsSide}]}],
    {copies: true},
  );
  await page.goto(`/project/${id}/photo/${photos[1].id}`);
  await press(page, 'Rotate');
  await expect.poll(() => listFiles(page, 'copies/turned')).not.toEqual([]);
  await page.goto(`/project/${id}/timelapse`);
  const {path} = await render(page);
  expect(
    colourGap(await subjectAt(path, 0.1), await subjectAt(path, 0.6)),
  ).toBeLessThan(0.01);
});

test('Fill leaves black beside a lined-up photo, not the colour chosen for Fit', async ({
  page,
}) => {
  const transform = {scale: 0.8, dx: 0, dy: 0, rotation: 10};
  const [{id}] = await seed(page, [{photos: [{transform}, {}]}]);
  await page.goto(`/project/${id}/timelapse`);
  for (const name of ['Fit', 'Red', 'Fill']) await choice(page, name).click();
  const frame = await frameAt((await render(page)).path, 0.1);
  expect(colourGap(frame.at(0.9, 0.02), [0, 0, 0])).toBeLessThan(12);
});

test('photos of different shapes coincide in the slider video', async ({
  page,
}) => {
  await subscribe(page);
  const [{id, photos}] = await seed(page, [{photos: await series()}]);
  await page.goto(
    `/project/${id}/slider-video?a=${photos[1].id}&b=${photos[2].id}`,
  );
  const {path} = await render(page);
  expect(
    colourGap(await subjectAt(path, 0.5), await subjectAt(path, 4.5)),
  ).toBeLessThan(0.01);
});

test('the slider video sweeps left to right, with the earlier photo and its label on the left', async ({
  page,
}) => {
  const [earlier, later] = [
    [200, 0, 0],
    [0, 0, 200],
  ];
  const [{id, photos}] = await seed(page, [
    {
      photos: [
        {jpeg: await solidJpeg(earlier)},
        {jpeg: await solidJpeg(later)},
      ],
    },
  ]);
  await card(page, 'Beard').click();
  await press(page, 'Compare', 'Slider video', /^Subscribe/);
  const still = page.getByTestId('video-still');
  await expect(still).toBeVisible();
  // The same pair, swapped.
  await page.goto(
    `/project/${id}/slider-video?a=${photos[1].id}&b=${photos[0].id}`,
  );
  const leftOf = async text => (await still.getByText(text).boundingBox()).x;
  expect(await leftOf('Day 1')).toBeLessThan(await leftOf('Day 2'));
  await expectAccessible(page);

  const {path} = await render(page);
  expect(probeVideo(path)).toMatchObject({
    width: 1080,
    height: 1920,
    seconds: 5,
  });
  const sides = async seconds => {
    const frame = await frameAt(path, seconds);
    return [0.06, 0.94].map(x => {
      const [red, , blue] = frame.at(x, 0.5);
      // A label's pill darkens the photo's top corner.
      const labelled = Math.max(...frame.at(x, 0.172)) < 100;
      return `${red > blue ? 'earlier' : 'later'}${labelled ? ', labelled' : ''}`;
    });
  };
  expect([await sides(0.5), await sides(2.5), await sides(4.5)]).toEqual([
    ['later', 'later, labelled'],
    ['earlier, labelled', 'later, labelled'],
    ['earlier, labelled', 'earlier'],
  ]);
});
