import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { LineChart } from '@/components/chart/LineChart';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { type IndexReading, toChartPoints } from '@/domain/indices';
import type { ColorName } from '@/styles/tokens';
import { formatUtcDate } from '@/utils/format-date';

interface IndexChartProps {
  label: string;
  readings: IndexReading[];
  color: ColorName;
  height: number;
  startCaption: string;
  endCaption: string;
}

/** An index's daily history. It fills the rest of a wrapping `Row`, or a line of its own. */
export function IndexChart({
  readings,
  startCaption,
  endCaption,
  ...chartProps
}: IndexChartProps): ReactNode {
  return (
    <View style={styles.chart}>
      <LineChart
        points={toChartPoints(readings)}
        hasExtremeLabels={false}
        formatValue={String}
        formatTime={formatUtcDate}
        {...chartProps}
      />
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
