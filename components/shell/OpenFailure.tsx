import type {ReactElement} from 'react';

import Button from '@/components/common/Button';
import Notice from '@/components/common/Notice';
import Page from '@/components/common/Page';
import Txt from '@/components/common/Txt';
import Explained from '@/components/repair/Explained';
import RebuildAction from '@/components/repair/RebuildAction';
import RepairRestore from '@/components/repair/RepairRestore';
import SavePhotos from '@/components/repair/SavePhotos';
import {useOriginalsExport} from '@/hooks/backup/useBackup';
import {useRestore} from '@/hooks/backup/useRestore';
import {useAction} from '@/hooks/common/useAction';
import {useJobView} from '@/hooks/common/useJob';
import {useJournalStore} from '@/store/journalStore';
import {rebuildJob} from '@/store/repairStore';
import {chooseBackup} from '@/store/restoreStore';
import type {ErrorCode} from '@/utils/errors';

type Props = {error: string | null; onRetry(): Promise<void>};

const DAMAGE: ErrorCode[] = ['journalDamaged', 'journalLost'];
/** That journal is sound, and another tab or a later version looks after it. */
const NOT_OURS: ErrorCode[] = ['openElsewhere', 'journalNewer'];

export default function OpenFailure({error, onRetry}: Props): ReactElement {
  const {run, busy} = useAction();
  const code = useJournalStore(state => state.failure?.code);
  const restore = useRestore();
  const rebuilding = useJobView(rebuildJob);
  const saving = useOriginalsExport();
  if (
    restore.check.phase !== 'idle' ||
    restore.applying.busy ||
    restore.error
  ) {
    return <RepairRestore restore={restore} />;
  }
  const damaged = code !== undefined && DAMAGE.includes(code);
  const repairable = code !== undefined && !NOT_OURS.includes(code);
  const working =
    busy || rebuilding.busy || saving.busy || saving.sending !== null;
  const retry = (
    <Button
      label="Retry"
      kind={damaged ? 'link' : 'main'}
      busy={busy}
      disabled={working && !busy}
      onPress={() => run(onRetry)}
    />
  );
  return (
    <Page
      title={damaged ? 'Your journal needs repair' : 'The journal did not open'}
    >
      <Notice alert text={error} />
      {!damaged && <Txt>Your photos and records have not been changed.</Txt>}
      {!damaged && retry}
      {repairable && (
        <RebuildAction kind={damaged ? 'main' : 'second'} disabled={working}>
          Brings back every photo on this device, with its project, notes and
          date. At most your last few edits are lost.
        </RebuildAction>
      )}
      {repairable && (
        <Explained text="Rebuilds the journal, and adds what a backup holds. Newer photos stay.">
          <Button
            label="Restore"
            kind="second"
            disabled={working}
            onPress={() => chooseBackup()}
          />
        </Explained>
      )}
      {code !== 'openElsewhere' && (
        <SavePhotos job={saving} disabled={working} />
      )}
      {damaged && retry}
    </Page>
  );
}
