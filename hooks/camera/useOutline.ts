import {MINUTE_MS} from '@/constants/limits';
import {type Read, useRead} from '@/hooks/common/useRead';
import {services} from '@/services/device';
import {loadSkiaTools} from '@/services/skia/loadSkiaTools';
import {ensureOutline} from '@/tasks/camera/outlines';
import type {Photo} from '@/types/records';

const ADDRESS = {release: services.files.releaseUri, keepMs: MINUTE_MS};

/** An address for the picture of a photo's outline. Null reads nothing. */
export function useOutline(photo: Photo | null): Read<string> {
  return useRead(
    photo && ['file', photo.fileUri, 'outline', photo.quarterTurns],
    async () =>
      services.files.uri(await ensureOutline(services, photo!, loadSkiaTools)),
    ADDRESS,
  );
}
