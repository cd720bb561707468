import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native-unistyles';
import { Row } from './Row';
import { Text } from './Text';

interface SectionHeaderProps {
  title: string;
  /** A button or badge at the trailing edge. */
  children?: ReactNode;
}

export function SectionHeader({ title, children }: SectionHeaderProps): ReactNode {
  return (
    <Row justify="space-between" style={styles.header}>
      <Text role="heading" size="xs" font="medium" color="textMuted" style={styles.title}>
        {title}
      </Text>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create((theme) => ({
  header: { minHeight: theme.sizes.touchTarget },
  title: { textTransform: 'uppercase', letterSpacing: 0.6 },
}));
