import {epochDayOf, wallTimeOf} from '@/rules/photo/days';
import {draftProblems} from '@/rules/project/projects';
import type {ProjectDraft, ProjectSummary} from '@/types/records';
import {clockText, weekdayText} from '@/utils/dateText';

import {localDay, type Moment, photoSlots} from './reminderTimes';

/** The line under the editor's switch, for the draft as it would be saved. */
export function nextReminderText(
  draft: ProjectDraft,
  project: ProjectSummary | undefined,
  moment: Moment,
): string {
  if (draft.frequency === 'none') {
    return 'Choose how often you take a photo to get reminders.';
  }
  if (!draft.reminderOn) return 'Off. Home still shows when a photo is due.';
  if (project?.status === 'memory') {
    return 'Paused while this project is in Memories.';
  }
  if (draftProblems(draft).frequencyDays)
    return 'Enter the days between photos to get reminders.';

  const [next] = photoSlots(
    {
      status: 'active',
      createdAt: moment.now,
      latest: null,
      ...project,
      ...draft,
    },
    moment,
  );
  if (!next) return 'Choose a time to get reminders.';
  const {when} = next;
  const dated = {takenAt: when, utcOffsetMin: moment.offsetAt(when)};
  const daysAway = epochDayOf(dated) - localDay(moment.now, moment);
  const time = wallTimeOf(dated);
  const day = ['today', 'tomorrow'][daysAway] ?? `on ${weekdayText(time)}`;
  return `Next reminder ${day} at ${clockText(time)}.`;
}
