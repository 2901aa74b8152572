import type {PictureTags} from '@/types/import';
import type {Bytes} from '@/types/services';

type Group = Record<string, {value?: unknown} | undefined>;
type Groups = {exif?: Group; xmp?: Group; pngText?: Group; gif?: Group};

function textOf(group: Group | undefined, name: string): string | undefined {
  const [value] = [group?.[name]?.value].flat();
  return typeof value === 'string' ? value : undefined;
}

function areaOf(
  group: Group | undefined,
  width: string,
  height: string,
): number {
  return Number(group?.[width]?.value) * Number(group?.[height]?.value) || 0;
}

async function groupsOf(bytes: Bytes): Promise<Groups> {
  // Both are large, so Home does not wait for them.
  const [{load}, {DOMParser}] = await Promise.all([
    import('exifreader'),
    import('@xmldom/xmldom'),
  ]);
  const {buffer, byteOffset, length} = bytes;
  try {
    return load(
      length === buffer.byteLength
        ? buffer
        : buffer.slice(byteOffset, byteOffset + length),
      {
        expanded: true,
        includeTags: {exif: true, xmp: true, png: true, gif: true},
        domParser: new DOMParser({onError() {}}),
      },
    ) as Groups;
  } catch {
    // Missing or broken metadata costs a photo its date, not its place.
    return {};
  }
}

export async function readPictureTags(bytes: Bytes): Promise<PictureTags> {
  const {exif, xmp, pngText, gif} = await groupsOf(bytes);
  const fromExif = (kind: string) => ({
    text: textOf(exif, `DateTime${kind}`),
    offset: textOf(exif, `OffsetTime${kind}`),
  });
  const fromXmp = (name: string) => ({text: textOf(xmp, name)});
  return {
    captured: [
      ...['Original', 'Digitized'].map(fromExif),
      ...[
        'DateTimeOriginal',
        'DateCreated',
        'CreateDate',
        'DateTimeDigitized',
      ].map(fromXmp),
      {text: textOf(pngText, 'Creation Time')},
    ],
    modified: [fromExif(''), fromXmp('ModifyDate')],
    orientation: Number(exif?.Orientation?.value ?? 1),
    pixels: Math.max(
      areaOf(exif, 'ImageWidth', 'ImageLength'),
      areaOf(exif, 'PixelXDimension', 'PixelYDimension'),
      areaOf(gif, 'Image Width', 'Image Height'),
    ),
  };
}
