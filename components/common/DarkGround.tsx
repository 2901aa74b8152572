import {useIsFocused} from 'expo-router';
import {StatusBar} from 'expo-status-bar';
import type {ReactElement, ReactNode} from 'react';

import Ground from './Ground';
import PaletteScope from './PaletteScope';

type Props = {children: ReactNode};

/** For screens that are mostly a photo, whatever the system's theme. */
export default function DarkGround({children}: Props): ReactElement {
  return (
    <PaletteScope scheme="dark">
      {useIsFocused() && <StatusBar style="light" />}
      <Ground wide>{children}</Ground>
    </PaletteScope>
  );
}
