import {useEffect, useRef, useState} from 'react';

import {ZIP_MIME_TYPE} from '@/constants/backup';
import {folderOf} from '@/rules/paths';
import {SAVE_KEEPS_READING, saveBackupFile} from '@/services/backupFile';
import {backupServices as services} from '@/services/backupServices';
import {stayAwake} from '@/services/cues';
import {shareFile} from '@/services/sharing';
import type {backUp} from '@/tasks/backUp';
import {discardTemp} from '@/tasks/writeZip';
import type {MadeZip} from '@/types/backup';
import {Cancelled, describeError} from '@/utils/errors';

import {useExportJob} from './useExportJob';

export type ZipExport = {
  zip: MadeZip | null;
  running: boolean;
  progress: number;
  /** Undefined until the free space is known. */
  lowStorage?: string | null;
  started: boolean;
  error: string | null;
  sending: 'save' | 'share' | null;
  start(): void;
  cancel(): void;
  send(how: 'save' | 'share', onSent?: () => Promise<void> | void): void;
};

/** Builds a ZIP and hands it over. It needs no navigator, so the error screen can use it. */
export function useZipExport(task: typeof backUp): ZipExport {
  const {job, running, lowStorage, start, cancel} = useExportJob('backup');
  const [zip, setZip] = useState<MadeZip | null>(null);
  const [sending, setSending] = useState<ZipExport['sending']>(null);
  const [sendError, setSendError] = useState<string | null>(null);
  const readers = useRef(0);

  // It may be gigabytes. Only one that another app may be reading awaits the next launch.
  useEffect(
    () => () => {
      if (zip && !readers.current)
        void discardTemp(services, folderOf(zip.path));
    },
    [zip],
  );

  const send: ZipExport['send'] = async (how, onSent) => {
    if (!zip || sending) return;
    setSending(how);
    setSendError(null);
    readers.current++;
    const letSleep = stayAwake(zip.path);
    try {
      if (how === 'save') await saveBackupFile(zip.path);
      else await shareFile(zip.path, ZIP_MIME_TYPE);
      await onSent?.();
    } catch (error) {
      if (!(error instanceof Cancelled)) setSendError(describeError(error));
    } finally {
      if (how === 'save' && !SAVE_KEEPS_READING) readers.current--;
      setSending(null);
      letSleep();
    }
  };

  return {
    zip,
    running,
    progress: job?.progress ?? 0,
    lowStorage,
    started: job !== null,
    error: sendError ?? job?.error ?? null,
    sending,
    start: () =>
      start(async control => {
        const made = await task(services, control);
        setZip(made);
        return made.path;
      }),
    cancel,
    send,
  };
}
