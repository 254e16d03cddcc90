import { DefaultTheme, type Theme } from '@react-navigation/native';
import { configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';
import { COLORS, FONTS, RADII, type ColorScheme } from './theme';

export function createPaperTheme(scheme: ColorScheme, isMotionReduced: boolean): MD3Theme {
  const colors = COLORS[scheme];
  const inverseColors = COLORS[scheme === 'dark' ? 'light' : 'dark'];
  const baseTheme = scheme === 'dark' ? MD3DarkTheme : MD3LightTheme;
  const fonts = configureFonts({
    config: { fontFamily: FONTS.regular, fontWeight: 'normal', letterSpacing: 0 },
  });
  const { surface } = colors;
  return {
    ...baseTheme,
    roundness: RADII.field,
    animation: { scale: isMotionReduced ? 0 : 1 },
    fonts: { ...fonts, labelLarge: { ...fonts.labelLarge, fontFamily: FONTS.semiBold } },
    colors: {
      ...baseTheme.colors,
      primary: colors.accent,
      background: surface,
      surface,
      onSurface: colors.text,
      onSurfaceVariant: colors.textSecondary,
      surfaceDisabled: colors.surfaceMuted,
      onSurfaceDisabled: colors.controlBorder,
      outline: colors.border,
      error: colors.danger,
      backdrop: colors.backdrop,
      inverseSurface: inverseColors.surfaceMuted,
      inverseOnSurface: inverseColors.text,
      inversePrimary: inverseColors.accent,
      elevation: {
        level0: 'transparent',
        level1: surface,
        level2: surface,
        level3: surface,
        level4: surface,
        level5: surface,
      },
    },
  };
}

export function createNavigationTheme(scheme: ColorScheme): Theme {
  const { accent, background, surface, text, border, danger } = COLORS[scheme];
  return {
    ...DefaultTheme,
    dark: scheme === 'dark',
    colors: { primary: accent, background, card: surface, text, border, notification: danger },
  };
}
