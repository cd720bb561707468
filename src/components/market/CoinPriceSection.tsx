import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PriceChart } from '@/components/chart/PriceChart';
import { RangeSelector } from '@/components/chart/RangeSelector';
import { PercentChange } from '@/components/ui/PercentChange';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { calculatePercentChange } from '@/domain/price';
import { useChartStories } from '@/hooks/market/useChartStories';
import { useIsPriceDelayed, useLiveCoin } from '@/hooks/market/useLiveCoin';
import { usePriceHistory } from '@/hooks/market/usePriceHistory';
import type { ChartRange, Coin } from '@/services/api/schema';
import { formatDate } from '@/utils/format-date';
import { CoinPrice } from './CoinPrice';
import { PriceStatusBadge } from './PriceStatusBadge';

export const COIN_CHART_HEIGHT = 200;

/** The live price above its chart, which has the coin's stories marked on the line. */
export function CoinPriceSection({ coin: polledCoin }: { coin: Coin }): ReactNode {
  const { t } = useTranslation(['market', 'common']);
  const navigation = useNavigation();
  const [range, setRange] = useState<ChartRange>('1D');
  const coin = useLiveCoin(polledCoin);
  const isDelayed = useIsPriceDelayed(coin.updatedAt);
  const history = usePriceHistory(coin.id, { range });
  const markers = useChartStories(coin.id, range).data?.map((story) => ({
    time: Date.parse(story.publishedAt),
    label: story.title,
    onPress: () => navigation.navigate('Story', { storyId: story.id }),
  }));

  const { rank, priceUsd, updatedAt } = coin;
  const rangeLabel = t(`common:range.${range}`);
  const rangeChange = calculatePercentChange(history.data?.points[0]?.value ?? null, priceUsd);
  // The line ends at the price shown above it, even where the history is slightly newer.
  const liveTime = Math.max(Date.parse(updatedAt), history.data?.points.at(-1)?.time ?? 0);
  const livePoint = priceUsd === null ? undefined : { time: liveTime, value: Number(priceUsd) };

  return (
    <>
      <View>
        <Row wraps justify="space-between">
          <CoinPrice coin={coin} size="xxl" font="monoBold" />
          <PriceStatusBadge isDelayed={isDelayed} />
        </Row>
        <Row wraps justify="space-between">
          <Row>
            <PercentChange percent={coin.change24hPct} size="sm" />
            <Text size="xs" color="textMuted">
              {rank === null ? t('detail.period') : t('detail.periodAndRank', { rank })}
            </Text>
          </Row>
          {range !== '1D' && history.data?.isBackfilling === false && (
            <Row>
              <PercentChange percent={rangeChange} size="sm" />
              <Text size="xs" color="textMuted">
                {rangeLabel}
              </Text>
            </Row>
          )}
        </Row>
      </View>
      <PriceChart
        query={history}
        extraPoint={livePoint}
        label={t('detail.chartLabel', { name: coin.name, range: rangeLabel })}
        height={COIN_CHART_HEIGHT}
        markers={markers}
        formatTime={range === '1Y' ? formatDate : undefined}
      />
      <RangeSelector value={range} onChange={setRange} />
    </>
  );
}
