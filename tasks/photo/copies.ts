import {COPY_EDGE_PX} from '@/constants/limits';
import {shrinkTo} from '@/rules/photo/geometry';
import {COPY_KINDS, type CopyKind, copyPath} from '@/rules/photo/paths';
import {removeCopies} from '@/tasks/shell/pendingWork';
import type {Photo} from '@/types/records';
import type {Services} from '@/types/services';
import {createQueue} from '@/utils/async';
import {stopIfCancelled} from '@/utils/errors';

type Original = Pick<Photo, 'fileUri' | 'width' | 'height'>;

const underWay = new Map<string, Promise<void>>();
const onNeed = createQueue(3);

/** Makes both smaller copies. Callers that overlap share one decode. */
export function makeCopies(services: Services, photo: Original): Promise<void> {
  const {fileUri, width, height} = photo;
  const work =
    underWay.get(fileUri) ??
    services.imaging
      .makeCopies(
        {path: fileUri, width, height},
        COPY_KINDS.map(kind => ({
          path: copyPath(fileUri, kind),
          ...shrinkTo(photo, COPY_EDGE_PX[kind]),
        })),
      )
      .finally(async () => {
        underWay.delete(fileUri);
        // No copy may outlive a photo that was deleted meanwhile.
        if (!(await services.files.size(fileUri))) {
          await removeCopies(services, fileUri);
        }
      });
  underWay.set(fileUri, work);
  return work;
}

/** The path of a copy, made now if it is missing and still wanted in its turn. */
export async function ensureCopy(
  services: Services,
  photo: Original,
  kind: CopyKind,
  signal?: AbortSignal,
): Promise<string> {
  const path = copyPath(photo.fileUri, kind);
  const missing = async (): Promise<boolean> => {
    await underWay.get(photo.fileUri);
    return (await services.files.size(path)) === 0;
  };
  if (await missing()) {
    await onNeed(async () => {
      if (signal) stopIfCancelled(signal);
      if (await missing()) await makeCopies(services, photo);
    });
  }
  return path;
}
