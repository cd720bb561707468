import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useLayoutEffect, useMemo } from 'react';
import { PaperProvider } from 'react-native-paper';
import { UnistylesRuntime } from 'react-native-unistyles';
import { usePreferencesStore } from '@/stores/preferences-store';
import { createPaperTheme } from '@/styles/library-themes';
import { themes } from '@/styles/unistyles';

// No Paper component that we use shows a Material icon, so no icon font is bundled.
const PAPER_SETTINGS = { icon: () => null };

export function ThemeProvider({ children }: { children: ReactNode }): ReactNode {
  const themeName = usePreferencesStore((state) => state.theme);
  const paperTheme = useMemo(() => createPaperTheme(themeName), [themeName]);

  useLayoutEffect(() => {
    UnistylesRuntime.setTheme(themeName);
    UnistylesRuntime.setRootViewBackgroundColor(themes[themeName].colors.canvas);
  }, [themeName]);

  return (
    <PaperProvider theme={paperTheme} settings={PAPER_SETTINGS}>
      <StatusBar style={themeName === 'dark' ? 'light' : 'dark'} />
      {children}
    </PaperProvider>
  );
}
