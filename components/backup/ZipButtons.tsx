import type {ReactElement} from 'react';

import Button from '@/components/common/Button';
import ButtonStack from '@/components/common/ButtonStack';
import type {SendWay, ZipExport} from '@/hooks/backup/useZipExport';

type Props = {job: ZipExport; onSave(way: SendWay): void; onShare(): void};

export default function ZipButtons({
  job,
  onSave,
  onShare,
}: Props): ReactElement {
  return (
    <ButtonStack>
      {job.offersDownloads && (
        <Button
          label="Save to Downloads"
          busy={job.sending === 'downloads'}
          onPress={() => onSave('downloads')}
        />
      )}
      <Button
        label={job.offersDownloads ? 'Save to another folder' : 'Save'}
        kind={job.offersDownloads ? 'second' : 'main'}
        busy={job.sending === 'save'}
        onPress={() => onSave('save')}
      />
      <Button
        label="Share"
        kind="second"
        busy={job.sending === 'share'}
        onPress={onShare}
      />
    </ButtonStack>
  );
}
