import type {ComponentProps, ReactElement, ReactNode} from 'react';
import {View} from 'react-native';

import Tap from './Tap';
import Txt from './Txt';

type Props = Omit<ComponentProps<typeof Tap>, 'children'> & {
  label: string;
  explanation: string;
  /** Drawn at the right. */ mark: ReactNode;
};

/** The whole row can be pressed, yet the control's name is the label alone. */
export default function ExplainedRow({
  label,
  explanation,
  mark,
  className = '',
  ...control
}: Props): ReactElement {
  return (
    <View className={`min-h-11 flex-row items-center gap-3 ${className}`}>
      <Tap
        aria-label={label}
        className="absolute inset-0 z-10 active:bg-card"
        {...control}
      />
      <View className="flex-1">
        <Txt aria-hidden tone={control.disabled ? 'quiet' : 'ink'}>
          {label}
        </Txt>
        <Txt kind="hint" tone="quiet">
          {explanation}
        </Txt>
      </View>
      <View aria-hidden className={control.disabled ? 'opacity-40' : ''}>
        {mark}
      </View>
    </View>
  );
}
