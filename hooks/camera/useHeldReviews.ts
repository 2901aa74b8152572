import {router, useNavigationContainerRef} from 'expo-router';
import {useEffect} from 'react';

import {services} from '@/services/device';
import {useJournalStore} from '@/store/journalStore';
import {loadHeldShots} from '@/store/shotStore';

type Route = {name: string; params?: {id?: string}};

/** At launch, opens again each review that the last run did not finish. */
export function useHeldReviews(): void {
  const navigation = useNavigationContainerRef();
  useEffect(() => {
    loadHeldShots()
      .then(shots => {
        const route = navigation.getCurrentRoute() as Route | undefined;
        const open = route?.name === 'project/[id]/camera' && route.params?.id;
        for (const {id, status} of useJournalStore.getState().projects) {
          const waits = shots.some(shot => shot.projectId === id);
          if (waits && status === 'active' && id !== open)
            router.push(`/project/${id}/camera`);
        }
      })
      .catch(services.log.catcher('held shot'));
  }, [navigation]);
}
