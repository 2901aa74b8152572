import {wallTimeOf} from '@/rules/photo/days';
import {nearDayText} from '@/rules/project/due';
import {draftProblems} from '@/rules/project/projects';
import type {ProjectDraft, ProjectSummary} from '@/types/records';
import {clockText} from '@/utils/dateText';

import {
  type Armed,
  localDay,
  type Moment,
  photoCadence,
  reminderSlots,
} from './reminderTimes';

/** The line under the editor's switch, for the draft as it would be saved. */
export function nextReminderText(
  draft: ProjectDraft,
  project: ProjectSummary | undefined,
  moment: Moment,
  armed: Armed = {},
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

  const cadence = photoCadence(
    {
      id: '',
      status: 'active',
      latest: null,
      latestPast: null,
      ...project,
      ...draft,
    },
    moment,
  );
  const [next] = cadence ? reminderSlots(cadence, armed, moment) : [];
  if (!next) return 'Choose a time to get reminders.';
  const today = localDay(moment.now, moment);
  const day =
    ['today', 'tomorrow'][next.day - today] ??
    `on ${nearDayText(next.day, today)}`;
  const time = wallTimeOf({
    takenAt: next.when,
    utcOffsetMin: moment.offsetAt(next.when),
  });
  return `Next reminder ${day} at ${clockText(time)}.`;
}
