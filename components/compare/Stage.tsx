import {type ReactElement, useEffect, useState} from 'react';
import {View} from 'react-native';
import {useSharedValue} from 'react-native-reanimated';

import Slider from '@/components/common/Slider';
import Txt from '@/components/common/Txt';
import {useSize} from '@/hooks/common/useSize';
import {stageLayout} from '@/rules/compare/compareStage';
import type {CompareMode, Pair} from '@/types/compare';
import type {Photo} from '@/types/records';

import StageFrame from './StageFrame';

type Props = {photos: Pair<Photo>; labels: Pair<string>; mode: CompareMode};

/** The picture, as large as the room allows, and the fade's slider. */
export default function Stage({photos, labels, mode}: Props): ReactElement {
  const [room, measure] = useSize();
  // The divider's place or the second photo's strength, 0 to 100.
  const [value, setValue] = useState(50);
  const live = useSharedValue(value);
  useEffect(() => live.set(value), [live, value]);

  return (
    <View className="grow basis-auto px-4 py-2">
      <View onLayout={measure} className="min-h-[200px] grow">
        <View className="absolute inset-0 items-center justify-center">
          {room && (
            <StageFrame
              photos={photos}
              labels={labels}
              mode={mode}
              layout={stageLayout(photos, mode, room)}
              mix={{value, live, onChange: setValue}}
            />
          )}
        </View>
      </View>
      {mode === 'fade' && (
        <View className="flex-row items-center gap-3">
          <Txt kind="tag">{labels.a}</Txt>
          <View className="flex-1">
            <Slider
              label="Fade"
              value={value}
              live={live}
              onChange={setValue}
            />
          </View>
          <Txt kind="tag">{labels.b}</Txt>
        </View>
      )}
    </View>
  );
}
