import type {ReactElement} from 'react';
import {View} from 'react-native';

import Notice from '@/components/common/Notice';
import Sheet from '@/components/common/Sheet';
import SheetRow from '@/components/common/SheetRow';
import {useRestorePreview} from '@/hooks/useRestorePreview';
import {
  abandonRestore,
  applyRestore,
  useRestoreStore,
} from '@/store/restoreStore';

import MemoriesNotice from './MemoriesNotice';
import RestoreStatus from './RestoreStatus';

type Props = {onRestored(): Promise<void>};

/** A sheet, so that Retry cannot open the new database before it is whole. */
export default function RescueRestoreSheet({
  onRestored,
}: Props): ReactElement | null {
  const state = useRestoreStore();
  const {value: preview, error} = useRestorePreview(
    state.phase === 'ready' ? state.backup : null,
  );
  if (state.phase === 'idle') return null;
  const replace = async (): Promise<void> => {
    if (await applyRestore('rescue')) await onRestored();
  };
  return (
    <Sheet
      title="Restore a backup"
      message="The journal that did not open and its photos are set aside, not deleted. The app will show only what is in the backup, so use Save my photos first."
      onClose={abandonRestore}
    >
      <View className="gap-4 px-6 pb-4">
        <RestoreStatus state={state} />
        <Notice alert text={error} />
        {preview && <MemoriesNotice moving={preview.toMemories} />}
      </View>
      {preview && <SheetRow label="Replace" onPress={replace} />}
    </Sheet>
  );
}
