import {router} from 'expo-router';

import {openCamera} from '@/hooks/camera/openCamera';
import {goHome} from '@/hooks/common/navigation';
import {isPhotoDue} from '@/rules/project/due';
import {projectsOf} from '@/rules/reminders/reminderPlan';
import {localDay, momentOf} from '@/rules/reminders/reminderTimes';
import {clock} from '@/services/shell/clock';
import {useJournalStore} from '@/store/journalStore';
import type {ReminderTarget} from '@/types/notifier';

type Route = {name: string; params?: {id?: string}};

// Screens go on top of what is open, which may hold a shot not yet kept.
function openDueCamera(target: ReminderTarget, route?: Route): void {
  const named = projectsOf(target, useJournalStore.getState().projects);
  // A tap that wakes the app can come before the store has rolled its date over.
  const today = localDay(clock.now(), momentOf(clock));
  const project = named.find(each => isPhotoDue(each, today)) ?? named[0];
  if (!project) return goHome();
  const screen = route?.params?.id === project.id ? route.name : null;
  if (screen === 'project/[id]/camera') return;
  if (screen !== 'project/[id]/index') router.push(`/project/${project.id}`);
  if (project.status === 'active') openCamera(project);
}

/** Follows a tap on a notification. `route` is the screen on show. */
export function openTarget(target: ReminderTarget, route?: Route): void {
  const {kind, subject} = target;
  if (kind === 'photo') openDueCamera(target, route);
  else if (kind === 'summary') router.navigate(`/summary?month=${subject}`);
  else if (kind === 'backup') router.navigate('/settings/backup');
}
