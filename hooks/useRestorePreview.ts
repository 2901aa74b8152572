import {useCallback, useState} from 'react';

import {services} from '@/services/device';
import {useJournalStore} from '@/store/journalStore';
import {usePremiumStore} from '@/store/premiumStore';
import {announceError} from '@/store/toastStore';
import {previewRestore} from '@/tasks/restorePreview';
import type {BackupContents, RestorePreview} from '@/types/backup';

import {type Loaded, useLoaded} from './useLoaded';
import {restorePurchases} from './usePaywall';

/** Worked out again whenever the journal or the tier changes. */
export function useRestorePreview(
  backup: BackupContents | null,
): Loaded<RestorePreview> {
  const premium = usePremiumStore(state => state.premium);
  const revision = useJournalStore(state => state.revision);
  const readable = useJournalStore(state => state.status === 'ready');
  const load = useCallback(() => {
    void [premium, revision];
    return previewRestore(services, backup!, readable);
  }, [backup, premium, revision, readable]);
  return useLoaded(backup && load);
}

/** Unlike `useAction`, this works outside the navigator. */
export function usePurchaseRestore(): {busy: boolean; run(): void} {
  const [busy, setBusy] = useState(false);
  return {
    busy,
    run() {
      setBusy(true);
      restorePurchases()
        .catch(announceError)
        .finally(() => setBusy(false));
    },
  };
}
