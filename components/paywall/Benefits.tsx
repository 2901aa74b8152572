import type {ReactElement} from 'react';
import {View} from 'react-native';

import Icon from '@/components/common/Icon';
import Txt from '@/components/common/Txt';
import {PREMIUM_BENEFITS} from '@/constants/premiumWording';
import type {PremiumFeature} from '@/types/billing';

type Props = {
  /** The benefit that brought the user here. */
  lead?: PremiumFeature;
};

export default function Benefits({lead}: Props): ReactElement {
  const others = Object.entries(PREMIUM_BENEFITS).filter(
    ([feature]) => feature !== lead,
  );
  return (
    <View testID="benefits" className="gap-1 rounded-2xl bg-tint px-5 py-4">
      {lead && (
        <Txt kind="figure" role="heading" aria-level={2}>
          {PREMIUM_BENEFITS[lead].name}
        </Txt>
      )}
      <Txt kind="detail" tone="quiet">
        {lead ? 'And with it' : 'What you get'}
      </Txt>
      {others.map(([feature, {name}]) => (
        <View key={feature} className="flex-row gap-2">
          <Icon name="checkmark" size={18} tone="link" />
          <Txt kind="label" className="shrink">
            {name}
          </Txt>
        </View>
      ))}
    </View>
  );
}
