import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { IconCircle } from '@/components/ui/IconCircle';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';

export interface IconMessageProps {
  icon: LucideIcon;
  title: string;
  message: string;
  /** Shown at the trailing edge. */
  children?: ReactNode;
}

/** The content of a card that is empty, locked or a link. */
export function IconMessage({ icon, title, message, children }: IconMessageProps): ReactNode {
  return (
    <Row gap="sm">
      <IconCircle icon={icon} />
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
