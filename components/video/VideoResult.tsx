import {type ReactElement, useState} from 'react';
import {View} from 'react-native';

import Button from '@/components/common/Button';
import DiscardSheet from '@/components/common/DiscardSheet';
import ReadFailure from '@/components/common/ReadFailure';
import {useFileUri} from '@/hooks/photo/usePhotoUri';

import VideoPreview from './VideoPreview';

type Props = {path: string; unsaved: boolean; onChange(): void};

export default function VideoResult({
  path,
  unsaved,
  onChange,
}: Props): ReactElement {
  const file = useFileUri(path);
  const [asking, setAsking] = useState(false);
  return (
    <View className="gap-2">
      <Button
        kind="link"
        label="Make another"
        className="self-start"
        onPress={unsaved ? () => setAsking(true) : onChange}
      />
      <DiscardSheet
        title="Discard this video?"
        message="It has not been saved or shared."
        guard={{asking, leave: onChange, stay: () => setAsking(false)}}
      />
      <ReadFailure read={file} />
      {file.value && <VideoPreview uri={file.value} />}
    </View>
  );
}
