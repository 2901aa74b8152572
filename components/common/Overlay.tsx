import {Portal} from '@gorhom/portal';
import {type ReactElement, useEffect} from 'react';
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
  useEffect(() => {
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        onClose();
        return true;
      },
    );
    return () => subscription.remove();
  }, [onClose]);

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
