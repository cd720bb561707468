import type { ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { SnackbarHost } from './SnackbarHost';

interface ScreenProps {
  children: ReactNode;
  /** The screen's main actions, which stay above the keyboard and the home bar. */
  footer?: ReactNode;
  /** A tab's screen ends at the tab bar, which keeps clear of the home bar itself. */
  isTab?: boolean;
}

export function Screen({ children, footer, isTab = false }: ScreenProps): ReactNode {
  return (
    <View style={styles.screen(isTab)}>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <View style={styles.fill}>
          {children}
          <SnackbarHost />
        </View>
        {footer && <View style={styles.footer}>{footer}</View>}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create((theme, rt) => ({
  screen: (isTab: boolean) => ({
    flex: 1,
    paddingTop: rt.insets.top,
    paddingBottom: isTab ? 0 : rt.insets.bottom,
    backgroundColor: theme.colors.canvas,
  }),
  fill: { flex: 1 },
  footer: {
    gap: theme.spacing.xs,
    paddingHorizontal: theme.spacing.gutter,
    paddingVertical: theme.spacing.sm,
    borderTopWidth: 1,
    borderTopColor: theme.colors.border,
  },
}));
