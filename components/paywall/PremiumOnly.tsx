import {router} from 'expo-router';
import type {ReactElement} from 'react';

import Button from '@/components/common/Button';
import Notice from '@/components/common/Notice';
import Page from '@/components/common/Page';
import {PREMIUM_BENEFITS} from '@/constants/premiumWording';
import {goBack} from '@/hooks/common/navigation';
import {useTierAllows} from '@/hooks/paywall/useAllowance';
import type {PremiumFeature} from '@/types/billing';

type Props = {feature: PremiumFeature; title: string; children: ReactElement};

/** For a Premium screen that a link or an old notification can reach. */
export default function PremiumOnly({
  feature,
  title,
  children,
}: Props): ReactElement {
  if (useTierAllows(feature)) return children;
  return (
    <Page title={title} onBack={goBack}>
      <Notice text={PREMIUM_BENEFITS[feature].reason} />
      <Button
        label="See Premium"
        onPress={() =>
          router.navigate({pathname: '/paywall', params: {feature}})
        }
      />
    </Page>
  );
}
