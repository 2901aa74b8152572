import type {ReactElement} from 'react';
import {ScrollView} from 'react-native';

import Button from '@/components/common/Button';
import Icon from '@/components/common/Icon';
import Txt from '@/components/common/Txt';
import SystemSettingsLink from '@/components/shell/SystemSettingsLink';
import type {CameraFault} from '@/types/camera';

type Props = {fault: CameraFault; onRetry(): void};

const WORDS = {
  denied: [
    'Camera access is off',
    'The app needs the camera to take your photos, which stay on this device. Allow it in settings, then come back.',
  ],
  missing: [
    'No camera was found',
    'Connect one and try again, or go back and import photos instead.',
  ],
  busy: [
    'The camera did not start',
    'Another app may be using it, or this lens may be missing. Close the other app or flip the camera, and try again.',
  ],
};

export default function CameraState({fault, onRetry}: Props): ReactElement {
  const [title, explanation] = WORDS[fault];
  return (
    <ScrollView
      className="absolute inset-0 bg-card"
      contentContainerClassName="grow items-center justify-center gap-3 p-5"
    >
      <Icon name="videocam-off-outline" size={36} />
      <Txt kind="figure" role="alert" className="text-center">
        {title}
      </Txt>
      <Txt kind="detail" tone="quiet" className="text-center">
        {explanation}
      </Txt>
      {fault === 'denied' && <SystemSettingsLink kind="pill" />}
      <Button
        kind={fault === 'denied' ? 'link' : 'pill'}
        label="Try again"
        onPress={onRetry}
      />
    </ScrollView>
  );
}
