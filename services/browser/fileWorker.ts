// Moves large files off the page's thread. Only a worker may write a file
// directly, which is twice as fast as a page's stream.
import type {FileJob, FileReply} from './fileWorkers';
import {type DirectAccess, fileHandle, type WorkerFile} from './privateFiles';

const open = new Map<string, DirectAccess>();

async function serve(job: FileJob): Promise<ArrayBuffer | undefined> {
  if ('read' in job) return job.read.arrayBuffer();
  const {path, step} = job;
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
  return undefined;
}

function reply(message: FileReply): void {
  self.postMessage(message, {transfer: message.buffer ? [message.buffer] : []});
}

self.onmessage = ({data}: MessageEvent<FileJob & {id: number}>) =>
  serve(data).then(
    buffer => reply({id: data.id, buffer}),
    error => reply({id: data.id, error: String(error)}),
  );
