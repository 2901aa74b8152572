import {router} from 'expo-router';
import type {ReactElement} from 'react';

import SettingsRow from '@/components/settings/SettingsRow';
import {useLastBackupText} from '@/hooks/backup/useBackup';
import {chooseBackup} from '@/store/restoreStore';

export default function BackupRows(): ReactElement {
  return (
    <>
      <SettingsRow
        label="Back up"
        detail={useLastBackupText()}
        onPress={() => router.navigate('/settings/backup')}
      />
      <SettingsRow
        label="Restore"
        detail="From a backup ZIP. You see what is in it first."
        onPress={() => chooseBackup(() => router.navigate('/settings/restore'))}
      />
      <SettingsRow
        label="Check my photos"
        detail="Finds any that are damaged or missing."
        onPress={() => router.navigate('/settings/check')}
      />
    </>
  );
}
