import type {ReactElement} from 'react';
import {View} from 'react-native';

import {useShieldedPoint} from './secondTaps';

const SIDE_PT = 48;

/** Takes a second tap where layout cannot keep it off what has just appeared. */
export default function TapShield(): ReactElement | null {
  const point = useShieldedPoint(state => state.point);
  if (!point) return null;
  return (
    <View
      aria-hidden
      testID="tap-shield"
      collapsable={false}
      onStartShouldSetResponder={() => true}
      className="absolute"
      style={{
        left: point.x - SIDE_PT / 2,
        top: point.y - SIDE_PT / 2,
        width: SIDE_PT,
        height: SIDE_PT,
      }}
    />
  );
}
