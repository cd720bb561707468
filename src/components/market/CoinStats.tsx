import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Children, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { SENTIMENT_APPEARANCES } from '@/components/news/SentimentBadge';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Stat, StatRow } from '@/components/ui/Stat';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { getDayRange } from '@/domain/price';
import { getSentimentSide } from '@/domain/story';
import { useIsNarrowWindow } from '@/hooks/app/useIsNarrowWindow';
import { useCoinSentiment } from '@/hooks/market/useCoinSentiment';
import { useLiveCoin } from '@/hooks/market/useLiveCoin';
import { useAreBalancesHidden } from '@/hooks/portfolio/useAreBalancesHidden';
import { useHeldQuantity } from '@/hooks/portfolio/useHoldings';
import type { Coin } from '@/services/api/schema';
import { tones } from '@/styles/tokens';
import { formatSentimentScore, MISSING_VALUE } from '@/utils/format-number';
import { UsdAmount } from './UsdAmount';

export function CoinStats({ coin: polledCoin }: { coin: Coin }): ReactNode {
  const { t } = useTranslation('market');
  const coin = useLiveCoin(polledCoin);
  const { high24h, low24h } = getDayRange(coin);
  return (
    <Card>
      <StatGrid>
        <Stat label={t('detail.high')}>
          <UsdAmount value={high24h} precision="price" />
        </Stat>
        <Stat label={t('detail.low')}>
          <UsdAmount value={low24h} precision="price" />
        </Stat>
        <Stat label={t('detail.volume')}>
          <UsdAmount value={coin.volume24hUsd} precision="compact" />
        </Stat>
        <Stat label={t('detail.marketCap')}>
          <UsdAmount value={coin.marketCapUsd} precision="compact" />
        </Stat>
        <Stat label={t('detail.sentiment')}>
          <SentimentScore coinId={coin.id} />
        </Stat>
        <PositionStat coin={coin} />
      </StatGrid>
    </Card>
  );
}

function StatGrid({ children }: { children: ReactNode }): ReactNode {
  const isNarrow = useIsNarrowWindow();
  return (
    <StatRow>
      {isNarrow
        ? Children.map(children, (stat) => <View style={styles.halfRow}>{stat}</View>)
        : children}
    </StatRow>
  );
}

function SentimentScore({ coinId }: { coinId: string }): ReactNode {
  const { t } = useTranslation(['market', 'news']);
  const sentiment = useCoinSentiment(coinId).data;
  if (!sentiment || sentiment.meanScore === null || sentiment.label === null) {
    return <Text color="textMuted">{MISSING_VALUE}</Text>;
  }
  const score = formatSentimentScore(sentiment.meanScore);
  if (sentiment.isLowData) {
    return (
      <Row gap="xxs">
        <Text font="medium" color="textMuted">
          {score}
        </Text>
        <Text size="xs" color="textMuted">
          {t('detail.lowData')}
        </Text>
      </Row>
    );
  }
  const side = getSentimentSide(sentiment.label);
  const sideColor = tones[SENTIMENT_APPEARANCES[side].tone].foreground;
  return (
    <Text font="medium" color={sideColor}>
      {t('detail.sentimentValue', { score, label: t(`news:sentiment.${side}`) })}
    </Text>
  );
}

function PositionStat({ coin }: { coin: Coin }): ReactNode {
  const { t } = useTranslation('market');
  const navigation = useNavigation();
  const quantity = useHeldQuantity(coin.id);
  const areBalancesHidden = useAreBalancesHidden();
  if (quantity === null) {
    return (
      <Stat label={t('detail.position')}>
        <Text color="textMuted">{MISSING_VALUE}</Text>
      </Stat>
    );
  }
  return (
    <Touchable
      accessibilityHint={t('detail.positionHint', { name: coin.name })}
      onPress={() => navigation.navigate('Position', { coinId: coin.id })}
      style={styles.position}
    >
      <Row gap="xxs">
        <Text size="xs" font="medium" color="accent">
          {t('detail.position')}
        </Text>
        <Icon icon={ChevronRight} size={12} color="accent" />
      </Row>
      <UsdAmount
        value={coin.priceUsd === null ? null : quantity.times(coin.priceUsd)}
        isMasked={areBalancesHidden}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  halfRow: { minWidth: '50%', maxWidth: '100%' },
  // The touch target is taller than a `Stat`, and extends into the card's padding.
  position: { justifyContent: 'flex-start', gap: 2, marginBottom: -5 },
});
