import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

export function Card({ style, ...props }: ViewProps): ReactNode {
  return <View style={[styles.card, style]} {...props} />;
}

const styles = StyleSheet.create((theme) => ({
  card: {
    gap: theme.spacing.sm,
    paddingHorizontal: theme.spacing.md,
    paddingVertical: theme.spacing.md,
    borderWidth: 1,
    borderRadius: theme.radii.card,
    borderColor: theme.colors.border,
  },
}));
