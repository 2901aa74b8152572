import {useRead} from '@/hooks/common/useRead';
import {services} from '@/services/device';
import {usePreferencesStore} from '@/store/preferencesStore';
import {photosAtRisk} from '@/tasks/backup/coverage';
import {countAside} from '@/tasks/repair/strays';

/** How many photos are in no backup, and how many an earlier release set aside. */
export function useStanding(): {atRisk: number; aside: number} {
  const lastBackupAt = usePreferencesStore(state => state.lastBackupAt);
  const atRisk = useRead(
    ['journal', 'atRisk', lastBackupAt],
    () => photosAtRisk(services),
    {holdPrevious: true},
  );
  const aside = useRead(['file', 'aside'], () => countAside(services));
  return {atRisk: atRisk.value ?? 0, aside: aside.value ?? 0};
}
