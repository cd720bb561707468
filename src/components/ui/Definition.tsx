import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import type { ColorName } from '@/styles/tokens';
import { Row } from './Row';
import { Text } from './Text';

interface DefinitionProps {
  term: string;
  color?: ColorName;
  /** A range or a share, shown at the trailing edge. */
  figure?: string;
  description?: string;
}

/** A row of a `ListCard` that explains one term. */
export function Definition({ term, color, figure, description }: DefinitionProps): ReactNode {
  return (
    <View accessible style={styles.definition}>
      <Row justify="space-between">
        <Text font="semibold" color={color}>
          {term}
        </Text>
        <Text size="xs" font="mono" color="textMuted">
          {figure}
        </Text>
      </Row>
      {description !== undefined && <Text color="textSecondary">{description}</Text>}
    </View>
  );
}

const styles = StyleSheet.create({
  definition: { gap: 2, paddingVertical: 10 },
});
