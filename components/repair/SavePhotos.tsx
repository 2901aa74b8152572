import type {ReactElement} from 'react';

import ZipButtons from '@/components/backup/ZipButtons';
import ZipStatus from '@/components/backup/ZipStatus';
import Button from '@/components/common/Button';
import type {ZipExport} from '@/hooks/backup/useZipExport';

import Explained from './Explained';

type Props = {job: ZipExport; disabled: boolean};

export default function SavePhotos({job, disabled}: Props): ReactElement {
  return (
    <Explained text="A plain ZIP of your photos, named by project and date. It is not a backup, and cannot be restored.">
      <ZipStatus job={job} />
      {job.result ? (
        <ZipButtons
          job={job}
          onSave={job.send}
          onShare={() => job.send('share')}
        />
      ) : (
        !job.busy && (
          <Button
            label="Save my photos"
            kind="second"
            disabled={disabled}
            onPress={job.start}
          />
        )
      )}
    </Explained>
  );
}
