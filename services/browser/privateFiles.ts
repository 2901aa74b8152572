import {folderOf, nameOf} from '@/rules/photo/paths';

/** The DOM's types leave out what only a worker has. */
export type DirectAccess = {
  write(content: ArrayBuffer | Uint8Array, options?: {at: number}): number;
  truncate(size: number): void;
  close(): void;
};
export type WorkerFile = {createSyncAccessHandle(): Promise<DirectAccess>};

/** Each look-up is a trip to another process, so folders are remembered. */
const known = new Map<string, FileSystemDirectoryHandle>();

/** A folder of the origin's private file system, looked up afresh. */
export async function folderHandle(
  path: string,
  create = false,
): Promise<FileSystemDirectoryHandle> {
  let folder = await navigator.storage.getDirectory();
  for (const name of ['journal', ...path.split('/').filter(Boolean)]) {
    folder = await folder.getDirectoryHandle(name, {create});
  }
  known.set(path, folder);
  return folder;
}

/** A remembered folder may have been removed since, and is then looked up again. */
export async function inFolder<T>(
  path: string,
  create: boolean,
  work: (folder: FileSystemDirectoryHandle) => Promise<T>,
): Promise<T> {
  const afresh = async (): Promise<T> => work(await folderHandle(path, create));
  const folder = known.get(path);
  if (!folder) return afresh();
  return work(folder).catch(error => {
    if (error.name !== 'NotFoundError') throw error;
    return afresh();
  });
}

export function fileHandle(
  path: string,
  create = false,
): Promise<FileSystemFileHandle> {
  return inFolder(folderOf(path), create, folder =>
    folder.getFileHandle(nameOf(path), {create}),
  );
}

export async function fileAt(path: string): Promise<File> {
  return (await fileHandle(path)).getFile();
}

/** The browser swaps the content in at the close, so it is whole or empty. */
export async function writeFile(
  path: string,
  content: Blob | BufferSource,
): Promise<void> {
  const stream = await (await fileHandle(path, true)).createWritable();
  await stream.write(content);
  await stream.close();
}

/** The same in one direct write, at a fraction of the cost. A failure leaves it empty. */
export async function writeInWorker(
  path: string,
  content: ArrayBuffer,
): Promise<void> {
  const handle = (await fileHandle(path, true)) as unknown as WorkerFile;
  const file = await handle.createSyncAccessHandle();
  let whole = false;
  try {
    whole = file.write(content) === content.byteLength;
    if (!whole) throw new Error('ENOSPC: the write was cut short');
  } finally {
    file.truncate(whole ? content.byteLength : 0);
    file.close();
  }
}
