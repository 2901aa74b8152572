import {router, useFocusEffect} from 'expo-router';
import {useCallback, useRef} from 'react';

import type {PremiumFeature} from '@/types/billing';

import {tierAllows} from './useAllowance';

type Gate = (feature: PremiumFeature, action: () => void) => void;

/** Opens the Paywall, and runs the action on return if it is allowed by then. */
export function usePaywallDetour(): Gate {
  const blocked = useRef<Parameters<Gate> | null>(null);

  useFocusEffect(
    useCallback(() => {
      if (!blocked.current) return;
      const [feature, action] = blocked.current;
      blocked.current = null;
      if (tierAllows(feature)) action();
    }, []),
  );

  return useCallback((feature, action) => {
    blocked.current = [feature, action];
    router.navigate({pathname: '/paywall', params: {feature}});
  }, []);
}

/** Runs the action at once if the tier allows it, and by way of the Paywall if not. */
export function usePremiumGate(): Gate {
  const detour = usePaywallDetour();
  return useCallback(
    (feature, action) =>
      tierAllows(feature) ? action() : detour(feature, action),
    [detour],
  );
}
