import sharp from 'sharp';

import {
  moveFingers,
  near,
  openCompare,
  saveImage,
  stagePixels,
} from './support/compare.mjs';
import {pixelsOf} from './support/pictures.mjs';
import {seed, subscribe} from './support/seed.mjs';
import {button, choice, expect, press, test} from './support/test.mjs';

const MARKS = [
  [230, 0, 0],
  [0, 200, 0],
];
const GROUNDS = [
  [150, 60, 150],
  [200, 120, 60],
];

/** A photo with a red and a green disc, at these pixels. */
const marked = ([width, height], index, ...centres) =>
  sharp(
    Buffer.from(
      `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">
        <rect width="100%" height="100%" fill="rgb(${GROUNDS[index]})"/>
        ${centres.map(([x, y], i) => `<circle cx="${x}" cy="${y}" r="30" fill="rgb(${MARKS[i]})"/>`).join('')}
      </svg>`,
    ),
  )
    .jpeg({quality: 95})
    .toBuffer();

// Each second photo shows the first one's discs, at 300, 400 and 600, 850 of 900 x 1200.
const SECONDS = {
  'a taller photo that was lined up': {
    size: [900, 1600],
    centres: [
      [300, 600],
      [600, 1050],
    ],
    transform: {scale: 4 / 3, dx: 0, dy: 0, rotation: 0},
  },
  'a square photo that was shot on': {
    size: [1800, 1800],
    centres: [
      [600, 500],
      [1200, 1400],
    ],
  },
  'a photo that was moved and turned': {
    size: [900, 1200],
    centres: [
      [225, 517],
      [634, 871],
    ],
    transform: {scale: 1, dx: 0.05, dy: -0.05, rotation: 15.5},
  },
};

/** The discs' centres, in fractions of the picture or of its part. */
function marksIn({boxOf, width, height}) {
  return MARKS.flatMap(colour => {
    const box = boxOf(near(colour, 40));
    return box
      ? [
          (box.left + box.right) / 2 / width,
          (box.top + box.bottom) / 2 / height,
        ]
      : [NaN, NaN];
  });
}

const farthest = (one, other) =>
  Math.max(...one.map((value, index) => Math.abs(value - other[index])));

/** How far apart the discs are in the left and right parts, each `width` wide. */
async function gapBetween({data, ...size}, lefts, width) {
  const {height} = size;
  const parts = lefts.map(async left => {
    const whole = sharp(data, {raw: {width: size.width, height, channels: 3}});
    const part = whole
      .extract({left, top: 0, width, height})
      .png({compressionLevel: 0});
    return marksIn(await pixelsOf(await part.toBuffer()));
  });
  return farthest(...(await Promise.all(parts)));
}

/** The same for a saved image, whose photos may be stacked: one must be the other, slid along an axis. */
async function gapInImage(bytes, pixels) {
  const boxes = GROUNDS.map(ground => pixels.boxOf(near(ground, 8)));
  const [first, second] = await Promise.all(
    boxes.map(async ({left, top, right, bottom}) => {
      const [width, height] = [right - left, bottom - top];
      const part = sharp(bytes).extract({left, top, width, height}).png();
      return marksIn(await pixelsOf(await part.toBuffer())).map(
        (share, index) =>
          index % 2 ? top + share * height : left + share * width,
      );
    }),
  );
  const slides = second.map((value, index) => value - first[index]);
  const along =
    Math.abs(slides[0]) > Math.abs(slides[1]) ? [slides[0], 0] : [0, slides[1]];
  return (
    farthest(slides, [...along, ...along]) / (boxes[0].right - boxes[0].left)
  );
}

const slider = (page, name) => page.getByRole('slider', {name, exact: true});
const valueOf = async (page, name) =>
  Number(await slider(page, name).getAttribute('aria-valuenow'));

for (const [name, {size, centres, transform = null}] of Object.entries(
  SECONDS,
)) {
  test(`${name} coincides in every mode and in the saved image`, async ({
    page,
  }) => {
    const photos = [
      {jpeg: await marked([900, 1200], 0, [300, 400], [600, 850])},
      {jpeg: await marked(size, 1, ...centres), transform},
    ];
    await openCompare(page, {photos});
    for (const [mode, control, keys] of [
      ['Slider', 'Divider', ['End', 'Home']],
      ['Fade', 'Fade', ['Home', 'End']],
    ]) {
      await choice(page, mode).click();
      for (const [index, key] of keys.entries()) {
        await slider(page, control).press(key);
        await expect
          .poll(async () => {
            const pixels = await stagePixels(page);
            const showing = near(GROUNDS[index], 8)(...pixels.at(0.5, 0.25));
            return showing
              ? farthest(marksIn(pixels), [1 / 3, 1 / 3, 2 / 3, 850 / 1200])
              : 1;
          })
          .toBeLessThan(0.01);
      }
    }

    await choice(page, 'Side by side').click();
    await expect
      .poll(async () => {
        const pixels = await stagePixels(page);
        const pane = Math.floor((pixels.width - 4) / 2);
        return gapBetween(pixels, [0, pane + 4], pane);
      })
      .toBeLessThan(0.01);

    const {bytes, pixels} = await saveImage(page, 'Post');
    expect(await gapInImage(bytes, pixels)).toBeLessThan(0.01);
  });
}

test.describe('Line up', () => {
  test.use({hasTouch: true});

  const open = async (page, second) => {
    const [{id, photos}] = await seed(page, [{photos: [{}, second]}]);
    await page.goto(`/project/${id}/align/${photos[1].id}`);
    return page.getByTestId('align-frame').boundingBox();
  };

  test('a pinch and a turn follow the fingers', async ({page}) => {
    await subscribe(page);
    const {x, y, width, height} = await open(page, {});
    const at = (reach, degrees = 0) => ({
      x: x + width / 2 + reach * Math.cos((degrees * Math.PI) / 180),
      y: y + height / 2 + reach * Math.sin((degrees * Math.PI) / 180),
    });
    await moveFingers(page, [at(-60), at(-90)], [at(60), at(90)]);
    await expect.poll(() => valueOf(page, 'Scale')).toBeCloseTo(1.5, 2);
    await moveFingers(page, [at(-90), at(-90, 20)], [at(90), at(90, 20)]);
    await expect.poll(() => valueOf(page, 'Rotation')).toBeCloseTo(20, 0);
    await moveFingers(page, [at(0), at(width / 10)]);
    await expect.poll(() => valueOf(page, 'Across')).toBeCloseTo(0.1, 2);
    expect(await valueOf(page, 'Scale')).toBeCloseTo(1.5, 2);
  });

  test('it shows a photo of another shape where Compare does', async ({
    page,
  }) => {
    await subscribe(page);
    const {size, centres, transform} =
      SECONDS['a taller photo that was lined up'];
    await open(page, {jpeg: await marked(size, 1, ...centres), transform});
    await page.getByTestId('ghost').evaluate(ghost => ghost.remove());
    await expect
      .poll(async () => {
        const pixels = await pixelsOf(
          await page.getByTestId('align-frame').screenshot(),
        );
        return farthest(marksIn(pixels), [1 / 3, 1 / 3, 2 / 3, 850 / 1200]);
      })
      .toBeLessThan(0.01);
  });

  test('Reset is free after Premium lapses, and nothing else is', async ({
    page,
  }) => {
    await open(page, {transform: {scale: 2, dx: 0, dy: 0, rotation: 0}});
    const here = page.url();
    await expect(page.getByRole('slider')).toHaveCount(0);
    await press(page, 'Reset', 'Save');
    await expect(page).not.toHaveURL(/align|paywall/);
    await page.goto(here);
    await expect(button(page, 'See Premium')).toBeVisible();
    await expect(button(page, 'Reset')).toHaveCount(0);
  });
});
