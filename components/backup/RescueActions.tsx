import type {ReactElement} from 'react';
import {View} from 'react-native';

import Button from '@/components/common/Button';
import {OPEN_ELSEWHERE} from '@/constants/wording';
import {useOriginalsExport} from '@/hooks/useBackup';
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
  const error = useJournalStore(state => state.error);
  // That journal is sound, and the other tab is working on its files.
  if (error === OPEN_ELSEWHERE) return null;
  return (
    <View className="gap-3">
      <ZipStatus job={job} />
      {job.zip ? (
        <ZipButtons
          job={job}
          onSave={() => job.send('save')}
          onShare={() => job.send('share')}
        />
      ) : (
        <Button
          label={job.running ? 'Cancel' : 'Save my photos'}
          kind="second"
          onPress={job.running ? job.cancel : job.start}
        />
      )}
      {/* Without an error of the database's own, a new one would not help. */}
      {error !== null && (
        <Button
          label="Restore"
          kind="second"
          disabled={job.running}
          onPress={() => chooseBackup()}
        />
      )}
      <RescueRestoreSheet onRestored={onRestored} />
    </View>
  );
}
