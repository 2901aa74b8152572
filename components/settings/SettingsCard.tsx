import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';

import Group from '@/components/common/Group';

type Props = {title: string; children: ReactNode};

export default function SettingsCard({title, children}: Props): ReactElement {
  return (
    <Group title={title}>
      <View className="overflow-hidden rounded-[14px] bg-card px-4 shadow-soft">
        {/* Each row has a rule above it. This hides the first. */}
        <View className="-mt-px">{children}</View>
      </View>
    </Group>
  );
}
