import type {ReactElement} from 'react';
import {View} from 'react-native';

import ZipButtons from '@/components/backup/ZipButtons';
import ZipStatus from '@/components/backup/ZipStatus';
import Button from '@/components/common/Button';
import {useRevealed} from '@/components/common/reveal';
import type {ZipExport} from '@/hooks/backup/useZipExport';

import Explained from './Explained';

type Props = {job: ZipExport; disabled: boolean};

export default function SavePhotos({job, disabled}: Props): ReactElement {
  const buttons = useRevealed(Boolean(job.result));
  return (
    <Explained text="A plain ZIP of your photos, named by project and date. It is not a backup, and cannot be restored.">
      <ZipStatus job={job} />
      {job.result ? (
        <View ref={buttons}>
          <ZipButtons
            job={job}
            onSave={job.send}
            onShare={() => job.send('share')}
          />
        </View>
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
