import {useCallback} from 'react';

import {services} from '@/services/device';
import {waitingCopy} from '@/tasks/importCandidate';

import {useLoaded} from './useLoaded';

/** The thumbnail of a photo that is not in the journal yet. */
export function useImportPreview(id: string): string | undefined {
  const load = useCallback(
    () => services.files.uri(waitingCopy(id, 'thumb')),
    [id],
  );
  return useLoaded(load, services.files.releaseUri).value;
}
