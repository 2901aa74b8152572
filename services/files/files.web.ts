import {folderOf, nameOf, TEMP_FOLDER} from '@/rules/photo/paths';
import {
  bytesOf,
  openDirectWriter,
  readerOf,
} from '@/services/browser/fileWorkers';
import {
  fileAt,
  fileHandle,
  folderHandle,
  inFolder,
  writeFile,
} from '@/services/browser/privateFiles';
import type {Files} from '@/types/files';

/** Chromium writes a file beside its place under this ending, and a kill leaves it there. */
const SWAP = '.crswap';

type Movable = {
  move(folder: FileSystemDirectoryHandle, name: string): Promise<void>;
};

function whenAbsent<T>(value: T): (error: Error) => T {
  return error => {
    if (error.name !== 'NotFoundError') throw error;
    return value;
  };
}

async function filesUnder(path: string): Promise<string[]> {
  let found: string[] = [];
  for await (const [name, entry] of await folderHandle(path)) {
    if (name.endsWith(SWAP)) continue;
    if (entry.kind === 'file') found.push(`${path}/${name}`);
    else found = found.concat(await filesUnder(`${path}/${name}`));
  }
  return found;
}

export const files: Files = {
  async prepare() {
    await folderHandle('', true);
    // Firefox asks the user, so this must not hold up the start.
    void navigator.storage.persist();
  },
  read: async path => bytesOf(await fileAt(path)),
  async write(path, bytes) {
    // Outside tmp/, a file must appear whole or not at all.
    if (!path.startsWith(`${TEMP_FOLDER}/`)) return writeFile(path, bytes);
    const writer = await openDirectWriter(path);
    await writer.write(bytes).finally(writer.close);
  },
  openReader: async path => readerOf(await fileAt(path)),
  openWriter: openDirectWriter,
  size: path => fileAt(path).then(file => file.size, whenAbsent(0)),
  modifiedAt: async path => (await fileAt(path)).lastModified,
  list: folder => filesUnder(folder).catch(whenAbsent([])),
  async move(from, to) {
    const file = (await fileHandle(from)) as unknown as Movable;
    await inFolder(folderOf(to), true, folder => file.move(folder, nameOf(to)));
  },
  async remove(path) {
    const folder = await folderHandle(folderOf(path)).catch(whenAbsent(null));
    await Promise.all(
      [nameOf(path), nameOf(path) + SWAP].map(name =>
        folder
          ?.removeEntry(name, {recursive: true})
          .catch(whenAbsent(undefined)),
      ),
    );
  },
  uri: async path => URL.createObjectURL(await fileAt(path)),
  // A view that is fading out may still be loading it.
  releaseUri: uri => void setTimeout(() => URL.revokeObjectURL(uri), 2000),
  async freeBytes() {
    const {quota, usage = 0} = await navigator.storage.estimate();
    return quota === undefined ? null : quota - usage;
  },
};
