import type {ReactElement} from 'react';
import {View} from 'react-native';

import ExplainedRow from './ExplainedRow';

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
    <ExplainedRow
      role="switch"
      label={label}
      explanation={explanation}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      mark={
        <View
          className={`h-[30px] w-[50px] justify-center rounded-full border px-[3px] ${value ? 'items-end border-pill bg-pill' : 'items-start border-quiet bg-rule'}`}
        >
          <View
            className={`h-[22px] w-[22px] rounded-full ${value ? 'bg-on-pill' : 'bg-quiet'}`}
          />
        </View>
      }
    />
  );
}
