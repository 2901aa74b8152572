import type {ReactElement} from 'react';
import {View} from 'react-native';

import Button from '@/components/common/Button';
import {useOriginalsExport} from '@/hooks/backup/useBackup';
import {useJournalStore} from '@/store/journalStore';
import {chooseBackup} from '@/store/restoreStore';

import RescueRestoreSheet from './RescueRestoreSheet';
import ZipButtons from './ZipButtons';
import ZipStatus from './ZipStatus';

type Props = {onRestored(): Promise<void>};

export default function RescueActions({
  onRestored,
}: Props): ReactElement | null {
  const job = useOriginalsExport();
  const code = useJournalStore(state => state.failure?.code);
  // That journal is sound, and the other tab is working on its files.
  if (code === 'openElsewhere') return null;
  return (
    <View className="gap-3">
      <ZipStatus job={job} />
      {job.result ? (
        <ZipButtons
          job={job}
          onSave={job.send}
          onShare={() => job.send('share')}
        />
      ) : (
        <Button
          label="Save my photos"
          kind="second"
          disabled={job.busy}
          onPress={job.start}
        />
      )}
      {/* A new database helps only if the database is what failed. */}
      {code !== undefined && (
        <Button
          label="Restore"
          kind="second"
          disabled={job.busy}
          onPress={() => chooseBackup()}
        />
      )}
      <RescueRestoreSheet onRestored={onRestored} />
    </View>
  );
}
