import { LinearGradient } from 'expo-linear-gradient';
import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet, useUnistyles } from 'react-native-unistyles';
import { SkeletonBlock } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { selectLeadingCoins } from '@/domain/leading-coins';
import { useCoinList } from '@/hooks/market/useCoins';
import { Marquee } from './Marquee';
import { TickerItem } from './TickerItem';

const TICKER_COIN_COUNT = 10;

const FADE_STYLE = {
  position: 'absolute',
  top: 0,
  right: 0,
  bottom: 0,
  width: 48,
  pointerEvents: 'none',
} as const;

/** The live prices of the top coins. */
export function TickerStrip(): ReactNode {
  const { t } = useTranslation('news');
  const { canvas } = useUnistyles().theme.colors;
  const { data, isPending } = useCoinList();
  const coins = useMemo(() => selectLeadingCoins(data?.items ?? [], TICKER_COIN_COUNT), [data]);

  if (coins.length === 0) {
    return (
      <View style={[styles.strip, styles.placeholder]}>
        {isPending ? (
          <SkeletonBlock height={12} />
        ) : (
          <Text size="xs" color="textMuted">
            {t('ticker.unavailable')}
          </Text>
        )}
      </View>
    );
  }
  return (
    <View style={styles.strip}>
      <Marquee>
        {coins.map((coin) => (
          <TickerItem key={coin.id} coin={coin} />
        ))}
      </Marquee>
      <LinearGradient
        colors={[`${canvas}00`, canvas]}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 0 }}
        style={FADE_STYLE}
      />
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  strip: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderColor: theme.colors.border,
  },
  placeholder: { paddingHorizontal: theme.spacing.gutter },
}));
