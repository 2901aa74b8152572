import {router} from 'expo-router';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import Choices from '@/components/common/Choices';
import Notice from '@/components/common/Notice';
import SwitchRow from '@/components/common/SwitchRow';
import PermissionNotice from '@/components/reminders/PermissionNotice';
import {useAllowance} from '@/hooks/paywall/useAllowance';
import {usePremiumGate} from '@/hooks/paywall/usePremiumGate';
import {usePremiumSettings} from '@/hooks/settings/usePremiumSettings';
import {usePreferencesStore} from '@/store/preferencesStore';

import SettingsCard from './SettingsCard';
import SettingsRow from './SettingsRow';

const ROW = 'gap-2 border-t border-rule py-3';
const INTERVALS = [7, 14, 30].map(days => [days, `${days} days`] as const);

export default function PremiumSwitches(): ReactElement {
  const appLock = usePreferencesStore(state => state.appLock);
  const summaryOn = usePreferencesStore(state => state.summaryOn);
  const days = usePreferencesStore(state => state.backupReminderDays);
  const {extras} = useAllowance();
  const {error, notify, setLock, setSummary, setBackupReminder} =
    usePremiumSettings();
  const gate = usePremiumGate();
  const whileOn = (text: string): string =>
    extras ? text : 'Paused until Premium is active again.';

  return (
    <SettingsCard title="With Premium">
      <View className={ROW}>
        <SwitchRow
          label="App lock"
          explanation={
            appLock
              ? 'Asks for your fingerprint or screen lock at launch, and after 30 seconds away.'
              : 'The journal opens without asking.'
          }
          value={appLock}
          onChange={setLock}
        />
        <Notice alert text={error} />
      </View>
      <View className={ROW}>
        <SwitchRow
          label="Backup reminder"
          explanation={
            days
              ? whileOn(`Comes when your last backup is ${days} days old.`)
              : 'Nothing reminds you to back up.'
          }
          value={days !== null}
          onChange={on => setBackupReminder(on ? 14 : null)}
        />
        {days !== null && (
          <Choices
            label="Remind after"
            options={INTERVALS}
            value={days}
            onChange={setBackupReminder}
          />
        )}
      </View>
      <View className={ROW}>
        <SwitchRow
          label="Monthly summary"
          explanation={
            summaryOn
              ? whileOn('Comes on the 1st of each month.')
              : 'No summary is sent.'
          }
          value={summaryOn}
          onChange={setSummary}
        />
        <PermissionNotice access={notify} on={summaryOn || days !== null} />
        <Notice text={summaryOn || days !== null ? notify.caveat : null} />
      </View>
      <SettingsRow
        label="See last month"
        detail="What you photographed, and how each project kept up."
        onPress={() => gate('summary', () => router.navigate('/summary'))}
      />
    </SettingsCard>
  );
}
