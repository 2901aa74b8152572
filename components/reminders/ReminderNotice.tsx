import type {ReactElement} from 'react';

import Button from '@/components/common/Button';
import Notice from '@/components/common/Notice';
import {useNotifyPermission} from '@/hooks/reminders/useNotifyPermission';
import {refreshReminders, useReminderStore} from '@/store/reminderStore';
import type {ProjectSummary} from '@/types/records';

import PermissionNotice from './PermissionNotice';

type Props = {project: ProjectSummary};

export default function ReminderNotice({project}: Props): ReactElement | null {
  const access = useNotifyPermission();
  const failure = useReminderStore(state => state.failure);
  if (!project.reminderOn || project.status !== 'active') return null;
  return (
    <>
      <PermissionNotice access={access} on />
      <Notice alert text={failure && `Reminders may not come. ${failure}`}>
        <Button
          kind="link"
          label="Try again"
          onPress={() => void refreshReminders()}
        />
      </Notice>
    </>
  );
}
