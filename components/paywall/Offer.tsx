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
          <Group title="Your plan">
            <View className="gap-1 rounded-[14px] bg-card px-4 py-3.5">
              <Txt kind="figure">{summary.name}</Txt>
              <Txt tone="quiet">{summary.standing}</Txt>
            </View>
          </Group>
        ) : (
          <Benefits lead={feature} />
        )}
        {!summary && <PlanRows paywall={paywall} />}
        {premium && (
          <Group title="Change plan">
            <PlanRows paywall={paywall} />
          </Group>
        )}
        {summary && <Benefits lead={feature} />}
        <View>
          <Txt kind="hint" tone="quiet">
            {`${paywall.terms} If Premium ends, every project and photo stays yours.`}
          </Txt>
          <LegalLinks />
        </View>
        {feature === 'projects' && <FreeWayOut />}
      </View>
    </Page>
  );
}
