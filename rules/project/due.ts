import {EVERY_MIN_DAYS} from '@/constants/limits';
import {addMonths, epochDayOf} from '@/rules/photo/days';
import type {Dated, Project} from '@/types/records';
import type {EpochDay} from '@/types/time';
import {weekdayText} from '@/utils/dateText';
import {counted} from '@/utils/text';
import {midnightOf} from '@/utils/wallTime';

export type Rhythm = Pick<Project, 'frequency' | 'frequencyDays'>;
type Scheduled = Rhythm & Pick<Project, 'status'> & {latest: Dated | null};

export type DueState = {
  kind: 'first' | 'upcoming' | 'today' | 'overdue';
  text: string;
};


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

export function nextDueDay(project: Scheduled): EpochDay | null {
  return project.status === 'active' && project.latest
    ? addPeriods(epochDayOf(project.latest), project)
    : null;
}

export function dueState(project: Scheduled, today: EpochDay): DueState | null {
  if (project.status === 'active' && !project.latest) {
    return {kind: 'first', text: 'Take the first photo'};
  }
  const due = nextDueDay(project);
  if (due === null) return null;
  if (due < today) {
    return {kind: 'overdue', text: `Overdue by ${counted(today - due, 'day')}`};
  }
  if (due === today) return {kind: 'today', text: 'Next photo due today'};
  const when = due === today + 1 ? 'tomorrow' : weekdayText(midnightOf(due));
  return {kind: 'upcoming', text: `Next photo due ${when}`};
}

/** Whether the project's frequency asks for a photo today. */
export function isPhotoDue(project: Scheduled, today: EpochDay): boolean {
  const kind = dueState(project, today)?.kind ?? 'upcoming';
  return project.frequency !== 'none' && kind !== 'upcoming';
}

/** The order of a round of photos, which Home's would reverse each day. */
export function byCreation(a: Project, b: Project): number {
  return a.createdAt - b.createdAt || (a.id < b.id ? -1 : Number(a.id > b.id));
}
