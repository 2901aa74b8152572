import type {ReactElement} from 'react';
import {ScrollView, View} from 'react-native';

import Button from '@/components/common/Button';
import Txt from '@/components/common/Txt';

import GhostIllustration from './GhostIllustration';

type Props = {header: ReactElement; onCamera(): void};

export default function FirstPhotoInvitation({
  header,
  onCamera,
}: Props): ReactElement {
  return (
    <ScrollView contentContainerClassName="grow">
      {header}
      <View className="w-full max-w-[420px] grow justify-center gap-5 self-center p-6">
        <GhostIllustration />
        <Txt tone="quiet" className="text-center">
          Your first photo becomes a see-through ghost in the camera. Line the
          next ones up on it, and only the change shows.
        </Txt>
        <Button label="Take the first photo" onPress={onCamera} />
      </View>
    </ScrollView>
  );
}
