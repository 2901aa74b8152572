import type {Bytes} from '@/types/services';
import {JournalError} from '@/utils/errors';

/** Collects an entry, and refuses one that is not the size that it declares. */
export function entryBuffer(size: number): {
  append(chunk: Uint8Array): void;
  whole(): Bytes;
} {
  let bytes: Bytes | undefined;
  let filled = 0;
  return {
    append(chunk) {
      if (filled + chunk.length > size) {
        throw new JournalError('zipEntrySize');
      }
      if (chunk.length === size && chunk.buffer.byteLength === size) {
        bytes = chunk as Bytes;
      } else (bytes ??= new Uint8Array(size)).set(chunk, filled);
      filled += chunk.length;
    },
    whole() {
      if (filled < size) throw new JournalError('zipEntrySize');
      return bytes ?? new Uint8Array();
    },
  };
}
