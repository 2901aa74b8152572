import {Gesture, type PanGesture} from 'react-native-gesture-handler';
import {useSharedValue} from 'react-native-reanimated';

import {type Finger, fingerStep} from '@/rules/compare/fingers';
import type {FingerStep} from '@/types/geometry';

/**
 * A pan that reports each move of its fingers to a worklet, from the first
 * point. The library's own pinch and rotation drop whatever comes before their
 * thresholds, so a picture would slip under the fingers.
 */
export function useFingers(
  onStep: (step: FingerStep, fingers: number) => void,
): PanGesture {
  const held = useSharedValue<Finger[]>([]);
  return Gesture.Pan()
    .minDistance(1)
    .onTouchesDown(({allTouches}) => {
      'worklet';
      held.set(allTouches);
    })
    .onTouchesMove(({allTouches}) => {
      'worklet';
      const step = fingerStep(held.get(), allTouches);
      held.set(allTouches);
      if (step) onStep(step, allTouches.length);
    });
}
