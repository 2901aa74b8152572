import {pixelsOf} from './pictures.mjs';
import {seed} from './seed.mjs';
import {card, download, press} from './test.mjs';

export const stage = page => page.getByTestId('compare-stage');

export async function openCompare(page, project, options) {
  const [seeded] = await seed(page, [project], options);
  await card(page, seeded.name).click();
  await press(page, 'Compare');
  return seeded;
}

/** "Day 1, 1 Mar 2026" for each side. */
export const sides = page =>
  page
    .getByRole('radio', {name: /^(First|Second) photo: /})
    .evaluateAll(all => all.map(each => each.ariaLabel.split(': ')[1]));

export const stagePixels = async page =>
  pixelsOf(await stage(page).screenshot());

export async function saveImage(page) {
  await press(page, 'Save image');
  const file = await download(page, 'Save');
  return {...file, pixels: await pixelsOf(file.bytes)};
}

/** Passes for a pixel that is close to this colour. */
export const near =
  ([red, green, blue], tolerance = 30) =>
  (r, g, b) =>
    Math.abs(r - red) <= tolerance &&
    Math.abs(g - green) <= tolerance &&
    Math.abs(b - blue) <= tolerance;
