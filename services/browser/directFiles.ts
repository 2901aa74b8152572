// Only a worker can run these.
import {folderOf, nameOf, TEMP_FOLDER} from '@/rules/photo/paths';

import {fileHandle, inFolder, moveFile, SWAP} from './privateFiles';

export type DirectFile = {
  write(bytes: Uint8Array, at: number): void;
  close(): void;
};

/** The DOM's types leave this out. */
type WorkerFile = {
  createSyncAccessHandle(): Promise<{
    write(bytes: Uint8Array, options: {at: number}): number;
    getSize(): number;
    truncate(size: number): void;
    close(): void;
  }>;
};

/** Makes the file, or empties it. */
export async function openDirect(path: string): Promise<DirectFile> {
  const handle = (await fileHandle(path, true)) as unknown as WorkerFile;
  const access = await handle.createSyncAccessHandle();
  if (access.getSize() > 0) access.truncate(0);
  return {
    write(bytes, at) {
      if (access.write(bytes, {at}) !== bytes.length)
        throw new Error('ENOSPC: the write was cut short');
    },
    close: () => access.close(),
  };
}

/** A failure leaves nothing of the file. Outside tmp/, neither does a kill. */
export async function writeWhole(
  path: string,
  bytes: Uint8Array,
): Promise<void> {
  const draft = path.startsWith(`${TEMP_FOLDER}/`) ? path : path + SWAP;
  const file = await openDirect(draft);
  try {
    file.write(bytes, 0);
  } catch (error) {
    file.close();
    await inFolder(folderOf(draft), false, folder =>
      folder.removeEntry(nameOf(draft)),
    );
    throw error;
  }
  file.close();
  if (draft !== path) await moveFile(draft, path);
}
