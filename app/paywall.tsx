import {useLocalSearchParams} from 'expo-router';
import {type ReactElement, useEffect} from 'react';

import Offer from '@/components/paywall/Offer';
import {goBack} from '@/hooks/navigation';
import {useTierAllows} from '@/hooks/useAllowance';
import type {PremiumFeature} from '@/types/billing';

export default function PaywallScreen(): ReactElement {
  const {feature} = useLocalSearchParams<{feature?: PremiumFeature}>();
  const unblocked =
    useTierAllows(feature ?? 'fullExport') && feature !== undefined;

  // The screen behind then carries on with what was blocked.
  useEffect(() => {
    if (unblocked) goBack();
  }, [unblocked]);

  return <Offer feature={feature} />;
}
