import {type ReactElement, useEffect} from 'react';

import RestoreButtons from '@/components/backup/RestoreButtons';
import RestoreChoices from '@/components/backup/RestoreChoices';
import RestoreStatus from '@/components/backup/RestoreStatus';
import Button from '@/components/common/Button';
import Notice from '@/components/common/Notice';
import Page from '@/components/common/Page';
import {goBack, goHome} from '@/hooks/navigation';
import {useLeaveGuard} from '@/hooks/useLeaveGuard';
import {useRestorePreview} from '@/hooks/useRestorePreview';
import {
  abandonRestore,
  applyRestore,
  chooseBackup,
  useRestoreStore,
} from '@/store/restoreStore';
import type {RestoreMode} from '@/types/backup';

const leave = (): void => goBack('/settings');

export default function RestoreScreen(): ReactElement {
  const state = useRestoreStore();
  const {phase} = state;
  const {value: preview, error} = useRestorePreview(
    phase === 'ready' ? state.backup : null,
  );
  // No other screen may change the journal while it is being switched.
  const guard = useLeaveGuard(phase === 'restoring');
  useEffect(() => abandonRestore, []);

  const choose = async (mode: RestoreMode): Promise<void> => {
    if (!(await applyRestore(mode))) return;
    guard.release();
    goHome();
  };
  const footer = preview ? (
    <RestoreButtons preview={preview} onChoose={choose} />
  ) : phase === 'checking' ? (
    <Button label="Cancel" kind="second" onPress={leave} />
  ) : (
    (phase === 'idle' || phase === 'failed') && (
      <Button label="Choose a file" onPress={() => chooseBackup()} />
    )
  );
  return (
    <Page title="Restore" onBack={leave} footer={footer}>
      <RestoreStatus state={state} />
      <Notice alert text={error} />
      {preview && <RestoreChoices preview={preview} />}
    </Page>
  );
}
