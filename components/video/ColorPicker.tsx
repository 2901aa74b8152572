import {type ReactElement, useState} from 'react';
import {View} from 'react-native';

import Field from '@/components/common/Field';
import Tap from '@/components/common/Tap';
import {VIDEO_BACKGROUNDS} from '@/constants/palette';

type Props = {value: string; onChange(color: string): void};

const HEX = /^#?([\da-f]{6})$/i;

export default function ColorPicker({value, onChange}: Props): ReactElement {
  const [typed, setTyped] = useState(value);
  const enter = (text: string): void => {
    setTyped(text);
    const digits = HEX.exec(text.trim())?.[1];
    if (digits) onChange(`#${digits.toUpperCase()}`);
  };
  return (
    <>
      <View
        role="radiogroup"
        aria-label="Background"
        className="flex-row flex-wrap gap-1"
      >
        {Object.entries(VIDEO_BACKGROUNDS).map(([name, color]) => (
          <Tap
            key={name}
            role="radio"
            aria-label={name}
            aria-checked={color === value}
            onPress={() => enter(color)}
            className={`h-11 w-11 rounded-full border-2 p-[3px] ${color === value ? 'border-ink' : 'border-transparent'}`}
          >
            <View
              className="flex-1 rounded-full border border-quiet"
              style={{backgroundColor: color}}
            />
          </Tap>
        ))}
      </View>
      <Field
        label="Colour code"
        autoCapitalize="characters"
        autoCorrect={false}
        value={typed}
        problem={
          HEX.test(typed.trim())
            ? undefined
            : `Enter six hex digits. Until then, the colour stays ${value}.`
        }
        onChangeText={enter}
      />
    </>
  );
}
