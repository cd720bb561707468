import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { SectionHeader } from './SectionHeader';
import { TextButton } from './TextButton';

interface SectionProps {
  title: string;
  action: { label: string; accessibilityLabel: string; onPress: () => void };
  children: ReactNode;
}

export function Section({ title, action, children }: SectionProps): ReactNode {
  return (
    <View style={styles.section}>
      <SectionHeader title={title}>
        <TextButton size="xs" {...action} />
      </SectionHeader>
      {children}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  // The header's touch target already separates it from the card above.
  section: { marginTop: -theme.spacing.xs },
}));
