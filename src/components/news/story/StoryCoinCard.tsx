import type { QueryStatus } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native-unistyles';
import { PriceChart } from '@/components/chart/PriceChart';
import { Card } from '@/components/ui/Card';
import { StatRow } from '@/components/ui/Stat';
import { Text } from '@/components/ui/Text';
import { isFalling } from '@/domain/chart';
import { getStoryChartPeriod, type StoryCoinPrices } from '@/domain/story-prices';
import { useServerNow } from '@/hooks/app/useServerClock';
import { usePriceHistory } from '@/hooks/market/usePriceHistory';
import { useHeldQuantity } from '@/hooks/portfolio/useHoldings';
import { HoldingChangeStat } from './HoldingChangeStat';
import { PeriodChangeStat } from './PeriodChangeStat';
import { StoryCoinHeader } from './StoryCoinHeader';

const CHART_HEIGHT = 124;

interface StoryCoinCardProps {
  prices: StoryCoinPrices;
  publishedAt: string;
  /** Of the story's detail, which has the later prices. */
  detailStatus: QueryStatus;
}

/** What a tagged coin's price, and the user's holding of it, did after publication. */
export function StoryCoinCard({
  prices,
  publishedAt,
  detailStatus,
}: StoryCoinCardProps): ReactNode {
  const { t } = useTranslation('news');
  const publicationTime = Date.parse(publishedAt);
  const storyAgeMs = useServerNow() - publicationTime;
  const history = usePriceHistory(prices.coinId, getStoryChartPeriod(publishedAt, storyAgeMs));
  const heldQuantity = useHeldQuantity(prices.coinId);
  const laterPoints = history.data?.points.filter(({ time }) => time >= publicationTime) ?? [];
  const trendColor = isFalling(laterPoints) ? 'negative' : 'positive';
  const periodProps = { storyAgeMs, isLoading: detailStatus === 'pending' };
  // The screen's banner already reports that failure.
  const isChartOmitted = detailStatus === 'error' && history.isLoadingError;

  return (
    <Card style={styles.card}>
      <StoryCoinHeader coinId={prices.coinId} />
      {!isChartOmitted && (
        <PriceChart
          query={history}
          label={t('story.chart')}
          height={CHART_HEIGHT}
          color={laterPoints.length > 1 ? trendColor : 'accent'}
          moment={{ time: publicationTime, label: t('story.published') }}
        />
      )}
      <StatRow>
        <PeriodChangeStat period="1h" percent={prices.change1hPct} {...periodProps} />
        <PeriodChangeStat period="24h" percent={prices.change24hPct} {...periodProps} />
        {heldQuantity && (
          <HoldingChangeStat quantity={heldQuantity} prices={prices} storyAgeMs={storyAgeMs} />
        )}
      </StatRow>
      {heldQuantity && (
        <Text size="xs" color="textMuted">
          {t('story.holdingNote')}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create((theme) => ({
  card: { gap: theme.spacing.xs, paddingTop: 6 },
}));
