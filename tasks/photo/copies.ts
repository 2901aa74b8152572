import {COPY_EDGE_PX} from '@/constants/limits';
import {shrinkTo} from '@/rules/photo/geometry';
import {COPY_KINDS, type CopyKind, copyOf} from '@/rules/photo/paths';
import {removeCopies} from '@/tasks/shell/pendingWork';
import type {Photo} from '@/types/records';
import type {Services} from '@/types/services';
import {createQueue} from '@/utils/async';
import {JournalError, stopIfCancelled} from '@/utils/errors';

import {needsMending} from './originals';

const underWay = new Map<string, Promise<void>>();
const onNeed = createQueue(3);

/** Makes both smaller copies. Callers that overlap share one decode. */
export function makeCopies(services: Services, photo: Photo): Promise<void> {
  const {fileUri, width, height, quarterTurns} = photo;
  const key = copyOf(photo, 'thumb');
  const original = {path: fileUri, width, height, quarterTurns};
  const work =
    underWay.get(key) ??
    services.imaging
      .makeCopies(
        original,
        COPY_KINDS.map(kind => ({
          path: copyOf(photo, kind),
          ...shrinkTo(photo, COPY_EDGE_PX[kind]),
        })),
      )
      .catch(async cause => {
        throw (await needsMending(services, photo))
          ? new JournalError('photoDamaged', {cause})
          : cause;
      })
      .finally(async () => {
        underWay.delete(key);
        // No copy may outlive a photo that was deleted meanwhile.
        if (!(await services.files.size(fileUri))) {
          await removeCopies(services, fileUri);
        }
      });
  underWay.set(key, work);
  return work;
}

/** The path of a copy, made now if it is missing and still wanted in its turn. */
export async function ensureCopy(
  services: Services,
  photo: Photo,
  kind: CopyKind,
  signal?: AbortSignal,
): Promise<string> {
  const path = copyOf(photo, kind);
  const missing = async (): Promise<boolean> => {
    await underWay.get(copyOf(photo, 'thumb'));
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
