import {DAY_MS, EVERY_MIN_DAYS} from '@/constants/limits';
import type {CalendarDay, Dated, Project} from '@/types/records';
import {weekdayText} from '@/utils/dateText';
import {counted} from '@/utils/text';

import {addMonths, calendarDayOf} from './days';

export type Rhythm = Pick<Project, 'frequency' | 'frequencyDays'>;
type Scheduled = Rhythm & Pick<Project, 'status'> & {latest: Dated | null};

export type DueState = {
  kind: 'first' | 'upcoming' | 'today' | 'overdue';
  text: string;
};

/** Null when the project has no frequency. */
export function addPeriods(
  day: CalendarDay,
  {frequency, frequencyDays}: Rhythm,
  periods = 1,
): CalendarDay | null {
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

export function nextDueDay(project: Scheduled): CalendarDay | null {
  return project.status === 'active' && project.latest
    ? addPeriods(calendarDayOf(project.latest), project)
    : null;
}

export function dueState(
  project: Scheduled,
  today: CalendarDay,
): DueState | null {
  if (project.status === 'active' && !project.latest) {
    return {kind: 'first', text: 'Take the first photo'};
  }
  const due = nextDueDay(project);
  if (due === null) return null;
  if (due < today) {
    return {kind: 'overdue', text: `Overdue by ${counted(today - due, 'day')}`};
  }
  if (due === today) return {kind: 'today', text: 'Next photo due today'};
  const when = due === today + 1 ? 'tomorrow' : weekdayText(due * DAY_MS);
  return {kind: 'upcoming', text: `Next photo due ${when}`};
}
