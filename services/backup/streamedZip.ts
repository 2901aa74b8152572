// The package's default entry breaks the phone bundles. Its Blob, text and
// worker classes are avoided too: Hermes has only part of what they need.
import {
  configure,
  ERR_INVALID_UNCOMPRESSED_SIZE,
  ERR_UNSUPPORTED_COMPRESSION,
  type FileEntry,
  Reader,
  Writer,
  ZipReader,
  ZipWriter,
} from '@zip.js/zip.js/lib/zip-core-native.js';

import {MB} from '@/constants/limits';
import {viewOf} from '@/rules/formats/jpegFacts';
import type {ZipEntry, ZipLibrary} from '@/types/backup';
import type {FileReader} from '@/types/files';
import type {Bytes} from '@/types/services';
import {JournalError} from '@/utils/errors';

import {entryBuffer} from './entryBuffer';

const STORED = 0;
const LOCAL_HEADER_BYTES = 30;
/** zip.js copies each chunk twice, and small copies are collected sooner. */
const STORED_CHUNK_BYTES = MB / 2;
/** A deflated chunk can grow a thousandfold before its size is checked. */
const DEFLATED_CHUNK_BYTES = 64 * 1024;

configure({useWebWorkers: false, chunkSize: STORED_CHUNK_BYTES});

function readerFor({size, read}: Pick<FileReader, 'size' | 'read'>) {
  return Object.assign(new Reader(null), {size, readUint8Array: read});
}

function writerFor(write: (bytes: Bytes) => unknown) {
  return Object.assign(new Writer(), {writeUint8Array: write});
}

type Place = Pick<FileEntry, 'offset' | 'compressedSize' | 'uncompressedSize'>;

/** Straight from the file, since zip.js's streams would copy every photo once more. */
async function readStored(
  file: FileReader,
  {offset, compressedSize, uncompressedSize}: Place,
): Promise<Bytes> {
  if (compressedSize !== uncompressedSize)
    throw new JournalError('zipEntrySize');
  const header = viewOf(await file.read(offset, LOCAL_HEADER_BYTES));
  // The header ends with the lengths of the name and the extra field that follow it.
  const [name, extra] = [4, 2].map(back =>
    header.getUint16(LOCAL_HEADER_BYTES - back, true),
  );
  return file.read(
    offset + LOCAL_HEADER_BYTES + name! + extra!,
    uncompressedSize,
  );
}

async function inflate(entry: FileEntry): Promise<Bytes> {
  const buffer = entryBuffer(entry.uncompressedSize);
  configure({chunkSize: DEFLATED_CHUNK_BYTES});
  await entry.getData(writerFor(buffer.append)).catch((error: Error) => {
    if (error.message === ERR_UNSUPPORTED_COMPRESSION)
      throw new JournalError('zipMethod');
    throw error.message === ERR_INVALID_UNCOMPRESSED_SIZE
      ? new JournalError('zipEntrySize')
      : error;
  });
  return buffer.whole();
}

/** zip.js's record of an entry takes kilobytes, so a stored one keeps only its place. */
function entryOf(file: FileReader, entry: FileEntry): ZipEntry {
  const {offset, compressedSize, uncompressedSize} = entry;
  return {
    name: entry.filename,
    size: uncompressedSize,
    crc32: (entry.crc32 ?? 0) >>> 0,
    read:
      entry.compressionMethod === STORED
        ? readStored.bind(null, file, {
            offset,
            compressedSize,
            uncompressedSize,
          })
        : inflate.bind(null, entry),
  };
}

export const streamedZip: ZipLibrary = {
  async list(file) {
    const entries: ZipEntry[] = [];
    // Names are only looked up, never used as paths.
    const listed = new ZipReader(readerFor(file)).getEntriesGenerator({
      filenameValidation: 'tolerant',
    });
    for await (const entry of listed) {
      if (entry.encrypted) throw new JournalError('zipLocked');
      if (!entry.directory) entries.push(entryOf(file, entry));
    }
    return entries;
  },
  build(write) {
    configure({chunkSize: STORED_CHUNK_BYTES});
    // ZIP64 records are added by themselves once the archive needs them.
    const zip = new ZipWriter(writerFor(write));
    return {
      async add(name, bytes, crc32) {
        const source = readerFor({
          size: bytes.length,
          read: async (at, length) => bytes.subarray(at, at + length),
        });
        // With the CRC given, no loop in JavaScript touches the bytes.
        await zip.add(name, source, {
          passThrough: true,
          compressionMethod: STORED,
          uncompressedSize: bytes.length,
          crc32,
        });
      },
      finish: async () => void (await zip.close()),
    };
  },
};
