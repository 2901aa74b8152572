import type {ReactElement} from 'react';

import Button from '@/components/common/Button';
import Notice from '@/components/common/Notice';
import Page from '@/components/common/Page';
import ProgressBar from '@/components/common/ProgressBar';
import {stopImport, useImportStore} from '@/store/importStore';
import {counted, grouped} from '@/utils/text';

type Props = {projectName: string; onBack(): void};

export default function ImportProgress({
  projectName,
  onBack,
}: Props): ReactElement {
  const done = useImportStore(state => state.done);
  const total = useImportStore(state => state.total);
  const stopping = useImportStore(state => state.phase === 'stopping');
  return (
    <Page
      title="Importing"
      subtitle={projectName}
      onBack={onBack}
      footer={
        <Button
          label="Cancel"
          kind="second"
          busy={stopping}
          onPress={stopImport}
        />
      }
    >
      <ProgressBar
        label={`${grouped(done)} of ${counted(total, 'photo')}`}
        progress={total ? done / total : 1}
      />
      <Notice text="Keep the app open. If you stop, what is already in stays, and picking the same photos again adds only the missing ones." />
    </Page>
  );
}
