import {type Read, useRead} from '@/hooks/common/useRead';
import type {CopyKind} from '@/rules/photo/paths';
import {services} from '@/services/device';
import {ensureCopy} from '@/tasks/photo/copies';
import type {Photo} from '@/types/records';

export type PhotoSize = CopyKind | 'original';

const ADDRESS = {release: services.files.releaseUri, keepMs: 10_000};

/** An address for an image view. A missing copy is made on the way. */
export function usePhotoUri(photo: Photo, size: PhotoSize): Read<string> {
  return useRead(
    ['file', photo.fileUri, size, photo.quarterTurns],
    async signal =>
      services.files.uri(
        size === 'original'
          ? photo.fileUri
          : await ensureCopy(services, photo, size, signal),
      ),
    ADDRESS,
  );
}

/** The address of a file under tmp/. */
export function useFileUri(path: string): Read<string> {
  return useRead(['once', 'uri', path], () => services.files.uri(path), {
    release: ADDRESS.release,
  });
}
