import {useCallback} from 'react';

import type {CopyKind} from '@/rules/paths';
import {services} from '@/services/device';
import {ensureCopy} from '@/tasks/copies';
import type {Photo} from '@/types/records';

import {type Loaded, useLoaded} from './useLoaded';

export type PhotoSize = CopyKind | 'original';

/** An address for an image view. A missing copy is made on the way. */
export function usePhotoUri(photo: Photo, size: PhotoSize): Loaded<string> {
  const {fileUri, width, height} = photo;
  const load = useCallback(
    async (signal: AbortSignal) =>
      services.files.uri(
        size === 'original'
          ? fileUri
          : await ensureCopy(services, {fileUri, width, height}, size, signal),
      ),
    [fileUri, width, height, size],
  );
  return useLoaded(load, services.files.releaseUri);
}
