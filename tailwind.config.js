const {PALETTES} = require('./constants/palette.ts');

module.exports = {
  content: ['./app/**/*.tsx', './components/**/*.tsx'],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    extend: {
      colors: Object.fromEntries(
        Object.keys(PALETTES.light).map(role => [role, `var(--${role})`]),
      ),
      boxShadow: {
        soft: '0 1px 4px rgba(0,0,0,0.06)',
        tab: '0 -2px 5px rgba(0,0,0,0.08)',
      },
      // Each weight is its own family, since Android cannot pick one by number.
      fontFamily: {
        inter: ['Inter400', 'sans-serif'],
        'inter-600': ['Inter600', 'sans-serif'],
        'inter-700': ['Inter700', 'sans-serif'],
        'inter-800': ['Inter800', 'sans-serif'],
      },
    },
  },
};
