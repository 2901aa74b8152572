import type {ReactElement} from 'react';
import {View} from 'react-native';

import Button from '@/components/common/Button';
import ReadFailure from '@/components/common/ReadFailure';
import {useFileUri} from '@/hooks/photo/usePhotoUri';

import VideoPreview from './VideoPreview';

type Props = {path: string; onChange(): void};

export default function VideoResult({path, onChange}: Props): ReactElement {
  const file = useFileUri(path);
  return (
    <View className="gap-2">
      <Button
        kind="link"
        label="Make another"
        className="self-start"
        onPress={onChange}
      />
      <ReadFailure read={file} />
      {file.value && <VideoPreview uri={file.value} />}
    </View>
  );
}
