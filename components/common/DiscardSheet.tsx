import type {ReactElement} from 'react';

import Sheet from './Sheet';
import SheetRow from './SheetRow';

type Props = {
  title: string;
  message?: string;
  leaveLabel?: string;
  stayLabel?: string;
  guard: {asking: boolean; leave(): void; stay(): void};
};

export default function DiscardSheet({
  title,
  message,
  leaveLabel = 'Discard',
  stayLabel,
  guard,
}: Props): ReactElement | null {
  if (!guard.asking) return null;
  return (
    <Sheet
      title={title}
      message={message}
      closeLabel={stayLabel}
      onClose={guard.stay}
    >
      <SheetRow label={leaveLabel} tone="danger" onPress={guard.leave} />
    </Sheet>
  );
}
