import {vars} from 'nativewind';
import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';

import {PALETTES, type Scheme} from '@/constants/palette';
import {SchemeContext} from '@/hooks/common/usePalette';

type Props = {scheme: Scheme; children: ReactNode};

const VARIABLES = {light: vars(PALETTES.light), dark: vars(PALETTES.dark)};

export default function PaletteScope({scheme, children}: Props): ReactElement {
  return (
    <SchemeContext value={scheme}>
      <View className="flex-1" style={VARIABLES[scheme]}>
        {children}
      </View>
    </SchemeContext>
  );
}
