import type {ReactElement} from 'react';
import {View} from 'react-native';

import Notice from '@/components/common/Notice';
import Sheet from '@/components/common/Sheet';
import SheetRow from '@/components/common/SheetRow';
import {useJournalStore} from '@/store/journalStore';
import type {Project} from '@/types/records';
import {counted} from '@/utils/text';

type Props = {
  from: Project;
  count: number;
  error: string | null;
  onMove(target: Project): void;
  onClose(): void;
};

export default function MoveSheet({
  from,
  count,
  error,
  onMove,
  onClose,
}: Props): ReactElement {
  const targets = useJournalStore(state => state.projects).filter(
    ({id, status}) => status === 'active' && id !== from.id,
  );
  return (
    <Sheet
      title={`Move ${counted(count, 'photo')}`}
      message={
        targets.length
          ? 'Each keeps its date.'
          : 'There is no other active project. Start one, or restore one from Memories.'
      }
      onClose={onClose}
    >
      <View className="px-6">
        <Notice alert text={error} />
      </View>
      {targets.map(target => (
        <SheetRow
          key={target.id}
          icon="folder-outline"
          label={target.name}
          onPress={() => onMove(target)}
        />
      ))}
    </Sheet>
  );
}
