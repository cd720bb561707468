import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { EmptyState } from '@/components/ui/EmptyState';
import { useRuntime } from '@/hooks/app/useRuntime';

export function CrashBoundary({ children }: { children: ReactNode }): ReactNode {
  const { crashReporter, queryClient } = useRuntime();
  // A cached response may be what broke the render, so recovery starts without the cache.
  return (
    <ErrorBoundary
      FallbackComponent={RecoveryScreen}
      onError={(error) => crashReporter.recordError(error)}
      onReset={() => queryClient.clear()}
    >
      {children}
    </ErrorBoundary>
  );
}

function RecoveryScreen({ resetErrorBoundary }: FallbackProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.screen}>
      <EmptyState
        icon={TriangleAlert}
        tone="warning"
        title={t('crash.title')}
        message={t('crash.message')}
        action={{ label: t('crash.action'), onPress: resetErrorBoundary }}
      />
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  screen: { flex: 1, backgroundColor: theme.colors.canvas },
}));
