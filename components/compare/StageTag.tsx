import type {ReactElement} from 'react';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';

import PhotoTag from '@/components/photo/PhotoTag';
import {useSize} from '@/hooks/common/useSize';
import type {StageState} from '@/hooks/compare/useStageGestures';
import type {StageLayout} from '@/rules/compare/compareStage';
import type {CompareMode, Side} from '@/types/compare';
import {clamp} from '@/utils/numbers';

type Props = {
  side: Side;
  text: string;
  mode: CompareMode;
  layout: StageLayout;
  state: StageState;
};

const INSET_PT = 8;

/** A photo's label, which goes when the divider or the fade leaves none of the photo under it. */
export default function StageTag({
  side,
  text,
  mode,
  layout: {pane, offset},
  state,
}: Props): ReactElement {
  const [size, measure] = useSize();
  const reach = INSET_PT + (size?.width ?? 0);
  const {live} = mode === 'fade' ? state.fade : state.divider;
  const shown = useAnimatedStyle(() => {
    if (mode === 'sideBySide') return {opacity: 1};
    // A is left of the divider, and is where a fade starts.
    const rising = (side === 'a') === (mode === 'slider');
    const share = (rising ? live.get() : 100 - live.get()) / 100;
    const strength =
      mode === 'fade' ? share * 3 : (share * pane.width - reach) / INSET_PT + 1;
    return {opacity: clamp(strength, 0, 1)};
  });
  const corner =
    side === 'a'
      ? {top: INSET_PT, left: INSET_PT}
      : mode === 'sideBySide'
        ? {top: offset.y + INSET_PT, left: offset.x + INSET_PT}
        : {top: INSET_PT, right: INSET_PT};
  return (
    <Animated.View
      testID={`tag-${side}`}
      onLayout={measure}
      style={[{position: 'absolute', ...corner}, shown]}
    >
      <PhotoTag text={text} />
    </Animated.View>
  );
}
