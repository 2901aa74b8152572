import {useCallback, useEffect} from 'react';

import {type JobView, useJob} from '@/hooks/common/useJob';
import {services} from '@/services/device';
import {failJournal} from '@/store/journalStore';
import {checkPhotos} from '@/tasks/repair/checkPhotos';
import type {PhotoCheck} from '@/types/backup';
import {codeOf} from '@/utils/errors';

/** Starts by itself. Damage to the records leads to the repair screen. */
export function usePhotoCheck(): JobView<PhotoCheck> & {start(): void} {
  const job = useJob<PhotoCheck>({name: 'check photos', long: true});
  const {run} = job;
  const start = useCallback(async () => {
    const error = (await run(control => checkPhotos(services, control)))?.error;
    if (codeOf(error) === 'journalDamaged') failJournal(error);
  }, [run]);
  useEffect(() => void start(), [start]);
  return {...job, start};
}
