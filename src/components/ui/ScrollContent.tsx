import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import type { SpacingName } from '@/styles/tokens';
import { PullToRefresh } from './PullToRefresh';

interface ScrollContentProps {
  children: ReactNode;
  gap?: SpacingName;
  onRefresh?: () => Promise<unknown>;
}

/** The scrolling body of a screen, inside the gutter. */
export function ScrollContent({ children, gap = 'sm', onRefresh }: ScrollContentProps): ReactNode {
  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="interactive"
      refreshControl={onRefresh && <PullToRefresh onRefresh={onRefresh} />}
    >
      <View style={styles.content(gap)}>{children}</View>
    </ScrollView>
  );
}

const styles = StyleSheet.create((theme) => ({
  content: (gap: SpacingName) => ({
    gap: theme.spacing[gap],
    paddingHorizontal: theme.spacing.gutter,
    paddingTop: theme.spacing.xxs,
    paddingBottom: theme.spacing.xl,
  }),
}));
