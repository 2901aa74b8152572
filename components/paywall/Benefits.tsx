import type {ReactElement} from 'react';
import {View} from 'react-native';

import Icon from '@/components/common/Icon';
import Txt from '@/components/common/Txt';
import {PREMIUM_BENEFITS} from '@/constants/premiumWording';

export default function Benefits(): ReactElement {
  return (
    <View className="gap-2 rounded-2xl bg-tint p-5">
      <Txt kind="detail" tone="quiet">
        What you get
      </Txt>
      {PREMIUM_BENEFITS.map(benefit => (
        <View key={benefit} className="flex-row gap-2">
          <Icon name="checkmark" size={18} tone="ink" />
          <Txt kind="label" className="shrink">
            {benefit}
          </Txt>
        </View>
      ))}
    </View>
  );
}
