import {IN_MEMORY_ZIP_MAX_BYTES} from '@/constants/backup';
import type {ZipLibrary} from '@/types/backup';

/** Each library is loaded on need, which keeps it out of the app's start. */
export async function zipFor(byteSize: number): Promise<ZipLibrary> {
  return byteSize <= IN_MEMORY_ZIP_MAX_BYTES
    ? (await import('./inMemoryZip')).inMemoryZip
    : (await import('./streamedZip')).streamedZip;
}
