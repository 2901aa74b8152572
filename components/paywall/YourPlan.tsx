import type {ReactElement} from 'react';
import {View} from 'react-native';

import Button from '@/components/common/Button';
import Group from '@/components/common/Group';
import Txt from '@/components/common/Txt';
import type {Paywall} from '@/hooks/paywall/usePaywall';

type Props = {name: string; standing: string; paywall: Paywall};

/** The way to cancel is here, so that it never takes the place of Subscribe. */
export default function YourPlan({
  name,
  standing,
  paywall,
}: Props): ReactElement {
  return (
    <Group title="Your plan">
      <View className="items-start gap-1 rounded-[14px] bg-card px-4 pb-1 pt-3.5">
        <Txt kind="figure">{name}</Txt>
        <Txt tone="quiet">{standing}</Txt>
        <Button
          kind="link"
          label={paywall.manageLabel}
          {...paywall.buttonState('manage')}
          onPress={() => paywall.run('manage')}
        />
      </View>
    </Group>
  );
}
