import {type Read, readEarly, useRead} from '@/hooks/common/useRead';
import type {CopyKind} from '@/rules/photo/paths';
import {services} from '@/services/device';
import type {ReadKey} from '@/store/reads';
import {ensureCopy} from '@/tasks/photo/copies';
import type {Photo} from '@/types/records';

export type PhotoSize = CopyKind | 'original';

const ADDRESS = {release: services.files.releaseUri, keepMs: 10_000};

const keyOf = (photo: Photo, size: PhotoSize): ReadKey => [
  'file',
  photo.fileUri,
  size,
  photo.quarterTurns,
];

const addressOf =
  (photo: Photo, size: PhotoSize) => async (signal: AbortSignal) =>
    services.files.uri(
      size === 'original'
        ? photo.fileUri
        : await ensureCopy(services, photo, size, signal),
    );

/** An address for an image view. A missing copy is made on the way. */
export function usePhotoUri(photo: Photo, size: PhotoSize): Read<string> {
  return useRead(keyOf(photo, size), addressOf(photo, size), ADDRESS);
}

export function preloadPhoto(photo: Photo, size: PhotoSize): void {
  readEarly(keyOf(photo, size), addressOf(photo, size), ADDRESS);
}

/** The address of a file under tmp/. */
export function useFileUri(path: string): Read<string> {
  return useRead(['once', 'uri', path], () => services.files.uri(path), {
    release: ADDRESS.release,
  });
}
