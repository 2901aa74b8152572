import {MINUTE_MS} from '@/constants/limits';
import {type Read, useRead} from '@/hooks/common/useRead';
import {services} from '@/services/device';
import {loadSkiaTools} from '@/services/skia/loadSkiaTools';
import {ensureCopy} from '@/tasks/photo/copies';
import type {Photo} from '@/types/records';

/** The ghost is usually the same photo from one visit to the next. */
const KEEP_MS = 30 * MINUTE_MS;

export function useOutline(photo: Photo): Read<string> {
  return useRead(
    ['file', photo.fileUri, 'outline', photo.width],
    async () => {
      const [path, {drawOutline}] = await Promise.all([
        ensureCopy(services, photo, 'screen'),
        loadSkiaTools(),
      ]);
      return drawOutline(await services.files.read(path), photo);
    },
    {keepMs: KEEP_MS},
  );
}
