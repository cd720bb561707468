import { useNavigation } from '@react-navigation/native';
import Big from 'big.js';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { CoinLogo } from '@/components/market/CoinLogo';
import { Badge } from '@/components/ui/Badge';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { getDirection } from '@/domain/price';
import { useCoin } from '@/hooks/market/useCoins';
import type { LeaderboardEntry } from '@/services/api/schema';
import { directionColors } from '@/styles/tokens';
import { formatSentimentScore, MISSING_VALUE } from '@/utils/format-number';
import { MeterBar } from './MeterBar';

export const LeaderboardRow = memo(function LeaderboardRow({
  entry,
}: {
  entry: LeaderboardEntry;
}): ReactNode {
  const { t } = useTranslation('intelligence');
  const navigation = useNavigation();
  const { coinId, symbol, name, position, meanScore, storyCount, isLowData } = entry;
  const logoPath = useCoin(coinId)?.logoPath ?? null;

  const score = Big(meanScore ?? 0).round(2);
  const scoreText = formatSentimentScore(score);
  const scoreColor = isLowData ? 'textMuted' : directionColors[getDirection(score)];
  const stories = t('leaderboard.storyCount', { count: storyCount });
  const status = getEntryStatus(entry);

  return (
    <Touchable
      aria-label={t(`leaderboard.row.${status}`, { position, name, score: scoreText, stories })}
      onPress={() => navigation.navigate('CoinDetail', { coinId })}
    >
      <Row style={styles.row}>
        <Text size="xs" color="textMuted" style={styles.position}>
          {position}
        </Text>
        <View style={styles.logo(isLowData)}>
          <CoinLogo coin={{ symbol, logoPath }} size={24} />
        </View>
        <Row wraps style={styles.coin}>
          <Text font="semibold" color={isLowData ? 'textMuted' : 'text'} style={styles.symbol}>
            {symbol}
          </Text>
          {status === 'lowData' ? (
            <Badge label={t('leaderboard.lowData')} />
          ) : (
            <Text size="xs" color="textMuted">
              {stories}
            </Text>
          )}
        </Row>
        <View style={styles.bar}>
          <View style={styles.zeroLine} />
          <MeterBar
            startFraction={0.5}
            endFraction={(score.toNumber() + 1) / 2}
            color={scoreColor}
          />
        </View>
        <Text size="xs" font="mono" color={scoreColor} align="right" style={styles.score}>
          {status === 'noStories' ? MISSING_VALUE : scoreText}
        </Text>
      </Row>
    </Touchable>
  );
});

function getEntryStatus(entry: LeaderboardEntry): 'ranked' | 'lowData' | 'noStories' {
  if (entry.storyCount === 0) {
    return 'noStories';
  }
  return entry.isLowData ? 'lowData' : 'ranked';
}

const styles = StyleSheet.create((theme) => ({
  row: { paddingVertical: 10 },
  position: { minWidth: 16, flexShrink: 0 },
  logo: (isMuted: boolean) => ({ opacity: isMuted ? 0.55 : 1 }),
  coin: { flex: 1 },
  symbol: { minWidth: 46 },
  bar: { width: '22%', paddingVertical: 3 },
  zeroLine: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: '50%',
    width: 1,
    backgroundColor: theme.colors.borderStrong,
  },
  score: { minWidth: 38, flexShrink: 0 },
}));
