import {DAY_MS} from '@/constants/limits';
import {epochDayOf} from '@/rules/photo/days';
import {
  addPeriods,
  lastCounted,
  type Rhythm,
  type Scheduled,
} from '@/rules/project/due';
import type {ProjectSummary} from '@/types/records';
import type {Clock} from '@/types/services';
import type {EpochDay, Instant, WallTime} from '@/types/time';
import {asWallTime, wallMs} from '@/utils/wallTime';

/** One moment, and the device's time zone. */
export type Moment = Omit<Clock, 'now'> & {now: Instant};

export type Slot = {day: EpochDay; when: Instant};

/** When one thing is reminded of. */
export type Cadence = {
  /** A project's id, or "backup". */
  subject: string;
  rhythm: Rhythm;
  /** The day it was last done. Null if it is due at once. */
  since: EpochDay | null;
  /** "HH:mm" */
  time: string;
  /** Whether the first reminder is repeated the next day. */
  repeatsNextDay: boolean;
};

/** When each cadence began to be reminded of, by `cadenceKey`. */
export type Armed = Record<string, Instant>;

export type Remindable = Scheduled &
  Pick<ProjectSummary, 'id' | 'reminderOn' | 'reminderTime'>;

const LONGEST_MONTH_DAYS = 31;

export function momentOf({now, offsetAt, instantOf}: Clock): Moment {
  return {now: now(), offsetAt, instantOf};
}

export function localDay(takenAt: Instant, moment: Moment): EpochDay {
  return epochDayOf({takenAt, utcOffsetMin: moment.offsetAt(takenAt)});
}

export function firstOfMonth(day: EpochDay): EpochDay {
  return day - new Date(day * DAY_MS).getUTCDate() + 1;
}

/** "HH:mm" on that day. NaN when the time is not one. */
export function wallTimeOn(day: EpochDay, time: string): WallTime {
  return asWallTime(day * DAY_MS + Date.parse(`1970-01-01T${time}:00Z`));
}

export function timeOfDay(time: WallTime): string {
  return Number.isNaN(time)
    ? ''
    : new Date(wallMs(time)).toISOString().slice(11, 16);
}

/**
 * Every period from the `first`th after `start`, leaving out most that ended
 * before today. Each is counted from `start`, so that a series on the 31st
 * returns to it after February.
 */
export function* periodDays(
  start: EpochDay,
  rhythm: Rhythm,
  first: number,
  today: EpochDay,
): Generator<EpochDay> {
  const second = addPeriods(start, rhythm);
  if (second === null) return;
  const longest =
    rhythm.frequency === 'monthly' ? LONGEST_MONTH_DAYS : second - start;
  const elapsed = Math.floor((today - start) / longest);
  for (let count = Math.max(first, elapsed); ; count++) {
    yield addPeriods(start, rhythm, count) as EpochDay;
  }
}

/** Those of the days on which that time is still to come. */
export function* slotsAhead(
  days: Iterable<EpochDay>,
  time: string,
  moment: Moment,
): Generator<Slot> {
  if (Number.isNaN(wallTimeOn(0, time))) return;
  for (const day of days) {
    const when = moment.instantOf(wallTimeOn(day, time));
    if (when > moment.now) yield {day, when};
  }
}

/** Null when the project gets no reminders. */
export function photoCadence(
  project: Remindable,
  moment: Moment,
): Cadence | null {
  const {id, status, reminderOn, reminderTime, frequency} = project;
  if (status !== 'active' || !reminderOn || frequency === 'none') return null;
  const photo = lastCounted(project, localDay(moment.now, moment));
  return {
    subject: id,
    rhythm: project,
    since: photo ? epochDayOf(photo) : null,
    time: reminderTime,
    repeatsNextDay: true,
  };
}

export function dueDayOf({since, rhythm}: Cadence): EpochDay | null {
  return since === null ? null : addPeriods(since, rhythm);
}

/** Another due date or time counts as turning the reminder on anew. */
export function cadenceKey(cadence: Cadence): string {
  return [cadence.subject, dueDayOf(cadence), cadence.time].join(' ');
}

/** Now, for a cadence that is new or was armed under a clock set ahead. */
export function armedAt(
  cadence: Cadence,
  armed: Armed,
  {now}: Moment,
): Instant {
  const known = armed[cadenceKey(cadence)];
  return known !== undefined && known < now ? known : now;
}

function* reminderDays(
  cadence: Cadence,
  from: Instant,
  moment: Moment,
): Generator<EpochDay> {
  const {since, rhythm, time, repeatsNextDay} = cadence;
  const armedOn = localDay(from, moment);
  const passed = moment.instantOf(wallTimeOn(armedOn, time)) <= from;
  const earliest = passed ? armedOn + 1 : armedOn;
  const first = Math.max(dueDayOf(cadence) ?? earliest, earliest);
  yield first;
  const last = repeatsNextDay ? first + 1 : first;
  if (repeatsNextDay) yield last;
  const today = localDay(moment.now, moment);
  for (const day of periodDays(since ?? first, rhythm, 1, today)) {
    if (day > last) yield day;
  }
}

/**
 * Without end: the due date, then one each period. What was due already when
 * it was turned on starts at the next chosen time, not a period later.
 */
export function reminderSlots(
  cadence: Cadence,
  armed: Armed,
  moment: Moment,
): Generator<Slot> {
  const days = reminderDays(cadence, armedAt(cadence, armed, moment), moment);
  return slotsAhead(days, cadence.time, moment);
}
