import {type ReactElement, useState} from 'react';
import {View} from 'react-native';
import type {SharedValue} from 'react-native-reanimated';

import Button from '@/components/common/Button';
import Slider from '@/components/common/Slider';
import Txt from '@/components/common/Txt';
import type {GhostCamera} from '@/hooks/camera/useGhostCamera';

type Props = {
  camera: GhostCamera;
  ghostDay: string;
  opacity: SharedValue<number>;
};

export default function ReviewControls({
  camera,
  ghostDay,
  opacity,
}: Props): ReactElement {
  const [fade, setFade] = useState(0);
  const {busy, error} = camera.action;
  return (
    <View className="grow justify-end gap-3 pb-4">
      {camera.ghost && (
        <View>
          <View className="flex-row justify-between">
            <Txt kind="hint" tone="quiet">
              New photo
            </Txt>
            <Txt kind="hint" tone="quiet">{`Ghost, ${ghostDay}`}</Txt>
          </View>
          <Slider
            label="Fade to ghost"
            value={fade}
            live={opacity}
            onChange={setFade}
          />
        </View>
      )}
      {/* The gap is where the shutter was, so a second tap there does nothing. */}
      <View className="flex-row gap-20">
        <Button
          kind="second"
          label="Retake"
          disabled={busy}
          className="flex-1"
          onPress={camera.retake}
        />
        <Button
          label={error ? 'Retry' : 'Keep'}
          busy={busy}
          className="flex-1"
          onPress={camera.keep}
        />
      </View>
    </View>
  );
}
