import type {Size} from '@/types/geometry';

import {
  type Band,
  type HuffmanTable,
  huffmanTable,
  scanReader,
  skipBand,
  skipBlock,
} from './jpegEntropy';
import {type JpegSegment, START_OF_SCAN} from './jpegSegments';

type Component = {
  id: number;
  /** Its blocks in one unit of a scan that carries several components. */
  across: number;
  down: number;
  /** Coefficients whose last bit has not come yet. */
  awaited: Set<number>;
  known?: Uint8Array;
};

type Frame = Size & {progressive: boolean; components: Component[]};

type Coding = {tables: Map<number, HuffmanTable>; restartEvery: number};

const PROGRESSIVE_FRAME = 0xc2;
const HUFFMAN_TABLES = 0xc4;
const RESTART_INTERVAL = 0xdd;
const KNOWN_BYTES = 8;
const LONGEST_TRUE_ZEROS = 16;

const u16 = (bytes: Uint8Array, at: number): number =>
  ((bytes[at] ?? 0) << 8) | (bytes[at + 1] ?? 0);

function frameOf({marker, bytes}: JpegSegment): Frame {
  return {
    height: u16(bytes, 5),
    width: u16(bytes, 7),
    progressive: marker === PROGRESSIVE_FRAME,
    components: Array.from({length: Math.min(bytes[9] ?? 0, 4)}, (_, index) => {
      const [id = 0, sampling = 0] = bytes.subarray(10 + index * 3);
      const awaited = new Set(Array(64).keys());
      return {id, across: sampling >> 4, down: sampling & 15, awaited};
    }),
  };
}

function addTables(bytes: Uint8Array, {tables}: Coding): void {
  for (let at = 4; at + 17 <= bytes.length;) {
    tables.set(bytes[at]!, huffmanTable(bytes.subarray(at + 1)));
    at += 17 + bytes.subarray(at + 1, at + 17).reduce((sum, n) => sum + n, 0);
  }
}

/** A copy that failed is often padded with zeros, and zeros read as codes. */
function withoutPadding(data: Uint8Array): Uint8Array {
  let end = data.length;
  while (data[end - 1] === 0) end--;
  return data.length - end > LONGEST_TRUE_ZEROS ? data.subarray(0, end) : data;
}

function unitCount(
  {width, height, components}: Frame,
  only?: Component,
): number {
  const along = (pixels: number, side: 'across' | 'down'): number => {
    const most = Math.max(...components.map(each => each[side]));
    return Math.ceil((pixels * (only?.[side] ?? 1)) / most / 8);
  };
  return along(width, 'across') * along(height, 'down');
}

/** Whether the scan has data for its every block. Notes what it carried. */
function readScan(bytes: Uint8Array, frame: Frame, coding: Coding): boolean {
  const count = bytes[4] ?? 0;
  const [from = 0, to = 0, bits = 0] = frame.progressive
    ? bytes.subarray(5 + count * 2)
    : [0, 63, 0];
  const band: Band = {from, to: Math.min(to, 63), refining: bits > 15};
  const parts = Array.from({length: count}, (_, index) => {
    const [id, tables = 0] = bytes.subarray(5 + index * 2);
    return {
      component: frame.components.find(each => each.id === id)!,
      dc: coding.tables.get(tables >> 4)!,
      ac: coding.tables.get(0x10 | (tables & 15))!,
    };
  });
  const usable = parts.every(
    ({component, dc, ac}) =>
      component?.across &&
      component.down &&
      (dc || from || band.refining) &&
      (ac || !to),
  );
  if (!usable || count === 0) return false;

  const only = count === 1 ? parts[0]!.component : undefined;
  const units = unitCount(frame, only);
  const reader = scanReader(withoutPadding(bytes.subarray(2 + u16(bytes, 2))));
  let run = 0;
  for (let unit = 0; unit < units && reader.sound(); unit++) {
    if (unit > 0 && unit % coding.restartEvery === 0) reader.restart();
    for (const {component, dc, ac} of parts) {
      if (from > 0) {
        component.known ??= new Uint8Array(units * KNOWN_BYTES);
        const known = component.known.subarray(unit * KNOWN_BYTES);
        run = skipBand(reader, ac, band, known, run);
        continue;
      }
      for (
        let left = only ? 1 : component.across * component.down;
        left > 0;
        left--
      ) {
        reader.bits(band.refining ? 1 : reader.symbol(dc) & 15);
        if (to > 0) skipBlock(reader, ac);
      }
    }
  }
  if ((bits & 15) === 0) {
    for (const {component} of parts) {
      for (let k = from; k <= to; k++) component.awaited.delete(k);
    }
  }
  return reader.sound();
}

/**
 * Whether the scans hold the whole picture. Decoders cannot tell us: they show
 * a picture that is cut short with a grey foot, and report no failure.
 */
export function scansAreComplete(segments: Iterable<JpegSegment>): boolean {
  const coding: Coding = {tables: new Map(), restartEvery: Infinity};
  let frame: Frame | undefined;
  for (const segment of segments) {
    const {marker, bytes} = segment;
    if (marker <= PROGRESSIVE_FRAME) frame ??= frameOf(segment);
    else if (marker === HUFFMAN_TABLES) addTables(bytes, coding);
    else if (marker === RESTART_INTERVAL) {
      coding.restartEvery = u16(bytes, 4) || Infinity;
    } else if (marker === START_OF_SCAN) {
      if (!frame || !readScan(bytes, frame, coding)) return false;
      if (frame.components.every(({awaited}) => !awaited.size)) return true;
    }
  }
  return false;
}
