import {useEffect} from 'react';

import {MINUTE_MS} from '@/constants/limits';
import {type Read, readEarly, useRead} from '@/hooks/common/useRead';
import {services} from '@/services/device';
import {loadSkiaTools} from '@/services/skia/loadSkiaTools';
import type {ReadKey} from '@/store/reads';
import {ensureOutline} from '@/tasks/camera/outlines';
import type {Photo} from '@/types/records';

const ADDRESS = {release: services.files.releaseUri, keepMs: MINUTE_MS};
/** The camera has settled by then. */
const AHEAD_AFTER_MS = 500;

const keyOf = (photo: Photo): ReadKey => [
  'file',
  photo.fileUri,
  'outline',
  photo.quarterTurns,
];

const addressOf = (photo: Photo) => async () =>
  services.files.uri(await ensureOutline(services, photo, loadSkiaTools));

/** An address for the picture of a photo's outline. Null reads nothing. */
export function useOutline(photo: Photo | null): Read<string> {
  return useRead(photo && keyOf(photo), addressOf(photo!), ADDRESS);
}

/** Gets an outline ready while the shot is being lined up, so that choosing it shows it at once. */
export function useOutlineAhead(photo: Photo | null): void {
  useEffect(() => {
    if (!photo) return;
    const timer = setTimeout(
      () => readEarly(keyOf(photo), addressOf(photo), ADDRESS),
      AHEAD_AFTER_MS,
    );
    return () => clearTimeout(timer);
  }, [photo]);
}
