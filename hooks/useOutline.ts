import {useCallback} from 'react';

import {services} from '@/services/device';
import {loadSkiaTools} from '@/services/loadSkiaTools';
import {ensureCopy} from '@/tasks/copies';
import type {Photo} from '@/types/records';

import {type Loaded, useLoaded} from './useLoaded';

/** The ghost is usually the same photo from one visit to the next. */
let latest: {fileUri: string; drawing: string} | undefined;

export function useOutline({fileUri, width, height}: Photo): Loaded<string> {
  return useLoaded(
    useCallback(async () => {
      if (latest?.fileUri === fileUri) return latest.drawing;
      const [path, {drawOutline}] = await Promise.all([
        ensureCopy(services, {fileUri, width, height}, 'screen'),
        loadSkiaTools(),
      ]);
      const drawing = drawOutline(await services.files.read(path), {
        width,
        height,
      });
      latest = {fileUri, drawing};
      return drawing;
    }, [fileUri, width, height]),
  );
}
