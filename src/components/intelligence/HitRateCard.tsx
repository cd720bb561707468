import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { Stat } from '@/components/ui/Stat';
import { Text } from '@/components/ui/Text';
import {
  type BaselineComparison,
  compareWithBaseline,
  toWholePercent,
} from '@/domain/track-record';
import type { HitRates } from '@/services/api/schema';
import type { Tone } from '@/styles/tokens';
import { formatPercent, MISSING_VALUE } from '@/utils/format-number';
import { Gauge, GaugeText } from './Gauge';

const STATUS_TONES: Record<BaselineComparison | 'withheld', Tone> = {
  better: 'positive',
  inconclusive: 'accent',
  worse: 'warning',
  withheld: 'neutral',
};

interface HitRateCardProps {
  measure: 'direction' | 'magnitude';
  /** Null while the sample is too small. */
  rates: HitRates | null;
  sampleCount: number;
}

export function HitRateCard({ measure, rates, sampleCount }: HitRateCardProps): ReactNode {
  const { t } = useTranslation('intelligence');
  const title = t(`trackRecord.${measure}.title`);
  const status = rates === null ? 'withheld' : compareWithBaseline(rates, sampleCount);
  const hitRate = formatRate(rates?.hitRate);
  return (
    <Card>
      <View style={styles.header}>
        <Row wraps justify="space-between">
          <Text role="heading" size="md" font="semibold">
            {title}
          </Text>
          <Badge tone={STATUS_TONES[status]} label={t(`trackRecord.status.${status}`)} />
        </Row>
        <Text size="xs" color="textMuted">
          {t(`trackRecord.${measure}.description`)}
        </Text>
      </View>
      <Row wraps gap="lg" style={styles.rates}>
        <Gauge
          shape="semicircle"
          label={t(rates ? 'trackRecord.gauge' : 'trackRecord.withheldGauge', { title, hitRate })}
          fraction={Number(rates?.hitRate ?? 0)}
          tickFraction={rates ? Number(rates.baselineRate) : undefined}
          color="accent"
        >
          <GaugeText size="lg" font="monoBold">
            {hitRate}
          </GaugeText>
          <GaugeText size="xs" color="textMuted">
            {t('trackRecord.hitRate')}
          </GaugeText>
        </Gauge>
        <View style={styles.baseline}>
          <Stat label={t('trackRecord.baseline')}>
            <Row>
              {rates && <View style={styles.tickLegend} />}
              <Text size="lg" font="monoBold" color="textSecondary">
                {formatRate(rates?.baselineRate)}
              </Text>
            </Row>
          </Stat>
        </View>
      </Row>
    </Card>
  );
}

function formatRate(rate: string | undefined): string {
  if (rate === undefined) {
    return MISSING_VALUE;
  }
  return formatPercent(toWholePercent(rate), { decimalPlaces: 0 });
}

const styles = StyleSheet.create((theme) => ({
  header: { gap: theme.spacing.xxs },
  rates: { rowGap: theme.spacing.sm },
  baseline: { flexGrow: 1, flexBasis: 100 },
  tickLegend: { width: 2, height: 15, borderRadius: 1, backgroundColor: theme.colors.text },
}));
