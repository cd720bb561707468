import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Snackbar } from 'react-native-paper';
import { hideSnackbar, useSnackbarStore } from '@/stores/snackbar-store';
import { spacing } from '@/styles/tokens';

/** Each screen has its own, because a native modal would cover a snackbar at the app's root. */
export function SnackbarHost(): ReactNode {
  const isFocused = useIsFocused();
  const { content, sequence } = useSnackbarStore();
  if (!isFocused || content === null) {
    return null;
  }
  return (
    <Snackbar
      key={sequence}
      visible
      action={content.action}
      duration={content.action ? Snackbar.DURATION_LONG : Snackbar.DURATION_SHORT}
      onDismiss={hideSnackbar}
      elevation={0}
      wrapperStyle={{ paddingBottom: spacing.xxs, paddingHorizontal: spacing.xs }}
    >
      {content.message}
    </Snackbar>
  );
}
