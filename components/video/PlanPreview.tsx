import type {ReactElement, ReactNode} from 'react';
import {useWindowDimensions, View} from 'react-native';

import {DIVIDER_PX} from '@/constants/video';
import {useSize} from '@/hooks/common/useSize';
import type {Still, VideoPlan} from '@/types/video';

import StillView from './StillView';

type Props = {
  /** Its room is kept while it is being read. */
  plan?: VideoPlan;
  /** The share of the screen's height that it takes. */
  share: number;
};

/** One frame of a video before it is made: its first still, or its sweep halfway. */
export default function PlanPreview({plan, share}: Props): ReactElement {
  const [room, measure] = useSize();
  const height = Math.max(160, useWindowDimensions().height * share);

  function frame(
    {spec, stills: [under, over]}: VideoPlan,
    width: number,
  ): ReactElement {
    const scale = Math.min(width / spec.width, height / spec.height);
    const {area} = spec;
    const view = (still?: Still): ReactNode =>
      plan && still && <StillView plan={plan} still={still} scale={scale} />;
    return (
      <View
        testID="video-still"
        role="group"
        aria-label="Preview"
        className="overflow-hidden rounded-[10px]"
        style={{
          width: spec.width * scale,
          height: spec.height * scale,
          backgroundColor: plan?.background,
        }}
      >
        <View
          style={{
            left: area.x * scale,
            top: area.y * scale,
            height: area.height * scale,
          }}
        >
          {view(under)}
          {over && (
            <View
              className="h-full overflow-hidden"
              style={{width: (area.width * scale) / 2}}
            >
              {view(over)}
              <View
                className="h-full self-end bg-white"
                style={{width: DIVIDER_PX * scale}}
              />
            </View>
          )}
        </View>
      </View>
    );
  }

  return (
    <View
      onLayout={measure}
      className="items-center justify-center"
      style={{height}}
    >
      {plan && room && frame(plan, room.width)}
    </View>
  );
}
