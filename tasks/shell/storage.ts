import {LOW_STORAGE_BYTES} from '@/constants/limits';
import type {Services} from '@/types/services';
import {JournalError} from '@/utils/errors';
import {sizeText} from '@/utils/text';

/**
 * Refuses a job that cannot fit even after the system has cleared what it can.
 * Free space that is unknown refuses nothing.
 */
export async function requireSpace(
  {files, log}: Services,
  neededBytes: number,
): Promise<void> {
  const free = await files
    .freeBytes({withPurgeable: true})
    .catch(log.catcher('free space'));
  if (free !== null && free < neededBytes) {
    throw new JournalError('needsSpace', {needed: neededBytes, free});
  }
}

export async function lowStorageWarning({
  files,
}: Services): Promise<string | null> {
  const free = await files.freeBytes();
  return free !== null && free < LOW_STORAGE_BYTES
    ? `Storage is low: only ${sizeText(free)} is free, so this may not finish.`
    : null;
}

/** Never rejects: the next launch empties tmp/ anyway. */
export async function discardTemp(
  {files, log}: Services,
  folder: string,
): Promise<void> {
  await files.remove(folder).catch(log.catcher('clean-up'));
}
