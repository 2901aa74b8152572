import {useLocalSearchParams} from 'expo-router';

import {useJournalStore} from '@/store/journalStore';
import type {ProjectSummary} from '@/types/records';

export function useRouteProject(): ProjectSummary | undefined {
  const {id} = useLocalSearchParams<{id: string}>();
  return useJournalStore(state =>
    state.projects.find(project => project.id === id),
  );
}
