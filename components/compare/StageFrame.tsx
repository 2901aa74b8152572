import type {ReactElement} from 'react';
import {View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';

import {adjustableProps, PERCENT} from '@/components/common/adjustable';
import {
  type StageState,
  useStageGestures,
} from '@/hooks/compare/useStageGestures';
import type {StageLayout} from '@/rules/compare/compareStage';
import {SIDES} from '@/rules/compare/comparison';
import type {CompareMode, Pair, Side} from '@/types/compare';
import type {Photo} from '@/types/records';

import DividerHandle from './DividerHandle';
import StagePane from './StagePane';
import StageTag from './StageTag';

type Props = {
  photos: Pair<Photo>;
  labels: Pair<string>;
  mode: CompareMode;
  layout: StageLayout;
  state: StageState;
};

export default function StageFrame({
  photos,
  labels,
  mode,
  layout,
  state,
}: Props): ReactElement {
  const {pane, offset} = layout;
  const {value, live, onChange} = state.divider;
  const strength = state.fade.live;
  const sliding = mode === 'slider';
  const gesture = useStageGestures(layout, state, sliding);

  // The second photo's window slides one way and the photo the other, so a drag
  // changes only transforms and lays nothing out.
  const travel = sliding ? pane.width / 100 : 0;
  const slid = useAnimatedStyle(() => ({
    transform: [{translateX: live.get() * travel}],
  }));
  const held = useAnimatedStyle(() => ({
    opacity: mode === 'fade' ? strength.get() / 100 : 1,
    transform: [{translateX: -live.get() * travel}],
  }));
  const second = {
    position: 'absolute',
    left: offset.x,
    top: offset.y,
    overflow: 'hidden',
    ...pane,
  } as const;

  const spoken = sliding
    ? adjustableProps('Divider', value, PERCENT, onChange)
    : ({
        accessible: true,
        role: 'img',
        'aria-label': `${labels.a} and ${labels.b}`,
      } as const);
  const paneOf = (side: Side): ReactElement => (
    <StagePane
      photo={photos[side]}
      layout={layout}
      zoom={state.zoom}
      sharp={state.zoomed}
    />
  );

  return (
    <GestureDetector gesture={gesture}>
      <View
        {...spoken}
        testID="compare-stage"
        collapsable={false}
        className="flex-1 overflow-hidden rounded-[10px]"
      >
        {paneOf('a')}
        <Animated.View style={[second, slid]}>
          <Animated.View
            needsOffscreenAlphaCompositing={mode === 'fade'}
            style={held}
          >
            {paneOf('b')}
          </Animated.View>
        </Animated.View>
        {sliding && <DividerHandle live={live} width={pane.width} />}
        {SIDES.map(side => (
          <StageTag
            key={side}
            side={side}
            text={labels[side]}
            mode={mode}
            layout={layout}
            state={state}
          />
        ))}
      </View>
    </GestureDetector>
  );
}
