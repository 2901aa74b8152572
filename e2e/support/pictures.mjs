import {writeFileSync} from 'node:fs';

import sharp from 'sharp';

export const CORNERS = {
  topLeft: [255, 0, 0],
  topRight: [0, 200, 0],
  bottomLeft: [0, 0, 255],
  bottomRight: [255, 255, 0],
};

const fromSvg = (width, height, body) =>
  sharp(
    Buffer.from(
      `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${body}</svg>`,
    ),
  );

export const solidJpeg = ([r, g, b], width = 600, height = 800) =>
  sharp({create: {width, height, channels: 3, background: {r, g, b}}})
    .jpeg({quality: 95})
    .toBuffer();

/** Grey, with a colour in each corner and a white square up and left of centre. */
export function targetJpeg(width = 600, height = 800, ground = '#505050') {
  const side = Math.min(width, height) / 8;
  const square = (x, y, fill) =>
    `<rect x="${x}" y="${y}" width="${side}" height="${side}" fill="${fill}"/>`;
  const corners = Object.values(CORNERS).map((rgb, i) =>
    square((i % 2) * (width - side), (i >> 1) * (height - side), `rgb(${rgb})`),
  );
  return fromSvg(
    width,
    height,
    `<rect width="100%" height="100%" fill="${ground}"/>${corners.join('')}
     ${square(width / 2 - side * 2, height / 2 - side * 2.5, '#fff')}`,
  )
    .removeAlpha()
    .jpeg({quality: 95})
    .toBuffer();
}

/** Writes a picture as a one-frame Y4M video, for Chromium's file camera. */
export async function writeCameraFile(path, picture) {
  const {data, width, height} = await pixelsOf(picture);
  const luma = Buffer.alloc(width * height);
  const [u, v] = [0, 1].map(() => Buffer.alloc((width * height) / 4));
  for (let i = 0; i < width * height; i++) {
    const [r, g, b] = [data[i * 3], data[i * 3 + 1], data[i * 3 + 2]];
    const chroma =
      (Math.floor(i / width) >> 1) * (width / 2) + ((i % width) >> 1);
    luma[i] = 16.5 + 0.257 * r + 0.504 * g + 0.098 * b;
    u[chroma] = 128.5 - 0.148 * r - 0.291 * g + 0.439 * b;
    v[chroma] = 128.5 + 0.439 * r - 0.368 * g - 0.071 * b;
  }
  const header = `YUV4MPEG2 W${width} H${height} F30:1 Ip A1:1 C420jpeg\nFRAME\n`;
  writeFileSync(path, Buffer.concat([Buffer.from(header), luma, u, v]));
}

/** Upright RGB pixels. `at` takes fractions of the size. */
export async function pixelsOf(image) {
  const {data, info} = await sharp(image)
    .rotate()
    .removeAlpha()
    .toColourspace('srgb')
    .raw()
    .toBuffer({resolveWithObject: true});
  const {width, height} = info;
  const pixel = (x, y) => [
    ...data.subarray((y * width + x) * 3, (y * width + x) * 3 + 3),
  ];
  return {
    data,
    width,
    height,
    at: (x, y) =>
      pixel(Math.round(x * (width - 1)), Math.round(y * (height - 1))),
    /** The box around every pixel that passes the test, or null. */
    boxOf(test) {
      let [left, top, right, bottom] = [width, height, -1, -1];
      for (let i = 0; i < width * height; i++) {
        if (!test(data[i * 3], data[i * 3 + 1], data[i * 3 + 2])) continue;
        const [x, y] = [i % width, Math.floor(i / width)];
        [left, right] = [Math.min(left, x), Math.max(right, x)];
        [top, bottom] = [Math.min(top, y), Math.max(bottom, y)];
      }
      return right < 0 ? null : {left, top, right, bottom};
    },
  };
}

export const colourGap = (a, b) =>
  Math.max(...a.map((value, i) => Math.abs(value - b[i])));
