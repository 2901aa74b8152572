import type {ReactElement} from 'react';

import Sheet from './Sheet';
import SheetRow from './SheetRow';

type Props = {
  title: string;
  guard: {asking: boolean; leave(): void; stay(): void};
};

export default function DiscardSheet({
  title,
  guard,
}: Props): ReactElement | null {
  if (!guard.asking) return null;
  return (
    <Sheet title={title} onClose={guard.stay}>
      <SheetRow label="Discard" tone="danger" onPress={guard.leave} />
    </Sheet>
  );
}
