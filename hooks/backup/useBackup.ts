import {useEffect, useRef, useState} from 'react';

import {services} from '@/services/device';
import {clock} from '@/services/shell/clock';
import {useJournalStore} from '@/store/journalStore';
import {changePreferences, usePreferencesStore} from '@/store/preferencesStore';
import {announce, announceError} from '@/store/toastStore';
import {backUp} from '@/tasks/backup/backUp';
import {noteBackedUp} from '@/tasks/backup/coverage';
import {zipOriginals} from '@/tasks/repair/zipOriginals';
import type {MadeZip} from '@/types/backup';
import {dateText} from '@/utils/dateText';
import {localWallTime} from '@/utils/localTime';

import {type SendWay, useZipExport, type ZipExport} from './useZipExport';

type Backup = {
  job: ZipExport;
  empty: boolean;
  /** A share sheet cannot tell whether the file arrived. */
  asking: boolean;
  save(way: SendWay): void;
  share(): void;
  answer(saved: boolean): void;
};

async function noteSaved(zip: MadeZip): Promise<void> {
  await noteBackedUp(services, zip.madeAt);
  await changePreferences({lastBackupAt: clock.now()});
  announce('Backup saved');
}

/** Starts by itself, unless there is nothing to back up or storage is low. */
export function useBackup(): Backup {
  const job = useZipExport(backUp);
  const empty = useJournalStore(state => state.projects.length === 0);
  const [asking, setAsking] = useState(false);

  const started = useRef(false);

  useEffect(() => {
    if (empty || started.current || job.lowStorage !== null) return;
    started.current = true;
    job.start();
  }, [empty, job]);

  return {
    job,
    empty,
    asking,
    save: way => job.send(way, () => noteSaved(job.result!)),
    share: () => job.send('share', () => setAsking(true)),
    answer(saved) {
      setAsking(false);
      if (saved && job.result) noteSaved(job.result).catch(announceError);
    },
  };
}

export function useOriginalsExport(): ZipExport {
  return useZipExport(zipOriginals);
}

export function useLastBackupText(): string {
  const at = usePreferencesStore(state => state.lastBackupAt);
  return `Last backup: ${at === null ? 'never' : dateText(localWallTime(new Date(at)))}`;
}
