import '@/global.css';

import {PortalProvider} from '@gorhom/portal';
import {StatusBar} from 'expo-status-bar';
import type {ReactElement} from 'react';
import {useColorScheme, View} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';

import PaletteScope from '@/components/common/PaletteScope';
import LockGate from '@/components/lock/LockGate';
import Journal from '@/components/shell/Journal';
import OpenFailure from '@/components/shell/OpenFailure';
import Toasts from '@/components/shell/Toasts';
import {useStartup} from '@/hooks/useStartup';

/** A screen opened by a link has Home behind it. */
export const unstable_settings = {anchor: 'index'};

export default function RootLayout(): ReactElement {
  const {status, error, retry} = useStartup();
  return (
    <GestureHandlerRootView>
      <PaletteScope scheme={useColorScheme() === 'dark' ? 'dark' : 'light'}>
        <StatusBar style="auto" />
        <View className="flex-1 bg-ground">
          {status !== 'opening' && (
            <LockGate>
              <PortalProvider>
                {status === 'ready' ? (
                  <Journal />
                ) : (
                  <OpenFailure error={error} onRetry={retry} />
                )}
                <Toasts />
              </PortalProvider>
            </LockGate>
          )}
        </View>
      </PaletteScope>
    </GestureHandlerRootView>
  );
}
