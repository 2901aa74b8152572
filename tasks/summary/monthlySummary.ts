import {addMonths, epochDayOf} from '@/rules/photo/days';
import {localDay, momentOf} from '@/rules/reminders/reminderTimes';
import {type Tally, tallyPhotos} from '@/rules/summary/schedule';
import type {Photo, ProjectSummary} from '@/types/records';
import type {Services} from '@/types/services';
import type {EpochDay} from '@/types/time';
import {midnightOf} from '@/utils/wallTime';

export type ProjectMonth = {
  project: ProjectSummary;
  taken: Photo[];
  /** As of the month's last day. Null if the series had not begun. */
  latest: Photo | null;
  /** Null for a project that had no due dates in the month. */
  tally: Tally | null;
};

async function projectMonth(
  {db, clock}: Services,
  project: ProjectSummary,
  firstDay: EpochDay,
): Promise<ProjectMonth> {
  const {id, first, createdAt, status} = project;
  const nextMonth = addMonths(firstDay, 1);
  const from = await db.photos.countBefore(id, midnightOf(firstDay));
  const to = await db.photos.countBefore(id, midnightOf(nextMonth));
  const taken = await db.photos.page(id, from, to - from);
  const [before] = from > 0 ? await db.photos.page(id, from - 1, 1) : [];

  // Nothing was due before the project began, and today is not over.
  const moment = momentOf(clock);
  const began = Math.min(
    localDay(createdAt, moment),
    first ? epochDayOf(first) : Infinity,
  );
  const span = {
    start: Math.max(firstDay, began),
    end: Math.min(nextMonth, localDay(moment.now, moment)),
  };
  const lastBefore = before ? epochDayOf(before) : null;
  return {
    project,
    taken,
    latest: taken.at(-1) ?? before ?? null,
    tally:
      status === 'active'
        ? tallyPhotos(project, span, taken.map(epochDayOf), lastBefore)
        : null,
  };
}

/** Every active project, and Memories that were added to in the month. */
export async function summariseMonth(
  services: Services,
  firstDay: EpochDay,
): Promise<ProjectMonth[]> {
  const months: ProjectMonth[] = [];
  for (const project of await services.db.projects.summaries()) {
    const month = await projectMonth(services, project, firstDay);
    if (project.status === 'active' || month.taken.length > 0)
      months.push(month);
  }
  return months;
}
