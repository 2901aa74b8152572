import type {ReactElement} from 'react';
import {View} from 'react-native';
import type {SharedValue} from 'react-native-reanimated';

import Choices from '@/components/common/Choices';
import IconButton from '@/components/common/IconButton';
import Slider from '@/components/common/Slider';
import Tap from '@/components/common/Tap';
import Txt from '@/components/common/Txt';
import type {GhostCamera} from '@/hooks/camera/useGhostCamera';

type Props = {
  camera: GhostCamera;
  ghostDay: string;
  opacity: SharedValue<number>;
};

const GUIDES = [
  ['none', 'None'],
  ['outline', 'Outline'],
  ['grid', 'Grid'],
  ['cross', 'Cross'],
] as const;
const NEXT_TIMER = {0: 3, 3: 10, 10: 0} as const;

export default function ShootControls({
  camera,
  ghostDay,
  opacity,
}: Props): ReactElement {
  const {settings, ghost, change, session, action} = camera;
  const {timerSeconds, lens} = settings;
  return (
    <>
      {ghost ? (
        <View className="flex-row items-center gap-3">
          <View>
            <Txt
              kind="hint"
              tone={camera.flipped ? 'link' : 'quiet'}
              maxFontSizeMultiplier={1.3}
            >
              {camera.flipped ? 'Ghost flipped' : 'Ghost'}
            </Txt>
            <Txt kind="label" maxFontSizeMultiplier={1.3}>
              {ghostDay}
            </Txt>
          </View>
          <View className="flex-1">
            <Slider
              label="Ghost opacity"
              value={settings.opacity}
              live={opacity}
              format={value => `${value}%`}
              onChange={value => change({opacity: value})}
            />
          </View>
        </View>
      ) : (
        <Txt kind="detail" tone="quiet" className="min-h-11 py-1 text-center">
          Choose a spot, a distance and a light that you can repeat. This photo
          becomes the ghost for the next.
        </Txt>
      )}
      <Choices
        spread
        label="Guide"
        options={GUIDES.filter(([guide]) => ghost || guide !== 'outline')}
        value={ghost || settings.guide !== 'outline' ? settings.guide : 'none'}
        onChange={guide => change({guide})}
      />
      <View className="flex-row items-center py-2">
        <IconButton
          label={timerSeconds ? `Timer, ${timerSeconds} s` : 'Timer, off'}
          caption={timerSeconds ? `${timerSeconds} s` : 'Off'}
          icon="timer-outline"
          on={timerSeconds > 0}
          className="flex-1"
          onPress={() => change({timerSeconds: NEXT_TIMER[timerSeconds]})}
        />
        <Tap
          once
          aria-label="Shutter"
          // On Android, a capture before the camera is ready never settles.
          disabled={session.status !== 'live' || action.busy}
          onPress={camera.shutter}
          className="h-[72px] w-[72px] rounded-full border-[3px] border-ink p-1"
        >
          <View className="flex-1 rounded-full bg-ink" />
        </Tap>
        <IconButton
          label="Flip camera"
          caption="Flip"
          icon="camera-reverse-outline"
          disabled={session.status === 'starting' || action.busy}
          className="flex-1"
          onPress={() => change({lens: lens === 'front' ? 'back' : 'front'})}
        />
      </View>
    </>
  );
}
