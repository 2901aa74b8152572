import type {ReactElement} from 'react';

import RefusalButtons from '@/components/backup/RefusalButtons';
import RestoreStatus from '@/components/backup/RestoreStatus';
import Button from '@/components/common/Button';
import Page from '@/components/common/Page';
import Txt from '@/components/common/Txt';
import type {Restore} from '@/hooks/backup/useRestore';
import {abandonRestore, applyRestore} from '@/store/restoreStore';

type Props = {restore: Restore};

/** In place of the repair screen, so that nothing else can start meanwhile. */
export default function RepairRestore({restore}: Props): ReactElement {
  const {check, applying, error} = restore;
  const ready = check.result && !applying.busy;
  const footer = ready ? (
    <Button label="Merge" onPress={() => void applyRestore('merge')} />
  ) : (
    error && <RefusalButtons rescuable={restore.rescuable} />
  );
  return (
    <Page title="Restore" onBack={abandonRestore} footer={footer}>
      <RestoreStatus restore={restore} />
      {ready && (
        <Txt tone="quiet">
          Your journal is rebuilt from the photos on this device, and this
          backup adds what is missing. No photo is removed.
        </Txt>
      )}
    </Page>
  );
}
