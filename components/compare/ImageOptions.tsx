import type {ReactElement} from 'react';
import {View} from 'react-native';

import Choices from '@/components/common/Choices';
import type {ImageStyle} from '@/types/compare';

import Chip from './Chip';

type Props = {style: ImageStyle; onChange(style: ImageStyle): void};

const SHAPES = [
  ['original', 'Original'],
  ['story', 'Story'],
  ['post', 'Post'],
  ['square', 'Square'],
] as const;

export default function ImageOptions({style, onChange}: Props): ReactElement {
  const change = (changes: Partial<ImageStyle>): void =>
    onChange({...style, ...changes});
  return (
    <View>
      <Choices
        spread
        label="Shape"
        options={SHAPES}
        value={style.shape}
        onChange={shape => change({shape})}
      />
      <View className="flex-row flex-wrap justify-between gap-x-1">
        <View
          role="radiogroup"
          aria-label="Background"
          className="flex-row gap-1"
        >
          <Chip
            role="radio"
            label="Light"
            on={!style.dark}
            onPress={() => change({dark: false})}
          />
          <Chip
            role="radio"
            label="Dark"
            on={style.dark}
            onPress={() => change({dark: true})}
          />
        </View>
        <View className="flex-row gap-1">
          <Chip
            role="switch"
            label="Dates"
            on={style.dates}
            onPress={() => change({dates: !style.dates})}
          />
          <Chip
            role="switch"
            label="Name"
            on={style.name}
            onPress={() => change({name: !style.name})}
          />
        </View>
      </View>
    </View>
  );
}
