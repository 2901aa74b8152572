import type {ReactElement} from 'react';

import Sheet from '@/components/common/Sheet';
import SheetRow from '@/components/common/SheetRow';
import {counted} from '@/utils/text';

type Props = {count: number; onDelete(): void; onClose(): void};

export default function DeletePhotosSheet({
  count,
  onDelete,
  onClose,
}: Props): ReactElement {
  const photos = counted(count, 'photo');
  return (
    <Sheet
      title={count === 1 ? 'Delete this photo?' : `Delete these ${photos}?`}
      message="You can undo this for five seconds."
      onClose={onClose}
    >
      <SheetRow
        label={count === 1 ? 'Delete photo' : `Delete ${photos}`}
        tone="danger"
        onPress={() => {
          onClose();
          onDelete();
        }}
      />
    </Sheet>
  );
}
