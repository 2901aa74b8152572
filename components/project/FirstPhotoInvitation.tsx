import type {ReactElement} from 'react';
import {ScrollView} from 'react-native';

import Button from '@/components/common/Button';
import Invitation from '@/components/common/Invitation';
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
      <Invitation picture={<GhostIllustration />}>
        <Txt tone="quiet" className="py-2 text-center">
          Your first photo becomes a see-through ghost in the camera. Line the
          next ones up on it, and only the change shows.
        </Txt>
        <Button label="Take the first photo" onPress={onCamera} />
      </Invitation>
    </ScrollView>
  );
}
