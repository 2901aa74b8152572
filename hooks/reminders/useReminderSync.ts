import {useNavigationContainerRef} from 'expo-router';
import {useEffect} from 'react';

import {services} from '@/services/device';
import {onForeground} from '@/services/shell/appState';
import {useJournalStore} from '@/store/journalStore';
import {usePreferencesStore} from '@/store/preferencesStore';
import {usePremiumStore} from '@/store/premiumStore';
import {refreshReminders} from '@/store/reminderStore';
import {useTodayStore} from '@/store/todayStore';
import type {ProjectSummary} from '@/types/records';

import {openTarget} from './openTarget';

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
