import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { LineChart, type LineChartProps } from '@/components/chart/LineChart';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { formatUtcDate } from '@/utils/format-date';

interface IndexChartProps extends Omit<LineChartProps, 'formatTime' | 'height'> {
  startCaption: string;
  endCaption: string;
}

/** An index's daily history. It fills the rest of a wrapping `Row`, or a line of its own. */
export function IndexChart({
  startCaption,
  endCaption,
  ...chartProps
}: IndexChartProps): ReactNode {
  return (
    <View style={styles.chart}>
      <LineChart height={64} hasExtremeLabels={false} formatTime={formatUtcDate} {...chartProps} />
      <Row wraps justify="space-between">
        <Text size="xs" color="textMuted">
          {startCaption}
        </Text>
        <Text size="xs" color="textMuted">
          {endCaption}
        </Text>
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexGrow: 1, flexBasis: 130, gap: 2 },
});
