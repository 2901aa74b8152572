// Steps through a scan's Huffman codes without making pixels (ITU-T T.81, F and G).

/** By the next 16 bits: the code's length times 256, plus its symbol. Zero for no code. */
export type HuffmanTable = Uint16Array;

export type ScanReader = {
  bits(count: number): number;
  symbol(table: HuffmanTable): number;
  /** Moves past the restart marker that must come next. */
  restart(): void;
  /** False once the data has run out or stopped making sense. */
  sound(): boolean;
};

/** The coefficients that a progressive scan carries, in zigzag order. */
export type Band = {from: number; to: number; refining: boolean};

/** From 16 counts of codes by length, then their symbols. */
export function huffmanTable(source: Uint8Array): HuffmanTable {
  const table = new Uint16Array(65_536);
  let code = 0;
  let at = 16;
  for (let length = 1; length <= 16; length++) {
    for (let left = source[length - 1] ?? 0; left > 0; left--) {
      const entry = (length << 8) | (source[at++] ?? 0);
      table.fill(entry, code, (code += 1 << (16 - length)));
    }
  }
  return table;
}

export function scanReader(data: Uint8Array): ScanReader {
  let at = 0;
  let held = 0;
  let count = 0;
  // Bits made up past the data's end, which may be looked at but not used.
  let invented = 0;
  let broken = false;
  const fill = (): void => {
    for (; count < 16; count += 8) {
      const byte = data[at];
      held <<= 8;
      if (byte === undefined || (byte === 0xff && data[at + 1])) invented += 8;
      else {
        held |= byte;
        at += byte === 0xff ? 2 : 1;
      }
    }
  };
  const sound = (): boolean => !broken && count >= invented;
  return {
    sound,
    bits(wanted) {
      fill();
      count -= wanted;
      return (held >>> count) & ((1 << wanted) - 1);
    },
    symbol(table) {
      fill();
      const entry = table[(held >>> (count - 16)) & 0xffff]!;
      broken ||= entry === 0;
      count -= entry >> 8;
      return entry & 0xff;
    },
    restart() {
      broken = !sound() || data[at] !== 0xff;
      at += 2;
      count = invented = 0;
    },
  };
}

/** The 63 AC coefficients of one block of a sequential scan. */
export function skipBlock(reader: ScanReader, table: HuffmanTable): void {
  for (let k = 1; k < 64; k++) {
    const symbol = reader.symbol(table);
    if ((symbol & 15) === 0 && symbol !== 0xf0) return;
    k += symbol >> 4;
    reader.bits(symbol & 15);
  }
}

/**
 * One block of a progressive AC scan. `known` has a bit for each coefficient
 * that earlier scans made non-zero, as those cost a bit in each later one.
 * `run` counts the blocks that have nothing new, and the new count is returned.
 */
export function skipBand(
  reader: ScanReader,
  table: HuffmanTable,
  {from, to, refining}: Band,
  known: Uint8Array,
  run: number,
): number {
  let k = from;
  const pass = (zeros: number): void => {
    if (!refining) return void (k += zeros);
    for (; k <= to; k++) {
      if (known[k >> 3]! & (1 << (k & 7))) reader.bits(1);
      else if (zeros-- === 0) return;
    }
  };
  for (; run === 0 && k <= to; k++) {
    const symbol = reader.symbol(table);
    const zeros = symbol >> 4;
    const size = symbol & 15;
    if (size === 0 && zeros < 15) {
      run = (1 << zeros) + reader.bits(zeros);
      break;
    }
    reader.bits(size);
    pass(zeros);
    if (size > 0) known[k >> 3]! |= 1 << (k & 7);
  }
  if (run === 0) return 0;
  pass(64);
  return run - 1;
}
