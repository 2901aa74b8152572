import type {ReactElement} from 'react';
import {View} from 'react-native';

import Tap from './Tap';
import Txt from './Txt';

type Props<T> = {
  label: string;
  options: readonly (readonly [value: T, name: string])[];
  value: T;
  onChange(value: T): void;
  /** One row that fills the width, where the default wraps. */
  spread?: boolean;
};

export default function Choices<T>({
  label,
  options,
  value,
  onChange,
  spread,
}: Props<T>): ReactElement {
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className={`flex-row ${spread ? 'gap-1' : 'flex-wrap gap-x-2'}`}
    >
      {options.map(([option, name]) => (
        <Tap
          key={name}
          role="radio"
          aria-label={name}
          aria-checked={option === value}
          onPress={() => onChange(option)}
          className={`justify-center py-1 ${spread ? 'grow' : ''}`}
        >
          <View
            className={`rounded-[20px] py-2 ${spread ? 'px-1' : 'px-4'} ${option === value ? 'bg-pill' : 'bg-folder'}`}
          >
            <Txt
              kind="label"
              tone={option === value ? 'on-pill' : 'ink'}
              maxFontSizeMultiplier={spread ? 1.2 : 2}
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
