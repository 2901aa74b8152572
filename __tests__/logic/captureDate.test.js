import sharp from 'sharp';

import {withCaptureDate} from '@/rules/formats/captureDate';
import {readPictureTags} from '@/tasks/import/pictureTags';

const dated = {takenAt: Date.parse('2024-03-15T04:52:33Z'), utcOffsetMin: 330};
const pixels = Buffer.from(
  Array.from({length: 16 * 8 * 3}, (_, at) => (at * 7) % 256),
);
const jpegTurned = orientation =>
  sharp(pixels, {raw: {width: 16, height: 8, channels: 3}})
    .withMetadata({orientation})
    .withIccProfile('p3')
    .jpeg({chromaSubsampling: '4:4:4'})
    .toBuffer();
const upright = jpeg => sharp(jpeg).rotate().png().toBuffer();
const raw = picture => picture.raw().toBuffer({resolveWithObject: true});

test('the date and offset are written, and the profile stays', async () => {
  const jpeg = await jpegTurned(6);
  const written = withCaptureDate(jpeg, dated);
  expect((await readPictureTags(written)).captured[0]).toEqual({
    text: '2024:03:15 10:22:33',
    offset: '+05:30',
  });
  const {icc} = await sharp(jpeg).metadata();
  expect(await sharp(written).metadata()).toMatchObject({orientation: 6, icc});
});

test.each([1, 2, 3, 4, 5, 6, 7, 8])(
  'orientation %i takes each quarter turn',
  async orientation => {
    const jpeg = await jpegTurned(orientation);
    for (const turns of [0, 1, 2, 3]) {
      const got = await raw(
        sharp(await upright(withCaptureDate(jpeg, dated, turns))),
      );
      const wanted = await raw(sharp(await upright(jpeg)).rotate(turns * 90));
      expect(got.info.width).toBe(wanted.info.width);
      expect(got.data.equals(wanted.data)).toBe(true);
    }
  },
);
