import '@/global.css';

import {StatusBar} from 'expo-status-bar';
import type {ReactElement} from 'react';
import {useColorScheme, View} from 'react-native';

import OverlayHost from '@/components/common/OverlayHost';
import PaletteScope from '@/components/common/PaletteScope';
import {ToastContext} from '@/components/common/ToastSlot';
import LockGate from '@/components/lock/LockGate';
import GestureRoot from '@/components/shell/GestureRoot';
import Journal from '@/components/shell/Journal';
import ScreenChanges from '@/components/shell/ScreenChanges';
import Toast from '@/components/shell/Toast';
import {screenNamed} from '@/components/shell/screenNamed';
import {useStartup} from '@/hooks/shell/useStartup';

export {default as ErrorBoundary} from '@/components/shell/Crash';

/** A screen opened by a link has Home behind it. */
export const unstable_settings = {anchor: 'index'};

const OpenFailure = screenNamed('OpenFailure');

export default function RootLayout(): ReactElement {
  const {status, error, retry} = useStartup();
  return (
    <GestureRoot>
      <PaletteScope scheme={useColorScheme() === 'dark' ? 'dark' : 'light'}>
        <StatusBar style="auto" />
        {status !== 'opening' && (
          <View className="flex-1 bg-ground">
            <LockGate>
              <ToastContext value={<Toast />}>
                <OverlayHost>
                  <ScreenChanges />
                  {status === 'ready' ? (
                    <Journal />
                  ) : (
                    <OpenFailure error={error} onRetry={retry} />
                  )}
                </OverlayHost>
              </ToastContext>
            </LockGate>
          </View>
        )}
      </PaletteScope>
    </GestureRoot>
  );
}
