import {type ReactElement, useEffect, useState} from 'react';

import DiscardSheet from '@/components/common/DiscardSheet';
import Page from '@/components/common/Page';
import ReadFailure from '@/components/common/ReadFailure';
import {useRestore} from '@/hooks/backup/useRestore';
import {goBack, goHome} from '@/hooks/common/navigation';
import {useLeaveGuard} from '@/hooks/common/useLeaveGuard';
import {abandonRestore, applyRestore} from '@/store/restoreStore';
import type {RestoreMode} from '@/types/backup';

import ActiveChooser from './ActiveChooser';
import RefusalButtons from './RefusalButtons';
import RestoreButtons from './RestoreButtons';
import RestoreChoices from './RestoreChoices';
import RestoreStatus from './RestoreStatus';

const leave = (): void => goBack('/settings');

export default function RestorePage(): ReactElement {
  const restore = useRestore();
  const {check, applying} = restore;
  const [chosen, setChosen] = useState<{folder?: string; ids?: string[]}>({});
  const folder = check.result?.folder;
  const keepActive = chosen.folder === folder ? chosen.ids : undefined;
  const preview = restore.preview.value;
  // No other screen may change the journal while it is being switched.
  const guard = useLeaveGuard(applying.busy || check.busy);
  useEffect(() => abandonRestore, []);

  const finish = (): void => {
    guard.release();
    goHome();
  };
  const choose = async (mode: RestoreMode): Promise<void> => {
    if (await applyRestore(mode, keepActive)) finish();
  };
  const footer = preview ? (
    <RestoreButtons preview={preview} onChoose={choose} />
  ) : (
    !check.busy &&
    !applying.busy &&
    !check.result && (
      <RefusalButtons rescuable={restore.rescuable} onRescued={finish} />
    )
  );
  return (
    <Page title="Restore" onBack={leave} footer={footer}>
      <RestoreStatus restore={restore} />
      <ReadFailure read={restore.preview} />
      {preview && (
        <ActiveChooser
          room={preview.room}
          chosen={keepActive}
          onChoose={ids => setChosen({folder, ids})}
        />
      )}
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
