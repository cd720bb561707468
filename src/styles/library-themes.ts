import type { Theme as NavigationTheme } from '@react-navigation/native';
import { configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';
import { fontFamilies, radii } from './tokens';
import { type ThemeName, themes } from './unistyles';

export function createPaperTheme(themeName: ThemeName): MD3Theme {
  const baseTheme = themeName === 'dark' ? MD3DarkTheme : MD3LightTheme;
  const { colors } = themes[themeName];
  return {
    ...baseTheme,
    roundness: radii.card,
    fonts: configureFonts({
      config: { fontFamily: fontFamilies.medium, fontWeight: 'normal', letterSpacing: 0 },
    }),
    colors: {
      ...baseTheme.colors,
      primary: colors.accent,
      onPrimary: colors.onAccent,
      background: colors.canvas,
      surface: colors.surface,
      onSurface: colors.text,
      onSurfaceVariant: colors.textSecondary,
      onBackground: colors.text,
      outline: colors.borderStrong,
      outlineVariant: colors.border,
      error: colors.negative,
      backdrop: colors.backdrop,
      inverseSurface: colors.overlay,
      inverseOnSurface: colors.text,
      inversePrimary: colors.accent,
      elevation: { ...baseTheme.colors.elevation, level2: colors.raised, level3: colors.surface },
    },
  };
}

export function createNavigationTheme(themeName: ThemeName): NavigationTheme {
  const { colors } = themes[themeName];
  return {
    dark: themeName === 'dark',
    colors: {
      primary: colors.accent,
      background: colors.canvas,
      card: colors.canvas,
      text: colors.text,
      border: colors.border,
      notification: colors.negative,
    },
    // Each weight is its own font family, so the platform must not embolden it again.
    fonts: {
      regular: { fontFamily: fontFamilies.regular, fontWeight: 'normal' },
      medium: { fontFamily: fontFamilies.medium, fontWeight: 'normal' },
      bold: { fontFamily: fontFamilies.semibold, fontWeight: 'normal' },
      heavy: { fontFamily: fontFamilies.bold, fontWeight: 'normal' },
    },
  };
}
