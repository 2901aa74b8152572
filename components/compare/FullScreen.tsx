import {useIsFocused} from 'expo-router';
import {
  type ReactElement,
  type ReactNode,
  useEffect,
  useLayoutEffect,
} from 'react';

import Ground from '@/components/common/Ground';
import Overlay from '@/components/common/Overlay';
import PaletteScope from '@/components/common/PaletteScope';
import {shieldLastTap} from '@/components/common/secondTaps';
import type {Scheme} from '@/constants/palette';

type Props = {
  label: string;
  scheme: Scheme;
  onClose(): void;
  children: ReactNode;
};

/** Covers the screen while it is rendered. Back closes it, as does another screen coming to the front. */
export default function FullScreen({
  label,
  scheme,
  onClose,
  children,
}: Props): ReactElement | null {
  const inFront = useIsFocused();
  useLayoutEffect(shieldLastTap, []);
  useEffect(() => {
    if (!inFront) onClose();
  }, [inFront, onClose]);
  if (!inFront) return null;
  return (
    <Overlay label={label} onClose={onClose}>
      <PaletteScope scheme={scheme}>
        <Ground wide>{children}</Ground>
      </PaletteScope>
    </Overlay>
  );
}
