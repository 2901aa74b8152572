import type {ReactElement} from 'react';
import {View} from 'react-native';

import Tap from '@/components/common/Tap';
import Txt from '@/components/common/Txt';
import {PLAN_NAMES} from '@/constants/premiumWording';
import type {Plan} from '@/types/billing';

type Props = {plans: Plan[]; chosen?: Plan; onChoose(plan: Plan): void};

export default function PlanRows({
  plans,
  chosen,
  onChoose,
}: Props): ReactElement {
  return (
    <View role="radiogroup" aria-label="Plan">
      {plans.map(plan => (
        <Tap
          key={plan.productId}
          role="radio"
          aria-checked={plan === chosen}
          onPress={() => onChoose(plan)}
          className="flex-row items-center gap-3"
        >
          <View className="h-5 w-5 items-center justify-center rounded-full border border-quiet">
            {plan === chosen && (
              <View className="h-3 w-3 rounded-full bg-pill" />
            )}
          </View>
          <Txt className="shrink">{`${PLAN_NAMES[plan.period]}, ${plan.price} a ${plan.period}`}</Txt>
        </Tap>
      ))}
    </View>
  );
}
