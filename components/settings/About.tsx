import Constants from 'expo-constants';
import type {ReactElement} from 'react';

import Group from '@/components/common/Group';
import Txt from '@/components/common/Txt';
import {APP_NAME} from '@/constants/wording';

const STATEMENTS = [
  'Your photos stay inside this app. There is no account and no cloud.',
  'Uninstalling the app or clearing its data removes them, and your phone’s own backups leave them out. Keep a backup of your own.',
  'This app records photos only. It does not measure your body, track weight, or give medical or fitness advice.',
  `${APP_NAME} ${Constants.expoConfig?.version ?? ''}`,
];

export default function About(): ReactElement {
  return (
    <Group title="About">
      {STATEMENTS.map(statement => (
        <Txt key={statement} kind="detail" tone="quiet">
          {statement}
        </Txt>
      ))}
    </Group>
  );
}
