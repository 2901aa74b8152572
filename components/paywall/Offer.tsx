import type {ReactElement} from 'react';
import {View} from 'react-native';

import Group from '@/components/common/Group';
import Notice from '@/components/common/Notice';
import Page from '@/components/common/Page';
import Txt from '@/components/common/Txt';
import LegalLinks from '@/components/legal/LegalLinks';
import {PREMIUM_BENEFITS, PURCHASE_PENDING} from '@/constants/premiumWording';
import {goBack} from '@/hooks/common/navigation';
import {usePaywall} from '@/hooks/paywall/usePaywall';
import {usePlanSummary} from '@/hooks/paywall/usePlanSummary';
import {usePremiumStore} from '@/store/premiumStore';
import type {PremiumFeature} from '@/types/billing';

import Benefits from './Benefits';
import FreeWayOut from './FreeWayOut';
import PaywallActions from './PaywallActions';
import PlanRows from './PlanRows';
import YourPlan from './YourPlan';

type Props = {feature?: PremiumFeature};

function reasonFor(feature?: PremiumFeature): string {
  if (!feature) return 'You are on the free plan.';
  const {reason} = PREMIUM_BENEFITS[feature];
  return feature === 'projects'
    ? `${reason} Subscribe, or make room for free below.`
    : reason;
}

export default function Offer({feature}: Props): ReactElement {
  const premium = usePremiumStore(state => state.premium);
  const pending = usePremiumStore(state => state.pending);
  const summary = usePlanSummary();
  const paywall = usePaywall();

  return (
    <Page
      title="Premium"
      subtitle={premium ? 'Your subscription is active.' : reasonFor(feature)}
      onBack={goBack}
      footer={<PaywallActions paywall={paywall} />}
    >
      <View className="gap-5">
        <Notice text={pending ? PURCHASE_PENDING : null} />
        {summary ? (
          <YourPlan {...summary} paywall={paywall} />
        ) : (
          <>
            <Benefits lead={feature} />
            <PlanRows paywall={paywall} />
          </>
        )}
        {premium && (
          <Group title="Change plan">
            <PlanRows paywall={paywall} />
          </Group>
        )}
        {summary && <Benefits lead={feature} />}
        {feature === 'projects' && <FreeWayOut />}
        <View>
          <Txt kind="hint" tone="quiet">
            {`${paywall.terms} If Premium ends, every project and photo stays yours.`}
          </Txt>
          <LegalLinks />
        </View>
      </View>
    </Page>
  );
}
