import {useStore} from 'zustand';

import {type JobView, useJobView} from '@/hooks/common/useJob';
import {type Read, useRead} from '@/hooks/common/useRead';
import {services} from '@/services/device';
import {useJournalStore} from '@/store/journalStore';
import {usePremiumStore} from '@/store/premiumStore';
import {checkJob, restoreJob} from '@/store/restoreStore';
import {previewRestore} from '@/tasks/backup/restorePreview';
import {BadPhotos} from '@/tasks/backup/unpackBackup';
import type {RestorePreview, UnpackedBackup} from '@/types/backup';
export type Restore = {
  check: JobView<UnpackedBackup>;
  applying: JobView<void>;
  error: string | null;
  /** How many photos of a refused backup are intact. */
  rescuable: number;
  /** Worked out again whenever the journal or the tier changes. */
  preview: Read<RestorePreview>;
};

export function useRestore(): Restore {
  const check = useJobView(checkJob);
  const applying = useJobView(restoreJob);
  const refusal = useStore(checkJob.state, state => state.error);
  const premium = usePremiumStore(state => state.premium);
  const open = useJournalStore(state => state.status === 'ready');
  const backup = open && !applying.busy ? check.result : undefined;
  return {
    check,
    applying,
    error:
      applying.error ?? (check.error && `${check.error} Nothing was changed.`),
    rescuable: refusal instanceof BadPhotos ? refusal.intact : 0,
    preview: useRead(
      backup ? ['journal', 'restorePreview', backup.folder, premium] : null,
      () => previewRestore(services, backup!),
    ),
  };
}
