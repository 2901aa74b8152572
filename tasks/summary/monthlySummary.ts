import {addMonths} from '@/rules/photo/days';
import {nextDueDay} from '@/rules/project/due';
import type {Photo, ProjectSummary} from '@/types/records';
import type {Services} from '@/types/services';
import type {EpochDay} from '@/types/time';
import {midnightOf} from '@/utils/wallTime';

export type ProjectMonth = {
  project: ProjectSummary;
  taken: Photo[];
  first: Photo;
  /** As of the month's last day, as is `onSchedule`. */
  latest: Photo;
  /** Null for a project with no due dates. */
  onSchedule: boolean | null;
};

/** Active projects that had begun by the month's end, and Memories added to in it. */
export async function summariseMonth(
  {db}: Services,
  firstDay: EpochDay,
): Promise<ProjectMonth[]> {
  const end = addMonths(firstDay, 1);
  const months: ProjectMonth[] = [];
  for (const project of await db.projects.summaries()) {
    const from = await db.photos.countBefore(project.id, midnightOf(firstDay));
    const to = await db.photos.countBefore(project.id, midnightOf(end));
    const taken = await db.photos.page(project.id, from, to - from);
    if (!project.first || to === 0) continue;
    if (project.status === 'memory' && taken.length === 0) continue;
    const latest =
      taken.at(-1) ?? (await db.photos.page(project.id, to - 1, 1))[0]!;
    const due = nextDueDay({...project, latest});
    months.push({
      project,
      taken,
      first: project.first,
      latest,
      onSchedule: due === null ? null : due >= end - 1,
    });
  }
  return months;
}
