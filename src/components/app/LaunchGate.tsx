import { useIsRestoring } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { type ReactNode, useEffect, useState } from 'react';
import { useRuntime } from '@/hooks/app/useRuntime';
import { loadPersistedStores } from '@/stores/persisted-store';
import { fontAssets } from '@/styles/fonts';

/** Keeps the splash screen until fonts and device storage are loaded. It never waits for the network. */
export function LaunchGate({ children }: { children: ReactNode }): ReactNode {
  const { sessionManager } = useRuntime();
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const isRestoringCache = useIsRestoring();
  const [isSessionRestored, setIsSessionRestored] = useState(false);
  const isReady = (areFontsLoaded || fontError !== null) && !isRestoringCache && isSessionRestored;

  useEffect(() => {
    void loadPersistedStores()
      .then(() => sessionManager.restoreSession())
      .then(() => setIsSessionRestored(true));
  }, [sessionManager]);

  useEffect(() => {
    if (isReady) {
      hideSplashScreen();
    }
  }, [isReady]);

  return isReady ? children : null;
}
