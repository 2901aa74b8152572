import {DAY_MS} from '@/constants/limits';
import {epochDayOf} from '@/rules/photo/days';
import {addPeriods, type Rhythm} from '@/rules/project/due';
import type {ProjectSummary} from '@/types/records';
import type {Clock} from '@/types/services';
import type {EpochDay, Instant, WallTime} from '@/types/time';
import {asWallTime, wallMs} from '@/utils/wallTime';

/** One moment, and the device's time zone. */
export type Moment = Omit<Clock, 'now'> & {now: Instant};

export type Slot = {day: EpochDay; when: Instant};

type Remindable = Rhythm &
  Pick<
    ProjectSummary,
    'status' | 'reminderOn' | 'reminderTime' | 'createdAt' | 'latest'
  >;

const LONGEST_MONTH_DAYS = 31;

export function momentOf({now, offsetAt, instantOf}: Clock): Moment {
  return {now: now(), offsetAt, instantOf};
}

export function localDay(takenAt: Instant, moment: Moment): EpochDay {
  return epochDayOf({takenAt, utcOffsetMin: moment.offsetAt(takenAt)});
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

/** The day of its first reminder, or null when the project gets none. */
export function remindedFrom(
  project: Remindable,
  moment: Moment,
): EpochDay | null {
  const {status, reminderOn, frequency, latest, createdAt} = project;
  if (status !== 'active' || !reminderOn || frequency === 'none') return null;
  return latest
    ? addPeriods(epochDayOf(latest), project)
    : localDay(createdAt, moment);
}

function* reminderDays(
  project: Remindable,
  moment: Moment,
): Generator<EpochDay> {
  const due = remindedFrom(project, moment);
  if (due === null) return;
  yield due;
  yield due + 1;
  const start = project.latest ? epochDayOf(project.latest) : due;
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
