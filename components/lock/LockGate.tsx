import {Fragment, type ReactElement, type ReactNode} from 'react';
import {Platform, View} from 'react-native';
import {FullWindowOverlay} from 'react-native-screens';

import Button from '@/components/common/Button';
import Page from '@/components/common/Page';
import Txt from '@/components/common/Txt';
import {useLockGate} from '@/hooks/lock/useLockGate';

type Props = {children: ReactNode};

// iOS presents share sheets and pickers above the app's own views.
const Topmost = Platform.OS === 'ios' ? FullWindowOverlay : Fragment;

/** Lies over the app instead of replacing it, so that work in hand survives. */
export default function LockGate({children}: Props): ReactElement {
  const {opened, locked, covered, retry} = useLockGate();
  return (
    <>
      <View aria-hidden={covered} collapsable={false} className="flex-1">
        {opened && children}
      </View>
      {covered && (
        <Topmost>
          <View className="absolute inset-0 bg-ground">
            {locked && (
              <Page
                title="Locked"
                footer={<Button label="Retry" onPress={retry} />}
              >
                <Txt>
                  Use your fingerprint, face or screen lock to open your
                  journal.
                </Txt>
              </Page>
            )}
          </View>
        </Topmost>
      )}
    </>
  );
}
