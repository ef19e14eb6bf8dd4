import { type TextStyle, useColorScheme, type ViewStyle } from 'react-native';

const light = {
  ground: '#F2F3F7',
  surface: '#FFFFFF',
  fill: '#E6E8EE',
  separator: '#D5D8E0',
  outline: '#838896',
  text: '#111318',
  muted: '#595E6B',
  accent: '#0A5FD1',
  accentSoft: '#DFEBFC',
  onAccent: '#FFFFFF',
  good: '#14702F',
  goodSoft: '#DEF4E4',
  caution: '#7A4500',
  cautionSoft: '#FFEFCF',
  danger: '#BC1F1A',
  dangerSoft: '#FDE7E5',
  // A TV and a camera are dark in both themes.
  bezel: '#15161A',
  glass: '#262931',
  onGlass: '#E8EAF0',
};

export type Colors = typeof light;
export type ColorName = keyof Colors;

const dark: Colors = {
  ground: '#000000',
  surface: '#1C1D21',
  fill: '#2C2E34',
  separator: '#383A42',
  outline: '#757A87',
  text: '#F4F5F7',
  muted: '#A6ABB8',
  accent: '#6CB0FF',
  accentSoft: '#14304F',
  onAccent: '#04182F',
  good: '#5FD884',
  goodSoft: '#12321D',
  caution: '#FFC766',
  cautionSoft: '#3A2A0A',
  danger: '#FF8F87',
  dangerSoft: '#421715',
  bezel: '#383A42',
  glass: '#15161A',
  onGlass: '#E8EAF0',
};

export const PALETTES = { light, dark };

export function useScheme(): keyof typeof PALETTES {
  return useColorScheme() === 'dark' ? 'dark' : 'light';
}

export function useColors(): Colors {
  return PALETTES[useScheme()];
}

export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };
export const RADIUS = { sm: 8, md: 14, pill: 999 };
export const TARGET_SIZE = 48;
export const OPACITY = { pressed: 0.6, disabled: 0.4 };

export const TYPE = {
  title: { fontSize: 22, fontWeight: '700' },
  heading: { fontSize: 17, fontWeight: '600' },
  body: { fontSize: 17 },
  detail: { fontSize: 15 },
  label: { fontSize: 15, fontWeight: '600' },
  caption: { fontSize: 13 },
} satisfies Record<string, TextStyle>;

/** Keeps content to a readable width on a tablet. */
export const COLUMN: ViewStyle = { width: '100%', maxWidth: 640, alignSelf: 'center' };
