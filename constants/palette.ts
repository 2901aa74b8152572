const light = {
  ground: '#F6F6F6',
  card: '#FFFFFF',
  tint: '#E6F0F1',
  folder: '#D8E6E8',
  accent: '#7BBFD4',
  'on-accent': '#191F28',
  link: '#2A6B80',
  ink: '#191F28',
  quiet: '#59616E',
  rule: '#E5E7EB',
  pill: '#191F28',
  'on-pill': '#FFFFFF',
  danger: '#B3362E',
  toast: '#2A6B80',
  'on-toast': '#FFFFFF',
};

export type Palette = typeof light;
export type ColorRole = keyof Palette;
export type Scheme = 'light' | 'dark';

const dark: Palette = {
  ground: '#1E1E1E',
  card: '#262B2D',
  tint: '#1A2628',
  folder: '#2E3E40',
  accent: '#7BBFD4',
  'on-accent': '#191F28',
  link: '#7BBFD4',
  ink: '#FFFFFF',
  quiet: '#9FAEB9',
  rule: '#374151',
  pill: '#7BBFD4',
  'on-pill': '#191F28',
  danger: '#F58F87',
  toast: '#FFFFFF',
  'on-toast': '#191F28',
};

export const PALETTES: Record<Scheme, Palette> = {light, dark};

/** Lines and labels drawn over photos, which have no theme. */
export const OVER_PHOTO = {line: '#FFFFFF', edge: 'rgba(0,0,0,0.65)'};

export const VIDEO_BACKGROUNDS = {
  Black: '#000000',
  White: '#FFFFFF',
  Grey: '#808080',
  Red: '#FF0000',
  Yellow: '#F5D547',
  Green: '#2E8B57',
  Blue: '#2A6BD0',
};
