import Constants from 'expo-constants';
import {router} from 'expo-router';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import Notice from '@/components/common/Notice';
import Txt from '@/components/common/Txt';
import {APP_NAME} from '@/constants/wording';
import {useLogSharing} from '@/hooks/shell/useLogSharing';

import SettingsCard from './SettingsCard';
import SettingsRow from './SettingsRow';

const STATEMENTS = [
  'Your photos stay inside this app. There is no account and no cloud.',
  'Uninstalling the app or clearing its data removes them, and your phone’s own backups leave them out. Keep a backup of your own.',
  'This app records photos only. It does not measure your body, track weight, or give medical or fitness advice.',
  `${APP_NAME} ${Constants.expoConfig?.version ?? ''}`,
];

export default function About(): ReactElement {
  const log = useLogSharing();
  return (
    <View className="gap-4">
      <SettingsCard title="About">
        <SettingsRow
          label="Privacy policy"
          detail="What the app keeps, and where."
          onPress={() => router.navigate('/privacy')}
        />
        <SettingsRow
          label="Terms of use"
          detail="How the subscription works."
          onPress={() => router.navigate('/terms')}
        />
        <SettingsRow
          label="Share the log"
          detail="A list of what has failed, with no photo, name or note. It is never sent by itself."
          onPress={log.share}
        />
      </SettingsCard>
      <Notice alert text={log.error} />
      {STATEMENTS.map(statement => (
        <Txt key={statement} kind="detail" tone="quiet">
          {statement}
        </Txt>
      ))}
    </View>
  );
}
