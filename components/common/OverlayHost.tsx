import {PortalProvider} from '@gorhom/portal';
import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {create} from 'zustand';

import TapShield from './TapShield';

type Props = {children: ReactNode};

export const useOpenOverlays = create<{count: number}>(() => ({count: 0}));

/** Holds the screens, and hides them from screen readers while a sheet is open. */
export default function OverlayHost({children}: Props): ReactElement {
  const covered = useOpenOverlays(state => state.count > 0);
  return (
    <>
      <PortalProvider>
        <View aria-hidden={covered} collapsable={false} className="flex-1">
          {children}
        </View>
      </PortalProvider>
      <TapShield />
    </>
  );
}
