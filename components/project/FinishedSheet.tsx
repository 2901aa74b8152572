import type {ReactElement} from 'react';

import Sheet from '@/components/common/Sheet';
import SheetRow from '@/components/common/SheetRow';

type Props = {onRestore(): void; onClose(): void};

export default function FinishedSheet({
  onRestore,
  onClose,
}: Props): ReactElement {
  return (
    <Sheet
      title="This project is in Memories"
      message="Make it active again to add photos."
      onClose={onClose}
    >
      <SheetRow
        icon="arrow-undo-outline"
        label="Restore to active"
        onPress={onRestore}
      />
    </Sheet>
  );
}
