import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PriceChart } from '@/components/chart/PriceChart';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { getChartPeriod } from '@/domain/alert-event';
import { formatAlertValue } from '@/domain/alert-text';
import { usePriceHistory } from '@/hooks/market/usePriceHistory';
import type { AlertEvent } from '@/services/api/schema';

const CHART_HEIGHT = 170;
/** Represents the market for an event that has no coin. */
const MARKET_COIN = { id: 'bitcoin', symbol: 'BTC' };

/** Prices are in USD, like the thresholds and values of alerts. */
export function EventChart({ event }: { event: AlertEvent }): ReactNode {
  const { t } = useTranslation('alerts');
  const time = Date.parse(event.firedAt);
  const chartProps = {
    query: usePriceHistory(event.coinId ?? MARKET_COIN.id, getChartPeriod(event)),
    label: t('event.chartLabel', { symbol: event.coinSymbol ?? MARKET_COIN.symbol }),
    height: CHART_HEIGHT,
    formatValue: (value: number) => formatAlertValue('price_level', value),
  };

  if (event.type === 'price_level') {
    const firingPoint = { time, value: Number(event.valueAtFire) };
    return (
      <PriceChart
        {...chartProps}
        hasExtremeLabels={false}
        threshold={Number(event.threshold)}
        extraPoint={firingPoint}
        markers={[firingPoint]}
      />
    );
  }
  return (
    <View>
      <SectionHeader title={chartProps.label} />
      <PriceChart
        {...chartProps}
        moment={{ time, label: t('event.moment') }}
        markers={[{ time }]}
      />
    </View>
  );
}
