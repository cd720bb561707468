import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { useAnnouncement } from '@/hooks/app/useAnnouncement';
import { Text } from './Text';

export interface FieldProps {
  label: string;
  error?: string;
  /** Shown below the control while there is no error. */
  hint?: string;
}

/** Puts a label above a form control, and its error or hint below. */
export function Field({
  label,
  error,
  hint,
  children,
}: FieldProps & { children: ReactNode }): ReactNode {
  useAnnouncement(error);
  return (
    <View style={styles.field}>
      <Text size="xs" font="medium" color="textSecondary">
        {label}
      </Text>
      {children}
      {error !== undefined && (
        <Text role="alert" size="xs" color="negative">
          {error}
        </Text>
      )}
      {error === undefined && hint !== undefined && (
        <Text size="xs" color="textMuted">
          {hint}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
});
