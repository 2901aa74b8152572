import type {ReactElement} from 'react';

import Button from '@/components/common/Button';
import JobProgress from '@/components/common/JobProgress';
import Notice from '@/components/common/Notice';
import Page from '@/components/common/Page';
import Txt from '@/components/common/Txt';
import {goBack} from '@/hooks/common/navigation';
import {usePhotoCheck} from '@/hooks/repair/usePhotoCheck';

import CheckFindings from './CheckFindings';

export default function PhotoCheck(): ReactElement {
  const job = usePhotoCheck();
  const ended = !job.busy && !job.result;
  return (
    <Page
      title="Check my photos"
      onBack={() => goBack('/settings')}
      footer={
        ended && (
          <Button
            label={job.error ? 'Retry' : 'Check now'}
            onPress={job.start}
          />
        )
      }
    >
      {job.busy && (
        <JobProgress words="Checking your photos" noun="photo" job={job} />
      )}
      <Notice alert text={job.error} />
      {job.result ? (
        <CheckFindings found={job.result} />
      ) : (
        <Txt tone="quiet">
          Each photo is read and compared with the checksum that it had when it
          was added. Nothing is changed.
        </Txt>
      )}
    </Page>
  );
}
