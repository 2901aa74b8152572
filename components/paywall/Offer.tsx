import {type ReactElement, useState} from 'react';

import Button from '@/components/common/Button';
import Group from '@/components/common/Group';
import Notice from '@/components/common/Notice';
import Page from '@/components/common/Page';
import Spinner from '@/components/common/Spinner';
import Txt from '@/components/common/Txt';
import {PAYWALL_REASONS} from '@/constants/premiumWording';
import {goBack} from '@/hooks/common/navigation';
import {usePaywall} from '@/hooks/paywall/usePaywall';
import {usePremiumStore} from '@/store/premiumStore';
import type {Plan, PremiumFeature} from '@/types/billing';

import Benefits from './Benefits';
import FreeWayOut from './FreeWayOut';
import PlanRows from './PlanRows';

type Props = {feature?: PremiumFeature};

export default function Offer({feature}: Props): ReactElement {
  const premium = usePremiumStore(state => state.premium);
  const paywall = usePaywall();
  const {plans, action} = paywall;
  const [picked, pick] = useState<Plan>();
  const chosen =
    plans.value?.find(({productId}) => productId === picked?.productId) ??
    plans.value?.find(({period}) => period === 'month') ??
    plans.value?.[0];
  const reason = feature
    ? PAYWALL_REASONS[feature]
    : 'You are on the free plan.';

  return (
    <Page
      title="Premium"
      subtitle={premium ? 'Your subscription is active.' : reason}
      onBack={goBack}
      footer={
        <>
          <Notice alert text={action.error} />
          {premium ? (
            <Button
              kind="second"
              label={paywall.manageLabel}
              busy={action.busy}
              onPress={paywall.manage}
            />
          ) : (
            <Button
              label="Subscribe"
              busy={action.busy}
              disabled={!chosen}
              onPress={() => chosen && paywall.subscribe(chosen.productId)}
            />
          )}
          <Button
            kind="link"
            label="Restore purchases"
            onPress={paywall.restore}
          />
        </>
      }
    >
      {feature === 'projects' && <FreeWayOut />}
      <Group title={premium ? 'Your plan' : 'Choose a plan'}>
        {!premium && plans.value && (
          <PlanRows plans={plans.value} chosen={chosen} onChoose={pick} />
        )}
        {!premium && plans.error && (
          <Notice
            alert
            text="Plans are unavailable, because the store did not answer."
          >
            <Button kind="link" label="Retry" onPress={plans.retry} />
          </Notice>
        )}
        {!premium && !plans.value && !plans.error && (
          <Spinner label="Loading plans" />
        )}
        <Txt kind="hint" tone="quiet">
          {`${paywall.terms} If Premium ends, every project and photo stays yours.`}
        </Txt>
      </Group>
      <Benefits />
    </Page>
  );
}
