import {router, useNavigationContainerRef} from 'expo-router';
import {useEffect} from 'react';

import {goHome} from '@/hooks/common/navigation';
import {services} from '@/services/device';
import {onForeground} from '@/services/shell/appState';
import {useJournalStore} from '@/store/journalStore';
import {usePreferencesStore} from '@/store/preferencesStore';
import {usePremiumStore} from '@/store/premiumStore';
import {refreshReminders} from '@/store/reminderStore';
import {useTodayStore} from '@/store/todayStore';
import type {ReminderTarget} from '@/types/notifier';
import type {ProjectSummary} from '@/types/records';

type Route = {name: string; params?: {id?: string}};

// Screens go on top of what is open, which may hold a shot not yet kept.
function openCamera(id: string, route?: Route): void {
  const {projects} = useJournalStore.getState();
  const project = projects.find(each => each.id === id);
  if (!project) return goHome();
  const screen = route?.params?.id === id ? route.name : null;
  if (screen === 'project/[id]/camera') return;
  if (screen !== 'project/[id]/index') router.push(`/project/${id}`);
  if (project.status === 'active') router.push(`/project/${id}/camera`);
}

function openTarget({kind, subject}: ReminderTarget, route?: Route): void {
  if (kind === 'photo') openCamera(subject, route);
  else if (kind === 'summary') router.navigate(`/summary?month=${subject}`);
  else router.navigate('/settings/backup');
}

/** All that a plan may depend on, which leaves out the camera's settings. */
const planFacts = (projects: ProjectSummary[]): string =>
  JSON.stringify(
    projects.map(each => ({...each, camera: null, updatedAt: null})),
  );

/** Keeps the device's reminders in step with the journal, and follows taps. */
export function useReminderSync(): void {
  const navigation = useNavigationContainerRef();

  useEffect(() => {
    const refresh = (): void => void refreshReminders();
    const stops = [
      useJournalStore.subscribe(
        (now, before) =>
          planFacts(now.projects) !== planFacts(before.projects) && refresh(),
      ),
      usePreferencesStore.subscribe(refresh),
      usePremiumStore.subscribe(
        (now, before) => now.premium !== before.premium && refresh(),
      ),
      useTodayStore.subscribe(
        (now, before) => now.today !== before.today && refresh(),
      ),
      onForeground(refresh),
    ];
    refresh();
    return () => stops.forEach(stop => stop());
  }, []);

  useEffect(
    () =>
      services.notifier.onTap(target =>
        openTarget(target, navigation.getCurrentRoute()),
      ),
    [navigation],
  );
}
