import JSZip from 'jszip';

import {MB} from '@/constants/limits';
import type {ZipLibrary} from '@/types/backup';
import type {Bytes} from '@/types/services';
import {pause} from '@/utils/async';
import {joinBytes} from '@/utils/bytes';
import {JournalError} from '@/utils/errors';

import {entryBuffer} from './entryBuffer';

const WRITE_BYTES = 4 * MB;
/** The last of the format's methods. */
const AES_METHOD = 99;

type Chunks = JSZip.JSZipStreamHelper<Uint8Array>;

/** What jszip's types leave out. An empty file has no size or CRC here. */
type LoadedEntry = JSZip.JSZipObject & {
  _data: {uncompressedSize?: number; crc32?: number};
  internalStream(type: 'uint8array'): Chunks;
};

function read(entry: LoadedEntry, size: number): Promise<Bytes> {
  const buffer = entryBuffer(size);
  return new Promise<void>((resolve, reject) => {
    const chunks = entry.internalStream('uint8array');
    chunks
      .on('data', chunk => {
        try {
          buffer.append(chunk);
        } catch (error) {
          chunks.pause();
          reject(error);
        }
      })
      .on('error', reject)
      .on('end', () => resolve())
      .resume();
  }).then(buffer.whole);
}

/** Gathers jszip's small chunks, and holds it back while each batch is written. */
function drain(
  chunks: Chunks,
  write: (bytes: Bytes) => Promise<void>,
): Promise<void> {
  return new Promise((resolve, reject) => {
    const held: Uint8Array[] = [];
    let heldBytes = 0;
    let written = Promise.resolve();
    const flush = (then: () => void): void => {
      const batch = joinBytes(held.splice(0));
      heldBytes = 0;
      written = written.then(() => write(batch));
      written.then(then, reject);
    };
    chunks
      .on('data', chunk => {
        held.push(chunk);
        heldBytes += chunk.length;
        if (heldBytes < WRITE_BYTES) return;
        chunks.pause();
        // React Native's setImmediate is a microtask, which lets nothing draw.
        flush(() => void pause(0).then(() => chunks.resume()));
      })
      .on('error', reject)
      .on('end', () => flush(resolve))
      .resume();
  });
}

function refuse(cause: Error): never {
  if (/encrypted/i.test(cause.message)) throw new JournalError('zipLocked');
  // Only methods that the ZIP format lists: any other number is damage.
  const [, method] =
    /compression \\x(\w\w)\\x00 unknown/.exec(cause.message) ?? [];
  throw method && parseInt(method, 16) < AES_METHOD
    ? new JournalError('zipMethod')
    : cause;
}

export const inMemoryZip: ZipLibrary = {
  async list(file) {
    const zip = await JSZip.loadAsync(await file.read(0, file.size)).catch(
      refuse,
    );
    return (Object.values(zip.files) as LoadedEntry[])
      .filter(entry => !entry.dir)
      .map(entry => {
        // jszip reads both as signed numbers.
        const size = (entry._data.uncompressedSize ?? 0) >>> 0;
        const crc32 = (entry._data.crc32 ?? 0) >>> 0;
        return {name: entry.name, size, crc32, read: () => read(entry, size)};
      });
  },
  build(write) {
    const zip = new JSZip();
    return {
      add: async (name, bytes) =>
        void zip.file(name, bytes, {createFolders: false}),
      finish: () =>
        drain(
          zip.generateInternalStream({
            type: 'uint8array',
            compression: 'STORE',
          }),
          write,
        ),
    };
  },
};
