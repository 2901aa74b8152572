import {joinBytes} from '@/utils/bytes';

/** Red, green and blue in XYZ under D50, by their number in ITU-T H.273. */
const PRIMARIES: Record<number, {name: string; colours: number[][]}> = {
  9: {
    name: 'Rec. 2020',
    colours: [
      [0.67348, 0.27904, -0.00193],
      [0.16567, 0.67534, 0.02998],
      [0.12505, 0.04562, 0.79684],
    ],
  },
  12: {
    name: 'Display P3',
    colours: [
      [0.51512, 0.2412, -0.00105],
      [0.29198, 0.69224, 0.04189],
      [0.1571, 0.06657, 0.78407],
    ],
  },
};
const D50 = [0.9642, 1, 0.82491];
const SRGB_CURVE = [2.4, 1 / 1.055, 0.055 / 1.055, 1 / 12.92, 0.04045];
const HEADER_BYTES = 128;

const ascii = (text: string): number[] =>
  Array.from(text, char => char.charCodeAt(0));
const words = (...values: number[]): number[] =>
  values.flatMap(value => [24, 16, 8, 0].map(shift => (value >> shift) & 0xff));
const fixed = (values: number[]): number[] =>
  words(...values.map(value => Math.round(value * 65_536)));
const typed = (type: string, body: number[]): number[] => [
  ...ascii(type),
  ...words(0),
  ...body,
];

function textTag(text: string): number[] {
  const wide = ascii(text).flatMap(code => [0, code]);
  return typed('mluc', [
    ...words(1, 12),
    ...ascii('enUS'),
    ...words(wide.length, 28),
    ...wide,
  ]);
}

/** An ICC profile for wide primaries that a file only names. Others read well as sRGB. */
export function profileFor(primaries: number): Uint8Array | undefined {
  const space = PRIMARIES[primaries];
  if (!space) return undefined;
  const curve = typed('para', [0, 3, 0, 0, ...fixed(SRGB_CURVE)]);
  const tags: [string, number[]][] = [
    ['desc', textTag(space.name)],
    ['cprt', textTag('None')],
    ['wtpt', typed('XYZ ', fixed(D50))],
    ...[...'rgb'].flatMap((channel, index): [string, number[]][] => [
      [`${channel}XYZ`, typed('XYZ ', fixed(space.colours[index]!))],
      [`${channel}TRC`, curve],
    ]),
  ];
  const table = words(tags.length);
  const data: number[] = [];
  const start = HEADER_BYTES + 4 + tags.length * 12;
  for (const [name, tag] of tags) {
    table.push(...ascii(name), ...words(start + data.length, tag.length));
    data.push(...tag);
    while (data.length % 4) data.push(0);
  }
  // Its size, version 4, an RGB display, and the light that the figures assume.
  const header = new Uint8Array(HEADER_BYTES);
  header.set([
    ...words(start + data.length, 0, 0x04000000),
    ...ascii('mntrRGB XYZ '),
  ]);
  header.set(ascii('acsp'), 36);
  header.set(fixed(D50), 68);
  return joinBytes([header, Uint8Array.from([...table, ...data])]);
}
