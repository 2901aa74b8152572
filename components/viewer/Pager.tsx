import {type ReactElement, useEffect} from 'react';
import {View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import {useSharedValue, withTiming} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';

import {useSize} from '@/hooks/common/useSize';
import {clamp} from '@/utils/numbers';

import PagerPage from './PagerPage';

type Props = {
  projectId: string;
  count: number;
  index: number;
  onIndex(index: number): void;
};

const SLIDE = {duration: 180};

/** Holds three pages, however long the series is. */
export default function Pager({
  projectId,
  count,
  index,
  onIndex,
}: Props): ReactElement {
  const [size, measure] = useSize();
  const position = useSharedValue(index);
  const width = size?.width ?? 1;

  useEffect(() => {
    const near = Math.abs(position.get() - index) < 2;
    position.set(near ? withTiming(index, SLIDE) : index);
  }, [index, position]);

  const swipe = Gesture.Pan()
    .withTestId('swipe')
    .activeOffsetX([-8, 8])
    .onUpdate(({translationX}) => {
      position.set(clamp(index - translationX / width, -0.1, count - 0.9));
    })
    .onEnd(({translationX, velocityX}) => {
      const push = (translationX + velocityX * 0.2) / width;
      const next = clamp(
        Math.abs(push) > 0.25 ? index - Math.sign(push) : index,
        0,
        count - 1,
      );
      position.set(withTiming(next, SLIDE));
      scheduleOnRN(onIndex, next);
    });

  return (
    <GestureDetector gesture={swipe}>
      <View
        testID="pager"
        collapsable={false}
        className="flex-1 overflow-hidden"
        onLayout={measure}
      >
        {size &&
          [index - 1, index, index + 1]
            .filter(page => page >= 0 && page < count)
            .map(page => (
              <PagerPage
                key={page}
                projectId={projectId}
                index={page}
                size={size}
                position={position}
              />
            ))}
      </View>
    </GestureDetector>
  );
}
