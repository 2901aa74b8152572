import type {ReactElement} from 'react';
import {useWindowDimensions, View} from 'react-native';

import {useSize} from '@/hooks/common/useSize';
import type {VideoPlan} from '@/types/video';

import PlanFrame from './PlanFrame';

type Props = {
  /** Its room is kept while it is being read. */
  plan?: VideoPlan;
  /** The share of the screen's height that it takes. */
  share: number;
};

/** One frame of a video before it is made, as large as its room allows. */
export default function PlanPreview({plan, share}: Props): ReactElement {
  const [room, measure] = useSize();
  const height = Math.max(160, useWindowDimensions().height * share);
  return (
    <View
      onLayout={measure}
      className="items-center justify-center"
      style={{height}}
    >
      {plan && room && (
        <PlanFrame
          plan={plan}
          scale={Math.min(
            room.width / plan.spec.width,
            height / plan.spec.height,
          )}
        />
      )}
    </View>
  );
}
