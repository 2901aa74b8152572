import type {ReactElement} from 'react';
import {View} from 'react-native';

import Icon from '@/components/common/Icon';
import Txt from '@/components/common/Txt';
import type {DueState} from '@/rules/project/due';

type Props = {due: DueState | null};

const LOOKS = {
  first: {icon: 'camera-outline', tone: 'link'},
  today: {icon: 'camera-outline', tone: 'link'},
  upcoming: {icon: 'time-outline', tone: 'quiet'},
  dormant: {icon: 'time-outline', tone: 'quiet'},
  overdue: {icon: 'alert-circle-outline', tone: 'danger'},
} as const;

export default function DueLine({due}: Props): ReactElement | null {
  if (!due) return null;
  const {icon, tone} = LOOKS[due.kind];
  return (
    <View className="flex-row items-center gap-1">
      <Icon name={icon} size={15} tone={tone} />
      <Txt kind="tag" tone={tone} className="shrink">
        {due.text}
      </Txt>
    </View>
  );
}
