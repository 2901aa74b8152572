import {folderOf, nameOf} from '@/rules/photo/paths';
import type {FileReader} from '@/types/files';

let journal: FileSystemDirectoryHandle | undefined;

/** A folder of the origin's private file system. */
export async function folderHandle(
  path: string,
  create = false,
): Promise<FileSystemDirectoryHandle> {
  journal ??= await (
    await navigator.storage.getDirectory()
  ).getDirectoryHandle('journal', {create: true});
  let folder = journal;
  for (const name of path.split('/').filter(Boolean)) {
    folder = await folder.getDirectoryHandle(name, {create});
  }
  return folder;
}

export async function fileHandle(
  path: string,
  create = false,
): Promise<FileSystemFileHandle> {
  const folder = await folderHandle(folderOf(path), create);
  return folder.getFileHandle(nameOf(path), {create});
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

export function readerOf(blob: Blob): FileReader {
  return {
    size: blob.size,
    read: async (offset, length) =>
      new Uint8Array(await blob.slice(offset, offset + length).arrayBuffer()),
    close: async () => {},
  };
}
