import {DAY_MS} from '@/constants/limits';
import {epochDayOf} from '@/rules/photo/days';
import {byCreation, isPhotoDue} from '@/rules/project/due';
import type {Dated, ProjectSummary} from '@/types/records';
import type {EpochDay, Instant} from '@/types/time';

/** No phone that runs this app can truly show an earlier time. */
const EARLIEST_CLOCK = Date.UTC(2020, 0, 1);
const LONGEST_GAP_DAYS = 366;
const YEAR_MS = 365 * DAY_MS;

export type ClockDoubt = 'unset' | 'behind' | 'ahead';

/** Why a shot's date may come from a wrong clock, or null. */
export function clockDoubt(
  shot: Dated,
  latest: Dated | null,
): ClockDoubt | null {
  const days = latest ? epochDayOf(shot) - epochDayOf(latest) : 0;
  // Flying west makes an earlier date of a later moment.
  if (latest && days < 0 && shot.takenAt < latest.takenAt) return 'behind';
  if (shot.takenAt < EARLIEST_CLOCK) return 'unset';
  return days > LONGEST_GAP_DAYS ? 'ahead' : null;
}

/** The last moment that a shot may be dated. A clock that is behind cannot say. */
export function latestShotTime(now: Instant, latest: Dated | null): Instant {
  if (latest && latest.takenAt > now) return latest.takenAt + 10 * YEAR_MS;
  return now < EARLIEST_CLOCK ? EARLIEST_CLOCK + 20 * YEAR_MS : now;
}

/** The due project that was made next after this one, coming round at the end. */
export function nextDue(
  projects: ProjectSummary[],
  current: ProjectSummary,
  today: EpochDay,
): ProjectSummary | null {
  const due = projects
    .filter(each => each.id !== current.id && isPhotoDue(each, today))
    .sort(byCreation);
  return due.find(each => byCreation(each, current) > 0) ?? due[0] ?? null;
}
