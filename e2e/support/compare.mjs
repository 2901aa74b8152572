import {pixelsOf} from './pictures.mjs';
import {seed} from './seed.mjs';
import {card, choice, download, press} from './test.mjs';

export const stage = page => page.getByTestId('compare-stage');

export async function openCompare(page, project, options) {
  const [seeded] = await seed(page, [project], options);
  await card(page, seeded.name).click();
  await press(page, 'Compare');
  return seeded;
}

/** "Day 1, 1 Mar 2026, 9:00" for each side. */
export const sides = page =>
  page
    .getByRole('radio', {name: /^(First|Second) photo: /})
    .evaluateAll(all => all.map(each => each.ariaLabel.split(': ')[1]));

export const stagePixels = async page =>
  pixelsOf(await stage(page).screenshot());

export async function saveImage(page, shape) {
  await press(page, 'Save image');
  if (shape) await choice(page, shape).click();
  const file = await download(page, 'Save');
  return {...file, pixels: await pixelsOf(file.bytes)};
}

/** Moves fingers, each from one point of the page to another. */
export async function moveFingers(page, ...paths) {
  const session = await page.context().newCDPSession(page);
  const touch = (type, share) =>
    session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: (type === 'touchEnd' ? [] : paths).map(([from, to], id) => ({
        id,
        x: from.x + (to.x - from.x) * share,
        y: from.y + (to.y - from.y) * share,
      })),
    });
  await touch('touchStart', 0);
  for (let step = 1; step <= 10; step++) await touch('touchMove', step / 10);
  await touch('touchEnd');
}

/** Passes for a pixel that is close to this colour. */
export const near =
  ([red, green, blue], tolerance = 30) =>
  (r, g, b) =>
    Math.abs(r - red) <= tolerance &&
    Math.abs(g - green) <= tolerance &&
    Math.abs(b - blue) <= tolerance;
