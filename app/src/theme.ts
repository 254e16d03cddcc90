import type { Tier } from '@rankshape/core';
import { createContext, useContext } from 'react';
import { StyleSheet, type TextStyle } from 'react-native';

/** Colors that are the same in both schemes. */
const fixedColors = {
  onFilled: '#FFFFFF',
  onGradient: '#FFFFFF',
  onGradientSecondary: '#BFD3F7',
  onGradientDanger: '#FECACA',
  gradientSeries: '#7DD3FC',
  gradientSurface: 'rgba(255, 255, 255, 0.12)',
  gradientBorder: 'rgba(255, 255, 255, 0.24)',
  onTier: '#0F172A',
  dangerButton: '#B91C1C',
};

const lightColors = {
  ...fixedColors,
  background: '#F8FAFC',
  surface: '#FFFFFF',
  surfaceMuted: '#EEF2F7',
  border: '#E2E8F0',
  controlBorder: '#8593A8',
  text: '#0F172A',
  textSecondary: '#556377',
  accent: '#1D4ED8',
  accentButton: '#1D4ED8',
  accentSurface: '#EFF6FF',
  accentBorder: '#DBEAFE',
  secondarySeries: '#C026D3',
  primaryButton: '#0F172A',
  success: '#15803D',
  danger: '#B91C1C',
  dangerSurface: '#FEF2F2',
  dangerBorder: '#FECACA',
  warningSurface: '#FFFBEB',
  warningBorder: '#FDE68A',
  warningText: '#78350F',
  backdrop: 'rgba(2, 6, 23, 0.6)',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;
export type ColorScheme = 'light' | 'dark';

const darkColors: Colors = {
  ...fixedColors,
  background: '#060B18',
  surface: '#111A2E',
  surfaceMuted: '#1A2540',
  border: '#24314F',
  controlBorder: '#6B7C99',
  text: '#F1F5F9',
  textSecondary: '#9AA9C0',
  accent: '#7CB2FF',
  accentButton: '#2563EB',
  accentSurface: '#14244A',
  accentBorder: '#1E3A78',
  secondarySeries: '#F0ABFC',
  primaryButton: '#2563EB',
  success: '#86EFAC',
  danger: '#FCA5A5',
  dangerSurface: '#35131A',
  dangerBorder: '#5F1D25',
  warningSurface: '#33260A',
  warningBorder: '#5C4410',
  warningText: '#FDE68A',
  backdrop: 'rgba(0, 0, 0, 0.72)',
};

export const COLORS: Record<ColorScheme, Colors> = { light: lightColors, dark: darkColors };

/** From top left to bottom right. */
export const GRADIENT_COLORS = ['#020617', '#0B1F4D', '#1A42B4'] as const;

export const TIER_COLORS: Record<Tier, string> = {
  S: '#FF8787',
  A: '#FFB366',
  B: '#FFE066',
  C: '#8CE99A',
  D: '#91C4FF',
};

/** Each weight is its own family. Setting `fontWeight` as well makes Android fall back to the system font. */
export const FONTS = {
  regular: 'Inter_400Regular',
  semiBold: 'Inter_600SemiBold',
  extraBold: 'Inter_800ExtraBold',
};

export const TYPOGRAPHY = {
  display: { fontFamily: FONTS.extraBold, fontSize: 28, lineHeight: 34, letterSpacing: -0.6 },
  title: { fontFamily: FONTS.extraBold, fontSize: 20, lineHeight: 26, letterSpacing: -0.3 },
  headline: { fontFamily: FONTS.semiBold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: FONTS.regular, fontSize: 15, lineHeight: 21 },
  label: { fontFamily: FONTS.semiBold, fontSize: 15, lineHeight: 21 },
  caption: { fontFamily: FONTS.regular, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: FONTS.semiBold, fontSize: 13, lineHeight: 18 },
  overline: {
    fontFamily: FONTS.semiBold,
    fontSize: 11,
    lineHeight: 16,
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
  score: { fontFamily: FONTS.extraBold, fontSize: 20, lineHeight: 26, fontVariant: ['tabular-nums'] },
  scoreLarge: {
    fontFamily: FONTS.extraBold,
    fontSize: 32,
    lineHeight: 40,
    letterSpacing: -0.6,
    fontVariant: ['tabular-nums'],
  },
} satisfies Record<string, TextStyle>;

export const RADII = { field: 10, card: 12, modal: 20, pill: 999 };
export const SCREEN_PADDING = 16;
export const MIN_TOUCH_SIZE = 44;
export const BUTTON_HEIGHT = 50;
/** Caps text scaling in pinned headers, bars and badges, which would otherwise displace the content. */
export const MAX_PINNED_FONT_SCALE = 1.3;

export const ColorSchemeContext = createContext<ColorScheme>('light');

export function useColors(): Colors {
  return COLORS[useContext(ColorSchemeContext)];
}

/** Builds one style sheet per color scheme, and returns a hook that selects the current one. */
export function createThemedStyles<T extends StyleSheet.NamedStyles<T>>(
  buildStyles: (colors: Colors) => T,
): () => T {
  const styleSheets = {
    light: StyleSheet.create(buildStyles(lightColors)),
    dark: StyleSheet.create(buildStyles(darkColors)),
  };
  return function useStyles(): T {
    return styleSheets[useContext(ColorSchemeContext)];
  };
}
