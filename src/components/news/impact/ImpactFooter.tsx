import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native-unistyles';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import type { TextSize } from '@/styles/tokens';

interface ImpactFooterProps {
  message: string;
  action: { label: string; onPress: () => void };
  size?: TextSize;
}

/** The last line of the impact card. */
export function ImpactFooter({ message, action, size = 'xs' }: ImpactFooterProps): ReactNode {
  return (
    <Row justify="space-between" style={styles.footer}>
      <Text size={size} color="textMuted">
        {message}
      </Text>
      <TextButton size={size} {...action} />
    </Row>
  );
}

const styles = StyleSheet.create((theme) => ({
  // The button's touch target extends into the card's padding.
  footer: { marginVertical: -theme.spacing.sm },
}));
