import { StyleSheet } from 'react-native-unistyles';
import { darkColors, lightColors, radii, sizes, spacing } from './tokens';

export const themes = {
  dark: { colors: darkColors, spacing, radii, sizes },
  light: { colors: lightColors, spacing, radii, sizes },
};

type Themes = typeof themes;
export type ThemeName = keyof Themes;

declare module 'react-native-unistyles' {
  export interface UnistylesThemes extends Themes {}
}

// Each entry point imports this module first, because it must run before any StyleSheet.create.
StyleSheet.configure({ themes, settings: { initialTheme: 'dark' } });
