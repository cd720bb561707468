import '@/i18n';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { type ReactNode, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { BackgroundTasks } from '@/components/app/BackgroundTasks';
import { CrashBoundary } from '@/components/app/CrashBoundary';
import { LaunchGate } from '@/components/app/LaunchGate';
import { ThemeProvider } from '@/components/app/ThemeProvider';
import { RuntimeContext } from '@/hooks/app/useRuntime';
import { RootNavigator } from '@/navigation/RootNavigator';
import type { AppServices } from '@/services/app-services';
import { createRuntime } from '@/services/runtime';

void preventAutoHideAsync();

interface AppProps {
  services: AppServices;
  /** Rendered over the screens, inside every provider. */
  children?: ReactNode;
}

export function App({ services, children }: AppProps): ReactNode {
  const [runtime] = useState(() => createRuntime(services));

  return (
    <RuntimeContext value={runtime}>
      <PersistQueryClientProvider
        client={runtime.queryClient}
        persistOptions={runtime.persistOptions}
      >
        <GestureHandlerRootView>
          <SafeAreaProvider>
            <LaunchGate>
              <ThemeProvider>
                <CrashBoundary>
                  <BackgroundTasks />
                  <RootNavigator />
                  {children}
                </CrashBoundary>
              </ThemeProvider>
            </LaunchGate>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </PersistQueryClientProvider>
    </RuntimeContext>
  );
}
