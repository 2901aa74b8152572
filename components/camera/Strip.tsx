import type {ReactElement} from 'react';
import {View} from 'react-native';

import Tap from '@/components/common/Tap';
import Txt from '@/components/common/Txt';

type Props<T> = {
  label: string;
  options: readonly (readonly [value: T, name: string])[];
  value: T;
  onChange(value: T): void;
};

/** Choices as a camera sets out its modes: plain words, which outshine neither picture nor shutter. */
export default function Strip<T>({
  label,
  options,
  value,
  onChange,
}: Props<T>): ReactElement {
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className="flex-1 flex-row justify-center"
    >
      {options.map(([option, name]) => (
        <Tap
          key={name}
          role="radio"
          aria-label={name}
          aria-checked={option === value}
          onPress={() => onChange(option)}
          className="max-w-[96px] shrink grow justify-center"
        >
          <View
            className={`rounded-full px-1 py-[7px] ${option === value ? 'bg-folder' : ''}`}
          >
            <Txt
              kind="tag"
              tone={option === value ? 'ink' : 'quiet'}
              numberOfLines={1}
              maxFontSizeMultiplier={1.2}
              className="text-center"
            >
              {name}
            </Txt>
          </View>
        </Tap>
      ))}
    </View>
  );
}
