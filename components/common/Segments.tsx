import SegmentedControl from '@react-native-segmented-control/segmented-control';
import type {ReactElement} from 'react';
import {Platform, useWindowDimensions, View} from 'react-native';

import {usePalette, useScheme} from '@/hooks/common/usePalette';

import Tap from './Tap';

type Props<T> = {
  label: string;
  options: readonly (readonly [value: T, name: string])[];
  value: T;
  onChange(value: T): void;
};

const FONT = {fontFamily: 'Inter600', fontSize: 14, fontWeight: '400'} as const;
const MAX_FONT_SCALE = 1.15;
const OUT_OF_TAB_ORDER = Platform.OS === 'web' && {inert: true};

export default function Segments<T>({
  label,
  options,
  value,
  onChange,
}: Props<T>): ReactElement {
  const palette = usePalette();
  const {fontScale} = useWindowDimensions();
  // Only Android enlarges these labels, and they have no room to wrap.
  const shrink =
    Platform.OS === 'android' ? Math.min(1, MAX_FONT_SCALE / fontScale) : 1;
  const font = {...FONT, fontSize: FONT.fontSize * shrink};
  const control = (
    <SegmentedControl
      values={options.map(([, name]) => name)}
      selectedIndex={options.findIndex(([option]) => option === value)}
      onChange={({nativeEvent}) =>
        onChange(options[nativeEvent.selectedSegmentIndex]![0])
      }
      appearance={useScheme()}
      backgroundColor={palette.folder}
      tintColor={palette.pill}
      fontStyle={{...font, color: palette.ink}}
      activeFontStyle={{...font, color: palette['on-pill']}}
      style={{height: 44}}
    />
  );
  if (Platform.OS === 'ios') return control;

  // Off iOS, the library's segments are named by their index on Android and have
  // no state in a browser. So it draws them, and radio buttons lie on top.
  return (
    <View>
      <View aria-hidden {...OUT_OF_TAB_ORDER}>
        {control}
      </View>
      <View
        role="radiogroup"
        aria-label={label}
        className="absolute inset-0 flex-row"
      >
        {options.map(([option, name]) => (
          <Tap
            key={name}
            role="radio"
            aria-label={name}
            aria-checked={option === value}
            onPress={() => onChange(option)}
            className="flex-1 rounded-[9px] active:bg-black/20"
          />
        ))}
      </View>
    </View>
  );
}
