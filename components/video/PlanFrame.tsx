import type {ReactElement} from 'react';
import {View} from 'react-native';

import {DIVIDER_PX} from '@/constants/video';
import type {VideoPlan} from '@/types/video';

import StillView from './StillView';

type Props = {plan: VideoPlan; scale: number};

/** A plan's first still, with its second, if it has one, swept in halfway. */
export default function PlanFrame({plan, scale}: Props): ReactElement {
  const {width, height, area} = plan.spec;
  const [under, over] = plan.stills;
  return (
    <View
      testID="video-still"
      role="group"
      aria-label="Preview"
      className="overflow-hidden rounded-[10px]"
      style={{
        width: width * scale,
        height: height * scale,
        backgroundColor: plan.background,
      }}
    >
      <View
        style={{
          left: area.x * scale,
          top: area.y * scale,
          height: area.height * scale,
        }}
      >
        {under && <StillView plan={plan} still={under} scale={scale} />}
        {over && (
          <View
            className="h-full overflow-hidden"
            style={{width: (area.width * scale) / 2}}
          >
            <StillView plan={plan} still={over} scale={scale} />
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
