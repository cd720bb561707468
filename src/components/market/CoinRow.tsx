import { useNavigation } from '@react-navigation/native';
import Star from 'lucide-react-native/icons/star';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Sparkline } from '@/components/chart/Sparkline';
import { IconButton } from '@/components/ui/IconButton';
import { PercentChange } from '@/components/ui/PercentChange';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { getDirection } from '@/domain/price';
import { useLiveCoin } from '@/hooks/market/useLiveCoin';
import type { Coin } from '@/services/api/schema';
import { directionColors } from '@/styles/tokens';
import { CoinLogo } from './CoinLogo';
import { CoinPrice } from './CoinPrice';

interface CoinRowProps {
  coin: Coin;
  isStarred: boolean;
  onStarPress: (coin: Coin) => void;
}

export const CoinRow = memo(function CoinRow({
  coin: polledCoin,
  isStarred,
  onStarPress,
}: CoinRowProps): ReactNode {
  const { t } = useTranslation('market');
  const navigation = useNavigation();
  const coin = useLiveCoin(polledCoin);
  return (
    <View style={styles.row}>
      <Touchable
        onPress={() => navigation.navigate('CoinDetail', { coinId: coin.id })}
        style={styles.fill}
      >
        <Row>
          <Text size="xs" color="textMuted" style={styles.rank}>
            {coin.rank}
          </Text>
          <CoinLogo coin={coin} />
          <View style={styles.fill}>
            <Text font="semibold" numberOfLines={1}>
              {coin.symbol}
            </Text>
            <Text size="xs" color="textMuted" numberOfLines={1}>
              {coin.name}
            </Text>
          </View>
          <Sparkline
            values={coin.sparkline}
            color={directionColors[getDirection(coin.change24hPct ?? 0)]}
          />
          <View style={styles.quote}>
            <CoinPrice coin={coin} />
            <PercentChange percent={coin.change24hPct} />
          </View>
        </Row>
      </Touchable>
      <IconButton
        icon={Star}
        label={t(isStarred ? 'star.remove' : 'star.add', { name: coin.name })}
        color={isStarred ? 'accent' : 'textMuted'}
        isFilled={isStarred}
        onPress={() => onStarPress(coin)}
      />
    </View>
  );
});

const styles = StyleSheet.create((theme) => ({
  row: {
    minHeight: 57,
    flexDirection: 'row',
    paddingLeft: theme.spacing.gutter,
    paddingRight: theme.spacing.xxs,
  },
  fill: { flex: 1 },
  rank: { minWidth: 16, flexShrink: 0 },
  quote: { minWidth: 88, alignItems: 'flex-end' },
}));
