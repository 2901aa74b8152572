import type {ReactElement} from 'react';
import {View} from 'react-native';

import Button from '@/components/common/Button';
import Notice from '@/components/common/Notice';
import Txt from '@/components/common/Txt';
import SystemSettingsLink from '@/components/shell/SystemSettingsLink';
import {useTestReminder} from '@/hooks/reminders/useTestReminder';

/** Phones silence apps in ways that the app cannot see. */
export default function TestReminder(): ReactElement {
  const {send, sent, error} = useTestReminder();
  return (
    <View className="items-start gap-1">
      <Button
        kind="link"
        icon="notifications-outline"
        label="Send a test reminder"
        onPress={send}
      />
      {sent && (
        <>
          <Txt kind="detail" tone="quiet" role="status" aria-live="polite">
            It comes in a few seconds. If it does not, check this app’s
            notification settings, Do Not Disturb and battery saving.
          </Txt>
          <SystemSettingsLink />
        </>
      )}
      <View className="self-stretch">
        <Notice alert text={error} />
      </View>
    </View>
  );
}
