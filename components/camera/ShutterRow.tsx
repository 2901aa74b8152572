import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';

import IconButton from '@/components/common/IconButton';
import Tap from '@/components/common/Tap';
import type {GhostCamera} from '@/hooks/camera/useGhostCamera';

type Props = {
  camera: GhostCamera;
  /** A column, for the right edge of a phone held sideways. */
  upright?: boolean;
  /** Left of the shutter. Nothing to tap goes there, since Retake takes that place. */
  children?: ReactNode;
};

const NEXT_TIMER = {0: 3, 3: 10, 10: 0} as const;

export default function ShutterRow({
  camera,
  upright,
  children,
}: Props): ReactElement {
  const {settings, change, session, taking} = camera;
  const {timerSeconds, lens} = settings;
  const className = upright ? 'w-full py-2' : 'flex-1';

  const timer = (
    <IconButton
      label={timerSeconds ? `Timer, ${timerSeconds} s` : 'Timer, off'}
      caption={timerSeconds ? `${timerSeconds} s` : 'Timer'}
      icon="timer-outline"
      on={timerSeconds > 0}
      className={className}
      onPress={() => change({timerSeconds: NEXT_TIMER[timerSeconds]})}
    />
  );
  const shutter = (
    <Tap
      once
      aria-label="Shutter"
      // On Android, a capture before the camera is ready never settles.
      disabled={session.status !== 'live' || taking.busy}
      onPress={camera.shutter}
      className="h-[72px] w-[72px] rounded-full border-[3px] border-ink p-1"
    >
      <View className="flex-1 rounded-full bg-ink" />
    </Tap>
  );
  const flip = (
    <IconButton
      label="Flip camera"
      caption="Flip"
      icon="camera-reverse-outline"
      disabled={session.status === 'starting' || taking.busy}
      className={className}
      onPress={() => change({lens: lens === 'front' ? 'back' : 'front'})}
    />
  );

  return upright ? (
    <View className="w-20 items-center justify-center gap-5 pr-2">
      {flip}
      {shutter}
      {timer}
    </View>
  ) : (
    <View className="h-[88px] flex-row items-center gap-2">
      <View className="flex-1">
        <View className="pl-1">{children}</View>
      </View>
      {shutter}
      <View className="flex-1 flex-row">
        {timer}
        {flip}
      </View>
    </View>
  );
}
