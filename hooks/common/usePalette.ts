import {createContext, useContext} from 'react';

import {type Palette, PALETTES, type Scheme} from '@/constants/palette';

export const SchemeContext = createContext<Scheme>('light');

export function useScheme(): Scheme {
  return useContext(SchemeContext);
}

/** For props that take a colour and no class, such as an icon's. */
export function usePalette(): Palette {
  return PALETTES[useScheme()];
}
