import type {WallTime} from '@/types/time';
import {asWallTime} from '@/utils/wallTime';

import {calendarTime, monthNamed, type Part} from './calendarTimes';

export type DayOrder = 'dayFirst' | 'monthFirst';

export type WrittenDate = {
  time: WallTime;
  dayOnly: boolean;
  /** The time is UTC, not the clock where the photo was taken. */
  utc?: boolean;
  /** For numbers that start with the day or the month: how they were read, and what parts them. */
  style?: {order: DayOrder; separator: string};
};

type Form = {
  pattern: RegExp;
  /** Year, month and day, from the pattern's groups. */
  parts(groups: string[]): Part[];
  order?: DayOrder;
  /** Eight bare digits may be a counter, unless a time follows. */
  needsTime?: boolean;
};

const YEAR = '((?:19|20)\\d\\d)';
const DAY = '(\\d\\d?)(?:st|nd|rd|th|er)?';
const MONTH = '([a-z]{3,10})';
const GAP = '[-_., ]{0,2}(?:(?:of|de|del) )?';
const form = (source: string): RegExp =>
  new RegExp(`(?<!\\d)${source}(?!\\d)`, 'g');
const NUMBERS = form(`(\\d\\d?)([-_./:] ?| )(\\d\\d?)\\2${YEAR}`);

/** In order of trust. */
const FORMS: Form[] = [
  {
    pattern:
      /(?<!\d)((?:19|20)\d\d)(\d\d)(\d\d)(?=\D|$|(?:\d{4}|\d{6}|\d{9})(?!\d))/g,
    parts: groups => groups,
  },
  {
    pattern: form(`${YEAR}([-_./:] ?| )(\\d\\d?)\\2(\\d\\d?)`),
    parts: ([year, , month, day]) => [year, month, day],
  },
  {
    pattern: form(`${YEAR} ?[年년] ?(\\d\\d?) ?[月월] ?(\\d\\d?)`),
    parts: groups => groups,
  },
  {
    pattern: form(`(?<![a-z])${MONTH}${GAP}${DAY}[-_., ]{1,2}${YEAR}`),
    parts: ([month, day, year]) => [year, monthNamed(month!), day],
  },
  {
    pattern: form(`${DAY}${GAP}${MONTH}${GAP}${YEAR}`),
    parts: ([day, month, year]) => [year, monthNamed(month!), day],
  },
  {
    pattern: form(`${YEAR}${GAP}${MONTH}${GAP}${DAY}`),
    parts: ([year, month, day]) => [year, monthNamed(month!), day],
  },
  ...(['dayFirst', 'monthFirst'] as const).flatMap(order => {
    const parts = ([a, , b, year]: string[]): Part[] =>
      order === 'dayFirst' ? [year, b, a] : [year, a, b];
    return [
      {order, parts, pattern: NUMBERS},
      {
        order,
        parts,
        pattern: form(`(\\d\\d)()(\\d\\d)${YEAR}`),
        needsTime: true,
      },
    ];
  }),
];

/** What may follow a date. Four bare digits are more often a counter than a time. */
const TIMES = [
  /^[-_ t]?(\d\d)(\d\d)(\d\d)(?:\d{3})?(?!\d)/,
  /^\D{1,12}(\d\d?)[-_.: h時时시] ?(\d\d)[-_.: m分분] ?(\d\d)(?!\d)/,
  /^(?:[-_, t]{1,3}| at )(\d\d?)[-_.:h](\d\d)(?!\d)/,
];
const AFTERNOON = /(?<![a-z])p\.?m(?![a-z])|下午|午後|오후/;
const MORNING = /(?<![a-z])a\.?m(?![a-z])|上午|午前|오전/;

/** Pixel phones, OneDrive's uploads, and any name that says so. */
const IN_UTC =
  /(?<![a-z])pxl_\d{8}_|\d_ios(?![a-z])|\d(?:z|[-_ ]?utc)(?![a-z])/;
/** Telegram's exports are day first in every country. */
const ALWAYS_DAY_FIRST = /_\d+@\d\d-/;
const HEX_ID =
  /[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}|(?<![\da-z])[\da-f]{24,}(?![\da-z])/g;
/** Facebook's and Messenger's ids can look like a time in milliseconds. */
const SOCIAL_ID = /^received_|\d_[no](?![a-z\d])/;
const FIRST_PHONE_APPS_MS = Date.UTC(2008, 0, 1);

function timeAfter(text: string): Part[] | undefined {
  for (const pattern of TIMES) {
    const [whole, hour, minute, second] = pattern.exec(text) ?? [];
    if (!whole) continue;
    const near = text.slice(0, whole.length + 5);
    const half = AFTERNOON.test(near) ? 12 : MORNING.test(near) ? 0 : null;
    const twelveHour = half !== null && Number(hour) <= 12;
    return [twelveHour ? (Number(hour) % 12) + half : hour, minute, second];
  }
  return undefined;
}

function readForm(
  text: string,
  {pattern, parts, order, needsTime}: Form,
): WrittenDate[] {
  if (order === 'monthFirst' && ALWAYS_DAY_FIRST.test(text)) return [];
  return [...text.matchAll(pattern)].flatMap(match => {
    const date = parts(match.slice(1));
    const clock = timeAfter(text.slice(match.index + match[0].length));
    const exact = clock ? calendarTime([...date, ...clock]) : null;
    const time = exact ?? (needsTime ? null : calendarTime(date));
    if (time === null) return [];
    return {
      time,
      dayOnly: exact === null,
      utc: exact !== null && IN_UTC.test(text),
      style:
        order && !ALWAYS_DAY_FIRST.test(text)
          ? {order, separator: match[2]!}
          : undefined,
    };
  });
}

/** Only a name's first long number counts. Ten digits, as seconds, are too like an id. */
function readMilliseconds(text: string): WrittenDate[] {
  const [, digits = '', next] = /(\d{6,})([a-z]?)/.exec(text) ?? [];
  const plausible =
    digits.length === 13 && !next && Number(digits) > FIRST_PHONE_APPS_MS;
  return plausible && !SOCIAL_ID.test(text)
    ? [{time: asWallTime(Number(digits)), dayOnly: false, utc: true}]
    : [];
}

/** Every date that a name or a line of text can be read as, the likeliest first. */
export function writtenDates(written: string): WrittenDate[] {
  const text = written
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .normalize('NFC')
    .toLowerCase()
    .replace(HEX_ID, '#');
  return [
    ...FORMS.flatMap(each => readForm(text, each)),
    ...readMilliseconds(text),
  ];
}

/**
 * Gives the order of day and month that a batch's own names prove, if they
 * agree. Names with the same separator speak first.
 */
export function provenOrders(
  names: string[],
): (separator: string) => DayOrder | null {
  const proofs = new Map<string, Set<DayOrder>>();
  for (const name of names) {
    const [only, second] = writtenDates(name);
    if (!only?.style || second?.style) continue;
    const {order, separator} = only.style;
    for (const key of [separator, 'any']) {
      proofs.set(key, (proofs.get(key) ?? new Set<DayOrder>()).add(order));
    }
  }
  return separator => {
    const [order, other] = proofs.get(separator) ?? proofs.get('any') ?? [];
    return order && !other ? order : null;
  };
}
