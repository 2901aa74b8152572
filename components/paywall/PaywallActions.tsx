import type {ReactElement} from 'react';
import {View} from 'react-native';

import Button from '@/components/common/Button';
import Txt from '@/components/common/Txt';
import type {Paywall} from '@/hooks/paywall/usePaywall';
import {priceText} from '@/rules/paywall/planText';

import StoreProblem from './StoreProblem';

type Props = {paywall: Paywall};

export default function PaywallActions({paywall}: Props): ReactElement {
  const {subscribed, chosen, held, waitingFor} = paywall;
  const stateOf = (
    kind: typeof waitingFor,
  ): {busy: boolean; disabled: boolean} => ({
    busy: waitingFor === kind,
    disabled: waitingFor !== null && waitingFor !== kind,
  });
  const selling = !subscribed || (held !== undefined && chosen !== held);
  const verb = subscribed ? 'Change to' : 'Subscribe for';
  return (
    <>
      <StoreProblem problem={paywall.problem} onRetry={paywall.retry} />
      <View>
        {selling && chosen && (
          <Txt kind="hint" tone="quiet" className="pb-2 text-center">
            {`Renews every ${chosen.period} until you cancel.`}
          </Txt>
        )}
        {selling ? (
          <Button
            label={chosen ? `${verb} ${priceText(chosen)}` : 'Subscribe'}
            {...stateOf('purchase')}
            {...(!chosen && {disabled: true})}
            onPress={paywall.buy}
          />
        ) : (
          <Button
            kind="second"
            label={paywall.manageLabel}
            {...stateOf('manage')}
            onPress={paywall.manage}
          />
        )}
        <Button
          kind="link"
          label="Restore purchases"
          {...stateOf('restore')}
          onPress={paywall.restore}
        />
      </View>
    </>
  );
}
