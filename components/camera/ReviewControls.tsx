import {type ReactElement, useState} from 'react';
import {View} from 'react-native';
import type {SharedValue} from 'react-native-reanimated';

import Button from '@/components/common/Button';
import Icon from '@/components/common/Icon';
import Slider from '@/components/common/Slider';
import Tap from '@/components/common/Tap';
import Txt from '@/components/common/Txt';
import type {GhostCamera} from '@/hooks/camera/useGhostCamera';
import {dayLabel} from '@/rules/photo/days';

type Props = {
  camera: GhostCamera;
  opacity: SharedValue<number>;
  sideways: boolean;
};

export default function ReviewControls({
  camera,
  opacity,
  sideways,
}: Props): ReactElement {
  const [fade, setFade] = useState(0);
  const {project, review} = camera;
  const {busy, error} = review.saving;
  const ghost = camera.ghost.photo;
  return (
    <View className="grow justify-between px-1 pb-4">
      <View>
        {ghost && (
          <View className="flex-row items-center gap-3">
            <Txt kind="tag" tone="quiet" maxFontSizeMultiplier={1.2}>
              New
            </Txt>
            <View className="flex-1">
              <Slider
                label="Fade to ghost"
                value={fade}
                live={opacity}
                onChange={setFade}
              />
            </View>
            <Txt kind="tag" tone="quiet" maxFontSizeMultiplier={1.2}>
              {dayLabel(ghost, project.first ?? ghost)}
            </Txt>
          </View>
        )}
      </View>
      {/* All three keep clear of where the shutter was, so a second tap there does nothing. */}
      <View className={sideways ? 'gap-2' : 'gap-[18px]'}>
        {review.next && (
          <Tap
            once
            aria-label="Keep and next"
            accessibilityHint={`Opens the camera of ${review.next.name}`}
            disabled={busy}
            onPress={review.keepAndNext}
            className="flex-row items-center justify-center gap-2 rounded-full bg-folder px-5"
          >
            <Txt kind="action" maxFontSizeMultiplier={1.3}>
              Keep and next
            </Txt>
            <Icon name="arrow-forward" size={16} tone="ink" />
            <Txt
              kind="detail"
              numberOfLines={1}
              maxFontSizeMultiplier={1.3}
              className="shrink"
            >
              {review.next.name}
            </Txt>
          </Tap>
        )}
        <View className="flex-row gap-20">
          <Button
            kind="second"
            label="Retake"
            disabled={busy}
            narrow
            className="flex-1"
            onPress={review.retake}
          />
          <Button
            label={error ? 'Retry' : 'Keep'}
            busy={busy}
            narrow
            className="flex-1"
            onPress={review.keep}
          />
        </View>
      </View>
    </View>
  );
}
