import {execFileSync} from 'node:child_process';

import {Platform} from 'react-native';
import {
  render,
  screen,
  setupAllComponents,
} from 'react-native-css-interop/test';

import Button from '@/components/common/Button';
import PaletteScope from '@/components/common/PaletteScope';
import {PALETTES} from '@/constants/palette';

// The app's own stylesheet, compiled for the phone as Metro does it.
const css = execFileSync(
  process.execPath,
  [require.resolve('tailwindcss/lib/cli'), '--input', 'global.css'],
  {
    env: {...process.env, NATIVEWIND_OS: Platform.OS},
    encoding: 'utf8',
    stdio: 'pipe',
  },
);

setupAllComponents();

test.each(['light', 'dark'])('classes resolve to the %s palette', scheme => {
  render(
    <PaletteScope scheme={scheme}>
      <Button label="Keep" className="shadow-soft" onPress={() => {}} />
    </PaletteScope>,
    {css},
  );
  const palette = PALETTES[scheme];
  expect(screen.getByRole('button')).toHaveStyle({
    backgroundColor: palette.pill,
    borderRadius: 28,
    shadowRadius: 4,
  });
  expect(screen.getByText('Keep')).toHaveStyle({
    color: palette['on-pill'],
    fontFamily: 'Inter700',
    fontSize: 15,
  });
});
