import type {ReactElement} from 'react';
import {ScrollView, View} from 'react-native';

import Button from '@/components/common/Button';
import Txt from '@/components/common/Txt';
import type {Paywall} from '@/hooks/paywall/usePaywall';
import {priceText} from '@/rules/paywall/planText';

import StoreProblem from './StoreProblem';

const VERBS = {subscribe: 'Subscribe for', change: 'Change to'};

type Props = {paywall: Paywall};

export default function PaywallActions({paywall}: Props): ReactElement {
  const {offer, chosen, problem, buttonState, run} = paywall;
  return (
    <>
      {problem && (
        // At twice the text size it would push the buttons off a small screen.
        <ScrollView className="max-h-32">
          <StoreProblem problem={problem} onRetry={paywall.retry} />
        </ScrollView>
      )}
      <View>
        {offer && chosen && (
          <>
            <Txt kind="hint" tone="quiet" className="pb-2 text-center">
              {`Renews every ${chosen.period} until you cancel.`}
            </Txt>
            <Button
              label={`${VERBS[offer]} ${priceText(chosen)}`}
              {...buttonState('purchase')}
              onPress={() => run('purchase')}
            />
          </>
        )}
        {offer && !chosen && (
          <Button label="Subscribe" disabled onPress={() => run('purchase')} />
        )}
        <Button
          kind="link"
          label="Restore purchases"
          {...buttonState('restore')}
          onPress={() => run('restore')}
        />
      </View>
    </>
  );
}
