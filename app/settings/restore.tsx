import {type ReactElement, useEffect} from 'react';

import RestoreButtons from '@/components/backup/RestoreButtons';
import RestoreChoices from '@/components/backup/RestoreChoices';
import RestoreStatus from '@/components/backup/RestoreStatus';
import Button from '@/components/common/Button';
import DiscardSheet from '@/components/common/DiscardSheet';
import Page from '@/components/common/Page';
import ReadFailure from '@/components/common/ReadFailure';
import {useRestore} from '@/hooks/backup/useRestore';
import {goBack, goHome} from '@/hooks/common/navigation';
import {useLeaveGuard} from '@/hooks/common/useLeaveGuard';
import {abandonRestore, applyRestore, chooseBackup} from '@/store/restoreStore';
import type {RestoreMode} from '@/types/backup';

const leave = (): void => goBack('/settings');

export default function RestoreScreen(): ReactElement {
  const restore = useRestore();
  const {check, restoring} = restore;
  const preview = restore.preview.value;
  // No other screen may change the journal while it is being switched.
  const guard = useLeaveGuard(restoring || check.busy);
  useEffect(() => abandonRestore, []);

  const choose = async (mode: RestoreMode): Promise<void> => {
    if (!(await applyRestore(mode))) return;
    guard.release();
    goHome();
  };
  const footer = preview ? (
    <RestoreButtons preview={preview} onChoose={choose} />
  ) : (
    !check.busy &&
    !check.result && (
      <Button label="Choose a file" onPress={() => chooseBackup()} />
    )
  );
  return (
    <Page title="Restore" onBack={leave} footer={footer}>
      <RestoreStatus restore={restore} />
      <ReadFailure read={restore.preview} />
      {preview && <RestoreChoices preview={preview} />}
      {check.busy && (
        <DiscardSheet
          title="Stop checking this backup?"
          leaveLabel="Stop"
          stayLabel="Carry on"
          guard={guard}
        />
      )}
    </Page>
  );
}
