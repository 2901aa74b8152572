import {PALETTES} from '@/constants/palette';

function luminance(hex) {
  const [r, g, b] = [1, 3, 5]
    .map(at => parseInt(hex.slice(at, at + 2), 16) / 255)
    .map(c => (c <= 0.04045 ? c / 12.92 : ((c + 0.055) / 1.055) ** 2.4));
  return 0.2126 * r + 0.7152 * g + 0.0722 * b + 0.05;
}

const PAIRS = [
  ...['ink', 'quiet', 'link', 'danger'].flatMap(text =>
    ['ground', 'card', 'tint', 'folder'].map(ground => [text, ground]),
  ),
  ['on-pill', 'pill'],
  ['on-accent', 'accent'],
  ['on-toast', 'toast'],
  ['toast', 'ground'],
  ['toast', 'card'],
];

test.each(Object.entries(PALETTES))(
  '%s text meets WCAG AA on every ground',
  (_, palette) => {
    const weak = PAIRS.filter(pair => {
      const [a, b] = pair.map(role => luminance(palette[role]));
      return Math.max(a, b) / Math.min(a, b) < 4.5;
    });
    expect(weak).toEqual([]);
  },
);
