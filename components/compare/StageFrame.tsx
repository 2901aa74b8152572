import type {ReactElement} from 'react';
import {View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import Animated, {
  type SharedValue,
  useAnimatedStyle,
} from 'react-native-reanimated';

import Icon from '@/components/common/Icon';
import Tap from '@/components/common/Tap';
import {adjustableProps, PERCENT} from '@/components/common/adjustable';
import PhotoTag from '@/components/photo/PhotoTag';
import {useStageGestures} from '@/hooks/compare/useStageGestures';
import type {StageLayout} from '@/rules/compare/compareStage';
import type {CompareMode, Pair} from '@/types/compare';
import type {Photo} from '@/types/records';

import DividerHandle from './DividerHandle';
import StagePane from './StagePane';

type Props = {
  photos: Pair<Photo>;
  labels: Pair<string>;
  mode: CompareMode;
  layout: StageLayout;
  mix: {
    value: number;
    live: SharedValue<number>;
    onChange(value: number): void;
  };
};

export default function StageFrame({
  photos,
  labels,
  mode,
  layout,
  mix,
}: Props): ReactElement {
  const {size, pane, offset} = layout;
  const {live} = mix;
  const sliding = mode === 'slider';
  const {gesture, zoom, zoomed, toggleZoom} = useStageGestures(
    layout,
    sliding ? mix : null,
  );

  // The second photo's window slides one way and the photo the other, so a drag
  // changes only transforms and lays nothing out.
  const travel = sliding ? pane.width / 100 : 0;
  const slid = useAnimatedStyle(() => ({
    transform: [{translateX: live.get() * travel}],
  }));
  const held = useAnimatedStyle(() => ({
    opacity: mode === 'fade' ? live.get() / 100 : 1,
    transform: [{translateX: -live.get() * travel}],
  }));
  const second = {
    position: 'absolute',
    left: offset.x,
    top: offset.y,
    ...pane,
  } as const;

  const spoken = sliding
    ? adjustableProps('Divider', mix.value, PERCENT, mix.onChange)
    : ({
        accessible: true,
        role: 'img',
        'aria-label': `${labels.a} and ${labels.b}`,
      } as const);

  return (
    <View style={size}>
      <GestureDetector
        gesture={gesture}
        touchAction={zoomed ? 'none' : 'pan-y'}
      >
        <View
          {...spoken}
          testID="compare-stage"
          collapsable={false}
          className="flex-1 overflow-hidden rounded-[14px]"
        >
          <StagePane photo={photos.a} frame={pane} zoom={zoom} sharp={zoomed} />
          <Animated.View style={[second, {overflow: 'hidden'}, slid]}>
            <Animated.View
              needsOffscreenAlphaCompositing={mode === 'fade'}
              style={held}
            >
              <StagePane
                photo={photos.b}
                frame={pane}
                zoom={zoom}
                sharp={zoomed}
              />
            </Animated.View>
          </Animated.View>
          {sliding && <DividerHandle live={live} width={pane.width} />}
          <PhotoTag text={labels.a} className="absolute left-2 top-2" />
          <View style={second}>
            <PhotoTag
              text={labels.b}
              className={`absolute top-2 ${mode === 'sideBySide' ? 'left-2' : 'right-2'}`}
            />
          </View>
        </View>
      </GestureDetector>
      <Tap
        aria-label={zoomed ? 'Zoom out' : 'Zoom in'}
        onPress={toggleZoom}
        className="absolute bottom-0 right-0 items-center justify-center"
      >
        <View className="h-8 w-8 items-center justify-center rounded-full bg-card">
          <Icon name={zoomed ? 'contract' : 'search'} size={16} tone="ink" />
        </View>
      </Tap>
    </View>
  );
}
