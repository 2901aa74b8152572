import {useState} from 'react';

import {ZIP_MIME_TYPE} from '@/constants/backup';
import {useJob} from '@/hooks/common/useJob';
import {type Exporter, useExportJob} from '@/hooks/export/useExportJob';
import {SAVE_KEEPS_READING, saveBackupFile} from '@/services/backup/backupFile';
import {offersDownloads, saveToDownloads} from '@/services/backup/downloads';
import {services} from '@/services/device';
import {shareFile} from '@/services/export/sharing';
import {backUp} from '@/tasks/backup/backUp';
import type {MadeZip} from '@/types/backup';

export type SendWay = 'save' | 'downloads' | 'share';

export type ZipExport = Exporter<MadeZip> & {
  sending: SendWay | null;
  offersDownloads: boolean;
  start(): void;
  send(how: SendWay, onSent?: () => Promise<void> | void): void;
};

/** Builds a ZIP and hands it over. */
export function useZipExport(task: typeof backUp): ZipExport {
  const exporter = useExportJob<MadeZip>('backup');
  const sending = useJob<void>({name: 'send ZIP', long: true});
  const [how, setHow] = useState<SendWay>('save');
  const zip = exporter.result;

  return {
    ...exporter,
    error: sending.error ?? exporter.error,
    sending: sending.busy ? how : null,
    offersDownloads: offersDownloads(),
    start: () => void exporter.run(control => task(services, control)),
    send: (way, onSent) =>
      zip &&
      void sending.run(async () => {
        setHow(way);
        if (way === 'save') await saveBackupFile(zip.path);
        else if (way === 'downloads') await saveToDownloads(zip.path);
        else await shareFile(zip.path, ZIP_MIME_TYPE);
        exporter.markSent(way === 'share' || SAVE_KEEPS_READING);
        await onSent?.();
      }),
  };
}
