import type {ReactElement} from 'react';

import Button from '@/components/common/Button';
import Notice from '@/components/common/Notice';
import SystemSettingsLink from '@/components/shell/SystemSettingsLink';
import type {NotifyAccess} from '@/hooks/reminders/useNotifyPermission';

type Props = {
  access: NotifyAccess;
  /** Whether the switch that needs notifications is on. */
  on: boolean;
};

/** Shown after a refusal, and while a switch is on without permission. */
export default function PermissionNotice({
  access: {permission, refused, ask},
  on,
}: Props): ReactElement | null {
  const missing = permission === 'askable' || permission === 'denied';
  if (!missing || !(on || refused)) return null;
  return (
    <Notice
      alert
      text={
        on
          ? 'Reminders cannot reach you, because notifications are off for this app.'
          : 'Notifications are off for this app, so reminders stay off. Allow them in settings, then try the switch again.'
      }
    >
      {permission === 'askable' && !refused ? (
        <Button
          kind="link"
          label="Allow notifications"
          onPress={() => void ask()}
        />
      ) : (
        <SystemSettingsLink />
      )}
    </Notice>
  );
}
