import {useEffect, useReducer} from 'react';

import {MINUTE_MS} from '@/constants/limits';
import {nextReminderText} from '@/rules/reminders/reminderText';
import {momentOf} from '@/rules/reminders/reminderTimes';
import {clock} from '@/services/shell/clock';
import {useReminderStore} from '@/store/reminderStore';
import type {ProjectDraft, ProjectSummary} from '@/types/records';

/** In words, and kept true as the minutes pass. */
export function useNextReminder(
  draft: ProjectDraft,
  project?: ProjectSummary,
): string {
  const armed = useReminderStore(state => state.armed);
  const [ticks, tick] = useReducer((count: number) => count + 1, 0);
  useEffect(() => {
    const timer = setTimeout(tick, MINUTE_MS - (clock.now() % MINUTE_MS));
    return () => clearTimeout(timer);
  }, [ticks]);
  return nextReminderText(draft, project, momentOf(clock), armed);
}
