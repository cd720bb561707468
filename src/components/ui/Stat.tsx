import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Text } from './Text';

/** Lays `Stat` children out in columns, which wrap where a value does not fit. */
export function StatRow({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.row}>{children}</View>;
}

export function Stat({ label, children }: { label: string; children: ReactNode }): ReactNode {
  return (
    <View accessible style={styles.stat}>
      <Text size="xs" color="textMuted">
        {label}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', rowGap: theme.spacing.sm },
  stat: {
    // Under a third, so that one slightly wider value does not wrap the row.
    minWidth: '32%',
    maxWidth: '100%',
    alignItems: 'flex-start',
    gap: 2,
    paddingRight: theme.spacing.sm,
  },
}));
