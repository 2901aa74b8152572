// Only a worker may write a file directly, which is twice as fast as a page's stream.
import type {FileReply, FileRequest} from './directWrites';
import {type DirectAccess, fileHandle, type WorkerFile} from './privateFiles';

const open = new Map<string, DirectAccess>();

async function serve({path, step}: FileRequest): Promise<void> {
  if (step === 'open') {
    const handle = (await fileHandle(path, true)) as unknown as WorkerFile;
    const access = await handle.createSyncAccessHandle();
    open.set(path, access);
    access.truncate(0);
  } else if (step === 'close') {
    open.get(path)?.close();
    open.delete(path);
  } else if (open.get(path)!.write(step.bytes, step) !== step.bytes.length) {
    throw new Error('ENOSPC: the write was cut short');
  }
}

self.onmessage = async ({data}: MessageEvent<FileRequest>) => {
  const error = await serve(data).catch(String);
  self.postMessage({
    id: data.id,
    error: error ?? undefined,
  } satisfies FileReply);
};
