import {folderOf, nameOf} from '@/rules/photo/paths';
import {
  bytesOf,
  inFileWorker,
  openDirectWriter,
  readerOf,
} from '@/services/browser/fileWorkers';
import {
  fileAt,
  folderHandle,
  moveFile,
  SWAP,
} from '@/services/browser/privateFiles';
import type {Files} from '@/types/files';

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
  write: async (path, bytes) =>
    void (await inFileWorker({kind: 'write', path}, bytes)),
  openReader: async path => readerOf(await fileAt(path)),
  openWriter: openDirectWriter,
  size: path => fileAt(path).then(file => file.size, whenAbsent(0)),
  modifiedAt: async path => (await fileAt(path)).lastModified,
  list: folder => filesUnder(folder).catch(whenAbsent([])),
  move: moveFile,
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
