import type {ReactElement} from 'react';
import {View} from 'react-native';

import Icon from '@/components/common/Icon';
import Tap from '@/components/common/Tap';
import Txt from '@/components/common/Txt';

type Props = {
  role: 'radio' | 'switch';
  label: string;
  on: boolean;
  onPress(): void;
};

/** A light choice, for rows that must not outweigh the picture. */
export default function Chip({role, label, on, onPress}: Props): ReactElement {
  const tone = on ? 'link' : 'quiet';
  return (
    <Tap
      role={role}
      aria-label={label}
      aria-checked={on}
      onPress={onPress}
      className="justify-center"
    >
      <View
        className={`flex-row items-center gap-1 rounded-[20px] border px-3 py-[7px] ${on ? 'border-link bg-tint' : 'border-transparent bg-card'}`}
      >
        {role === 'switch' && (
          <Icon name={on ? 'checkmark' : 'add'} size={14} tone={tone} />
        )}
        <Txt maxFontSizeMultiplier={1.4} kind="tag" tone={tone}>
          {label}
        </Txt>
      </View>
    </Tap>
  );
}
