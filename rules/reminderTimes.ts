import {DAY_MS} from '@/constants/limits';
import type {
  CalendarDay,
  Instant,
  ProjectSummary,
  WallTime,
} from '@/types/records';
import type {Clock} from '@/types/services';

import {calendarDayOf} from './days';
import {addPeriods, type Rhythm} from './due';

/** One moment, and the device's time zone. */
export type Moment = Omit<Clock, 'now'> & {now: Instant};

export type Slot = {day: CalendarDay; when: Instant};

type Remindable = Rhythm &
  Pick<
    ProjectSummary,
    'status' | 'reminderOn' | 'reminderTime' | 'createdAt' | 'latest'
  >;

const LONGEST_MONTH_DAYS = 31;

export function momentOf({now, offsetAt, instantOf}: Clock): Moment {
  return {now: now(), offsetAt, instantOf};
}

export function localDay(takenAt: Instant, moment: Moment): CalendarDay {
  return calendarDayOf({takenAt, utcOffsetMin: moment.offsetAt(takenAt)});
}

/** "HH:mm" on that day. NaN when the time is not one. */
export function wallTimeOn(day: CalendarDay, time: string): WallTime {
  return day * DAY_MS + Date.parse(`1970-01-01T${time}:00Z`);
}

export function timeOfDay(time: WallTime): string {
  return Number.isNaN(time) ? '' : new Date(time).toISOString().slice(11, 16);
}

/**
 * Every period from the `first`th after `start`, leaving out most that ended
 * before today. Each is counted from `start`, so that a series on the 31st
 * returns to it after February.
 */
export function* periodDays(
  start: CalendarDay,
  rhythm: Rhythm,
  first: number,
  today: CalendarDay,
): Generator<CalendarDay> {
  const second = addPeriods(start, rhythm);
  if (second === null) return;
  const longest =
    rhythm.frequency === 'monthly' ? LONGEST_MONTH_DAYS : second - start;
  const elapsed = Math.floor((today - start) / longest);
  for (let count = Math.max(first, elapsed); ; count++) {
    yield addPeriods(start, rhythm, count) as CalendarDay;
  }
}

/** Those of the days on which that time is still to come. */
export function* slotsAhead(
  days: Iterable<CalendarDay>,
  time: string,
  moment: Moment,
): Generator<Slot> {
  if (Number.isNaN(wallTimeOn(0, time))) return;
  for (const day of days) {
    const when = moment.instantOf(wallTimeOn(day, time));
    if (when > moment.now) yield {day, when};
  }
}

/** The day of its first reminder, or null when the project gets none. */
export function remindedFrom(
  project: Remindable,
  moment: Moment,
): CalendarDay | null {
  const {status, reminderOn, frequency, latest, createdAt} = project;
  if (status !== 'active' || !reminderOn || frequency === 'none') return null;
  return latest
    ? addPeriods(calendarDayOf(latest), project)
    : localDay(createdAt, moment);
}

function* reminderDays(
  project: Remindable,
  moment: Moment,
): Generator<CalendarDay> {
  const due = remindedFrom(project, moment);
  if (due === null) return;
  yield due;
  yield due + 1;
  const start = project.latest ? calendarDayOf(project.latest) : due;
  const today = localDay(moment.now, moment);
  for (const day of periodDays(start, project, 1, today)) {
    if (day > due + 1) yield day;
  }
}

/** Without end: the due date, the day after, then one each period. */
export function photoSlots(
  project: Remindable,
  moment: Moment,
): Generator<Slot> {
  return slotsAhead(
    reminderDays(project, moment),
    project.reminderTime,
    moment,
  );
}
