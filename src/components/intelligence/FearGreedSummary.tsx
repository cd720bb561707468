import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native-unistyles';
import { IconMessage } from '@/components/ui/IconMessage';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { findPastValue, MAX_INDEX_VALUE, toChartPoints, toUtcDate } from '@/domain/indices';
import { useServerNow } from '@/hooks/app/useServerClock';
import type { FearGreed } from '@/services/api/schema';
import { formatUtcDate } from '@/utils/format-date';
import { MISSING_VALUE } from '@/utils/format-number';
import { FearGreedScores } from './FearGreedScores';
import { Gauge, GaugeText } from './Gauge';
import { FEAR_GREED_COLORS } from './index-colors';
import { IndexChart } from './IndexChart';

export function FearGreedSummary({ current, history }: FearGreed): ReactNode {
  const { t } = useTranslation('intelligence');
  const now = useServerNow();
  if (current === null) {
    return (
      <IconMessage
        icon={Hourglass}
        title={t('fearGreed.emptyTitle')}
        message={t('fearGreed.emptyMessage')}
      />
    );
  }

  const color = FEAR_GREED_COLORS[current.label];
  const label = t(`fearGreed.label.${current.label}`);
  const monthAgoValue = findPastValue(history, 30, now) ?? MISSING_VALUE;
  const yesterdayValue = findPastValue(history, 1, now) ?? MISSING_VALUE;
  return (
    <>
      <Row wraps gap="md" justify="center">
        <Gauge
          shape="ring"
          label={t('fearGreed.gauge', { value: current.value, label })}
          fraction={current.value / MAX_INDEX_VALUE}
          color={color}
        >
          <GaugeText size="xl" font="bold">
            {current.value}
          </GaugeText>
          <GaugeText size="xs" font="semibold" color={color} align="center" style={styles.label}>
            {label}
          </GaugeText>
        </Gauge>
        <IndexChart
          label={t('fearGreed.chart')}
          points={toChartPoints(history)}
          formatValue={String}
          color={color}
          startCaption={t('fearGreed.monthAgo', { value: monthAgoValue })}
          endCaption={t('fearGreed.yesterday', { value: yesterdayValue })}
        />
      </Row>
      <FearGreedScores components={current.components} />
      {current.date < toUtcDate(now) && (
        <Text size="xs" color="warning">
          {t('fearGreed.outdated', { date: formatUtcDate(current.date) })}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // A two-word label takes two lines inside the ring.
  label: { lineHeight: 14 },
});
