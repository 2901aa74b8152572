import type {ReactElement} from 'react';

import Button from '@/components/common/Button';
import Notice from '@/components/common/Notice';
import Page from '@/components/common/Page';
import Sheet from '@/components/common/Sheet';
import SheetRow from '@/components/common/SheetRow';
import Txt from '@/components/common/Txt';
import JobGuard from '@/components/export/JobGuard';
import {useBackup, useLastBackupText} from '@/hooks/backup/useBackup';
import {goBack} from '@/hooks/common/navigation';

import ZipButtons from './ZipButtons';
import ZipStatus from './ZipStatus';

const leave = (): void => goBack('/settings');

export default function BackupPage(): ReactElement {
  const {job, empty, asking, save, share, answer} = useBackup();
  const footer = job.result ? (
    <ZipButtons job={job} onSave={save} onShare={share} />
  ) : (
    <Button
      label={job.error ? 'Retry' : 'Back up now'}
      disabled={empty || job.busy}
      onPress={job.start}
    />
  );

  return (
    <Page
      title="Backup"
      subtitle={useLastBackupText()}
      onBack={leave}
      footer={footer}
    >
      {empty && (
        <Txt>There is nothing to back up yet. Start a project first.</Txt>
      )}
      {job.phase === 'idle' && <Notice alert text={job.lowStorage} />}
      <ZipStatus job={job} />
      <Txt tone="quiet">
        Uninstalling the app or clearing its data removes your photos. Keep a
        backup somewhere other than this device.
      </Txt>
      <Notice text="A backup is not encrypted: anyone who has the file can see your photos, and the originals may carry the place where they were taken." />
      <JobGuard
        thing="backup"
        running={job.busy}
        unsaved={job.unsaved || job.sending !== null}
      />
      {asking && (
        <Sheet
          title="Did the backup arrive?"
          message="The app cannot tell whether sharing finished."
          closeLabel="Not yet"
          onClose={() => answer(false)}
        >
          <SheetRow label="Yes, it is saved" onPress={() => answer(true)} />
        </Sheet>
      )}
    </Page>
  );
}
