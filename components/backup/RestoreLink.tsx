import {router} from 'expo-router';
import type {ReactElement} from 'react';

import Button from '@/components/common/Button';
import {chooseBackup} from '@/store/restoreStore';

export default function RestoreLink(): ReactElement {
  return (
    <Button
      label="Restore a backup"
      kind="link"
      onPress={() => chooseBackup(() => router.navigate('/settings/restore'))}
    />
  );
}
