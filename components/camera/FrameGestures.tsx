import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import {useSharedValue} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';

import {MAX_ZOOM} from '@/constants/camera';
import type {Zoom} from '@/hooks/camera/useZoom';

type Props = {zoom: Zoom; zoomable: boolean; onHold(held: boolean): void};

/** Long enough for the second finger of a pinch to land first. */
const HOLD_MS = 150;

export default function FrameGestures({
  zoom: {live, set},
  zoomable,
  onHold,
}: Props): ReactElement {
  const start = useSharedValue(1);
  const hold = Gesture.LongPress()
    .withTestId('frame-hold')
    .runOnJS(true)
    .minDuration(HOLD_MS)
    .maxDistance(1000)
    .onStart(() => onHold(true))
    .onFinalize(() => onHold(false));
  const pinch = Gesture.Pinch()
    .withTestId('frame-pinch')
    .enabled(zoomable)
    .onStart(() => {
      start.set(live.get());
      scheduleOnRN(onHold, false);
    })
    .onUpdate(({scale}) =>
      live.set(Math.min(Math.max(start.get() * scale, 1), MAX_ZOOM)),
    )
    .onEnd(() => scheduleOnRN(set, live.get()));
  return (
    <GestureDetector gesture={Gesture.Simultaneous(hold, pinch)}>
      <View collapsable={false} className="absolute inset-0" />
    </GestureDetector>
  );
}
