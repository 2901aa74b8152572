import type {ReactElement} from 'react';
import {View} from 'react-native';

import ReadFailure from '@/components/common/ReadFailure';
import Sheet from '@/components/common/Sheet';
import SheetRow from '@/components/common/SheetRow';
import {useRestore} from '@/hooks/backup/useRestore';
import {abandonRestore, applyRestore} from '@/store/restoreStore';

import MemoriesNotice from './MemoriesNotice';
import RestoreStatus from './RestoreStatus';

type Props = {onRestored(): Promise<void>};

/** A sheet, so that Retry cannot open the new database before it is whole. */
export default function RescueRestoreSheet({
  onRestored,
}: Props): ReactElement | null {
  const restore = useRestore();
  const preview = restore.preview.value;
  if (restore.check.phase === 'idle' && !restore.error) return null;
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
        <RestoreStatus restore={restore} />
        <ReadFailure read={restore.preview} />
        {preview && <MemoriesNotice moving={preview.toMemories} />}
      </View>
      {preview && <SheetRow label="Replace" onPress={replace} />}
    </Sheet>
  );
}
