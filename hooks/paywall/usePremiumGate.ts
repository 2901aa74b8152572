import {router, useNavigationContainerRef} from 'expo-router';
import {useCallback, useEffect, useRef} from 'react';

import type {PremiumFeature} from '@/types/billing';

import {tierAllows} from './useAllowance';

type Gate = (feature: PremiumFeature, action: () => void) => void;

/**
 * Opens the Paywall, and runs the action on return if it is allowed by then. It
 * follows the whole navigator, since a sheet's content is outside its screen's.
 */
export function usePaywallDetour(): Gate {
  const stopWaiting = useRef<() => void>(null);
  const navigation = useNavigationContainerRef();
  useEffect(() => () => stopWaiting.current?.(), []);

  return useCallback(
    (feature, action) => {
      const inFront = (): string | undefined =>
        (navigation.getCurrentRoute() as {key: string} | undefined)?.key;
      const from = inFront();
      let left = false;
      stopWaiting.current?.();
      stopWaiting.current = navigation.addListener('state', () => {
        if (inFront() !== from) left = true;
        else if (left) {
          stopWaiting.current?.();
          if (tierAllows(feature)) action();
        }
      });
      router.navigate({pathname: '/paywall', params: {feature}});
    },
    [navigation],
  );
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
