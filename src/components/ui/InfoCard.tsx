import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Card } from './Card';
import { InfoButton } from './InfoButton';
import { Row } from './Row';
import { Text } from './Text';

interface InfoCardProps {
  title: string;
  /** The content of the sheet that the info icon opens. */
  explanation: ReactNode;
  /** An `IconButton`, shown before the info icon. */
  action?: ReactNode;
  children: ReactNode;
}

export function InfoCard({ title, explanation, action, children }: InfoCardProps): ReactNode {
  return (
    <Card>
      <Row gap="sm">
        <Text role="heading" font="semibold" style={styles.title}>
          {title}
        </Text>
        {action && <View style={styles.action}>{action}</View>}
        <InfoButton title={title}>{explanation}</InfoButton>
      </Row>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create((theme) => ({
  title: { flex: 1 },
  action: { marginVertical: -theme.spacing.sm },
}));
