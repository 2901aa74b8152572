import {notifyManager, type Query} from '@tanstack/react-query';
import {useCallback, useSyncExternalStore} from 'react';

import {type Read, useRead} from '@/hooks/common/useRead';
import {services} from '@/services/device';
import {reads} from '@/store/reads';
import type {Photo, ProjectSummary} from '@/types/records';
import {describeError} from '@/utils/errors';

const PAGE_PHOTOS = 48;
const KEEP_MS = 10_000;

/** The photo at a place in a series, read a page at a time so that length costs nothing. */
export function usePhotoAt(
  projectId: string,
  index: number,
): Photo | undefined {
  const slot = index % PAGE_PHOTOS;
  const start = index - slot;
  return useRead(
    ['project', projectId, 'page', start],
    () => services.db.photos.page(projectId, start, PAGE_PHOTOS),
    {keepMs: KEEP_MS},
  ).value?.[slot];
}

/** Starts reading where a list will begin, so that it need not wait for its layout first. */
export function useFirstPage(
  {id, photoCount}: ProjectSummary,
  newestFirst: boolean,
): void {
  usePhotoAt(id, newestFirst ? Math.max(0, photoCount - 1) : 0);
}

/** Whether any page on show has failed, so that a list can say so once. */
export function useSeriesFailure(projectId: string): Read<never> {
  const cache = reads.getQueryCache();
  const failed = {
    queryKey: ['project', projectId, 'page'],
    type: 'active',
    predicate: ({state}: Query) => state.status === 'error',
  } as const;
  const error = useSyncExternalStore(
    useCallback(
      notify =>
        cache.subscribe(
          notifyManager.batchCalls(({type}) => type === 'updated' && notify()),
        ),
      [cache],
    ),
    () => cache.findAll(failed)[0]?.state.error,
  );
  return {
    error: error ? describeError(error) : undefined,
    retry: () => void reads.refetchQueries(failed),
  };
}
