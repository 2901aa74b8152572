import type {Size} from '@/types/geometry';
import type {Bytes} from '@/types/services';
import {joinBytes} from '@/utils/bytes';

import {asciiAt, viewOf} from './jpegFacts';
import {profileFor} from './namedColours';

type Chunk = {type: string; start: number; end: number};

/** Where each format keeps a chunk's name, and how long the whole chunk is. */
const LAYOUTS = {
  png: {typeAt: 4, span: (view: DataView) => view.getUint32(0) + 12},
  webp: {
    typeAt: 0,
    span: (view: DataView) => Math.ceil(view.getUint32(4, true) / 2) * 2 + 8,
  },
  heic: {
    typeAt: 4,
    span(view: DataView) {
      const size = view.getUint32(0);
      if (size !== 1 || view.byteLength < 16) return size || view.byteLength;
      return view.getUint32(8) * 2 ** 32 + view.getUint32(12);
    },
  },
};

/** Stops before a chunk that is cut off. */
function chunksOf(
  file: Uint8Array,
  format: keyof typeof LAYOUTS,
  start: number,
  limit = file.length,
): Chunk[] {
  const {typeAt, span} = LAYOUTS[format];
  const chunks: Chunk[] = [];
  while (start + 8 <= limit) {
    const end = start + span(viewOf(file.subarray(start, limit)));
    if (end < start + 8 || end > limit) break;
    const type = asciiAt(file, start + typeAt);
    if (type === '\0\0\0\0') break;
    chunks.push({type, start, end});
    start = end;
  }
  return chunks;
}

const named = (type: string) => (chunk: Chunk) => chunk.type === type;

function heicProperties(file: Uint8Array, type: string): Uint8Array[] {
  let boxes = chunksOf(file, 'heic', 0);
  for (const name of ['meta', 'iprp', 'ipco']) {
    const box = boxes.find(named(name));
    if (!box) return [];
    const header = name === 'meta' ? 12 : 8;
    boxes = chunksOf(file, 'heic', box.start + header, box.end);
  }
  return boxes
    .filter(named(type))
    .map(({start, end}) => file.subarray(start + 8, end));
}

/** Tiles and thumbnails have sizes too; the largest is the photo's. */
function heifSize(file: Uint8Array): Size | null {
  if (!chunksOf(file, 'heic', 0).some(named('mdat'))) return null;
  const [largest] = heicProperties(file, 'ispe')
    .filter(box => box.length >= 12)
    .map(viewOf)
    .map(view => ({width: view.getUint32(4), height: view.getUint32(8)}))
    .sort((a, b) => b.width * b.height - a.width * a.height);
  return largest ?? null;
}

/** The size as stored, or null when the file is cut off. */
export const STORED_SIZE = {
  png(file: Uint8Array): Size | null {
    if (!chunksOf(file, 'png', 8).some(named('IEND')) || file.length < 24) {
      return null;
    }
    const view = viewOf(file);
    return {width: view.getUint32(16), height: view.getUint32(20)};
  },
  webp(file: Uint8Array): Size | null {
    const view = viewOf(file);
    if (file.length < Math.max(32, view.getUint32(4, true) + 8)) return null;
    const bits = (at: number, shift: number, count: number): number =>
      (view.getUint32(at, true) >>> shift) & (2 ** count - 1);
    switch (asciiAt(file, 12)) {
      case 'VP8X':
        return {width: bits(24, 0, 24) + 1, height: bits(27, 0, 24) + 1};
      case 'VP8L':
        return {width: bits(21, 0, 14) + 1, height: bits(21, 14, 14) + 1};
      default:
        return {width: bits(26, 0, 14), height: bits(26, 16, 14)};
    }
  },
  heic: heifSize,
  avif: heifSize,
};

/** The ICC profile of a HEIC's colour picture, made up if it only names its colours. */
export function heicProfile(file: Uint8Array): Uint8Array | undefined {
  const boxes = heicProperties(file, 'colr');
  const isNamed = (box: Uint8Array): boolean => asciiAt(box, 0) === 'nclx';
  return (
    boxes
      .find(box => !isNamed(box) && asciiAt(box, 20) === 'RGB ')
      ?.subarray(4) ?? profileFor(boxes.find(isNamed)?.[5] ?? 0)
  );
}

/** For the formats that a phone's own decoder converts. A GIF may be, and says so deep inside. */
export function maybeTransparent(file: Uint8Array): boolean {
  return (
    asciiAt(file, 0) === 'GIF8' ||
    heicProperties(file, 'auxC').some(box =>
      /alpha|auxid:1/.test(asciiAt(box, 4, 64)),
    )
  );
}

/** Only some decoders obey EXIF in these formats, so none is shown it. */
export function withoutExif(file: Bytes, format: 'png' | 'webp'): Bytes {
  const exif = chunksOf(file, format, format === 'png' ? 8 : 12).find(
    chunk => chunk.type.toUpperCase() === 'EXIF',
  );
  if (!exif) return file;
  const bare = joinBytes([
    file.subarray(0, exif.start),
    file.subarray(exif.end),
  ]);
  if (format === 'webp') {
    const view = viewOf(bare);
    view.setUint32(4, view.getUint32(4, true) - (exif.end - exif.start), true);
    const EXIF_FLAG = 0x08;
    if (asciiAt(bare, 12) === 'VP8X') bare[20]! &= ~EXIF_FLAG;
  }
  return bare;
}
