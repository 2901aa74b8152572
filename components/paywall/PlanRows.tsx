import type {ReactElement} from 'react';
import {View} from 'react-native';

import Spinner from '@/components/common/Spinner';
import Tap from '@/components/common/Tap';
import Txt from '@/components/common/Txt';
import {PLAN_NAMES} from '@/constants/premiumWording';
import type {Paywall} from '@/hooks/paywall/usePaywall';
import {priceText, yearlySaving} from '@/rules/paywall/planText';

type Props = {paywall: Paywall};

export default function PlanRows({paywall}: Props): ReactElement {
  const {plans, chosen, choose} = paywall;
  if (plans === 'loading') return <Spinner label="Loading plans" />;
  if (plans === 'unavailable')
    return <Txt tone="quiet">Prices appear once the store answers.</Txt>;
  const saving = yearlySaving(plans);
  return (
    <View role="radiogroup" aria-label="Plan" className="gap-2">
      {plans.map(plan => (
        <Tap
          key={plan.productId}
          role="radio"
          aria-checked={plan === chosen}
          onPress={() => choose(plan)}
          className={`flex-row items-center gap-3 rounded-[14px] border-2 bg-card px-4 py-2 ${plan === chosen ? 'border-pill' : 'border-rule'}`}
        >
          <View className="h-5 w-5 items-center justify-center rounded-full border border-quiet">
            {plan === chosen && (
              <View className="h-3 w-3 rounded-full bg-pill" />
            )}
          </View>
          <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
            <View className="shrink">
              <Txt kind="label">{PLAN_NAMES[plan.period]}</Txt>
              <Txt kind="detail" tone="quiet">
                {priceText(plan)}
              </Txt>
            </View>
            {plan.period === 'year' && saving && (
              <View className="shrink rounded-xl bg-accent px-2.5 py-1">
                <Txt kind="tag" tone="on-accent">
                  {saving}
                </Txt>
              </View>
            )}
          </View>
        </Tap>
      ))}
    </View>
  );
}
