import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import type { Tone } from '@/styles/tokens';
import { IconCircle } from './IconCircle';
import { Row } from './Row';
import { Text } from './Text';

export interface IconMessageProps {
  icon: LucideIcon;
  tone?: Tone;
  title: string;
  message: string;
  /** Shown at the trailing edge. */
  children?: ReactNode;
}

/** A row with an icon, a title and a line of detail. */
export function IconMessage({ icon, tone, title, message, children }: IconMessageProps): ReactNode {
  return (
    <Row gap="sm">
      <IconCircle icon={icon} tone={tone} />
      <View style={styles.texts}>
        <Text font="semibold">{title}</Text>
        <Text size="xs" color="textMuted">
          {message}
        </Text>
      </View>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  texts: { flex: 1 },
});
