import {folderOf, nameOf} from '@/rules/photo/paths';

/** A file is written beside its place under this ending, and a kill leaves it there. */
export const SWAP = '.crswap';

/** The DOM's types leave this out. */
type Movable = {
  move(folder: FileSystemDirectoryHandle, name: string): Promise<void>;
};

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

export async function moveFile(from: string, to: string): Promise<void> {
  const file = (await fileHandle(from)) as unknown as Movable;
  await inFolder(folderOf(to), true, folder => file.move(folder, nameOf(to)));
}
