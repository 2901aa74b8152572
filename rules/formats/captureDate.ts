import {wallTimeOf} from '@/rules/photo/days';
import type {Dated} from '@/types/records';
import type {Bytes} from '@/types/services';
import {wallMs} from '@/utils/wallTime';

import {jpegHeader} from './jpegFacts';
import {joinJpeg} from './jpegRewrite';
import {type JpegSegment, jpegSegments} from './jpegSegments';
import {turnedOrientation} from './orientation';

const ascii = (text: string): number[] =>
  Array.from(text, char => char.charCodeAt(0));
const u16 = (value: number): number[] => [value >> 8, value & 0xff];
const u32 = (value: number): number[] => [0, 0, ...u16(value)];
const field = (
  tag: number,
  type: number,
  count: number,
  value: number[],
): number[] => [...u16(tag), ...u16(type), ...u32(count), ...value];

/** An Exif segment with the orientation, the capture time and nothing else. */
function exifSegment(dated: Dated, orientation: number): Uint8Array {
  const wall = new Date(wallMs(wallTimeOf(dated))).toISOString();
  const time = `${wall.slice(0, 10).replaceAll('-', ':')} ${wall.slice(11, 19)}`;
  const offset =
    (dated.utcOffsetMin < 0 ? '-' : '+') +
    new Date(Math.abs(dated.utcOffsetMin) * 60_000).toISOString().slice(11, 16);
  // An 8-byte header, two directories of 30 bytes each, then the two strings.
  const body = [
    ...ascii('Exif\0\0MM\0*'),
    ...u32(8),
    ...u16(2),
    ...field(0x0112, 3, 1, [...u16(orientation), 0, 0]),
    ...field(0x8769, 4, 1, u32(38)),
    ...u32(0),
    ...u16(2),
    ...field(0x9003, 2, 20, u32(68)),
    ...field(0x9011, 2, 7, u32(88)),
    ...u32(0),
    ...ascii(`${time}\0${offset}\0`),
  ];
  return Uint8Array.from([0xff, 0xe1, ...u16(body.length + 2), ...body]);
}

/** Of the metadata segments, only these decide how the picture looks. */
const APPEARANCE = ['JFIF', 'ICC_', 'Adob'];

function drawsPicture({marker, bytes}: JpegSegment): boolean {
  return (
    marker < 0xe0 ||
    (marker !== 0xfe &&
      APPEARANCE.includes(String.fromCharCode(...bytes.subarray(4, 8))))
  );
}

/**
 * The same pixels, way up and colour profile, with this date and no location
 * or other metadata. Bytes that are no JPEG come back as they are.
 */
export function withCaptureDate(
  jpeg: Bytes,
  dated: Dated,
  quarterTurns = 0,
): Bytes {
  const header = jpegHeader(jpeg);
  if (!header) return jpeg;
  return joinJpeg([
    exifSegment(dated, turnedOrientation(header.orientation, quarterTurns)),
    ...[...jpegSegments(jpeg)].filter(drawsPicture).map(({bytes}) => bytes),
  ]);
}
