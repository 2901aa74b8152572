import sharp from 'sharp';

let shade = 0;

/** A small picture unlike any other, with these EXIF tags. */
export async function pictureWith(tags = {}, format = 'jpeg') {
  const background = {r: (shade += 5) % 256, g: shade >> 8, b: 0};
  return Uint8Array.from(
    await sharp({create: {width: 30, height: 40, channels: 3, background}})
      .withExif({IFD2: tags})
      .toFormat(format)
      .toBuffer(),
  );
}

export const takenOn = day =>
  pictureWith({DateTimeOriginal: `2024:03:${day} 09:00:00`});
