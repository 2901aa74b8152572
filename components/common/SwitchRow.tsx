import type {ReactElement} from 'react';
import {View} from 'react-native';

import Tap from './Tap';
import Txt from './Txt';

type Props = {
  label: string;
  /** What the present state means. */
  explanation: string;
  value: boolean;
  onChange(value: boolean): void;
  disabled?: boolean;
};

export default function SwitchRow({
  label,
  explanation,
  value,
  onChange,
  disabled,
}: Props): ReactElement {
  return (
    <Tap
      accessibilityHint={explanation}
      role="switch"
      aria-label={label}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      className="flex-row items-center justify-between gap-4"
    >
      <View className="flex-1">
        <Txt>{label}</Txt>
        <Txt kind="hint" tone="quiet">
          {explanation}
        </Txt>
      </View>
      <View
        className={`h-[30px] w-[50px] justify-center rounded-full border px-[3px] ${value ? 'items-end border-pill bg-pill' : 'items-start border-quiet bg-rule'}`}
      >
        <View
          className={`h-[22px] w-[22px] rounded-full ${value ? 'bg-on-pill' : 'bg-quiet'}`}
        />
      </View>
    </Tap>
  );
}
