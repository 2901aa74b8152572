import {useIsFocused, useLocalSearchParams} from 'expo-router';
import {type ReactElement, useEffect} from 'react';

import {PREMIUM_BENEFITS} from '@/constants/premiumWording';
import {goBack} from '@/hooks/common/navigation';
import {useTierAllows} from '@/hooks/paywall/useAllowance';
import type {PremiumFeature} from '@/types/billing';

import Offer from './Offer';

export default function Paywall(): ReactElement {
  const params = useLocalSearchParams<{feature?: string}>();
  // A link can carry any word.
  const feature = (Object.keys(PREMIUM_BENEFITS) as PremiumFeature[]).find(
    known => known === params.feature,
  );
  const unblocked =
    useTierAllows(feature ?? 'fullExport') && feature !== undefined;

  const inFront = useIsFocused();

  // The screen behind then carries on with what was blocked.
  useEffect(() => {
    if (unblocked && inFront) goBack();
  }, [unblocked, inFront]);

  return <Offer feature={feature} />;
}
