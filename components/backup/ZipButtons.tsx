import type {ReactElement} from 'react';

import Button from '@/components/common/Button';
import type {ZipExport} from '@/hooks/backup/useZipExport';

type Props = {job: ZipExport; onSave(): void; onShare(): void};

export default function ZipButtons({
  job,
  onSave,
  onShare,
}: Props): ReactElement {
  return (
    <>
      <Button label="Save" busy={job.sending === 'save'} onPress={onSave} />
      <Button
        label="Share"
        kind="second"
        busy={job.sending === 'share'}
        onPress={onShare}
      />
    </>
  );
}
