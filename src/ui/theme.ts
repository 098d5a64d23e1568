import { createContext, useContext } from 'react';
import { StyleSheet, type ImageStyle, type TextStyle, type ViewStyle } from 'react-native';
import type { Tone } from '../domain/status';

const light = {
  ground: '#F4F5F2',
  surface: '#FFFFFF',
  sunken: '#E9EBE6',
  divider: '#E1E4DE',
  outline: '#C5CBC3',
  fieldOutline: '#878F88',
  text: '#17201B',
  muted: '#566059',
  accent: '#1B5E43',
  accentSoft: '#DFEEE5',
  danger: '#B3261E',
  dangerSoft: '#FCE9E7',
  warning: '#855400',
  warningSoft: '#FCF0D5',
  /** On `accent`, `danger` or `text`. */
  onStrong: '#FFFFFF',
  scrim: 'rgba(12, 18, 14, 0.45)',
};

export type Colors = typeof light;
export type ColorName = keyof Colors;

const dark: Colors = {
  ground: '#0F1311',
  surface: '#1A201C',
  sunken: '#28302B',
  divider: '#2B332E',
  outline: '#414B44',
  fieldOutline: '#6C776F',
  text: '#ECF0EC',
  muted: '#A2ADA5',
  accent: '#7CCBA2',
  accentSoft: '#1C3529',
  danger: '#FF8F85',
  dangerSoft: '#421C19',
  warning: '#F0C26B',
  warningSoft: '#3A2D10',
  onStrong: '#0B1F16',
  scrim: 'rgba(0, 0, 0, 0.65)',
};

export const PALETTES = { light, dark };
export type Scheme = keyof typeof PALETTES;

export const TONES: Record<Tone, { strong: ColorName; soft: ColorName }> = {
  danger: { strong: 'danger', soft: 'dangerSoft' },
  warning: { strong: 'warning', soft: 'warningSoft' },
  good: { strong: 'accent', soft: 'accentSoft' },
  neutral: { strong: 'muted', soft: 'sunken' },
};

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };
export const radius = { sm: 8, md: 12, card: 14, sheet: 24, round: 999 };
export const MIN_TARGET = 44;
export const PRESSED = { opacity: 0.6 };
export const FLOATING = { boxShadow: '0 4px 14px rgba(0, 0, 0, 0.25)' };

export const TYPE = {
  display: { fontSize: 30, lineHeight: 36, fontWeight: '700', letterSpacing: -0.4 },
  title: { fontSize: 22, lineHeight: 28, fontWeight: '700', letterSpacing: -0.2 },
  strong: { fontSize: 17, lineHeight: 22, fontWeight: '600' },
  body: { fontSize: 17, lineHeight: 24 },
  label: { fontSize: 15, lineHeight: 20, fontWeight: '500' },
  secondary: { fontSize: 15, lineHeight: 20 },
  caption: { fontSize: 13, lineHeight: 18 },
} satisfies Record<string, TextStyle>;

export const SchemeContext = createContext<Scheme>('light');
export const useScheme = () => useContext(SchemeContext);
export const useColors = () => PALETTES[useScheme()];

/** Makes a hook for styles that depend on the colors. Each scheme's styles are built once. */
export function themedStyles<Styles extends Record<string, ViewStyle | TextStyle | ImageStyle>>(
  build: (colors: Colors) => Styles,
) {
  const styles = { light: StyleSheet.create(build(light)), dark: StyleSheet.create(build(dark)) };
  return function useStyles(): Styles {
    return styles[useScheme()];
  };
}
