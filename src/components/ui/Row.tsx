import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import type { SpacingName } from '@/styles/tokens';

type Justification = 'flex-start' | 'center' | 'flex-end' | 'space-between';

interface RowProps extends ViewProps {
  gap?: SpacingName;
  justify?: Justification;
  /** Continues on another line where the children do not fit, as with large text. */
  wraps?: boolean;
}

/** Lays its children out horizontally, centred on their cross axis. */
export function Row({
  gap = 'xs',
  justify = 'flex-start',
  wraps = false,
  style,
  ...props
}: RowProps): ReactNode {
  return <View style={[styles.row(gap, justify, wraps), style]} {...props} />;
}

const styles = StyleSheet.create((theme) => ({
  row: (gap: SpacingName, justify: Justification, wraps: boolean) => ({
    flexDirection: 'row',
    flexWrap: wraps ? 'wrap' : 'nowrap',
    alignItems: 'center',
    justifyContent: justify,
    columnGap: theme.spacing[gap],
  }),
}));
