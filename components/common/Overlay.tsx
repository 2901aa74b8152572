import {Portal} from '@gorhom/portal';
import {type ReactElement, useEffect, useEffectEvent} from 'react';
import {BackHandler, View} from 'react-native';

import type {OverlayProps} from '@/types/views';

import {useOpenOverlays} from './OverlayHost';

/**
 * Drawn inside the app's own window. A native modal would cover the lock
 * gate, and iOS cannot open a picker or share sheet while one is closing.
 */
export default function Overlay({
  label,
  onClose,
  children,
}: OverlayProps): ReactElement {
  // Subscribed once: a newer subscription would be asked before the lock's.
  const close = useEffectEvent(onClose);
  useEffect(() => {
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        close();
        return true;
      },
    );
    return () => subscription.remove();
  }, []);

  useEffect(() => {
    const add = (step: number): void =>
      useOpenOverlays.setState(({count}) => ({count: count + step}));
    add(1);
    return () => add(-1);
  }, []);

  return (
    <Portal>
      <View
        accessibilityViewIsModal
        aria-label={label}
        onAccessibilityEscape={onClose}
        className="absolute inset-0"
      >
        {children}
      </View>
    </Portal>
  );
}
