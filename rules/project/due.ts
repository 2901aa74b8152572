import {DAY_MS, EVERY_MIN_DAYS} from '@/constants/limits';
import {addMonths, epochDayOf} from '@/rules/photo/days';
import type {Dated, Project} from '@/types/records';
import type {EpochDay} from '@/types/time';
import {dateText, weekdayText} from '@/utils/dateText';
import {counted} from '@/utils/text';
import {midnightOf} from '@/utils/wallTime';

export type Rhythm = Pick<Project, 'frequency' | 'frequencyDays'>;
export type Scheduled = Rhythm &
  Pick<Project, 'status'> &
  Record<'latest' | 'latestPast', Dated | null>;
type Made = Pick<Project, 'id' | 'createdAt'>;

export type DueState = {
  /** `dormant`: so long overdue that counting the days would only scold. */
  kind: 'first' | 'upcoming' | 'today' | 'overdue' | 'dormant';
  text: string;
};

const DORMANT_AFTER_PERIODS = 3;
const DORMANT_AFTER_DAYS = 14;
const DUE_TODAY: DueState = {kind: 'today', text: 'Next photo due today'};

/** Null when the project has no frequency. */
export function addPeriods(
  day: EpochDay,
  {frequency, frequencyDays}: Rhythm,
  periods = 1,
): EpochDay | null {
  switch (frequency) {
    case 'none':
      return null;
    case 'daily':
      return day + periods;
    case 'everyNDays':
      return day + periods * (frequencyDays ?? EVERY_MIN_DAYS);
    case 'weekly':
      return day + periods * 7;
    case 'monthly':
      return addMonths(day, periods);
  }
}

/** The photo that the due date counts from: never one dated in the future. */
export function lastCounted(
  {latest, latestPast}: Scheduled,
  today: EpochDay,
): Dated | null {
  return latest && epochDayOf(latest) > today ? latestPast : latest;
}

/** "Mon 8 Jun", or "8 Jun 2021" in another year. */
export function nearDayText(day: EpochDay, today: EpochDay): string {
  const yearOf = (each: EpochDay): number =>
    new Date(each * DAY_MS).getUTCFullYear();
  const text = yearOf(day) === yearOf(today) ? weekdayText : dateText;
  return text(midnightOf(day));
}

export function dueState(project: Scheduled, today: EpochDay): DueState | null {
  if (project.status !== 'active') return null;
  if (!project.latest) return {kind: 'first', text: 'Take the first photo'};
  if (project.frequency === 'none') return null;

  const photo = lastCounted(project, today);
  if (!photo) return DUE_TODAY;
  const last = epochDayOf(photo);
  const due = addPeriods(last, project)!;
  if (due === today) return DUE_TODAY;
  if (due > today) {
    const when = due === today + 1 ? 'tomorrow' : nearDayText(due, today);
    return {kind: 'upcoming', text: `Next photo due ${when}`};
  }
  const dormantAfter = Math.max(
    addPeriods(due, project, DORMANT_AFTER_PERIODS)!,
    due + DORMANT_AFTER_DAYS,
  );
  return today > dormantAfter
    ? {kind: 'dormant', text: `Last photo ${nearDayText(last, today)}`}
    : {kind: 'overdue', text: `Overdue by ${counted(today - due, 'day')}`};
}

/** Whether the project's frequency asks for a photo today. */
export function isPhotoDue(project: Scheduled, today: EpochDay): boolean {
  const kind = dueState(project, today)?.kind ?? 'upcoming';
  return project.frequency !== 'none' && kind !== 'upcoming';
}

/**
 * The order in which projects that are due together are shot. Home's order
 * would reverse it each day, since the last one shot comes first there.
 */
export function byCreation(a: Made, b: Made): number {
  return a.createdAt - b.createdAt || (a.id < b.id ? -1 : 1);
}
