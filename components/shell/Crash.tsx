import type {ErrorBoundaryProps} from 'expo-router';
import {hideAsync} from 'expo-splash-screen';
import {type ReactElement, useEffect} from 'react';
import {useColorScheme} from 'react-native';

import Button from '@/components/common/Button';
import ButtonStack from '@/components/common/ButtonStack';
import Notice from '@/components/common/Notice';
import Page from '@/components/common/Page';
import PaletteScope from '@/components/common/PaletteScope';
import {useLogSharing} from '@/hooks/shell/useLogSharing';

/** In place of the whole app after a screen fails to draw. It shows nothing of the journal. */
export default function Crash({
  error,
  retry,
}: ErrorBoundaryProps): ReactElement {
  const sharing = useLogSharing(error);
  useEffect(() => void hideAsync(), []);
  return (
    <PaletteScope scheme={useColorScheme() === 'dark' ? 'dark' : 'light'}>
      <Page
        title="Something broke"
        footer={
          <ButtonStack>
            <Button label="Retry" onPress={() => void retry()} />
            <Button
              kind="second"
              label="Share the log"
              busy={sharing.busy}
              onPress={sharing.share}
            />
          </ButtonStack>
        }
      >
        <Notice
          alert
          text="The app could not draw this screen. Your saved photos are safe."
        />
        <Notice alert text={sharing.error} />
      </Page>
    </PaletteScope>
  );
}
