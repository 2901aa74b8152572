import type {ReactElement} from 'react';
import {Modal} from 'react-native';

import type {OverlayProps} from '@/types/views';

import TapShield from './TapShield';

/** The browser's modal keeps the focus inside, and closes on Escape. */
export default function Overlay({
  label,
  onClose,
  children,
}: OverlayProps): ReactElement {
  return (
    <Modal transparent aria-label={label} onRequestClose={onClose}>
      {children}
      <TapShield />
    </Modal>
  );
}
