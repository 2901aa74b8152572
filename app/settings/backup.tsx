import type {ReactElement} from 'react';

import ZipButtons from '@/components/backup/ZipButtons';
import ZipStatus from '@/components/backup/ZipStatus';
import Button from '@/components/common/Button';
import Notice from '@/components/common/Notice';
import Page from '@/components/common/Page';
import Sheet from '@/components/common/Sheet';
import SheetRow from '@/components/common/SheetRow';
import Txt from '@/components/common/Txt';
import {goBack} from '@/hooks/navigation';
import {useBackup, useLastBackupText} from '@/hooks/useBackup';

const leave = (): void => goBack('/settings');

export default function BackupScreen(): ReactElement {
  const {job, empty, asking, save, share, answer} = useBackup();
  const footer = job.zip ? (
    <ZipButtons job={job} onSave={save} onShare={share} />
  ) : job.running ? (
    <Button label="Cancel" kind="second" onPress={leave} />
  ) : (
    <Button
      label={job.started ? 'Retry' : 'Back up now'}
      disabled={empty}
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
      {!job.started && <Notice alert text={job.lowStorage} />}
      <ZipStatus job={job} />
      <Txt tone="quiet">
        Uninstalling the app or clearing its data removes your photos. Keep a
        backup somewhere other than this device.
      </Txt>
      <Notice text="A backup is not encrypted: anyone who has the file can see your photos." />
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
