import type {ReactElement} from 'react';
import {View} from 'react-native';

import Icon, {type IconName} from '@/components/common/Icon';
import Txt from '@/components/common/Txt';

type Props = {figure: string; detail: string; icon?: IconName};

export default function FactsCard({
  figure,
  detail,
  icon = 'archive-outline',
}: Props): ReactElement {
  return (
    <View className="flex-row items-center gap-4 rounded-2xl bg-folder p-4">
      <Icon name={icon} size={28} tone="ink" />
      <View className="flex-1 gap-1">
        <Txt kind="figure">{figure}</Txt>
        <Txt kind="detail">{detail}</Txt>
      </View>
    </View>
  );
}
