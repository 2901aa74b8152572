import {type JobView, useJobView} from '@/hooks/common/useJob';
import {type Read, useRead} from '@/hooks/common/useRead';
import {services} from '@/services/device';
import {useJournalStore} from '@/store/journalStore';
import {usePremiumStore} from '@/store/premiumStore';
import {checkJob, restoreJob} from '@/store/restoreStore';
import {previewRestore} from '@/tasks/backup/restorePreview';
import type {RestorePreview, UnpackedBackup} from '@/types/backup';

export type Restore = {
  check: JobView<UnpackedBackup>;
  restoring: boolean;
  error: string | null;
  /** Worked out again whenever the journal or the tier changes. */
  preview: Read<RestorePreview>;
};

export function useRestore(): Restore {
  const check = useJobView(checkJob);
  const apply = useJobView(restoreJob);
  const premium = usePremiumStore(state => state.premium);
  const readable = useJournalStore(state => state.status === 'ready');
  const backup = apply.busy ? undefined : check.result;
  return {
    check,
    restoring: apply.busy,
    error:
      apply.error ?? (check.error && `${check.error} Nothing was changed.`),
    preview: useRead(
      backup
        ? ['journal', 'restorePreview', backup.folder, premium, readable]
        : null,
      () => previewRestore(services, backup!, readable),
    ),
  };
}
